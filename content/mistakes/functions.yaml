id: functions
order: 3
title: 函数
english: Functions
items:
  - id: swapping-distances-to-axes
    title: 由点到坐标轴的距离写坐标
    aliases: [横纵坐标写反, 到x轴的距离]
    problem: 点 $P$ 在第二象限，到 $x$ 轴的距离是 $3$，到 $y$ 轴的距离是 $4$。求点 $P$ 的坐标。
    wrongWork: |-
      到 $x$ 轴的距离是 $3$，所以 $|x|=3$；同理 $|y|=4$。
      点在第二象限，所以坐标是 $(-3,4)$。
    wrongAnswer: $(-3,4)$
    errorAnalysis: 看到“$x$ 轴”就想到横坐标。其实到 $x$ 轴的距离是竖着量的，等于纵坐标的绝对值。画出两条垂线段就不会弄反。
    correctSolution: |-
      到 $x$ 轴的距离是 $3$，所以 $|y|=3$。
      到 $y$ 轴的距离是 $4$，所以 $|x|=4$。
      第二象限内 $x<0$，$y>0$，所以坐标是 $(-4,3)$。
    answer: $(-4,3)$
    solutionFigure:
      about: 第二象限的点 P，到 x 轴的垂线段长 3，到 y 轴的垂线段长 4
      points: { P: [-4, 3], _M: [-4, 0], _N: [0, 3] }
      draw:
        - axes -5.5 2 -1 4.5
        - segment _M P _N dashed accent
        - dot P
        - length P _M "3"
        - length P _N "4"
    points: [distance-to-axes, quadrants]
    check:
      value: pairs(range(-9, -1), range(1, 9)).filter(P => near(dist(P, foot(P, [0, 0], [1, 0])), shown(3)) && near(dist(P, foot(P, [0, 0], [0, 1])), shown(5)))

  - id: point-on-axis-wrong-zero
    title: 坐标轴上的点，哪个坐标是 0
    aliases: [点在y轴上, 点在x轴上]
    problem: 点 $P(m-2,2m+6)$ 在 $y$ 轴上，求点 $P$ 的坐标。
    wrongWork: |-
      点在 $y$ 轴上，所以 $2m+6=0$，$m=-3$。
      点 $P$ 的坐标是 $(-5,0)$。
    wrongAnswer: $(-5,0)$
    errorAnalysis: 把“在 $y$ 轴上”当成了 $y=0$。$y$ 轴上的点没有向左或向右偏离原点，等于 $0$ 的是横坐标。把求得的点描出来，就会发现它落在 $x$ 轴上。
    correctSolution: |-
      $y$ 轴上的点横坐标为 $0$，所以 $m-2=0$，$m=2$。
      纵坐标为 $2\times2+6=10$。
      点 $P$ 的坐标是 $(0,10)$。
    answer: $(0,10)$
    points: [quadrants]
    check:
      value: range(-20, 20).map(m => shown(1, { m })).filter(P => P[0] === 0)

  - id: parallel-segment-one-side-only
    title: 平行于坐标轴的线段，求另一个端点
    aliases: [坐标漏解, 平行于x轴]
    problem: 已知点 $A(1,2)$，线段 $AB$ 平行于 $x$ 轴，且 $AB=3$。求点 $B$ 的坐标。
    wrongWork: 纵坐标不变，横坐标为 $1+3=4$，所以点 $B$ 的坐标是 $(4,2)$。
    wrongAnswer: $(4,2)$
    errorAnalysis: 习惯从左往右画线段，默认点 $B$ 在右边。长度只说明两点相距多远，没有说明方向。
    correctSolution: |-
      $AB$ 平行于 $x$ 轴，所以点 $B$ 的纵坐标是 $2$。
      点 $B$ 在点 $A$ 右边时，横坐标为 $1+3=4$。
      点 $B$ 在点 $A$ 左边时，横坐标为 $1-3=-2$。
      所以点 $B$ 的坐标是 $(4,2)$ 或 $(-2,2)$。
    answer: $(4,2)$ 或 $(-2,2)$
    solutionFigure:
      about: 点 A 左右两侧各有一个与它相距 3 的点
      points: { A: [1, 2], B1: [4, 2], B2: [-2, 2] }
      draw:
        - axes -3 5 -1 3.5 numbered
        - segment B2 A B1 accent
        - dot A B1 B2
    points: [lines-parallel-to-axes]
    check:
      let:
        A: shown(1)
      value: pairs(range(-9, 9), range(-9, 9)).filter(B => B[1] === A[1] && shown(4, { B }))

  - id: translating-from-the-image
    title: 已知平移后的点，求原来的点
    aliases: [逆向平移, 坐标平移方向]
    problem: 把点 $P$ 向右平移 $3$ 个单位长度，再向下平移 $2$ 个单位长度，得到点 $(1,4)$。求点 $P$ 的坐标。
    wrongWork: 向右加，向下减：$1+3=4$，$4-2=2$，所以坐标是 $(4,2)$。
    wrongAnswer: $(4,2)$
    errorAnalysis: 没有分清起点和终点，把已经平移过的点又平移了一次。由终点找起点，要沿相反的方向移回去。
    correctSolution: |-
      设点 $P$ 的坐标为 $(x,y)$，平移后为 $(x+3,y-2)$。
      所以 $x+3=1$，$y-2=4$。
      解得 $x=-2$，$y=6$，点 $P$ 的坐标是 $(-2,6)$。
    answer: $(-2,6)$
    points: [translating-points]
    check:
      value: pairs(range(-9, 9), range(-9, 9)).filter(P => near(dist(shift(P, [0, 0], [shown(2), -shown(3)]), shown(4)), 0))

  - id: domain-ignores-triangle-inequality
    title: 等腰三角形问题中自变量的范围
    aliases: [实际问题的取值范围, 腰长范围]
    problem: 等腰三角形的周长是 $20$，底边长 $y$ 是腰长 $x$ 的函数。求自变量 $x$ 的取值范围。
    wrongWork: |-
      $y=20-2x$。
      由 $x>0$ 和 $20-2x>0$，得 $0<x<10$。
    wrongAnswer: $0<x<10$
    errorAnalysis: 边长都是正数，还不一定能围成三角形。例如 $x=3$ 时三边是 $3$，$3$，$14$，两腰之和小于底边。
    correctSolution: |-
      由周长得 $y=20-2x$。
      底边长是正数：$20-2x>0$，得 $x<10$。
      两腰之和大于底边：$2x>20-2x$，得 $x>5$。
      所以 $5<x<10$。
    answer: $5<x<10$
    points: [range-of-independent-variable]
    check:
      solves: x + x > shown(1) - 2*x && x + (shown(1) - 2*x) > x
      for: x

  - id: speed-from-graph-endpoint
    title: 从路程图象中求某一段的速度
    aliases: [行程图象, s-t图象, 看图求速度]
    problem: 如图，小林从家沿直路去图书馆，途中停留了一会儿。图象表示他离家的距离 $s$（米）与时间 $t$（分）的关系。求他停留之后的速度。
    figure:
      about: 折线从原点到 (10, 600)，水平延伸到 (15, 600)，再上升到 (20, 1000)
      stretch: true
      draw:
        - arrow (0,0) (24,0) thin
        - arrow (0,0) (0,1200) thin
        - segment (0,0) (10,600) (15,600) (20,1000) accent
        - segment (0,600) (10,600) (10,0) dashed thin
        - segment (15,600) (15,0) dashed thin
        - segment (0,1000) (20,1000) (20,0) dashed thin
        - label (-1,-80) "O"
        - label (10,-90) "10"
        - label (15,-90) "15"
        - label (20,-90) "20"
        - label (24,-90) "t"
        - label (-2.2,600) "600"
        - label (-2.6,1000) "1000"
        - label (1.2,1200) "s"
    wrongWork: 最后一段的终点是 $(20,1000)$，速度为 $1000\div20=50$（米/分）。
    wrongAnswer: $50$ 米/分
    errorAnalysis: 点的坐标是从出发算起的总时间和总距离，两者相除得到的是全程的平均速度。求某一段的速度，要用这一段两端坐标的差。
    correctSolution: |-
      停留之后的一段从 $(15,600)$ 到 $(20,1000)$。
      走了 $1000-600=400$（米），用了 $20-15=5$（分）。
      速度为 $400\div5=80$（米/分）。
    answer: $80$ 米/分
    points: [reading-function-graphs]
    check:
      value: roots(v => 600 + v*(20 - 15) - 1000, 0, 500)

  - id: linear-coefficient-vanishes
    title: 由一次函数的定义求字母的值
    aliases: [k不等于0, 一次函数含参]
    problem: 已知 $y=(m-2)x^{|m|-1}+3$ 是关于 $x$ 的一次函数，求 $m$ 的值。
    wrongWork: 由 $|m|-1=1$，得 $|m|=2$，所以 $m=\pm2$。
    wrongAnswer: $m=\pm2$
    errorAnalysis: 定义有两个要求：次数是 $1$，一次项系数不是 $0$。$m=2$ 时含 $x$ 的项消失，只剩 $y=3$。
    correctSolution: |-
      由次数是 $1$，得 $|m|-1=1$，$m=\pm2$。
      由系数不为 $0$，得 $m\ne2$。
      所以 $m=-2$。
    answer: $m=-2$
    points: [linear-function-concept]
    check:
      value: range(-9, 9).filter(m => (([p, q, r]) => p !== q && near(q - p, r - q))([1, 2, 3].map(x => shown(1, { m, x }))))

  - id: proportional-to-an-expression
    title: y 与一个式子成正比例
    aliases: [成正比例, 整体设k]
    problem: 已知 $y$ 与 $x-1$ 成正比例，且 $x=3$ 时 $y=6$。求 $x=5$ 时 $y$ 的值。
    wrongWork: |-
      设 $y=kx$，代入得 $3k=6$，$k=2$。
      $x=5$ 时，$y=10$。
    wrongAnswer: $y=10$
    errorAnalysis: 一见“成正比例”就设 $y=kx$，没看清是哪两个量。比值不变的是 $y$ 与 $x-1$，要把 $x-1$ 看成一个整体。
    correctSolution: |-
      设 $y=k(x-1)$，$k\ne0$。
      代入 $x=3$，$y=6$，得 $2k=6$，$k=3$。
      $x=5$ 时，$y=3\times(5-1)=12$。
    answer: $y=12$
    points: [direct-proportion-function]
    check:
      value: 'roots(y => y / shown(2, { x: shown(5) }) - shown(4) / shown(2, { x: shown(3) }), -50, 50)'

  - id: line-avoiding-a-quadrant
    title: 直线“不经过”某个象限
    aliases: [不经过第二象限, 一次函数象限]
    problem: 一次函数 $y=2x+m-3$ 的图象不经过第二象限，求 $m$ 的取值范围。
    wrongWork: 图象经过第一、三、四象限，所以 $m-3<0$，$m<3$。
    wrongAnswer: $m<3$
    errorAnalysis: “不经过第二象限”不等于“经过其余三个象限”。过原点的直线 $y=2x$ 只经过第一、三象限，也符合要求，而正比例函数也是一次函数。
    correctSolution: |-
      $k=2>0$，直线一定经过第一、三象限。
      不经过第二象限，它与 $y$ 轴的交点就在负半轴上或是原点。
      所以 $m-3\le0$，即 $m\le3$。
    answer: $m\le3$
    points: [linear-function-quadrants]
    check:
      solves: '![-10, -1, -1e-3, -1e-12].some(x => shown(1, { x }) > 0)'
      for: m

  - id: shifting-line-without-brackets
    title: 直线的左右平移
    aliases: [一次函数平移, 左加右减忘加括号]
    problem: 把直线 $y=2x+1$ 向右平移 $3$ 个单位长度，求所得直线的解析式。
    wrongWork: 左加右减，得 $y=2x-3+1$，即 $y=2x-2$。
    wrongAnswer: $y=2x-2$
    errorAnalysis: 要减 $3$ 的是 $x$ 本身，不是 $2x$。不加括号，实际上是把直线向下平移了 $3$ 个单位长度。可以用一个点检验：$(0,1)$ 应移到 $(3,1)$。
    correctSolution: |-
      把 $x$ 换成 $x-3$，得 $y=2(x-3)+1$。
      化简，得 $y=2x-5$。
      检验：$x=3$ 时 $y=1$，直线经过 $(3,1)$。
    answer: $y=2x-5$
    points: [translating-lines]
    check:
      let: { t: 'real(-9, 9)', x y: 'shift([t, shown(1, { x: t })], [0, 0], [shown(2), 0])' }
      value: y

  - id: substituting-coordinates-backwards
    title: 待定系数法中代入点的坐标
    aliases: [x和y代反, 求一次函数解析式]
    problem: 一次函数的图象经过点 $(1,3)$ 和 $(2,5)$，求它的解析式。
    wrongWork: |-
      设 $y=kx+b$，则 $1=3k+b$，$2=5k+b$。
      解得 $k=\frac{1}{2}$，$b=-\frac{1}{2}$。
    wrongAnswer: $y=\frac{1}{2}x-\frac{1}{2}$
    errorAnalysis: 坐标是先 $x$ 后 $y$，解析式却是 $y$ 写在前面，照书写顺序填数就代反了。求完把一个已知点代回去，马上能发现。
    correctSolution: |-
      设 $y=kx+b$，横坐标代给 $x$，纵坐标代给 $y$。
      得 $k+b=3$，$2k+b=5$。
      解得 $k=2$，$b=1$，所以 $y=2x+1$。
    answer: $y=2x+1$
    points: [finding-linear-expression]
    check:
      let: { x y: 'along(shown(1), shown(2), real(-9, 9))' }
      value: y

  - id: assuming-line-increases
    title: 由 x 和 y 的范围求一次函数
    aliases: [k的正负分类讨论, 一次函数增减性]
    problem: 对于一次函数 $y=kx+b$，当 $0\le x\le2$ 时，$y$ 的取值范围恰好是 $-2\le y\le4$。求 $k$ 的值。
    wrongWork: |-
      $x=0$ 时 $y=-2$，$x=2$ 时 $y=4$。
      所以 $b=-2$，$k=3$。
    wrongAnswer: $k=3$
    errorAnalysis: 默认了小的 $x$ 对应小的 $y$。题目没有给出 $k$ 的符号，$y$ 也可能随 $x$ 的增大而减小。
    correctSolution: |-
      $k>0$ 时，图象经过 $(0,-2)$ 和 $(2,4)$，得 $k=3$。
      $k<0$ 时，图象经过 $(0,4)$ 和 $(2,-2)$，得 $k=-3$。
      两种情形都符合题意。
    answer: $k=3$ 或 $k=-3$
    points: [linear-function-graph, finding-linear-expression]
    check:
      let:
        xs: range(-9, 9).filter(x => shown(2, { x }))
      value: pairs(range(-9, 9), range(-9, 9)).filter(([k, b]) => (ys => ys.every(y => shown(4, { y })) && [min(ys) - 0.1, max(ys) + 0.1].every(y => !shown(4, { y })))(xs.map(x => shown(1, { k, b, x })))).map(p => p[0])

  - id: intercept-used-as-length
    title: 直线与坐标轴围成的三角形面积
    aliases: [坐标当长度, 面积漏绝对值]
    problem: 直线 $y=kx+4$ 与两条坐标轴围成的三角形的面积是 $4$，求 $k$ 的值。
    wrongWork: |-
      直线与坐标轴交于 $(0,4)$ 和 $\left(-\frac{4}{k},0\right)$。
      由 $\frac{1}{2}\times4\times\left(-\frac{4}{k}\right)=4$，得 $k=-2$。
    wrongAnswer: $k=-2$
    errorAnalysis: 把交点的横坐标直接当成了边长，等于默认交点在 $x$ 轴的正半轴上。坐标化为长度要取绝对值。
    correctSolution: |-
      两条直角边的长分别是 $4$ 和 $\frac{4}{|k|}$。
      由 $\frac{1}{2}\times4\times\frac{4}{|k|}=4$，得 $|k|=2$。
      所以 $k=\pm2$。
    answer: $k=\pm2$
    solutionFigure:
      about: 过点 (0, 4) 的两条直线，分别与 x 轴交于 -2 和 2，与坐标轴围成面积相等的三角形
      draw:
        - axes -4 4 -1.5 5.5
        - polygon (-2,0) (2,0) (0,4) shaded thin
        - line (-2,0) (0,4) accent
        - line (2,0) (0,4) accent
        - label (-2.8,0.4) "-2"
        - label (2.5,0.4) "2"
        - label (0.6,4) "4"
    points: [linear-function-intercepts]
    check:
      value: range(-9, 9).filter(k => k !== 0 && (([P, Q]) => near(area([0, 0], P, meet(P, Q, [0, 0], [1, 0])), shown(2)))([0, 1].map(x => [x, shown(1, { k, x })])))

  - id: inequality-read-on-wrong-side
    title: 看一次函数的图象解不等式
    aliases: [kx+b大于0, 图象法解不等式]
    problem: 如图，直线 $y=kx+b$ 经过点 $A(2,0)$ 和 $B(0,3)$。求不等式 $kx+b>0$ 的解集。
    figure:
      about: 从左到右下降的直线，与 y 轴交于 B，与 x 轴交于 A
      points: { A: [2, 0], B: [0, 3] }
      draw:
        - axes -2 4.5 -1.5 4.5
        - line A B accent
        - dot A B
    wrongWork: 直线与 $x$ 轴交于 $(2,0)$，不等号是“大于”，所以 $x>2$。
    wrongAnswer: $x>2$
    errorAnalysis: “大于 $0$”说的是函数值，对应图象在 $x$ 轴上方，而不是在交点右边。这条直线是下降的，上方的部分在交点左边。
    correctSolution: |-
      $kx+b>0$ 即 $y>0$，找图象在 $x$ 轴上方的部分。
      这部分在点 $A$ 的左侧。
      所以解集是 $x<2$。
    answer: $x<2$
    points: [linear-function-and-inequality]
    check:
      let:
        k: (shown(2)[1] - shown(3)[1]) / (shown(2)[0] - shown(3)[0])
        b: shown(3)[1] - k*shown(3)[0]
      solves: shown(4)
      for: x

  - id: piecewise-rate-applied-to-all
    title: 分段计费的函数解析式
    aliases: [分段函数, 阶梯水价]
    problem: 某地每月用水不超过 $10$ 吨的部分每吨 $3$ 元，超过 $10$ 吨的部分每吨 $5$ 元。写出 $x>10$ 时，水费 $y$（元）关于用水量 $x$（吨）的解析式。
    wrongWork: 前 $10$ 吨收 $30$ 元，以后每吨 $5$ 元，所以 $y=30+5x$。
    wrongAnswer: $y=5x+30$
    errorAnalysis: $x$ 是总用水量，超过的部分只有 $(x-10)$ 吨。写成 $5x$，前 $10$ 吨就被收了两次钱。
    correctSolution: |-
      前 $10$ 吨的水费是 $3\times10=30$（元）。
      超过部分的水费是 $5(x-10)$ 元。
      所以 $y=30+5(x-10)=5x-20$。
    answer: $y=5x-20$
    points: [piecewise-linear-functions]
    check:
      let:
        x: int(1, 40)
      where: shown(5) && shown(1) === shown(3)
      value: 'sum(range(1, x).map(ton => ton <= shown(1) ? shown(2) : shown(4)))'

  - id: vertex-sign-in-brackets
    title: 从顶点式读顶点坐标
    aliases: [顶点符号, h的符号]
    problem: 写出抛物线 $y=2(x+3)^2-5$ 的顶点坐标。
    wrongWork: 括号里是 $3$，括号外是 $-5$，所以顶点是 $(3,-5)$。
    wrongAnswer: $(3,-5)$
    errorAnalysis: 顶点式的括号里是 $x-h$，不能照抄看到的数。顶点的横坐标是使括号等于 $0$ 的那个 $x$。
    correctSolution: |-
      令 $x+3=0$，得 $x=-3$。
      这时 $y$ 取得最小值 $-5$。
      顶点是 $(-3,-5)$。
    answer: $(-3,-5)$
    points: [vertex-form]
    check:
      let: { f: 'x => shown(1, { x })' }
      value: roots(t => f(t + 1) - f(t - 1), -20, 20).map(t => [t, f(t)])

  - id: parabola-shifted-like-a-point
    title: 抛物线平移的方向与符号
    aliases: [左加右减用反, 二次函数平移]
    problem: 把抛物线 $y=(x-1)^2+2$ 向左平移 $3$ 个单位长度，求所得抛物线的解析式。
    wrongWork: 向左是减，所以 $y=(x-1-3)^2+2$。
    wrongAnswer: $y=(x-4)^2+2$
    errorAnalysis: 把点的平移规律用到了解析式上。向左平移时减小的是顶点的横坐标 $h$，而括号里是 $x-h$，所以括号里反而要加。
    correctSolution: |-
      原来的顶点是 $(1,2)$。
      向左平移 $3$ 个单位长度后，顶点是 $(-2,2)$。
      二次项系数不变，所以 $y=(x+2)^2+2$。
    answer: $y=(x+2)^2+2$
    points: [translating-parabolas]
    check:
      let: { t: 'real(-9, 9)', x y: 'shift([t, shown(1, { x: t })], [0, 0], [-shown(2), 0])' }
      value: y

  - id: completing-square-forgets-factor
    title: 二次项系数不是 1 时化顶点式
    aliases: [二次函数配方, 配方漏乘]
    problem: 把 $y=2x^2-8x+3$ 化成顶点式。
    wrongWork: |-
      $y=2(x^2-4x+4)-4+3$，
      所以 $y=2(x-2)^2-1$。
    wrongAnswer: $y=2(x-2)^2-1$
    errorAnalysis: 括号里加上的 $4$ 还要乘括号外的 $2$，整个式子实际增加了 $8$，只减去 $4$ 就不相等了。令 $x=0$ 比较两式可以验算。
    correctSolution: |-
      提出二次项系数：$y=2(x^2-4x)+3$。
      在括号里加 $4$ 再减 $4$：$y=2[(x-2)^2-4]+3$。
      去中括号：$y=2(x-2)^2-8+3$。
      所以 $y=2(x-2)^2-5$。
    answer: $y=2(x-2)^2-5$
    points: [quadratic-general-graph]
    check:
      let: { x: 'real(-9, 9)' }
      value: shown(1)

  - id: axis-formula-with-negative-a
    title: 开口向下的抛物线的对称轴
    aliases: [对称轴公式符号, 负2a分之b]
    problem: 求抛物线 $y=-2x^2+8x-1$ 的对称轴。
    wrongWork: $x=-\frac{8}{2\times2}=-2$。
    wrongAnswer: 直线 $x=-2$
    errorAnalysis: 公式自带一个负号，$a$ 又有一个负号，代入时把两个当成了一个。先写出 $a$，$b$ 的值，负数加上括号再代入。
    correctSolution: |-
      $a=-2$，$b=8$。
      $-\frac{b}{2a}=-\frac{8}{2\times(-2)}=2$。
      对称轴是直线 $x=2$。
    answer: 直线 $x=2$
    points: [quadratic-general-graph]
    check:
      let: { f: 'x => shown(1, { x })' }
      value: roots(t => f(t + 1) - f(t - 1), -20, 20)

  - id: monotonic-range-forces-axis
    title: 由增减性确定对称轴的位置
    aliases: [二次函数增减性求参数]
    problem: 对于二次函数 $y=(x-m)^2+1$，当 $x>2$ 时，$y$ 随 $x$ 的增大而增大。求 $m$ 满足的条件。
    wrongWork: 增减性在对称轴处改变，所以对称轴是直线 $x=2$，$m=2$。
    wrongAnswer: $m=2$
    errorAnalysis: 题目只说 $x>2$ 这一段是上升的，并没有说图象恰好从这里开始上升。对称轴再往左移，这一段仍然上升。
    correctSolution: |-
      抛物线开口向上，在对称轴 $x=m$ 的右侧上升。
      $x>2$ 的部分必须全在对称轴的右侧。
      所以对称轴是直线 $x=2$ 或在它的左边，即 $m\le2$。
    answer: $m\le2$
    points: [vertex-form]
    check:
      solves: '[1, 2.0001, 3, 10].filter(x => shown(2, { x })).every(x => shown(1, { x: x + 1e-4 }) > shown(1, { x: x - 1e-4 }) - 1e-13)'
      for: m

  - id: comparing-across-the-axis
    title: 比较抛物线上三个点的函数值
    aliases: [二次函数比大小]
    problem: 点 $(-1,y_1)$，$(1,y_2)$，$(4,y_3)$ 在抛物线 $y=(x-2)^2+c$ 上。把 $y_1$，$y_2$，$y_3$ 从小到大排列。
    wrongWork: $a>0$，$y$ 随 $x$ 的增大而增大。因为 $-1<1<4$，所以 $y_1<y_2<y_3$。
    wrongAnswer: $y_1<y_2<y_3$
    errorAnalysis: 照搬了一次函数的性质。开口向上的抛物线先降后升，三个点又不在对称轴的同一侧，应该比较它们到对称轴的距离。
    correctSolution: |-
      对称轴是直线 $x=2$，三点到它的距离依次是 $3$，$1$，$2$。
      开口向上，离对称轴越远，函数值越大。
      所以 $y_2<y_3<y_1$。
    answer: $y_2<y_3<y_1$
    points: [parabola-symmetry]
    check:
      let: { c: 'real(-9, 9)', y1 y2 y3: '[-1, 1, 4].map(x => shown(4, { x, c }))' }
      value: 'true'

  - id: intercept-form-without-a
    title: 用交点式求抛物线的解析式
    aliases: [交点式漏a, 两根式]
    problem: 抛物线与 $x$ 轴交于 $(-1,0)$ 和 $(3,0)$，与 $y$ 轴交于 $(0,6)$。求它的解析式。
    wrongWork: 由两个交点，得 $y=(x+1)(x-3)$，即 $y=x^2-2x-3$。
    wrongAnswer: $y=x^2-2x-3$
    errorAnalysis: 经过这两个交点的抛物线有无数条，开口各不相同。漏写 $a$ 就是默认 $a=1$；有一个已知条件没用上，正是出错的信号。
    correctSolution: |-
      设 $y=a(x+1)(x-3)$。
      代入 $(0,6)$，得 $-3a=6$，$a=-2$。
      所以 $y=-2(x+1)(x-3)$，展开得 $y=-2x^2+4x+6$。
    answer: $y=-2x^2+4x+6$
    points: [finding-quadratic-expression]
    check:
      let:
        c: shown(5)[1]
        a b: pairs(range(-9, 9), range(-9, 9)).find(p => [shown(2), shown(3), shown(5)].every(([t, y]) => p[0]*t*t + p[1]*t + c === y))
        x: real(-9, 9)
      value: a*x*x + b*x + c

  - id: function-assumed-quadratic
    title: 含参函数的图象与 x 轴只有一个公共点
    aliases: [函数不一定是二次函数, 一个交点]
    problem: 函数 $y=mx^2+2x+1$ 的图象与 $x$ 轴只有一个公共点，求 $m$ 的值。
    wrongWork: 由 $\Delta=4-4m=0$，得 $m=1$。
    wrongAnswer: $m=1$
    errorAnalysis: 题目说的是“函数”，没有说“二次函数”或“抛物线”。$m=0$ 时它是一次函数，不能用判别式，要单独讨论。
    correctSolution: |-
      $m=0$ 时，直线 $y=2x+1$ 与 $x$ 轴只有一个公共点，符合题意。
      $m\ne0$ 时，由 $\Delta=4-4m=0$，得 $m=1$。
      所以 $m=0$ 或 $m=1$。
    answer: $m=0$ 或 $m=1$
    points: [parabola-and-x-axis]
    check:
      value: range(-5, 5).filter(m => roots(x => shown(1, { m, x }), -20, 20).length === 1)

  - id: parabola-through-origin-missed
    title: 抛物线与坐标轴的公共点个数
    aliases: [与坐标轴有两个交点, 过原点]
    problem: 抛物线 $y=x^2-4x+c$ 与坐标轴恰好有两个公共点，求 $c$ 的值。
    wrongWork: 与 $y$ 轴有一个公共点，所以与 $x$ 轴只有一个。由 $16-4c=0$，得 $c=4$。
    wrongAnswer: $c=4$
    errorAnalysis: 把两条轴上的公共点个数直接相加，忽略了原点同时在两条轴上。抛物线过原点时，与 $y$ 轴的公共点和与 $x$ 轴的一个公共点重合。
    correctSolution: |-
      若与 $x$ 轴只有一个公共点，则 $16-4c=0$，$c=4$，公共点是 $(2,0)$ 和 $(0,4)$。
      若抛物线经过原点，则 $c=0$，公共点是 $(0,0)$ 和 $(4,0)$。
      所以 $c=4$ 或 $c=0$。
    answer: $c=4$ 或 $c=0$
    points: [parabola-and-x-axis]
    check:
      value: range(-9, 9).filter(c => roots(x => shown(1, { c, x }), -20, 20).filter(t => abs(t) > 1e-6).length + 1 === 2)

  - id: range-from-endpoints-only
    title: 给定 x 的范围，求二次函数值的范围
    aliases: [区间最值, 只代端点]
    problem: 已知 $y=x^2-2x-3$，当 $-1\le x\le4$ 时，求 $y$ 的取值范围。
    wrongWork: $x=-1$ 时 $y=0$，$x=4$ 时 $y=5$，所以 $0\le y\le5$。
    wrongAnswer: $0\le y\le5$
    errorAnalysis: 只有函数在这一段上只增或只减时，才能只代两个端点。这里对称轴在范围内，图象先降后升，最低点是顶点。
    correctSolution: |-
      配方，得 $y=(x-1)^2-4$。
      $x=1$ 在范围内，所以最小值是 $-4$。
      端点 $x=4$ 离对称轴较远，这时取得最大值 $5$。
      所以 $-4\le y\le5$。
    answer: $-4\le y\le5$
    solutionFigure:
      about: 抛物线上从 (-1, 0) 到 (4, 5) 的一段，最低点是顶点 (1, -4)
      draw:
        - axes -3 6.5 -5.5 6
        - plot "x*x-2*x-3" -1 4 accent
        - dot (-1,0) (1,-4) (4,5)
        - label (5.4,5) "(4,5)"
        - label (2,-4.8) "(1,-4)"
        - label (-2,-0.7) "-1"
    points: [quadratic-extreme-values]
    check:
      let:
        graph: 'range(-20, 20).map(i => i/2).filter(x => shown(2, { x })).map(x => ({ x, y: x*x - 2*x - 3 }))'
      where: graph.every(p => shown(1, p))
      solves: graph.some(p => p.y <= y) && graph.some(p => p.y >= y)
      for: y

  - id: vertex-beyond-the-wall
    title: 靠墙围矩形的最大面积
    aliases: [墙长限制, 篱笆问题, 顶点不在范围内]
    problem: 用 $40$ 米长的篱笆，靠一面长 $16$ 米的墙围成矩形菜园，靠墙的一边不用篱笆，且不能超过墙长。求菜园的最大面积。
    wrongWork: |-
      设垂直于墙的边长为 $x$ 米。
      $S=x(40-2x)=-2(x-10)^2+200$，最大面积是 $200$ 平方米。
    wrongAnswer: $200$ 平方米
    errorAnalysis: 没有求自变量的范围就用了顶点。$x=10$ 时靠墙的一边长 $20$ 米，比墙还长，这个菜园围不出来。
    correctSolution: |-
      设垂直于墙的边长为 $x$ 米，则 $S=-2(x-10)^2+200$。
      由 $0<40-2x\le16$，得 $12\le x<20$。
      这一段在对称轴右侧，$S$ 随 $x$ 的增大而减小。
      $x=12$ 时面积最大，$S=12\times16=192$。
    answer: $192$ 平方米
    points: [quadratic-extreme-values]
    check:
      value: max(...range(1, 10*shown(2)).map(i => i/10).map(side => side * (shown(1) - side) / 2))

  - id: profit-answers-the-increase
    title: 最大利润问题中的定价
    aliases: [涨价当售价, 答非所问]
    problem: 某商品每件进价 $20$ 元，售价 $30$ 元时每天卖 $200$ 件；每涨价 $1$ 元，每天少卖 $10$ 件。售价定为多少时，每天的利润最大？
    wrongWork: |-
      $w=(10+x)(200-10x)$，配方得 $w=-10(x-5)^2+2250$。
      所以售价定为 $5$ 元。
    wrongAnswer: $5$ 元
    errorAnalysis: 没有写清 $x$ 的含义，算到最后把涨的钱数当成了售价。售价 $5$ 元比进价还低，对照题意就知道不对。
    correctSolution: |-
      设每件涨价 $x$ 元，每天的利润为 $w$ 元，$0\le x\le20$。
      $w=(30+x-20)(200-10x)$。
      配方得 $w=-10(x-5)^2+2250$，$x=5$ 时利润最大。
      售价为 $30+5=35$（元）。
    answer: $35$ 元
    points: [maximum-profit]
    check:
      value: argmax(p => (p - shown(1)) * (shown(3) - shown(5)*(p - shown(2)) / shown(4)), 20, 50)
      within: 0.001

  - id: arch-half-width
    title: 拱桥下水面的宽度
    aliases: [拱桥问题, 水面宽]
    problem: 如图，桥洞是抛物线 $y=-\frac{1}{3}x^2$ 的一部分（单位：米）。水面 $AB$ 在拱顶下方 $3$ 米处，求水面的宽度。
    figure:
      about: 顶点在原点、开口向下的抛物线，水面 AB 平行于 x 轴
      points: { A: [-3, -3], B: [3, -3] }
      draw:
        - axes -4.5 4.5 -4.2 1.5
        - plot "-x*x/3" -3 3 accent
        - segment A B
    wrongWork: 令 $y=-3$，得 $x^2=9$，负值舍去，$x=3$。水面宽 $3$ 米。
    wrongAnswer: $3$ 米
    errorAnalysis: 解出的 $x$ 是端点的横坐标，不是宽度。负值对应左端点，不该舍去；$3$ 米只是端点到对称轴的距离。
    correctSolution: |-
      令 $y=-3$，得 $x^2=9$，$x=\pm3$。
      两个端点是 $A(-3,-3)$ 和 $B(3,-3)$。
      $AB=3-(-3)=6$（米）。
    answer: $6$ 米
    points: [parabolic-shapes-and-paths]
    check:
      let: { left right: 'roots(x => shown(1, { x }) + shown(3), -20, 20)' }
      value: right - left

  - id: inverse-k-misses-denominator
    title: 反比例函数的比例系数
    aliases: [反比例函数的k, 分母有系数]
    problem: 把反比例函数 $y=-\frac{3}{2x}$ 写成 $y=\frac{k}{x}$ 的形式，求 $k$。
    wrongWork: $k$ 就是分子连同前面的符号，所以 $k=-3$。
    wrongAnswer: $k=-3$
    errorAnalysis: 只有分母恰好是 $x$ 时，分子才是 $k$。分母中的 $2$ 也是系数的一部分；用 $k=xy$ 来求就不会漏。
    correctSolution: |-
      两边乘 $x$，得 $xy=-\frac{3}{2}$。
      所以 $k=-\frac{3}{2}$。
    answer: $k=-\frac{3}{2}$
    points: [inverse-proportion-function]
    check:
      value: 'roots(k => shown(2, { k, x: 7 }) - shown(1, { x: 7 }), -9, 9)'

  - id: comparing-across-branches
    title: 比较双曲线上三个点的函数值
    aliases: [反比例函数比大小, 在每个象限内]
    problem: 点 $(-2,y_1)$，$(1,y_2)$，$(3,y_3)$ 在 $y=\frac{6}{x}$ 的图象上。把 $y_1$，$y_2$，$y_3$ 从小到大排列。
    wrongWork: $k>0$，$y$ 随 $x$ 的增大而减小。因为 $-2<1<3$，所以 $y_3<y_2<y_1$。
    wrongAnswer: $y_3<y_2<y_1$
    errorAnalysis: 丢了“在每一个象限内”这个前提。双曲线的两支是断开的，不在同一支上的点要按函数值的正负来比较。
    correctSolution: |-
      第一个点在第三象限，$y_1<0$。
      后两个点都在第一象限，且 $1<3$，所以 $y_2>y_3>0$。
      所以 $y_1<y_3<y_2$。
    answer: $y_1<y_3<y_2$
    points: [comparing-inverse-values]
    check:
      let: { y1 y2 y3: '[-2, 1, 3].map(x => shown(4, { x }))' }
      value: 'true'

  - id: inverse-range-loses-bound
    title: 由 x 的范围求反比例函数值的范围
    aliases: [反比例函数取值范围, 漏掉大于0]
    problem: 已知 $y=\frac{6}{x}$，当 $x>2$ 时，求 $y$ 的取值范围。
    wrongWork: $x=2$ 时 $y=3$，$x$ 越大 $y$ 越小，所以 $y<3$。
    wrongAnswer: $y<3$
    errorAnalysis: 以为函数值会像直线那样一直减小到负数。双曲线只是越来越靠近 $x$ 轴，不会到达或穿过它。
    correctSolution: |-
      $x>2$ 时，图象在第一象限，所以 $y>0$。
      在这一支上 $y$ 随 $x$ 的增大而减小，所以 $y<3$。
      合起来是 $0<y<3$。
    answer: $0<y<3$
    points: [inverse-proportion-graph, comparing-inverse-values]
    check:
      solves: y !== 0 && [6 / y].some(x => shown(1, { x }) && shown(2, { x }))
      for: y

  - id: k-from-area-sign
    title: 由三角形的面积求反比例函数的 k
    aliases: [k的几何意义, k的符号]
    problem: 如图，点 $A$ 在 $y=\frac{k}{x}$ 位于第二象限的图象上，$AB\perp x$ 轴于点 $B$，$\triangle AOB$ 的面积是 $3$。求 $k$。
    figure:
      about: 第二象限的一支双曲线上有点 A，AB 垂直于 x 轴，三角形 AOB 涂有阴影
      points: { A: [-2, 3], B: [-2, 0], _O: [0, 0] }
      draw:
        - polygon A B _O shaded
        - axes -6 1.5 -1 5.5
        - plot "-6/x" -5.5 -1.2 accent
        - right A B _O
    wrongWork: 由 $\frac{1}{2}k=3$，得 $k=6$。
    wrongAnswer: $k=6$
    errorAnalysis: 面积只能确定 $|k|$，$k$ 的符号要看图象所在的象限。第二象限的点横、纵坐标异号，乘积是负数。
    correctSolution: |-
      由 $\frac{1}{2}|k|=3$，得 $|k|=6$。
      图象在第二象限，所以 $k<0$。
      所以 $k=-6$。
    answer: $k=-6$
    points: [geometric-meaning-of-k]
    check:
      value: 'range(-20, 20).filter(k => [shown(2, { k, x: -2 })].some(y => y > 0 && near(area([0, 0], [-2, 0], [-2, y]), shown(6))))'

  - id: line-above-hyperbola-one-branch
    title: 直线与双曲线比高低
    aliases: [一次函数与反比例函数, y1大于y2]
    problem: 如图，直线 $y=x+1$ 与双曲线 $y=\frac{2}{x}$ 交于 $A(1,2)$，$B(-2,-1)$。求不等式 $x+1>\frac{2}{x}$ 的解集。
    figure:
      about: 直线与双曲线交于第一象限的点 A 和第三象限的点 B
      points: { _A: [1, 2], _B: [-2, -1] }
      draw:
        - axes -4.5 4.5 -4 4.5
        - plot "2/x" 0.5 4 accent
        - plot "2/x" -4 -0.55 accent
        - plot "x+1" -4 3
        - dot _A _B
        - label (1.7,1.95) "A"
        - label (-2.1,-1.75) "B"
    wrongWork: 由两个交点的横坐标，“大于取两边”，得 $x<-2$ 或 $x>1$。
    wrongAnswer: $x<-2$ 或 $x>1$
    errorAnalysis: 套用口诀而没有看图。双曲线在 $x=0$ 处断开，高低关系在这里也会改变，所以要用 $-2$，$0$，$1$ 三个数分成四段来看。
    correctSolution: |-
      $x<-2$ 时，直线在双曲线下方；$-2<x<0$ 时，在上方。
      $0<x<1$ 时，直线在双曲线下方；$x>1$ 时，在上方。
      取直线在上方的两段，得 $-2<x<0$ 或 $x>1$。
    answer: $-2<x<0$ 或 $x>1$
    points: [hyperbola-and-line]
    check: { solves: 'x !== 0 && shown(5)', for: x }

  - id: domain-root-in-denominator
    title: 二次根式在分母上时自变量的范围
    aliases: [根号在分母, 自变量取值范围带不带等号]
    problem: 求函数 $y=\frac{x}{\sqrt{2x-6}}$ 中自变量 $x$ 的取值范围。
    wrongWork: 被开方数不能是负数，由 $2x-6\ge0$，得 $x\ge3$。
    wrongAnswer: $x\ge3$
    errorAnalysis: 只看到了根号，没看到它同时是分母。$x=3$ 时根式有意义，分母却等于 $0$。端点能不能取，代回去试一下就知道。
    correctSolution: |-
      被开方数不能是负数，所以 $2x-6\ge0$。
      分母不能为 $0$，所以 $2x-6\ne0$。
      合起来是 $2x-6>0$，解得 $x>3$。
    answer: $x>3$
    points: [range-of-independent-variable]
    check: { solves: 'Number.isFinite(shown(1, { x }))', for: x }

  - id: piecewise-input-not-checked
    title: 由函数值求自变量，没有对照范围
    aliases: [程序框图求x, 已知函数值求自变量]
    problem: 一个计算程序规定：输入的 $x\ge1$ 时，输出 $y=2x+3$；输入的 $x<1$ 时，输出 $y=x^2$。若输出的值是 $4$，求输入的值。
    wrongWork: |-
      由 $2x+3=4$，得 $x=\frac12$。
      由 $x^2=4$，得 $x=\pm2$。
    wrongAnswer: $x=\frac12$ 或 $x=\pm2$
    errorAnalysis: 每个解析式只管自己的那一段，解出的值要对照范围。例如输入 $2$，程序用的是第一个式子，输出的是 $7$。
    correctSolution: |-
      ①当 $x\ge1$ 时，由 $2x+3=4$，得 $x=\frac12$，不在范围内，舍去。
      ②当 $x<1$ 时，由 $x^2=4$，得 $x=\pm2$，只有 $-2$ 符合。
      所以输入的值是 $-2$。
    answer: $x=-2$
    points: [function-value-and-expression]
    check:
      value: 'range(-20, 20).filter(x => (shown(1, { x }) && shown(2, { x }) === shown(5)) || (shown(3, { x }) && shown(4, { x }) === shown(5)))'

  - id: moving-point-time-read-as-length
    title: 动点图象的横轴是时间
    aliases: [动点问题的函数图象, 时间当路程]
    problem: 点 $P$ 从矩形 $ABCD$ 的顶点 $B$ 出发，以每秒 $2$ 厘米的速度沿 $B\to C\to D\to A$ 运动。$\triangle ABP$ 的面积随时间变化的图象在第 $3$ 秒由上升变为水平，在第 $7$ 秒开始下降。求矩形的面积。
    wrongWork: 由两个转折点，$BC=3$，$CD=7-3=4$，面积是 $3\times4=12$。
    wrongAnswer: $12$ 平方厘米
    errorAnalysis: 把横坐标直接当成了边长。这里横轴表示时间，转折点给出的是走完一条边用了几秒，乘速度才是长度。
    correctSolution: |-
      第 $3$ 秒到达点 $C$，$BC=2\times3=6$（厘米）。
      第 $7$ 秒到达点 $D$，$CD=2\times(7-3)=8$（厘米）。
      面积是 $6\times8=48$（平方厘米）。
    answer: $48$ 平方厘米
    points: [method-moving-point-graphs, reading-function-graphs]
    check:
      let: { C: '[0, shown(4) * shown(7)]', D: '[shown(4) * (shown(8) - shown(7)), C[1]]' }
      value: area([0, 0], C, D, [D[0], 0])

  - id: gap-graph-read-as-speed
    title: 纵轴是两人之间的距离
    aliases: [两车距离图象, 相遇问题图象]
    problem: 甲、乙从相距 $1200$ 米的两地同时出发，沿同一条直路匀速相向而行。两人之间的距离随时间变化的图象，第一段是从 $(0,1200)$ 到 $(8,0)$ 的线段（时间单位：分）。甲每分钟走 $80$ 米，求乙的速度。
    wrongWork: 由图象，$8$ 分钟走了 $1200$ 米，乙的速度是 $1200\div8=150$（米/分）。
    wrongAnswer: $150$ 米/分
    errorAnalysis: 把图象当成了乙一个人的行程。纵轴是两人之间的距离，图象到达横轴表示相遇，距离缩短的快慢是两人的速度之和。
    correctSolution: |-
      两人出发 $8$ 分钟后相遇。
      速度之和是 $1200\div8=150$（米/分）。
      乙的速度是 $150-80=70$（米/分）。
    answer: $70$ 米/分
    points: [reading-function-graphs]
    check:
      where: shown(2)[1] === shown(1)
      value: roots(v => shown(1) - (v + shown(4)) * shown(3)[0] - shown(3)[1], 0, 500)

  - id: cheapest-plan-at-wrong-end
    title: 选择方案时取错了范围的一端
    aliases: [选择方案, 最省钱方案, k小于0的最值]
    problem: 买甲、乙两种花共 $30$ 盆，甲种每盆 $12$ 元，乙种每盆 $20$ 元。甲种不少于 $10$ 盆，且不多于乙种的 $2$ 倍。最少要花多少元？
    wrongWork: |-
      设买甲种 $x$ 盆，则 $10\le x\le20$，费用 $y=-8x+600$。
      $x$ 最小时费用最少，$x=10$ 时 $y=520$。
    wrongAnswer: $520$ 元
    errorAnalysis: 以为自变量最小，函数值就最小。这里 $k<0$，便宜的甲种买得越多，总费用越少，最小值在范围的右端。
    correctSolution: |-
      设买甲种 $x$ 盆，总费用为 $y$ 元。
      由 $x\ge10$ 和 $x\le2(30-x)$，得 $10\le x\le20$。
      $y=12x+20(30-x)=-8x+600$，$y$ 随 $x$ 的增大而减小。
      当 $x=20$ 时费用最少，$y=-8\times20+600=440$。
    answer: $440$ 元
    points: [choosing-plans-with-functions]
    check:
      value: min(...range(shown(4), shown(1)).filter(x => x <= shown(5) * (shown(1) - x)).map(x => shown(2)*x + shown(3)*(shown(1) - x)))

  - id: rental-plan-rounded-out-of-range
    title: 租车方案中把端点四舍五入
    aliases: [选择方案, 租车问题, 方案取整]
    problem: 学校租 $8$ 辆客车送 $290$ 人。大车每辆坐 $45$ 人，租金 $500$ 元；小车每辆坐 $30$ 人，租金 $300$ 元。最少要付多少租金？
    wrongWork: |-
      设租大车 $x$ 辆，由 $45x+30(8-x)\ge290$，得 $x\ge\frac{10}{3}$。
      取 $x=3$，租金是 $500\times3+300\times5=3000$（元）。
    wrongAnswer: $3000$ 元
    errorAnalysis: 四舍五入得到的 $3$ 已经不在范围内，这样只有 $285$ 个座位。要在不等式的解集中找整数，不是找离端点最近的整数。
    correctSolution: |-
      设租大车 $x$ 辆，租金为 $y$ 元。
      由 $45x+30(8-x)\ge290$，得 $x\ge\frac{10}{3}$，最小的整数是 $4$。
      $y=500x+300(8-x)=200x+2400$，$y$ 随 $x$ 的增大而增大。
      当 $x=4$ 时租金最少，$y=200\times4+2400=3200$。
    answer: $3200$ 元
    points: [choosing-plans-with-functions]
    check:
      value: min(...range(0, shown(1)).filter(x => shown(3)*x + shown(5)*(shown(1) - x) >= shown(2)).map(x => shown(4)*x + shown(6)*(shown(1) - x)))

  - id: turning-line-range-between
    title: 绕定点转动的直线与线段相交
    aliases: [直线与线段有交点, k的取值范围]
    problem: 直线 $y=kx-1$ 与以 $A(-2,3)$，$B(1,2)$ 为端点的线段有公共点，求 $k$ 的取值范围。
    wrongWork: 经过点 $A$ 时 $k=-2$，经过点 $B$ 时 $k=3$，所以 $k$ 在这两个值之间。
    wrongAnswer: $-2\le k\le3$
    errorAnalysis: 求出两个临界值就直接取了中间。取 $k=1$ 画一画，直线从线段的右下方经过，并不相交。线段跨过定点的正上方，直线要足够陡才行。
    correctSolution: |-
      直线总经过点 $(0,-1)$。
      当它经过点 $A$ 时，$-2k-1=3$，$k=-2$。
      当它经过点 $B$ 时，$k-1=2$，$k=3$。
      公共点从两端向 $y$ 轴靠近时，直线越来越陡，所以 $k\le-2$ 或 $k\ge3$。
    answer: $k\le-2$ 或 $k\ge3$
    solutionFigure:
      about: 线段 AB 跨过 y 轴，两条虚线从 (0, -1) 分别经过 A 和 B
      points: { A: [-2, 3], B: [1, 2] }
      draw: ['axes -3.5 3 -2 4.3', segment A B accent, 'line (0,-1) A dashed', 'line (0,-1) B dashed', 'dot A B (0,-1)']
    points: [method-lines-through-a-fixed-point]
    check:
      solves: '[shown(2), shown(3)].map(([x, y]) => shown(1, { k, x }) - y).reduce((p, q) => p * q) <= 0'
      for: k

  - id: sign-of-b-from-axis-alone
    title: 由抛物线判断 a，b，c 的符号
    aliases: [abc的符号, 左同右异, b的符号]
    problem: 抛物线 $y=ax^2+bx+c$ 如图，判断 $abc$ 的符号。
    figure:
      about: 开口向上的抛物线，对称轴在 y 轴右侧，与 y 轴交于负半轴
      draw: ['axes -2.5 4.8 -3.8 3', 'plot "0.7*x*x-1.4*x-2.1" -1.6 3.6 accent', 'segment (1,-3.6) (1,2.6) dashed thin']
    wrongWork: 开口向上，$a>0$；对称轴在 $y$ 轴右侧，$b>0$；与 $y$ 轴交于负半轴，$c<0$。
    wrongAnswer: $abc<0$
    errorAnalysis: 对称轴在右侧，说明是正数的是 $-\frac{b}{2a}$，不是 $b$。$b$ 的符号要和 $a$ 一起看：左同右异。
    correctSolution: |-
      开口向上，所以 $a>0$。
      对称轴在 $y$ 轴右侧，$-\frac{b}{2a}>0$，所以 $b<0$。
      与 $y$ 轴交于负半轴，所以 $c<0$。
      一正两负，所以 $abc>0$。
    answer: $abc>0$
    points: [parabola-coefficient-signs]
    check:
      let: { a: 'real(0.2, 3)', p: 'real(-2, -0.5)', q: 'real(2.5, 5)', b: '-a*(p + q)', c: 'a*p*q' }
      value: 'true'

  - id: special-value-beyond-hidden-root
    title: 判断 4a+2b+c 的符号
    aliases: [图象与系数的关系, 特殊值判断符号]
    problem: 抛物线 $y=ax^2+bx+c$ 开口向下，对称轴是直线 $x=-1$，且经过点 $(-5,0)$。判断 $4a+2b+c$ 的符号。
    wrongWork: 开口向下，$a<0$；对称轴在左侧，$b<0$。前两项都是负数，所以 $4a+2b+c<0$。
    wrongAnswer: $4a+2b+c<0$
    errorAnalysis: 三项有正有负，只看各项的符号定不了和的符号。要把整个式子看成 $x=2$ 时的函数值，再用对称性找出另一个交点。
    correctSolution: |-
      由对称性，抛物线与 $x$ 轴的另一个交点是 $(3,0)$。
      开口向下，两个交点之间的图象在 $x$ 轴上方。
      $4a+2b+c$ 是横坐标为 $2$ 的点的纵坐标，而 $-5<2<3$。
      所以 $4a+2b+c>0$。
    answer: $4a+2b+c>0$
    points: [parabola-coefficient-signs, parabola-symmetry]
    check:
      let: { a: 'real(-5, -0.1)', b: '-2*a*shown(2)', p: 'shown(3)[0]', c: 'shown(3)[1] - a*p*p - b*p' }
      value: 'true'

  - id: moving-axis-assumed-inside
    title: 对称轴含字母时的最小值
    aliases: [轴动区间定, 含参最值]
    problem: 二次函数 $y=x^2-2mx$ 在 $0\le x\le2$ 时的最小值是 $-8$，求 $m$ 的值。
    wrongWork: 配方得 $y=(x-m)^2-m^2$，由 $-m^2=-8$，得 $m=\pm2\sqrt2$。
    wrongAnswer: $m=\pm2\sqrt2$
    errorAnalysis: 默认了最小值在顶点处取得。求出的两个值都不在 $0$ 到 $2$ 之间，顶点根本取不到。要按对称轴的位置分三类。
    correctSolution: |-
      抛物线开口向上，对称轴是直线 $x=m$。
      ①当 $m<0$ 时，最小值在左端点处，是 $0$，不合题意。
      ②当 $0\le m\le2$ 时，最小值 $-m^2$ 不小于 $-4$，不合题意。
      ③当 $m>2$ 时，最小值在右端点处，$4-4m=-8$，$m=3$，符合。
    answer: $m=3$
    points: [method-extremes-on-a-range]
    check:
      value: 'range(-20, 20).map(i => i/2).filter(m => near(min(...range(-20, 20).map(i => i/2).filter(x => shown(2, { x })).map(x => shown(1, { m, x }))), shown(3)))'

  - id: greatest-area-assumed-at-vertex
    title: 以为动点在顶点时面积最大
    aliases: [铅垂高, 抛物线三角形面积最大]
    problem: 抛物线 $y=-x^2+4x+5$ 经过点 $B(5,0)$，$C(0,5)$，点 $P$ 在直线 $BC$ 上方的抛物线上。求 $\triangle PBC$ 面积的最大值。
    wrongWork: 点 $P$ 在顶点 $(2,9)$ 时最高，铅垂高是 $9-3=6$，最大面积是 $\frac12\times5\times6=15$。
    wrongAnswer: $15$
    errorAnalysis: 顶点离 $x$ 轴最远，却不是离斜着的底边 $BC$ 最远。要把铅垂高写成动点横坐标的函数，再求这个新函数的最大值。
    correctSolution: |-
      直线 $BC$ 是 $y=-x+5$。作 $PQ\parallel y$ 轴，交 $BC$ 于点 $Q$。
      设点 $P$ 的横坐标为 $t$，$0<t<5$。
      $PQ=-t^2+4t+5-(-t+5)=-\left(t-\frac52\right)^2+\frac{25}{4}$。
      面积的最大值是 $\frac12\times5\times\frac{25}{4}=\frac{125}{8}$。
    answer: $\frac{125}{8}$
    points: [method-vertical-height]
    check:
      value: 'max(...range(1, 49).map(i => area(shown(2), shown(3), [i/10, shown(1, { x: i/10 })])))'

  - id: isosceles-point-on-the-same-line
    title: 等腰三角形存在性中三点共线
    aliases: [等腰存在性, 两圆一线]
    problem: 抛物线 $y=2x^2-8x+6$ 经过点 $A(1,0)$，$C(0,6)$。点 $P$ 在对称轴上，$\triangle PAC$ 是以 $PC$ 为底边的等腰三角形，求点 $P$ 的坐标。
    wrongWork: 设 $P(2,t)$，由 $AP=AC$，得 $1+t^2=37$，$t=\pm6$。
    wrongAnswer: $(2,6)$ 或 $(2,-6)$
    errorAnalysis: 方程只保证两条线段相等，不保证三个点能组成三角形。点 $(2,-6)$ 在直线 $AC$ 上，这时点 $A$ 只是线段 $PC$ 的中点。
    correctSolution: |-
      对称轴是直线 $x=2$，设 $P(2,t)$。
      由 $AP^2=AC^2$，得 $1+t^2=1+36$，$t=\pm6$。
      直线 $AC$ 是 $y=-6x+6$，点 $(2,-6)$ 在它上面，舍去。
      所以点 $P$ 的坐标是 $(2,6)$。
    answer: $(2,6)$
    points: [method-isosceles-existence]
    check:
      let: { A: shown(2), C: shown(3), h: 'range(-9, 9).find(x => shown(1, { x: x - 1 }) === shown(1, { x: x + 1 }))' }
      value: range(-20, 20).map(t => [h, t]).filter(P => near(dist(A, P), dist(A, C)) && area(P, A, C) > 0.1)

  - id: parallelogram-diagonal-case-missed
    title: 平行四边形的第四个顶点
    aliases: [平行四边形存在性, 三定一动]
    problem: 抛物线 $y=-x^2+x+2$ 与坐标轴交于点 $A(-1,0)$，$B(2,0)$，$C(0,2)$。以这三个点和点 $D$ 为顶点的四边形是平行四边形，求点 $D$ 的坐标。
    wrongWork: $CD$ 与 $AB$ 平行且相等，把点 $C$ 向右或向左平移 $3$ 个单位长度，得 $(3,2)$ 或 $(-3,2)$。
    wrongAnswer: $(3,2)$ 或 $(-3,2)$
    errorAnalysis: 只把 $AB$ 当成了边。题目没有规定顶点的顺序，$AB$ 也可以是对角线，这时点 $D$ 在 $x$ 轴下方。
    correctSolution: |-
      平行四边形相对顶点的坐标之和相等。
      ①当 $BC$ 是对角线时，$D(3,2)$。
      ②当 $AC$ 是对角线时，$D(-3,2)$。
      ③当 $AB$ 是对角线时，$D(1,-2)$。
    answer: $(3,2)$ 或 $(-3,2)$ 或 $(1,-2)$
    points: [method-parallelogram-existence]
    check:
      let: { A: shown(2), B: shown(3), C: shown(4) }
      where: '[A, B, C].every(([x, y]) => shown(1, { x }) === y)'
      value: '[shift(C, A, B), shift(C, B, A), shift(A, C, B)]'

  - id: inverse-limit-copied-direction
    title: 反比例关系中“不超过”的方向
    aliases: [反比例函数应用题, 压强与体积]
    problem: 温度不变时，气球内的气压 $p$（千帕）与体积 $V$（立方米）满足 $p=\frac{90}{V}$。气压不超过 $150$ 千帕才安全，求体积的范围。
    wrongWork: 气压等于 $150$ 时 $V=0.6$，“不超过”就是小于或等于，所以 $V\le0.6$。
    wrongAnswer: $V\le0.6$
    errorAnalysis: “不超过”限制的是气压，不能照抄给体积。体积越小，气压越大，所以气压的上限对应体积的下限。
    correctSolution: |-
      当 $p=150$ 时，$V=90\div150=0.6$。
      在第一象限内，$p$ 随 $V$ 的增大而减小。
      所以气压不超过 $150$ 千帕时，$V\ge0.6$。
    answer: $V\ge0.6$
    points: [inverse-proportion-in-physics]
    check: { solves: 'V > 0 && shown(3, { V }) <= shown(4) + 1e-9', for: V }

  - id: k-from-a-point-off-the-hyperbola
    title: 双曲线经过矩形的中心
    aliases: [反比例函数与矩形, 双曲线过对角线的交点]
    problem: 如图，矩形 $OABC$ 的两边在坐标轴上，面积是 $12$。双曲线 $y=\frac{k}{x}$ 经过对角线的交点 $D$，求 $k$。
    figure:
      about: 第一象限的双曲线经过矩形 OABC 对角线的交点 D
      points: { A: [4, 0], B: [4, 3], C: [0, 3], D: [2, 1.5] }
      draw: ['axes -0.8 5.6 -0.8 4.5', segment A B C, segment A C thin, 'segment (0,0) B thin', 'plot "3/x" 0.75 5.2 accent', dot D]
    wrongWork: 点 $D$ 是 $OB$ 的中点，所以 $k$ 是矩形面积的一半，$k=6$。
    wrongAnswer: $k=6$
    errorAnalysis: 中点的横、纵坐标都是点 $B$ 的一半，乘积就只有原来的四分之一。设出坐标乘一乘，不要凭感觉按比例缩小。
    correctSolution: |-
      设 $B(a,b)$，则 $ab=12$。
      点 $D$ 是 $OB$ 的中点，所以 $D\left(\frac a2,\frac b2\right)$。
      $k=\frac a2\cdot\frac b2=\frac14ab=3$。
    answer: $k=3$
    points: [method-hyperbola-and-geometry, geometric-meaning-of-k]
    check:
      let: { a: 'real(1, 9)', P: 'meet([0, 0], [a, shown(2) / a], [a, 0], [0, shown(2) / a])' }
      value: P[0] * P[1]
