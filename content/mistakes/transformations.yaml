id: transformations
order: 7
title: 图形的变化
english: Transformations
items:
  - id: translation-distance-as-gap
    title: 平移的距离是哪一段
    aliases: [平移的性质, 对应点]
    problem: 如图，$\triangle ABC$ 沿直线 $BC$ 向右平移得到 $\triangle DEF$，$BF=11$，$CE=3$，求平移的距离。
    figure:
      about: 三角形 ABC 向右平移得到三角形 DEF，B、C、E、F 依次在一条直线上
      points: { B: [0, 0], C: [4, 0], A: [1.2, 3.4], E: [7, 0], F: 'shift(C, B, E)', D: 'shift(A, B, E)' }
      draw: [polygon A B C, polygon D E F accent, segment C E dashed]
      facts: [BF=11, CE=3]
    wrongWork: 两个三角形相隔 $CE=3$，所以平移的距离是 $3$。
    wrongAnswer: $3$
    errorAnalysis: 平移的距离是一对对应点之间的距离。点 $C$ 的对应点是 $F$，不是 $E$，两个图形之间的空隙不是平移的距离。
    correctSolution: |-
      由平移，$BC=EF$，所以 $BC=\frac{11-3}{2}=4$。
      点 $B$ 的对应点是 $E$，平移的距离为 $BE=4+3=7$。
    answer: $7$
    points: [translation-of-figures]
    check: { where: 'shown(4) && shown(5)', value: 'dist(A, D)' }
  - id: crossing-paths-overlap
    title: 用平移求小路以外的面积
    aliases: [草坪修路, 十字路]
    problem: 一块长 $30$ 米、宽 $16$ 米的长方形草地上，有横、竖两条贯穿的小路，分别与长、宽平行，路宽都是 $2$ 米。求剩余草地的面积。
    wrongWork: $30\times16-30\times2-16\times2=388$（平方米）。
    wrongAnswer: $388$ 平方米
    errorAnalysis: 两条路交叉处的正方形被减了两次。把几块草地平移拼在一起，就不必处理重叠。
    correctSolution: |-
      把四块草地平移，拼成一个长方形。
      它的长是 $30-2=28$ 米，宽是 $16-2=14$ 米。
      面积为 $28\times14=392$ 平方米。
    answer: $392$ 平方米
    points: [translation-of-figures]
    check: { value: 'pairs(range(1, shown(1)), range(1, shown(2))).filter(([x, y]) => ![7, 8].includes(x) && ![4, 5].includes(y)).length' }
  - id: rectangle-diagonal-not-axis
    title: 长方形有几条对称轴
    aliases: [对称轴的条数, 轴对称图形]
    problem: 一个长为 $6$、宽为 $4$ 的长方形有几条对称轴？
    wrongWork: 横、竖各一条，两条对角线也把它分成全等的两半，共 $4$ 条。
    wrongAnswer: $4$ 条
    errorAnalysis: 两部分全等不等于折叠后重合。沿对角线折叠，长边落不到相邻的短边上，两个直角顶点不能重合。
    correctSolution: |-
      沿过对边中点的直线折叠，两旁的部分重合，这样的直线有 $2$ 条。
      长与宽不相等，沿对角线折叠不能重合，所以对角线所在的直线不是对称轴。
    answer: $2$ 条
    points: [axially-symmetric-figures]
    check:
      value: (box => [...range(0, 179).map(t => polar([0, 0], 1, t)), box[0], box[1]].filter(v => box.every(p => box.some(q => dist(reflect(p, [0, 0], v), q) < 1e-6))).length)(pairs([shown(1), -shown(1)], [shown(2), -shown(2)]))
  - id: mirror-clock-reading
    title: 镜子里的钟是几点
    aliases: [镜面对称, 镜中时间]
    problem: 从竖直的平面镜里看到一只没有数字的挂钟，指针像是 $4$ 时整。实际是几时？
    wrongWork: 镜子里的像是反的，$4$ 的正对面是 $10$，所以是 $10$ 时。
    wrongAnswer: $10$ 时
    errorAnalysis: 取“正对面”是绕中心旋转了 $180^\circ$。照镜子只是左右翻转，上下不变，对称轴是钟面上竖直的那条直径所在的直线。
    correctSolution: |-
      分针指向正上方，在对称轴上，翻转后不变。
      镜中的时针从正上方顺时针偏过 $4$ 大格，实际是逆时针偏过 $4$ 大格。
      实际时间是 $12-4=8$ 时。
    answer: $8$ 时
    points: [reflection-properties]
    check: { value: 'range(1, 12).filter(h => dist(reflect(polar([0, 0], 1, 90 - 30 * h), [0, 0], [0, 1]), polar([0, 0], 1, 90 - 30 * shown(1))) < 1e-6)' }
  - id: folded-strip-angle
    title: 长方形纸条折叠后的角
    aliases: [折叠求角度, 翻折]
    problem: 如图，长方形纸片 $ABCD$ 沿 $EF$ 折叠，点 $C$，$D$ 落在 $C'$，$D'$ 处，$\angle EFB=65^\circ$，求 $\angle AED'$。
    figure:
      about: 长方形 ABCD 沿 EF 折叠，角 EFB 等于 65 度
      points: { A: [0, 4], B: [0, 0], C: [9, 0], D: [9, 4], F: [7, 0], E: 'meet(F, polar(F, 1, 115), A, D)', Dp: 'reflect(D, E, F)', Cp: 'reflect(C, E, F)' }
      draw: [segment F B A E, segment E D C F dashed, polygon E F Cp Dp accent, angle E F B "65^\circ"]
    wrongWork: 由平行得 $\angle DEF=65^\circ$，所以 $\angle AED'=180^\circ-65^\circ=115^\circ$。
    wrongAnswer: $115^\circ$
    errorAnalysis: 折痕两侧有两个相等的角，错解只减去了一个，求出的其实是 $\angle AEF$。
    correctSolution: |-
      因为 $AD\parallel BC$，所以 $\angle DEF=\angle EFB=65^\circ$。
      由折叠，$\angle D'EF=\angle DEF=65^\circ$。
      $\angle AED'=180^\circ-2\times65^\circ=50^\circ$。
    answer: $50^\circ$
    points: [reflection-properties]
    check: { where: 'shown(7)', value: 'angle(A, E, Dp)' }
  - id: axis-reflection-wrong-coordinate
    title: 关于坐标轴对称时哪个坐标变号
    aliases: [关于x轴对称, 关于y轴对称]
    problem: 求点 $(-2,5)$ 关于 $x$ 轴对称的点的坐标。
    wrongWork: 关于 $x$ 轴对称，就把 $x$ 变成相反数，得 $(2,5)$。
    wrongAnswer: $(2,5)$
    errorAnalysis: 被“$x$ 轴”这个名字带偏了。沿 $x$ 轴翻折是上下翻，左右位置不动，所以不变的恰好是横坐标。
    correctSolution: |-
      关于 $x$ 轴对称，横坐标不变，仍是 $-2$。
      纵坐标变为相反数 $-5$，对称点在第三象限。
    answer: $(-2,-5)$
    points: [reflection-in-coordinates]
    check: { value: '[reflect(shown(1), [0, 0], [1, 0])]' }
  - id: reflection-in-shifted-line
    title: 关于平行于坐标轴的直线对称
    aliases: [关于直线x=1对称, 对称点的坐标]
    problem: 直线 $l$ 经过点 $(1,0)$ 且平行于 $y$ 轴。求点 $(4,3)$ 关于 $l$ 对称的点的坐标。
    wrongWork: 对称轴是竖直的，横坐标变号，得 $(-4,3)$。
    wrongAnswer: $(-4,3)$
    errorAnalysis: “横坐标变号”只适用于对称轴就是 $y$ 轴的情况。一般的依据是两个对称点到对称轴的距离相等。
    correctSolution: |-
      已知点在 $l$ 的右侧，到 $l$ 的距离是 $4-1=3$。
      对称点在 $l$ 的左侧，横坐标是 $1-3=-2$，纵坐标不变。
    answer: $(-2,3)$
    points: [drawing-reflections, reflection-in-coordinates]
    check: { value: '[reflect(shown(4), shown(2), polar(shown(2), 1, 90))]' }
  - id: shortest-path-via-foot
    title: 到河边取水的最短路程
    aliases: [将军饮马, 最短路径问题]
    problem: 如图，$A$，$B$ 到河岸 $l$ 的距离 $AC=1$，$BD=5$，且 $CD=8$。从 $A$ 到河岸取水再去 $B$，最短路程是多少？
    figure:
      about: A、B 在河岸 l 的同侧，C、D 是垂足
      points: { A: [0, 1], B: [8, 5], C: [0, 0], D: [8, 0] }
      draw: ['segment (-1,0) (9,0)', segment A C dashed, segment B D dashed, right B D C, dot A B, 'label (9.4,0) "l"']
    wrongWork: 垂线段最短，先走到 $C$ 再去 $B$，路程为 $1+\sqrt{8^2+5^2}=1+\sqrt{89}$。
    wrongAnswer: $1+\sqrt{89}$
    errorAnalysis: 第一段最短，不代表两段之和最短。要用轴对称把两段接成一条线段，整体考虑。
    correctSolution: |-
      作点 $A$ 关于 $l$ 的对称点 $A'$，最短路程等于 $A'B$。
      $A'$ 与 $B$ 沿河岸方向相距 $8$，沿垂直方向相距 $1+5=6$。
      $A'B=\sqrt{8^2+6^2}=10$。
    solutionFigure:
      about: 连接 A′B 交河岸于 P，经过 P 的路程最短
      points: { A: [0, 1], B: [8, 5], Ap: [0, -1], P: 'meet(Ap, B, [0, 0], [1, 0])' }
      draw: ['segment (-1,0) (9,0)', segment A P B accent, segment A Ap P dashed, dot A B Ap, 'label (9.4,0) "l"']
    answer: $10$
    points: [shortest-path-by-reflection]
    check: { where: 'shown(4) && shown(5) && shown(6)', value: '(x => dist(A, [x, 0]) + dist([x, 0], B))(argmin(x => dist(A, [x, 0]) + dist([x, 0], B), 0, 8))' }
  - id: square-shortest-path-at-centre
    title: 正方形对角线上的动点与最短路径
    aliases: [将军饮马, 线段和最小]
    problem: 如图，正方形 $ABCD$ 中，$AB=8$，点 $E$ 在 $AB$ 上，$AE=6$，$P$ 是对角线 $AC$ 上的动点。求 $PB+PE$ 的最小值。
    figure:
      about: 正方形 ABCD 中，E 在 AB 上，P 在对角线 AC 上
      points: { A: [0, 0], B: [8, 0], C: [8, 8], D: [0, 8], E: [6, 0], P: [5, 5] }
      draw: [polygon A B C D, segment A C, segment B P E accent]
    wrongWork: 垂线段最短。点 $B$，$E$ 到 $AC$ 的距离是 $4\sqrt{2}$ 和 $3\sqrt{2}$，所以最小值是 $7\sqrt{2}$。
    wrongAnswer: $7\sqrt{2}$
    errorAnalysis: 两条垂线段的垂足不是同一个点，$PB$ 和 $PE$ 不能同时取到各自的最小值。求和的最小值，要先用对称把折线拉直。
    correctSolution: |-
      $\because$ 点 $B$ 与 $D$ 关于 $AC$ 对称，$\therefore PB=PD$。
      $\therefore PB+PE=PD+PE\ge DE$，点 $P$ 在 $DE$ 上时取等号。
      在 $\text{Rt}\triangle ADE$ 中，$DE=\sqrt{8^2+6^2}=10$。
    answer: $10$
    points: [method-least-sum-of-segments, square-properties-and-tests]
    check:
      let: { f: 't => dist(along(A, C, t), B)+dist(along(A, C, t), E)' }
      where: shown(2) && shown(5)
      value: 'f(argmin(f, 0, 1))'
  - id: rotation-angle-misread
    title: 哪个角是旋转角
    aliases: [求旋转角, 对应点]
    problem: 如图，$\triangle OAB$ 绕点 $O$ 逆时针旋转得到 $\triangle OCD$，$\angle AOB=30^\circ$，$\angle BOC=45^\circ$，求旋转角。
    figure:
      about: 三角形 OAB 绕 O 逆时针旋转得到三角形 OCD
      points: { O: [0, 0], A: [5, 0], B: 'polar(O, 3.8, 30)', C: 'polar(O, 5, 30 + 45)', D: 'polar(O, 3.8, 30 + 45 + 30)' }
      draw: [polygon O A B, polygon O C D accent, angle B O C "45^\circ"]
    wrongWork: 两个三角形之间的夹角是 $\angle BOC$，所以旋转角是 $45^\circ$。
    wrongAnswer: $45^\circ$
    errorAnalysis: 旋转角要用一对对应点来量。点 $B$ 转到了 $D$，不是 $C$，$\angle BOC$ 只是两个图形之间的空隙。
    correctSolution: |-
      点 $A$ 的对应点是 $C$，旋转角是 $\angle AOC$。
      $\angle AOC=30^\circ+45^\circ=75^\circ$。
    answer: $75^\circ$
    points: [rotation-concept, rotation-properties]
    check: { where: 'shown(4) && shown(5)', value: 'angle(B, O, D)' }
  - id: rotation-direction-unstated
    title: 把一个点绕原点旋转 90°
    aliases: [绕原点旋转90度, 顺时针逆时针]
    problem: 把点 $(3,2)$ 绕原点旋转 $90^\circ$，求对应点的坐标。
    wrongWork: 转到第二象限，横、纵坐标的绝对值互换，得 $(-2,3)$。
    wrongAnswer: $(-2,3)$
    errorAnalysis: 旋转有中心、方向、角度三个要素，题目只给了两个。错解自己添上了“逆时针”。
    correctSolution: |-
      逆时针旋转时，对应点在第二象限，是 $(-2,3)$。
      顺时针旋转时，对应点在第四象限，是 $(2,-3)$。
    answer: $(-2,3)$ 或 $(2,-3)$
    points: [drawing-rotations]
    check: { value: '[1, -1].map(s => rotate(shown(1), [0, 0], s * shown(2)))' }
  - id: rotation-centre-as-midpoint
    title: 由对应点找旋转中心
    aliases: [确定旋转中心]
    problem: 一个图形旋转后，点 $(0,0)$ 到达 $(4,0)$，点 $(0,4)$ 到达 $(0,0)$。求旋转中心的坐标。
    wrongWork: 取第一对对应点连线的中点，得旋转中心 $(2,0)$。
    wrongAnswer: $(2,0)$
    errorAnalysis: 只有旋转 $180^\circ$ 时，中心才是对应点连线的中点。一般只知道它在连线的垂直平分线上，要用两对对应点才能确定。
    correctSolution: |-
      旋转中心在 $(0,0)$ 与 $(4,0)$ 连线的垂直平分线上，所以横坐标是 $2$。
      它又在 $(0,4)$ 与 $(0,0)$ 连线的垂直平分线上，所以纵坐标是 $2$。
    answer: $(2,2)$
    points: [drawing-rotations]
    check: { value: 'pairs(range(-5, 5), range(-5, 5)).filter(c => range(1, 23).some(k => dist(rotate(shown(1), c, 15 * k), shown(2)) + dist(rotate(shown(3), c, 15 * k), shown(4)) < 1e-6))' }
  - id: rotating-point-path-as-chord
    title: 旋转时一个点经过的路径长
    aliases: [点的运动路径, 旋转与弧长]
    problem: 把点 $(3,4)$ 绕原点逆时针旋转 $90^\circ$，求这个点经过的路径长。
    wrongWork: 起点、终点与原点组成直角边为 $5$ 的等腰直角三角形，路径长为 $5\sqrt2$。
    wrongAnswer: $5\sqrt2$
    errorAnalysis: 算出的是起点到终点的直线距离。旋转过程中点到中心的距离始终不变，它走的是圆弧。
    correctSolution: |-
      这个点到原点的距离是 $\sqrt{3^2+4^2}=5$。
      路径是半径为 $5$、圆心角为 $90^\circ$ 的弧。
      弧长为 $\frac{90\pi\times5}{180}=\frac{5\pi}{2}$。
    answer: $\frac{5\pi}{2}$
    points: [rotation-properties, arc-length]
    check: { value: '1e6 * dist(shown(1), rotate(shown(1), [0, 0], shown(2) / 1e6))' }
  - id: rotational-is-not-central-symmetry
    title: 哪些正多边形是中心对称图形
    aliases: [中心对称图形的判断, 旋转对称]
    problem: 等边三角形、正方形、正五边形、正六边形中，有几个是中心对称图形？
    wrongWork: 它们都有中心，绕中心旋转后都能与自身重合，所以有 $4$ 个。
    wrongAnswer: $4$ 个
    errorAnalysis: 定义要求旋转的角度恰好是 $180^\circ$。边数是奇数的正多边形转半圈后，顶点朝向了原来一条边的位置。
    correctSolution: |-
      正方形、正六边形的顶点两两相对，旋转 $180^\circ$ 后与自身重合。
      等边三角形、正五边形的顶点对着边，旋转 $180^\circ$ 后不重合。
    answer: $2$ 个
    points: [centrally-symmetric-figures]
    check: { value: '[3, 4, 5, 6].filter(n => range(1, n).some(i => dist(polar([0, 0], 1, i * 360 / n), [-1, 0]) < 1e-6)).length' }
  - id: origin-symmetry-one-sign
    title: 由关于原点对称求字母的值
    aliases: [原点对称, 对称点的坐标]
    problem: 点 $(a,-3)$ 与点 $(2,b)$ 关于原点对称，求 $a-b$。
    wrongWork: $a=-2$，$b=-3$，所以 $a-b=1$。
    wrongAnswer: $1$
    errorAnalysis: 只改变了一个坐标的符号，用成了关于 $y$ 轴对称的规律。关于原点对称是转半圈，左右、上下都要反过来。
    correctSolution: |-
      横坐标互为相反数，$a=-2$。
      纵坐标也互为相反数，$b=3$。
      $a-b=-2-3=-5$。
    answer: $-5$
    points: [symmetry-about-origin]
    check: { value: 'pairs(range(-9, 9), range(-9, 9)).filter(([a, b]) => dist(rotate(shown(1, { a }), [0, 0], 180), shown(2, { b })) < 1e-6).map(([a, b]) => shown(3, { a, b }))' }
  - id: rotation-angle-when-vertex-lands
    title: 顶点落在边上时的旋转角
    aliases: [旋转角, 旋转与等腰三角形]
    problem: 如图，$\angle ACB=90^\circ$，$\angle A=35^\circ$。把 $\triangle ABC$ 绕点 $C$ 旋转得到 $\triangle DEC$，点 $B$ 的对应点 $E$ 落在边 $AB$ 上。求旋转角（小于平角）。
    figure:
      about: 直角三角形 ABC 绕 C 旋转得到三角形 DEC，E 在 AB 上
      points: { C: [0, 0], B: [4, 0], A: '[0, 4*tan(55)]', E: 'cut(A, B, C, 4)[0]', D: 'rotate(A, C, angle(B, C, E))' }
      draw: [polygon A B C, polygon D E C accent, angle C A B "35^\circ"]
    wrongWork: $\angle B=55^\circ$，$\triangle BCE$ 是等腰三角形，所以旋转角也是 $55^\circ$。
    wrongAnswer: $55^\circ$
    errorAnalysis: 相等的两边是 $CB$ 和 $CE$，$\angle B$ 是底角，旋转角 $\angle BCE$ 是顶角。旋转角的顶点一定是旋转中心。
    correctSolution: |-
      $\angle B=90^\circ-35^\circ=55^\circ$。
      由旋转的性质，$CE=CB$，$\therefore\angle CEB=\angle B=55^\circ$。
      $\therefore$ 旋转角 $\angle BCE=180^\circ-2\times55^\circ=70^\circ$。
    answer: $70^\circ$
    points: [rotation-properties]
    check:
      where: shown(1)
      value: 'angle(B, C, E)'
  - id: half-angle-outside-the-square
    title: 半角转到正方形外面
    aliases: [半角模型, 截长补短]
    problem: 如图，正方形 $ABCD$ 中，点 $E$，$F$ 分别在 $BC$，$CD$ 的延长线上，$\angle EAF=45^\circ$，$BE=12$，$DF=2$。求 $EF$。
    figure:
      about: 正方形 ABCD，E 在 BC 的延长线上，F 在 CD 的延长线上，角 EAF 是 45 度
      points: { B: [0, 0], C: [6, 0], A: [0, 6], D: [6, 6], E: [12, 0], F: 'meet(A, rotate(E, A, 45), C, D)' }
      draw: [polygon A B C D, segment C E, segment D F, polygon A E F accent, angle E A F]
    wrongWork: 由半角模型，$EF=BE+DF=14$。
    wrongAnswer: $14$
    errorAnalysis: “和”的结论要求两点都在正方形的边上。方法可以照用，结论却要重新推：这里旋转后，点 $F$ 的对应点落在线段 $BE$ 上。
    correctSolution: |-
      把 $\triangle ADF$ 绕点 $A$ 顺时针旋转 $90^\circ$ 得到 $\triangle ABG$，点 $G$ 在 $BC$ 上。
      则 $AG=AF$，$BG=DF=2$，$\angle EAG=90^\circ-45^\circ=45^\circ$。
      又 $AE$ 是公共边，$\therefore\triangle AEG\cong\triangle AEF$（SAS）。
      $\therefore EF=EG=BE-BG=10$。
    solutionFigure:
      about: 三角形 ADF 旋转到三角形 ABG，G 在 BC 上
      points: { B: [0, 0], C: [6, 0], A: [0, 6], D: [6, 6], E: [12, 0], F: [6, 8], G: 'rotate(F, A, -90)' }
      draw: [polygon A B C D, segment C E, segment D F, polygon A E F accent, segment A G dashed]
    answer: $10$
    points: [method-half-angle]
    check:
      where: shown(6) && shown(7) && shown(8)
      value: 'dist(E, F)'
  - id: homothety-two-sides
    title: 以原点为位似中心求对应点
    aliases: [位似图形的坐标, 位似变换]
    problem: 以原点为位似中心，把一个三角形的各边缩小为原来的 $\frac12$，求顶点 $(-4,6)$ 的对应点的坐标。
    wrongWork: 横、纵坐标都乘 $\frac12$，得 $(-2,3)$。
    wrongAnswer: $(-2,3)$
    errorAnalysis: 位似图形可以与原图形在位似中心的同侧，也可以在异侧。题目没有限定位置，两个都符合。
    correctSolution: |-
      在原点同侧时，坐标都乘 $\frac12$，得 $(-2,3)$。
      在原点异侧时，坐标都乘 $-\frac12$，得 $(2,-3)$。
    answer: $(-2,3)$ 或 $(2,-3)$
    points: [homothety-in-coordinates]
    check: { value: 'cut([0, 0], shown(2), [0, 0], shown(1) * dist([0, 0], shown(2)))' }
  - id: homothety-ratio-from-gap
    title: 从图中读出位似图形的相似比
    aliases: [位似比, 位似图形的对应边]
    problem: 如图，$\triangle ABC$ 与 $\triangle DEF$ 位似，位似中心是 $O$，$OA:AD=2:3$，$AB=4$，求 $DE$。
    figure:
      about: 三角形 ABC 与三角形 DEF 关于点 O 位似
      points: { O: [0, 0], A: [6, 2.6], B: [6, -1.4], C: [8, 0.6], D: 'along(O, A, (2 + 3) / 2)', E: 'along(O, B, (2 + 3) / 2)', F: 'along(O, C, (2 + 3) / 2)' }
      draw: [polygon A B C, polygon D E F accent, segment D O E dashed, segment O F dashed]
      facts: [AB=4, 3OA=2AD]
    wrongWork: 相似比是 $2:3$，所以 $DE=4\times\frac32=6$。
    wrongAnswer: $6$
    errorAnalysis: 相似比等于对应点到位似中心的距离之比，两条线段都要从 $O$ 量起。$AD$ 只是两个对应点之间的一段。
    correctSolution: |-
      由 $OA:AD=2:3$，得 $OA:OD=2:5$。
      所以 $AB:DE=2:5$，$DE=10$。
    answer: $10$
    points: [homothetic-figures]
    check: { where: 'shown(4) && shown(5)', value: 'dist(D, E)' }
  - id: homothety-centre-not-origin
    title: 位似中心不在原点
    aliases: [位似与坐标]
    problem: 以点 $(1,1)$ 为位似中心，在它的同侧把一个图形的各边放大为原来的 $2$ 倍，求点 $(3,2)$ 的对应点的坐标。
    wrongWork: 横、纵坐标都乘 $2$，得 $(6,4)$。
    wrongAnswer: $(6,4)$
    errorAnalysis: “坐标乘相似比”的前提是位似中心在原点。被放大的是点到位似中心的距离，要从位似中心量起。
    correctSolution: |-
      从位似中心到已知点，是向右 $2$、向上 $1$。
      放大后是向右 $4$、向上 $2$。
      从 $(1,1)$ 出发，到达 $(5,3)$。
    answer: $(5,3)$
    points: [homothety-in-coordinates]
    check: { value: '[along(shown(1), shown(3), shown(2))]' }
  - id: lamp-shadow-base
    title: 求路灯下的影长
    aliases: [中心投影, 路灯问题]
    problem: 路灯高 $6$ 米，身高 $1.5$ 米的人站在离灯杆底部 $9$ 米的水平地面上，求他的影长。
    wrongWork: 设影长为 $x$ 米，由 $\frac{1.5}{6}=\frac{x}{9}$，得 $x=2.25$。
    wrongAnswer: $2.25$ 米
    errorAnalysis: 两个相似三角形的公共顶点是影子的顶端。大三角形的底边要从灯杆量到影子顶端，而不是量到人的脚下。
    correctSolution: |-
      设影长为 $x$ 米，则灯杆底部到影子顶端的距离是 $(9+x)$ 米。
      由相似，$\frac{1.5}{6}=\frac{x}{9+x}$。
      解得 $x=3$，经检验符合题意。
    solutionFigure:
      about: 灯杆、人和影子组成两个相似的直角三角形
      points: { _P: [0, 6], _O: [0, 0], _B: [9, 0], _A: [9, 1.5], _C: [12, 0] }
      draw: [segment _P _O _B _A, segment _B _C accent, segment _P _C dashed, dot _P, length _P _O "6", length _O _B "9", length _B _C "x"]
    answer: $3$ 米
    points: [central-projection]
    check: { value: 'meet([0, shown(1)], [shown(3), shown(2)], [0, 0], [1, 0])[0] - shown(3)' }
  - id: hidden-edges-omitted
    title: 空心圆柱的主视图
    aliases: [三视图的虚线, 看不见的轮廓线]
    problem: 一段管壁较厚的圆管竖直放在桌面上，它的主视图应怎样画？
    wrongWork: 从正面看不到中间的孔，只画一个矩形。
    wrongAnswer: 一个矩形，里面没有线
    errorAnalysis: 视图不是照片，被挡住的轮廓线也要表示出来，否则就分不清圆管和实心圆柱。
    correctSolution: |-
      外壁的轮廓看得见，画成实线的矩形。
      内壁的两条轮廓线看不见，在矩形内画两条竖直的虚线，它们的距离等于孔的直径。
    solutionFigure:
      about: 圆管的主视图是带两条竖直虚线的矩形，俯视图是两个同心圆
      points: { _O: [6.5, 1.7] }
      draw: ['polygon (0,0) (3,0) (3,3.4) (0,3.4)', 'segment (0.7,0) (0.7,3.4) dashed', 'segment (2.3,0) (2.3,3.4) dashed', circle _O 1.5, circle _O 0.8, 'label (1.5,-0.6) "\text{主视图}"', 'label (6.5,-0.6) "\text{俯视图}"']
    answer: 一个矩形，里面有两条竖直的虚线
    points: [drawing-three-views]
  - id: prism-left-view-width
    title: 正三棱柱左视图的宽
    aliases: [宽相等, 左视图的面积]
    problem: 一个竖放的直三棱柱高 $3$，底面是边长为 $2$ 的等边三角形，有一个侧面正对着观察者。求它的左视图的面积。
    wrongWork: 从左边看到的是一个侧面，面积为 $2\times3=6$。
    wrongAnswer: $6$
    errorAnalysis: 左边的侧面与投影面不平行，它的正投影变窄了。左视图的宽是物体前后方向的尺寸，也就是底面三角形的高。
    correctSolution: |-
      底面等边三角形的高为 $\sqrt{2^2-1^2}=\sqrt3$。
      左视图是宽 $\sqrt3$、高 $3$ 的矩形，面积为 $3\sqrt3$。
    answer: $3\sqrt3$
    points: [drawing-three-views, orthographic-projection]
    check: { value: 'shown(1) * apex([0, 0], [shown(2), 0], shown(2), shown(2))[1]' }
  - id: cubes-from-two-views
    title: 由两个视图求小正方体最少有几个
    aliases: [小正方体的个数, 俯视图标数法]
    problem: 用相同的小正方体搭一个物体，俯视图是两行两列的“田”字形，主视图的左列高 $3$ 层，右列高 $2$ 层。最少要用几个小正方体？
    wrongWork: 前后两排都与主视图一样，共 $2\times(3+2)=10$ 个。
    wrongAnswer: $10$ 个
    errorAnalysis: 主视图只给出每一列的最高层数，不要求前后每一格都这么高。错解求出的是最多的情况。
    correctSolution: |-
      俯视图有 $4$ 格，每格至少 $1$ 个。
      左列只需一格是 $3$ 层，右列只需一格是 $2$ 层。
      最少用 $3+1+2+1=7$ 个。
    answer: $7$ 个
    points: [solids-from-views]
    check: { value: 'sum([shown(1), shown(2)].map(h => min(...pairs(range(1, 4), range(1, 4)).filter(p => max(...p) === h).map(p => sum(p)))))' }
  - id: view-width-is-diameter
    title: 由三视图求体积
    aliases: [三视图的计算, 圆柱的体积]
    problem: 一个几何体的主视图和左视图都是宽 $4$、高 $6$ 的矩形，俯视图是圆，求它的体积。
    wrongWork: 它是圆柱，体积为 $\pi\times4^2\times6=96\pi$。
    wrongAnswer: $96\pi$
    errorAnalysis: 主视图与俯视图长对正，矩形的宽等于圆的直径。错解把它直接当作半径代入了。
    correctSolution: |-
      几何体是圆柱，底面直径为 $4$，半径为 $2$，高为 $6$。
      体积为 $\pi\times2^2\times6=24\pi$。
    answer: $24\pi$
    points: [measuring-solids-from-views]
    check: { value: 'PI / 4 * shown(1) * shown(1) * shown(2)' }
  - id: cone-view-height-as-slant
    title: 由三视图求圆锥的侧面积
    aliases: [三视图的计算, 母线]
    problem: 一个几何体的主视图和左视图都是底边为 $6$、高为 $4$ 的等腰三角形，俯视图是带圆心的圆。求它的侧面积。
    wrongWork: 它是底面半径为 $3$ 的圆锥，侧面积是 $\pi\times3\times4=12\pi$。
    wrongAnswer: $12\pi$
    errorAnalysis: 侧面积公式用的是母线。主视图的高是圆锥的高，它的腰才是母线。
    correctSolution: |-
      它是底面半径为 $3$、高为 $4$ 的圆锥。
      母线长为 $\sqrt{3^2+4^2}=5$。
      侧面积为 $\pi\times3\times5=15\pi$。
    answer: $15\pi$
    points: [measuring-solids-from-views]
    check:
      value: 'PI * shown(1) / 2 * dist([shown(1) / 2, 0], [0, shown(2)])'
