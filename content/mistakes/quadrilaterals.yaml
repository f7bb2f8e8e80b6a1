id: quadrilaterals
order: 5
title: 四边形
english: Quadrilaterals
items:
  - id: diagonals-counted-twice
    title: 数多边形的对角线
    aliases: [对角线条数, 重复计数]
    problem: 七边形共有多少条对角线？
    wrongWork: 每个顶点能引 $7-3=4$ 条对角线，$7$ 个顶点共有 $7\times4=28$ 条。
    wrongAnswer: $28$ 条
    errorAnalysis: 一条对角线有两个端点，按顶点逐个去数，每条都被数了两次。可以用四边形检验这种算法：它会得出 $4$ 条，实际只有 $2$ 条。
    correctSolution: |-
      每个顶点不能与自己和相邻的两个顶点连成对角线，所以能引 $7-3=4$ 条。
      每条对角线被数了两次，总数为 $\frac{7\times4}{2}=14$。
    answer: $14$ 条
    points: [polygons-and-diagonals]
    check: { value: 'pairs(range(1, 7), range(1, 7)).filter(([i, j]) => j - i > 1 && j - i < 6).length' }
  - id: polygon-sides-from-angle-sum
    title: 由内角和与外角和的关系求边数
    aliases: [多边形内角和, n减2]
    problem: 一个多边形的内角和是外角和的 $3$ 倍，求它的边数。
    wrongWork: 内角和是 $3\times360^\circ=1080^\circ$，边数为 $1080\div180=6$。
    wrongAnswer: $6$
    errorAnalysis: 内角和除以 $180^\circ$，得到的是分出的三角形个数 $n-2$，还不是边数。先列出完整的方程，就不会漏掉最后一步。
    correctSolution: |-
      设边数为 $n$，外角和是 $360^\circ$。
      列方程：$(n-2)\times180=3\times360$。
      得 $n-2=6$，所以 $n=8$。
    answer: $8$
    points: [polygon-interior-angles, polygon-exterior-angles]
    check: { value: 'range(3, 30).filter(n => near(n * angle([1, 0], polar([0, 0], 1, 360 / n), polar([0, 0], 1, 720 / n)), shown(1) * 360))' }
  - id: cutting-a-corner-off-a-polygon
    title: 多边形截去一个角后的内角和
    aliases: [剪去一个角, 截角问题]
    problem: 沿一条直线把一张凸五边形纸片剪去一个角（剪下的是只含一个原内角的三角形），剩下的多边形的内角和是多少？
    wrongWork: 剪去一个角后还剩四个角，是四边形，内角和为 $360^\circ$。
    wrongAnswer: $360^\circ$
    errorAnalysis: 剪口会产生新的顶点，“剪去一个角”不等于“少一个角”。剪痕经过两个、一个或不经过原来的顶点，剩下的边数各不相同。
    correctSolution: |-
      剪痕经过两个顶点时，剩下四边形，内角和为 $360^\circ$。
      剪痕只经过一个顶点时，剩下五边形，内角和为 $540^\circ$。
      剪痕不经过顶点时，剩下六边形，内角和为 $720^\circ$。
    solutionFigure:
      about: 五边形的三种剪法：剪痕经过两个顶点、一个顶点、不经过顶点
      points: { _O: [0, 0] }
      draw: ['polygon _O (2,0) (2.5,1.6) (1,3) (-0.5,1.6)', 'segment (-0.5,1.6) (2.5,1.6) accent', 'polygon (3.6,0) (5.6,0) (6.1,1.6) (4.6,3) (3.1,1.6)', 'segment (3.1,1.6) (5.35,2.3) accent', 'polygon (7.2,0) (9.2,0) (9.7,1.6) (8.2,3) (6.7,1.6)', 'segment (7.45,2.3) (8.95,2.3) accent']
    answer: $360^\circ$ 或 $540^\circ$ 或 $720^\circ$
    points: [polygon-interior-angles]
    check:
      let:
        P Q R S T: 'range(0, 4).map(i => polar([0, 0], 1, 72 * i))'
        rests: '[[Q, R, S, T], [mid(P, Q), Q, R, S, T], [mid(P, Q), Q, R, S, T, mid(T, P)]]'
      value: 'rests.map(c => sum(c.map((p, i) => angle(c[(i + c.length - 1) % c.length], p, c[(i + 1) % c.length]))))'
  - id: turning-angle-is-exterior
    title: 边走边转弯，转的是哪个角
    aliases: [机器人行走, 多边形外角和, 回到出发点]
    problem: 机器人每向前走 $5$ 米就向左转 $60^\circ$，如此重复，第一次回到出发点时一共走了多少米？
    wrongWork: 每个角都是 $60^\circ$，走出的是等边三角形，共走 $3\times5=15$ 米。
    wrongAnswer: $15$ 米
    errorAnalysis: 转弯的角是原来的前进方向与新方向的夹角，也就是一边的延长线与下一边的夹角，它是外角。错解把它当成了内角。
    correctSolution: |-
      路线是每个外角都等于 $60^\circ$ 的正多边形。
      边数为 $360\div60=6$。
      一共走了 $6\times5=30$ 米。
    answer: $30$ 米
    points: [polygon-exterior-angles]
    check: { value: 'shown(1) * range(1, 20).find(n => near(dist(range(1, n).reduce((p, i) => polar(p, 5, i * shown(2)), [0, 0]), [0, 0]) + 1, 1))' }
  - id: parallelogram-side-range
    title: 由对角线求平行四边形边长的范围
    aliases: [对角线互相平分, 三边关系]
    problem: 平行四边形的两条对角线长为 $6$ 和 $10$，求它的一边长 $x$ 的取值范围。
    wrongWork: 由三角形的三边关系，$10-6<x<10+6$，即 $4<x<16$。
    wrongAnswer: $4<x<16$
    errorAnalysis: 两条完整的对角线与一条边并不围成三角形。与这条边围成三角形的，是两条对角线的各一半。
    correctSolution: |-
      对角线互相平分，它们的一半分别是 $3$ 和 $5$。
      这两段与平行四边形的一边围成三角形。
      所以 $5-3<x<5+3$，即 $2<x<8$。
    answer: $2<x<8$
    points: [parallelogram-properties]
    check: { solves: 'x > dist([shown(1) / 2, 0], [shown(2) / 2, 0]) && x < dist([-shown(1) / 2, 0], [shown(2) / 2, 0])', for: x }
  - id: parallelogram-bisector-two-cases
    title: 角平分线把平行四边形的一边分成两段
    aliases: [角平分线加平行线, 无图题]
    problem: 平行四边形一个内角的平分线把一条边分成长为 $3$ 和 $4$ 的两段，求它的周长。
    wrongWork: 角平分线截出一个腰长为 $3$ 的等腰三角形，邻边长为 $3$ 和 $7$，周长是 $20$。
    wrongAnswer: $20$
    errorAnalysis: 题目没有说哪一段是等腰三角形的腰。按数字出现的顺序只画一幅图，就漏掉了另一种情况。
    correctSolution: |-
      如图，$AE$ 平分 $\angle BAD$。由 $AD\parallel BC$，得 $\angle BEA=\angle DAE=\angle BAE$，所以 $AB=BE$。
      当 $BE=3$ 时，周长为 $2\times(3+7)=20$。
      当 $BE=4$ 时，周长为 $2\times(4+7)=22$。
    solutionFigure:
      about: 平行四边形 ABCD 中，AE 平分角 BAD，AB 等于 BE
      points: { B: [0, 0], C: [7, 0], A: 'polar(B, 3, 65)', D: 'shift(A, B, C)', E: [3, 0] }
      draw: [polygon A B C D, segment A E accent, ticks A B 1, ticks B E 1, angle B A E, angle E A D]
    answer: $20$ 或 $22$
    points: [parallelogram-properties, isosceles-triangle-test]
    check: { value: '[shown(1), shown(2)].map(e => 2 * (shown(1) + shown(2) + roots(s => angle([0, 0], polar([0, 0], s, 65), [e, 0]) - 115 / 2, 0.5, 9)[0]))' }
  - id: parallelogram-base-height-mismatch
    title: 平行四边形的底与高怎样配对
    aliases: [平行四边形面积, 对应的高]
    problem: 平行四边形的两条邻边长为 $4$ 和 $6$，其中一条边上的高是 $5$，求它的面积。
    wrongWork: 把长边作为底，面积为 $6\times5=30$。
    wrongAnswer: $30$
    errorAnalysis: 高是垂线段，不可能比夹在同一组平行线之间的邻边长。如果底是 $6$，高最多只有 $4$。习惯把长边当作底，就配错了。
    correctSolution: |-
      长为 $6$ 的边上的高不超过邻边的长 $4$，不可能是 $5$。
      所以 $5$ 是长为 $4$ 的边上的高。
      面积为 $4\times5=20$。
    answer: $20$
    points: [distance-between-parallels]
    check: { value: '[[shown(1), shown(2)], [shown(2), shown(1)]].flatMap(([base, side]) => roots(t => polar([0, 0], side, t)[1] - shown(3), 1, 90).map(t => 2 * area([0, 0], [base, 0], polar([0, 0], side, t))))' }
  - id: three-parallels-distance
    title: 三条平行线之间的距离
    aliases: [平行线间的距离, 分类讨论]
    problem: 同一平面内，直线 $a$，$b$，$c$ 互相平行，$a$ 与 $b$ 的距离是 $5$，$b$ 与 $c$ 的距离是 $2$。求 $a$ 与 $c$ 的距离。
    wrongWork: 三条直线依次排列，距离为 $5+2=7$。
    wrongAnswer: $7$
    errorAnalysis: 字母的顺序不代表直线的位置。与 $b$ 距离为 $2$ 的平行线有两条，分别在 $b$ 的两侧。
    correctSolution: |-
      当 $a$，$c$ 在 $b$ 的两侧时，距离为 $5+2=7$。
      当 $a$，$c$ 在 $b$ 的同侧时，距离为 $5-2=3$。
    answer: $3$ 或 $7$
    points: [distance-between-parallels]
    check: { value: 'range(-20, 20).filter(y => abs(y - shown(6)) === shown(9)).map(y => abs(y))' }
  - id: one-pair-parallel-other-equal
    title: 一组对边平行、另一组对边相等
    aliases: [平行四边形的判定, 等腰梯形反例]
    problem: 一个四边形的一组对边平行，另一组对边都长 $5$。平行的两边中有一条长 $10$，它们之间的距离是 $4$，求另一条的长。
    wrongWork: 一组对边平行，又有一组对边相等，所以它是平行四边形，另一条也长 $10$。
    wrongAnswer: $10$
    errorAnalysis: 判定定理要求同一组对边既平行又相等。这里平行的是一组，相等的是另一组，四边形还可能是等腰梯形，而且已知的边可以是长底，也可以是短底。
    correctSolution: |-
      如图，$BC=10$。作高，由勾股定理，每条长为 $5$ 的边都向左或向右偏出 $\sqrt{5^2-4^2}=3$。
      两边向同一方向倾斜时，是平行四边形，$A_1D_1=A_2D_2=10$。
      两边都向内倾斜时，是等腰梯形，$A_2D_1=10-3-3=4$。
      两边都向外倾斜时，也是等腰梯形，$A_1D_2=10+3+3=16$。
    solutionFigure:
      about: 从 B、C 出发的长为 5 的边各有两种倾斜方向，端点分别是 A₁、A₂ 和 D₁、D₂
      points: { B: [0, 0], C: [10, 0], A1: [-3, 4], A2: [3, 4], D1: [7, 4], D2: [13, 4] }
      draw: [segment B C, segment A1 D2, segment A1 B A2 accent, segment D1 C D2 accent, 'segment B (0,4) dashed', 'segment C (10,4) dashed', length B C "10", length A1 B "5", length C D2 "5"]
    answer: $4$ 或 $10$ 或 $16$
    points: [parallelogram-tests, trapezoid]
    check: { value: 'pairs(...[0, shown(2)].map(x => cut([0, shown(3)], [1, shown(3)], [x, 0], shown(1)))).map(([p, q]) => round(dist(p, q) * 1e6) / 1e6).filter((d, i, all) => all.indexOf(d) === i)' }
  - id: fourth-vertex-of-parallelogram
    title: 已知三个顶点找平行四边形的第四个顶点
    aliases: [平行四边形存在性, 三定一动]
    problem: 一个平行四边形有三个顶点是 $(0,0)$，$(4,0)$，$(1,2)$，求第四个顶点的坐标。
    wrongWork: 把点 $(1,2)$ 向右平移 $4$ 个单位长度，得到第四个顶点 $(5,2)$。
    wrongAnswer: $(5,2)$
    errorAnalysis: 题目没有给出顶点的顺序。三个已知点连成的三条线段，每一条都可以作对角线，错解只画了最顺眼的一种。
    correctSolution: |-
      以 $(0,0)$，$(4,0)$ 的连线为边：把 $(1,2)$ 向右或向左平移 $4$ 个单位长度，得 $(5,2)$ 或 $(-3,2)$。
      以这条连线为对角线：从 $(1,2)$ 到 $(0,0)$ 是向左 $1$、向下 $2$。
      把 $(4,0)$ 作同样的平移，得 $(3,-2)$。
    solutionFigure:
      about: 涂色三角形的顶点是三个已知点，第四个顶点有 D₁、D₂、D₃ 三个位置
      points: { _A: [0, 0], _B: [4, 0], _C: [1, 2], D1: [5, 2], D2: [-3, 2], D3: [3, -2] }
      draw: [polygon _A _B _C shaded, axes -4 6 -3 3, polygon D1 D2 D3 dashed, dot D1 D2 D3]
    answer: $(5,2)$ 或 $(-3,2)$ 或 $(3,-2)$
    points: [parallelogram-tests]
    check: { value: '[[1, 2, 3], [2, 3, 1], [3, 1, 2]].map(([p, q, r]) => rotate(shown(p), mid(shown(q), shown(r)), 180))' }
  - id: midsegment-wrong-third-side
    title: 中位线对应的是哪一条边
    aliases: [三角形中位线定理, 第三边]
    problem: 如图，在 $\triangle ABC$ 中，$AB=6$，$BC=10$，$AC=8$，$D$，$E$ 分别是 $AB$，$BC$ 的中点，求 $DE$。
    figure:
      about: 三角形 ABC 中，D 是 AB 的中点，E 是 BC 的中点
      points: { B: [0, 0], C: [10, 0], A: 'apex(B, C, 6, 8)', D: 'mid(A, B)', E: 'mid(B, C)' }
      draw: [polygon A B C, segment D E accent, ticks A D 1, ticks D B 1, ticks B E 2, ticks E C 2]
    wrongWork: 中位线等于底边的一半，所以 $DE=\frac12BC=5$。
    wrongAnswer: $5$
    errorAnalysis: 定理说的是“第三边”，即两个中点都不在的那条边，不是画在最下面的边。点 $E$ 就在 $BC$ 上，$DE$ 不可能与 $BC$ 平行。
    correctSolution: |-
      $D$，$E$ 在边 $AB$，$BC$ 上，所以第三边是 $AC$。
      $DE=\frac12AC=4$。
    answer: $4$
    points: [triangle-midsegment]
    check: { where: 'shown(2) && shown(3) && shown(4)', value: 'dist(D, E)' }
  - id: midpoint-triangle-area
    title: 三条中位线围成的三角形的面积
    aliases: [中点三角形]
    problem: 一个三角形的面积是 $24$，求连接它三边中点所得三角形的面积。
    wrongWork: 每条中位线都是对应边的一半，所以面积也是一半，等于 $12$。
    wrongAnswer: $12$
    errorAnalysis: 各边减半，周长减半，但面积由底和高共同决定。底和高都减半，面积就不止减半。
    correctSolution: |-
      三条中位线把原三角形分成四个小三角形。
      它们的三边都分别等于原三边的一半，所以四个小三角形全等。
      所求面积为 $24\div4=6$。
    answer: $6$
    points: [triangle-midsegment]
    check: { value: '(([p, q, r]) => shown(1) * area(mid(p, q), mid(q, r), mid(r, p)) / area(p, q, r))([[0, 0], [8, 0], [3, 6]])' }
  - id: trapezoid-overhang-not-halved
    title: 求等腰梯形的高
    aliases: [梯形作高, 两底之差]
    problem: 等腰梯形的两底长为 $4$ 和 $10$，腰长为 $7$，求它的高。
    wrongWork: 作高后，直角三角形的一条直角边是 $10-4=6$，高为 $\sqrt{7^2-6^2}=\sqrt{13}$。
    wrongAnswer: $\sqrt{13}$
    errorAnalysis: 下底比上底多出的部分平均分在左右两边。把整个差放在一个直角三角形里，算的是直角梯形。
    correctSolution: |-
      从上底的两端作高，得到一个矩形和两个全等的直角三角形。
      每个直角三角形在下底上的直角边是 $\frac{10-4}{2}=3$。
      高为 $\sqrt{7^2-3^2}=2\sqrt{10}$。
    answer: $2\sqrt{10}$
    points: [trapezoid]
    check: { value: 'roots(h => dist([shown(1) / 2, h], [shown(2) / 2, 0]) - shown(3), 0, 10)' }
  - id: rectangle-diagonal-angle-side
    title: 矩形对角线的夹角对着哪条边
    aliases: [对角线夹角60度, 矩形与等边三角形]
    problem: 矩形的两条对角线所夹的锐角是 $60^\circ$，一条边长为 $3$，求对角线的长。
    wrongWork: 这条边与两条半对角线围成等边三角形，所以对角线长为 $2\times3=6$。
    wrongAnswer: $6$
    errorAnalysis: 只有短边才对着 $60^\circ$ 的角，长边对着的是 $120^\circ$ 的角。题目没有说已知的是短边。
    correctSolution: |-
      短边与两条半对角线围成等边三角形。设短边为 $x$，则对角线为 $2x$，长边为 $\sqrt3x$。
      短边是 $3$ 时，对角线长为 $6$。
      长边是 $3$ 时，$x=\sqrt3$，对角线长为 $2\sqrt3$。
    answer: $6$ 或 $2\sqrt3$
    points: [rectangle-properties]
    check: { value: '[shown(1), 180 - shown(1)].flatMap(t => roots(d => dist([d / 2, 0], polar([0, 0], d / 2, t)) - shown(2), 0.1, 20))' }
  - id: rectangle-fold-crossing-point
    title: 矩形沿对角线折叠后的重叠部分
    aliases: [矩形折叠, 翻折, 勾股定理列方程]
    problem: 如图，矩形 $ABCD$ 中，$AB=4$，$BC=8$。沿 $BD$ 折叠，点 $C$ 落在 $C'$ 处，$BC'$ 交 $AD$ 于点 $E$，求 $DE$。
    figure:
      about: 矩形 ABCD 沿对角线 BD 折叠，BC′ 交 AD 于 E
      points: { A: [0, 4], B: [0, 0], C: [8, 0], D: [8, 4], Cp: 'reflect(C, B, D)', E: 'meet(B, Cp, A, D)' }
      draw: [segment B A D B, segment B C D dashed, segment B Cp D accent, right B Cp D]
    wrongWork: 由折叠可知 $E$ 是 $AD$ 的中点，所以 $DE=4$。
    wrongAnswer: $4$
    errorAnalysis: 折叠只保证重合的边和角相等，推不出 $E$ 是中点。与 $DE$ 相等的是 $BE$，而不是 $AE$。
    correctSolution: |-
      由折叠，$\angle EBD=\angle CBD$；由 $AD\parallel BC$，$\angle EDB=\angle CBD$。
      所以 $BE=DE$。设 $DE=x$，则 $AE=8-x$。
      在直角三角形 $ABE$ 中，$4^2+(8-x)^2=x^2$。
      解得 $x=5$。
    answer: $5$
    points: [rectangle-properties, reflection-properties, method-folding]
    check: { where: 'shown(2) && shown(3)', value: 'dist(D, E)' }
  - id: median-to-a-leg
    title: 直角三角形的哪条中线是斜边的一半
    aliases: [斜边中线, 斜中半]
    problem: 如图，$\angle ACB=90^\circ$，$AC=6$，$BC=8$，$AD$ 是 $\triangle ABC$ 的中线，求 $AD$。
    figure:
      about: 直角三角形 ABC 中，角 C 是直角，D 是 BC 的中点
      points: { C: [0, 0], A: [0, 6], B: [8, 0], D: 'mid(B, C)' }
      draw: [polygon A B C, segment A D accent, right A C B, ticks C D 1, ticks D B 1]
    wrongWork: 斜边 $AB=10$，直角三角形的中线等于斜边的一半，所以 $AD=5$。
    wrongAnswer: $5$
    errorAnalysis: 背定理时丢了“斜边上的”四个字。只有从直角顶点引出的中线才等于斜边的一半，$AD$ 是直角边上的中线，它比 $AC$ 还长。
    correctSolution: |-
      $D$ 是 $BC$ 的中点，所以 $CD=4$。
      在直角三角形 $ACD$ 中，$AD=\sqrt{6^2+4^2}=2\sqrt{13}$。
    answer: $2\sqrt{13}$
    points: [hypotenuse-median]
    check: { where: 'shown(1) && shown(2) && shown(3)', value: 'dist(A, D)' }
  - id: equal-diagonals-not-rectangle
    title: 对角线相等能判定矩形吗
    aliases: [矩形的判定, 检验门框]
    problem: 木工量得一个四边形框架的两条对角线一样长，能断定它是矩形吗？
    wrongWork: 矩形的对角线相等，这个框架的对角线相等，所以它是矩形。
    wrongAnswer: 能
    errorAnalysis: 把性质直接倒过来当成了判定。判定定理是“对角线相等的平行四边形是矩形”，“平行四边形”这个前提不能丢。
    correctSolution: |-
      如图，等腰梯形的对角线也相等，但它不是矩形，所以不能断定。
      应再量两组对边。两组对边分别相等，框架才是平行四边形。
      这时再加上对角线相等，才能断定它是矩形。
    solutionFigure:
      about: 等腰梯形的两条对角线相等
      points: { _A: [1.6, 3], _B: [0, 0], _C: [7, 0], _D: [5.4, 3] }
      draw: [polygon _A _B _C _D, segment _A _C accent, segment _B _D accent]
    answer: 不能，还需要它是平行四边形
    points: [rectangle-tests]
  - id: rhombus-side-from-whole-diagonals
    title: 由对角线求菱形的周长
    aliases: [菱形边长]
    problem: 菱形的两条对角线长为 $10$ 和 $24$，求它的周长。
    wrongWork: 对角线互相垂直，边长为 $\sqrt{10^2+24^2}=26$，周长为 $104$。
    wrongAnswer: $104$
    errorAnalysis: 只用了“垂直”，忘了“平分”。以菱形的边为斜边的直角三角形，两条直角边是对角线的一半。
    correctSolution: |-
      对角线互相垂直平分，它们的一半是 $5$ 和 $12$。
      边长为 $\sqrt{5^2+12^2}=13$。
      周长为 $4\times13=52$。
    answer: $52$
    points: [rhombus-properties]
    check: { value: '4 * dist([shown(1) / 2, 0], [0, shown(2) / 2])' }
  - id: rhombus-area-missing-half
    title: 用面积法求菱形的高
    aliases: [菱形面积, 对角线乘积]
    problem: 如图，菱形 $ABCD$ 中，$AC=8$，$BD=6$，$DH\perp AB$ 于点 $H$，求 $DH$。
    figure:
      about: 菱形 ABCD 的两条对角线，以及 AB 边上的高 DH
      points: { A: [-4, 0], B: [0, -3], C: [4, 0], D: [0, 3], H: 'foot(D, A, B)' }
      draw: [polygon A B C D, segment A C thin, segment B D thin, segment D H accent, right D H A]
    wrongWork: 边长 $AB=5$，面积为 $8\times6=48$，所以 $DH=\frac{48}{5}$。
    wrongAnswer: $\frac{48}{5}$
    errorAnalysis: 两条对角线的乘积是把菱形框起来的矩形的面积，菱形只占它的一半。“底乘高”不用除以 $2$，“对角线相乘”要除以 $2$。高比边还长，也说明算错了。
    correctSolution: |-
      $AB=\sqrt{4^2+3^2}=5$。
      面积为 $\frac12\times8\times6=24$。
      由 $AB\cdot DH=24$，得 $DH=\frac{24}{5}$。
    answer: $\frac{24}{5}$
    points: [rhombus-properties]
    check: { where: 'shown(2) && shown(3) && shown(4)', value: 'dist(D, H)' }
  - id: perpendicular-diagonals-not-rhombus
    title: 对角线垂直的四边形的周长
    aliases: [菱形的判定, 筝形]
    problem: 四边形 $ABCD$ 的对角线垂直相交于点 $O$，$OB=OD=12$，$OA=5$，$OC=9$，如图。求它的周长。
    figure:
      about: 四边形 ABCD 的对角线 AC 垂直平分 BD
      points: { O: [0, 0], A: [0, 5], B: [-12, 0], C: [0, -9], D: [12, 0] }
      draw: [polygon A B C D, segment A C thin, segment B D thin, right A O D, ticks B O 1, ticks O D 1]
    wrongWork: 对角线垂直平分，所以它是菱形。$AB=13$，周长为 $4\times13=52$。
    wrongAnswer: $52$
    errorAnalysis: 这里只是 $AC$ 平分 $BD$，$BD$ 并不平分 $AC$。对角线必须“互相”垂直平分，四边形才是菱形。
    correctSolution: |-
      $AB=AD=\sqrt{5^2+12^2}=13$。
      $CB=CD=\sqrt{9^2+12^2}=15$。
      周长为 $2\times(13+15)=56$。
    answer: $56$
    points: [rhombus-tests]
    check: { where: 'shown(3) && shown(4) && shown(5)', value: 'dist(A, B) + dist(B, C) + dist(C, D) + dist(D, A)' }
  - id: equilateral-on-square-side
    title: 以正方形的一边作等边三角形
    aliases: [正方形与等边三角形]
    problem: 以正方形 $ABCD$ 的边 $AD$ 为一边，在同一平面内作等边三角形 $ADE$，求 $\angle AEB$。
    figure:
      about: 正方形 ABCD
      points: { A: [0, 4], B: [0, 0], C: [4, 0], D: [4, 4] }
      draw: [polygon A B C D]
    wrongWork: $\angle BAE=90^\circ+60^\circ=150^\circ$，又 $AB=AE$，所以 $\angle AEB=15^\circ$。
    wrongAnswer: $15^\circ$
    errorAnalysis: 题目没有说“向外”作，点 $E$ 可以在 $AD$ 的任何一侧。需要自己补图时，要先想清楚有几种画法。
    correctSolution: |-
      因为 $AB=AD=AE$，所以 $\triangle ABE$ 是等腰三角形。
      点 $E$ 在正方形外（图中 $E_1$）时，顶角为 $150^\circ$，$\angle AEB=15^\circ$。
      点 $E$ 在正方形内（图中 $E_2$）时，顶角为 $30^\circ$，$\angle AEB=75^\circ$。
    solutionFigure:
      about: 等边三角形的顶点 E₁ 在正方形外，E₂ 在正方形内
      points: { A: [0, 4], B: [0, 0], C: [4, 0], D: [4, 4], E1: 'apex(A, D, 4, 4)', E2: 'apex(D, A, 4, 4)' }
      draw: [polygon A B C D, segment A E1 D accent, segment A E2 D accent, segment E1 B E2 dashed]
    answer: $15^\circ$ 或 $75^\circ$
    points: [square-properties-and-tests, equilateral-triangle]
    check: { value: '[60, -60].map(t => angle(A, rotate(D, A, t), B))' }
  - id: midpoint-quadrilateral-converse
    title: 由中点四边形反推原四边形
    aliases: [顺次连接各边中点]
    problem: 顺次连接一个四边形各边的中点，得到一个矩形。原四边形一定满足什么条件？
    wrongWork: 菱形的中点四边形是矩形，所以原四边形一定是菱形。
    wrongAnswer: 一定是菱形
    errorAnalysis: 菱形只是符合要求的一个例子。中点四边形的边分别平行于原来的对角线，它有直角只能说明对角线垂直，说明不了对角线互相平分。
    correctSolution: |-
      由中位线定理，中点四边形的两条邻边分别平行于原四边形的两条对角线。
      矩形的邻边互相垂直，所以原四边形的对角线互相垂直。
      如图，对角线垂直而不互相平分的四边形也符合要求，它不是菱形。
    solutionFigure:
      about: 一个对角线互相垂直的四边形，它的中点四边形是矩形
      points: { _A: [0, 2], _B: [-2, 0], _C: [0, -3.4], _D: [5.6, 0], _E: 'mid(_A, _B)', _F: 'mid(_B, _C)', _G: 'mid(_C, _D)', _H: 'mid(_D, _A)' }
      draw: [polygon _A _B _C _D, polygon _E _F _G _H accent, segment _A _C dashed, segment _B _D dashed, 'right _A (0,0) _D']
    answer: 对角线互相垂直
    points: [midpoint-quadrilateral]
  - id: moving-points-pass-each-other
    title: 动点何时组成平行四边形
    aliases: [动点问题, 平行四边形存在性]
    problem: 如图，$AD\parallel BC$，$AD=10$，$BC=16$，$E$ 是 $BC$ 的中点。点 $P$ 从 $A$ 向 $D$ 每秒走 $1$ 个单位，同时点 $Q$ 从 $C$ 向 $B$ 每秒走 $2$ 个单位，$Q$ 到达 $B$ 时都停止。出发几秒后，以 $P$，$D$，$E$，$Q$ 为顶点的四边形是平行四边形？
    figure:
      about: 梯形 ABCD 中，E 是 BC 的中点，P 从 A 向 D 运动，Q 从 C 向 B 运动
      points: { B: [0, 0], C: [16, 0], A: [2, 6], D: [12, 6], E: 'mid(B, C)', P: [4, 6], Q: [12, 0] }
      draw: [polygon A B C D, arrow A P accent, arrow C Q accent, dot E]
    wrongWork: $PD=10-t$，$EQ=8-2t$。由 $10-t=8-2t$ 得 $t=-2$，不合题意，所以不存在。
    wrongAnswer: 不存在
    errorAnalysis: 点 $Q$ 经过 $E$ 以后，$EQ$ 的表达式变成 $2t-8$。题目只说“以这四点为顶点”，没有规定顺序，$Q$ 在 $E$ 的两侧都要考虑。
    correctSolution: |-
      设出发 $t$ 秒。$\because PD\parallel EQ$，$\therefore$ 只需这两条线段相等。
      ①$Q$ 在 $E$ 的右侧（$t$ 小于 $4$），$10-t=8-2t$，解得 $t=-2$，舍去。
      ②$Q$ 在 $E$ 的左侧（$t$ 在 $4$ 与 $8$ 之间），$10-t=2t-8$，解得 $t=6$，符合题意。
    answer: $6$ 秒
    points: [method-moving-points-in-quadrilaterals, parallelogram-tests]
    check:
      where: shown(1) && shown(2) && shown(3)
      value: 'roots(t => dist(polar(A, t, 0), D) - dist(polar(C, 2 * t, 180), E), 0, 8)'
  - id: fold-right-angle-two-cases
    title: 折叠后得到直角三角形
    aliases: [折叠问题, 折叠分类讨论]
    problem: 如图，矩形 $ABCD$ 中，$AB=6$，$BC=8$，点 $E$ 在边 $BC$ 上。把 $\triangle ABE$ 沿 $AE$ 折叠，点 $B$ 落在 $F$ 处。$\triangle CEF$ 是直角三角形时，求 $BE$。
    figure:
      about: 矩形 ABCD 沿 AE 折叠，B 落在 F 处，连接 CF
      points: { B: [0, 0], C: [8, 0], A: [0, 6], D: [8, 6], E: [4, 0], F: 'reflect(B, A, E)' }
      draw: [polygon A E F shaded, polygon A B C D, segment F C accent]
    wrongWork: $\angle EFC=90^\circ$ 时，$F$ 在 $AC$ 上，$CF=10-6=4$。设 $BE=x$，由 $x^2+4^2=(8-x)^2$ 得 $x=3$。
    wrongAnswer: $3$
    errorAnalysis: 题目没有说哪个角是直角，三个顶点都要考虑。错解漏掉了直角顶点是 $E$ 的情形。
    correctSolution: |-
      ①直角顶点是 $F$：$A$，$F$，$C$ 共线，$F$ 到 $C$ 的距离是 $10-6=4$。
      设 $BE$ 的长为 $x$，则 $x^2+4^2=(8-x)^2$，解得 $x=3$。
      ②直角顶点是 $E$：四边形 $ABEF$ 是正方形，$BE$ 的长是 $6$。
      ③直角顶点是 $C$：$F$ 要在直线 $CD$ 上，但它到 $A$ 的距离是 $6$，小于 $8$，不可能。
    answer: $3$ 或 $6$
    points: [method-folding, rectangle-properties]
    check:
      where: shown(2) && shown(3)
      value: 'range(1, 79).map(i => i / 10).filter(x => [[x, 0]].some(P => [reflect(B, A, P)].some(Q => near(max(angle(P, Q, C), angle(Q, P, C), angle(P, C, Q)), 90))))'
  - id: square-test-without-bisecting
    title: 对角线垂直且相等能判定正方形吗
    aliases: [正方形的判定, 对角线]
    problem: 一个四边形的两条对角线互相垂直，并且相等。它一定是正方形吗？
    wrongWork: 对角线垂直是菱形，对角线相等是矩形，既是菱形又是矩形，所以一定是正方形。
    wrongAnswer: 一定是
    errorAnalysis: 这两条判定的前提都是“平行四边形”。缺少对角线互相平分的条件，它连平行四边形都不一定是。
    correctSolution: |-
      如图，$AC\perp BD$，$AC=BD$，但交点不是 $AC$ 的中点。
      这个四边形不是平行四边形，更不是正方形。
    solutionFigure:
      about: 四边形 ABCD 的对角线垂直且相等，交点靠近 A
      points: { A: [0, 1.6], C: [0, -4.4], B: [-3, 0], D: [3, 0], _O: [0, 0] }
      draw: [polygon A B C D, segment A C accent, segment B D accent, right A _O D]
    answer: 不一定是
    points: [square-properties-and-tests]
  - id: rhombus-sixty-which-diagonal
    title: 含 60° 角的菱形的对角线
    aliases: [菱形的对角线, 菱形分类讨论]
    problem: 菱形的一个内角是 $60^\circ$，一条对角线长 $6$。求它的边长。
    wrongWork: 对角线把菱形分成两个等边三角形，所以边长是 $6$。
    wrongAnswer: $6$
    errorAnalysis: 只有较短的对角线才把这个菱形分成等边三角形。题目没有说是哪一条，较长的对角线是边长的 $\sqrt{3}$ 倍。
    correctSolution: |-
      ①较短的对角线长 $6$，它与两条边组成等边三角形，边长是 $6$。
      ②较长的对角线长 $6$。设边长为 $a$，两条对角线的一半是 $\frac{a}{2}$ 和 $3$。
      由勾股定理，$\frac{a^2}{4}+3^2=a^2$，取正值，得 $a=2\sqrt{3}$。
    answer: $6$ 或 $2\sqrt{3}$
    points: [rhombus-properties]
    check:
      let: { O: [0, 0], P: [1, 0], Q: 'polar(O, 1, shown(1))' }
      value: '[dist(P, Q), dist(O, shift(Q, O, P))].map(d => shown(2) / d)'
