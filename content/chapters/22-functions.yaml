id: introduction-to-functions
number: 22
grade: 8
term: 2
title: 函数
english: Functions
sections:
  '22.1': 函数的概念
  '22.2': 函数的表示
  专题: 方法与模型
points:
  - id: constants-and-variables
    section: '22.1'
    title: 常量与变量
    english: Constants and variables
    aliases: [变量, 常量, 变量之间的关系]
    definition: 在一个变化过程中，数值发生变化的量叫作变量，数值始终不变的量叫作常量。
    keyPoints:
      - 先弄清研究的是哪个变化过程，再看每个量的数值变不变。
      - 常量和变量是相对的：在 $s=vt$ 中，匀速行驶时 $v$ 是常量；比较跑完同一段路的快慢时，$s$ 是常量。
      - 用字母表示的量不一定是变量，圆周率 $\pi$ 就是常量。
    example: |-
      水面上的圆形波纹不断扩大，周长 $C=2\pi r$。指出其中的常量和变量。
      半径 $r$ 和周长 $C$ 都在变，是变量。
      $2\pi$ 始终不变，是常量。

  - id: function-concept
    section: '22.1'
    title: 函数与自变量
    english: Function and independent variable
    aliases: [函数的定义, 函数的概念, 因变量, 唯一对应, 变量与函数, 判断是不是函数, y是x的函数]
    definition: 在一个变化过程中有两个变量 $x$ 和 $y$，如果对于 $x$ 的每一个确定的值，$y$ 都有唯一确定的值与它对应，就说 $x$ 是自变量，$y$ 是 $x$ 的函数。
    keyPoints:
      - 关键是“唯一确定”：给定一个 $x$，只能得到一个 $y$。
      - 不同的 $x$ 可以对应同一个 $y$，例如 $y=x^2$ 中，$x=2$ 和 $x=-2$ 都对应 $4$。
      - 函数不一定能用式子表示，某地一天中的气温也是时间的函数。
      - $y$ 是 $x$ 的函数时，$x$ 不一定是 $y$ 的函数。
    example: |-
      在 $y=|x|$ 和 $|y|=x$ 中，$y$ 是 $x$ 的函数吗？
      $y=|x|$ 中，每个 $x$ 只有一个绝对值，所以是。
      $|y|=x$ 中，$x=1$ 时 $y=\pm1$，不唯一，所以不是。
    graph: { entries: 'y=-x(x<0)，x(x≥0);A(1,1);B(-1,1)' }

  - id: function-value-and-expression
    section: '22.1'
    title: 函数的解析式与函数值
    english: Expression and value of a function
    aliases: [函数关系式, 函数表达式, 求函数值]
    definition: 用关于自变量的式子表示函数与自变量之间的关系，这样的式子叫作函数的解析式。如果 $x=a$ 时 $y=b$，那么 $b$ 叫作自变量的值为 $a$ 时的函数值。
    keyPoints:
      - 列解析式时先找等量关系，再把函数单独写在等号左边。
      - 已知自变量求函数值，是代入求值；已知函数值求自变量，是解方程。
      - 一个自变量的值只对应一个函数值，但一个函数值可能对应几个自变量的值。
      - 代入负数或分数时要加括号。
    example: |-
      已知 $y=3-2x$，求 $x=-1$ 时的函数值，以及 $y=0$ 时 $x$ 的值。
      $x=-1$ 时，$y=3-2\times(-1)=5$。
      $y=0$ 时，$3-2x=0$，$x=\frac{3}{2}$。
    graph: { entries: 'y=3-2x;A(-1,5);B(3/2,0)' }

  - id: range-of-independent-variable
    section: '22.1'
    title: 自变量的取值范围
    english: Allowed values of the independent variable
    aliases: [定义域, x的取值范围, 函数有意义]
    definition: 使函数有意义的自变量的所有值，组成自变量的取值范围。它既要使解析式有意义，又要符合问题的实际意义。
    keyPoints:
      - 解析式是整式时，自变量可取全体实数；含分式时，分母不能为 $0$。
      - 含二次根式时，被开方数不能是负数；含零指数幂或负整数指数幂时，底数不能为 $0$。
      - 有几个限制就列几个条件，再取公共部分。二次根式单独作分母时，被开方数必须大于 $0$。
      - 实际问题还有隐含的限制，如人数是整数、剩余量不为负、三角形两边之和大于第三边。
      - 要按原来的解析式求范围，不能先约分。
    example: |-
      求 $y=\frac{\sqrt{3-x}}{x}$ 中自变量的取值范围。
      由 $3-x\ge0$，得 $x\le3$；由分母不为 $0$，得 $x\ne0$。
      所以 $x\le3$ 且 $x\ne0$。
    examExample: |-
      用 $24$ 米长的篱笆靠一面长 $10$ 米的墙围成矩形菜园，篱笆恰好用完，靠墙的一边不用篱笆且不能超过墙长。设垂直于墙的边长为 $x$ 米，平行于墙的边长为 $y$ 米。
      （1）求 $y$ 关于 $x$ 的解析式和 $x$ 的取值范围；
      （2）若 $x$ 是整数，且平行于墙的边不短于垂直于墙的边，有哪几种围法？
      解：（1）$\because2x+y=24$，$\therefore y=24-2x$。
      $\because$ 平行于墙的边长是正数，且不超过墙长，
      $\therefore\begin{cases}24-2x>0\\24-2x\le10\end{cases}$
      解得 $7\le x<12$。
      （2）由 $24-2x\ge x$，得 $x\le8$。
      又 $x\ge7$，且 $x$ 是整数，$\therefore x$ 取 $7$ 或 $8$。
      当 $x=7$ 时，$y=24-2\times7=10$；
      当 $x=8$ 时，$y=24-2\times8=8$。
      答：有两种围法，垂直于墙的边长 $7$ 米、另一边长 $10$ 米，或两边都长 $8$ 米。
    examGraph: { entries: 'y=24-2x(7≤x<12);y=x;A(7,10);B(8,8)' }

  - id: graph-of-function
    section: '22.2'
    title: 函数的图象与描点法
    english: Graph of a function
    aliases: [函数图象, 描点法, 列表描点连线, 点在图象上, 竖线检验]
    definition: 把自变量与函数的每一对对应值分别作为点的横、纵坐标，坐标平面内由所有这些点组成的图形，就是这个函数的图象。
    keyPoints:
      - 描点法分三步：列表，描点，再按横坐标从小到大的顺序用平滑的线连接。
      - 点在图象上，它的坐标就满足解析式；坐标满足解析式（且横坐标在取值范围内），点就在图象上。
      - 垂直于 $x$ 轴的直线与函数的图象最多有一个公共点。
      - 只画自变量取值范围内的部分，不包含的端点画成空心圆圈。
    figure:
      about: 描出五个点并连线，得到 y 等于 x 加 1 的图象
      draw:
        - axes -3 3 -2 4 numbered
        - plot "x+1" -2.6 2.6 accent
        - dot (-2,-1) (-1,0) (0,1) (1,2) (2,3)
    example: |-
      点 $(2,3)$ 和 $(-3,2)$ 在函数 $y=x+1$ 的图象上吗？
      $x=2$ 时 $y=3$，所以 $(2,3)$ 在图象上。
      $x=-3$ 时 $y=-2$，不等于 $2$，所以 $(-3,2)$ 不在图象上。
    examExample: |-
      用描点法研究函数 $y=|x-1|-2$，部分对应值如下表，图象如图。
      $\begin{array}{c|ccccc}x&-2&-1&1&2&4\\\hline y&m&0&-2&-1&1\end{array}$
      （1）求 $m$；
      （2）写出函数的最小值，以及 $y<0$ 时 $x$ 的取值范围；
      （3）图象上有两个不同的点 $(-5,n)$，$(t,n)$，求 $n$ 和 $t$。
      解：（1）$m=|-2-1|-2=1$。
      （2）图象的最低点是 $(1,-2)$，$\therefore$ 最小值是 $-2$。
      令 $y=0$，得 $|x-1|=2$，$x=-1$ 或 $x=3$。
      $\because$ 图象在这两点之间的部分位于 $x$ 轴下方，
      $\therefore-1<x<3$。
      （3）$n=|-5-1|-2=4$。
      由 $|t-1|-2=4$，得 $t=7$ 或 $t=-5$。
      $\because$ 两点不同，$\therefore t=7$。
    examFigure:
      about: V 字形的图象，最低点是 (1, -2)
      draw:
        - axes -4 6 -3 3 numbered
        - plot "abs(x-1)-2" -3 5 accent
        - dot (-2,1) (-1,0) (1,-2) (2,-1) (4,1)
    graph: { entries: 'y=x+1;A(2,3);B(-3,2)' }
    examGraph: { entries: 'y=-x-1(x<1)，x-3(x≥1);y=4;A(-5,4);B(7,4)' }

  - id: reading-function-graphs
    section: '22.2'
    title: 从函数图象中获取信息
    english: Reading a graph
    aliases: [看图象, 行程图象, s-t图, 函数图象分析]
    definition: 图象上每个点表示自变量与函数的一对对应值，图象的升降表示函数随自变量怎样变化。
    keyPoints:
      - 先看横轴、纵轴各表示什么量、用什么单位，再看起点、转折点和终点。
      - 从左向右，上升表示函数值增大，下降表示减小，水平表示不变；同一幅图中越陡变化越快。
      - 两个图象的交点，表示自变量取这个值时两个函数值相等。
      - 图象不是运动的路线。沿直路行走时，距离图象中的水平线段表示停留；速度图象中的水平线段却表示速度不变。
    example: |-
      如图是小雨沿直路去书店再回家时，离家的距离 $y$（米）与时间 $x$（分）的关系。她停留了多久？回家的速度是多少？
      水平的一段表示停留，共 $30-10=20$（分）。
      回家的速度是 $900\div(45-30)=60$（米/分）。
    exampleFigure:
      about: 折线从原点上升到 (10, 900)，水平延伸到 (30, 900)，再下降到 (45, 0)
      stretch: true
      draw:
        - axes -7 53 -150 1150
        - segment (0,0) (10,900) (30,900) (45,0) accent
        - segment (0,900) (10,900) (10,0) dashed thin
        - segment (30,900) (30,0) dashed thin
        - label (10,-90) "10"
        - label (30,-90) "30"
        - label (45,-90) "45"
        - label (-4.8,900) "900"
    examExample: |-
      甲、乙沿同一条直路从学校匀速走到公园，甲先出发，先到的人在公园等候。两人之间的距离 $y$（米）与甲出发的时间 $x$（分）的关系如图。
      （1）求两人的速度；
      （2）求学校到公园的路程和图中 $a$，$b$ 的值；
      （3）乙在行走途中，$x$ 为何值时两人相距 $180$ 米？
      解：（1）前 $4$ 分钟只有甲在走，
      甲的速度是 $240\div4=60$（米/分）。
      第 $12$ 分钟乙追上甲，
      乙的速度是 $60\times12\div(12-4)=90$（米/分）。
      （2）第 $24$ 分钟后距离开始缩小，说明乙已到达，
      路程是 $90\times(24-4)=1800$（米）。
      $\therefore a=1800-60\times24=360$，
      $b=1800\div60=30$。
      （3）若乙还没追上甲，则 $60x-90(x-4)=180$，
      解得 $x=6$。
      若乙已超过甲，则 $90(x-4)-60x=180$，
      解得 $x=18$。
      两个值都在 $4$ 与 $24$ 之间，符合题意。
      答：$x$ 为 $6$ 或 $18$ 时，两人相距 $180$ 米。
    examFigure:
      about: 折线从原点上升到 (4, 240)，下降到 (12, 0)，上升到 (24, a)，再下降到 (b, 0)
      stretch: true
      draw:
        - axes -5 35 -60 450
        - segment (0,0) (4,240) (12,0) (24,360) (30,0) accent
        - segment (0,240) (4,240) (4,0) dashed thin
        - segment (0,360) (24,360) (24,0) dashed thin
        - label (4,-35) "4"
        - label (12,-35) "12"
        - label (24,-35) "24"
        - label (30,-35) "b"
        - label (-3.2,240) "240"
        - label (-1.8,360) "a"
    graph: { entries: 'y=90x(0≤x≤10)，900(10<x≤30)，2700-60x(30<x≤45)' }
    examGraph: { entries: 'y=60x(0≤x≤4)，360-30x(4<x≤12);y=30x-360(12<x≤24)，1800-60x(24<x≤30);y=180(4≤x≤24);(24,360);(30,0)' }

  - id: representations-of-functions
    section: '22.2'
    title: 函数的三种表示方法
    english: Three ways to represent a function
    aliases: [解析式法, 解析法, 列表法, 图象法]
    definition: 用解析式、表格或图象表示函数关系的方法，分别叫作解析法（也叫解析式法）、列表法和图象法。
    keyPoints:
      - 解析式便于准确计算，表格能直接查到对应值，图象能直观地显示变化趋势。
      - 三种表示可以配合使用：由解析式列表、画图，或由表格中的规律写出解析式。
      - 由表格归纳出解析式后，要用表中的每一组数据检验。
      - 表格只列出了部分对应值，图象的读数常是近似的；向范围之外推测，要假定规律不变。
    example: |-
      蜡烛匀速燃烧，剩余长度 $h$（厘米）与时间 $t$（时）如下表，写出解析式。$\begin{array}{c|cccc}t&0&1&2&3\\\hline h&5&4&3&2\end{array}$
      原长 $5$ 厘米，每小时缩短 $1$ 厘米。
      所以 $h=5-t$，其中 $0\le t\le5$。
    graph: { entries: 'h=5-t(0≤t≤5);(0,5);(1,4);(2,3);(3,2)' }

  - id: method-moving-point-graphs
    section: 专题
    title: 专题：动点问题的函数图象
    english: Graphs of a moving point
    aliases: [动点与函数图象, 动点面积图象, 双图问题, 拐点]
    definition: 点沿图形的边运动时，面积或线段的长是路程（或时间）的函数。动点每转到一条新的边上，变化规律就可能改变，图象也随之分段。
    figure:
      about: 点 P 沿矩形的边从 B 经 C、D 到 A，三角形 ABP 的面积图象先上升，再水平，最后下降
      points: { A: [0, 7], B: [6, 7], C: [6, 10], D: [0, 10], P: [6, 9] }
      draw:
        - polygon A B P shaded
        - polygon A B C D
        - dot P
        - arrow (-3,0) (10.5,0) thin
        - arrow (-3,0) (-3,5.3) thin
        - segment (-3,0) (0,3.5) (6,3.5) (9,0) accent
        - segment (0,3.5) (0,0) dashed thin
        - segment (6,3.5) (6,0) dashed thin
        - label (10.5,-0.8) "x"
        - label (-3.8,5.2) "y"
        - label (-3.6,-0.8) "O"
        - label (0,-0.9) "\text{到}C"
        - label (6,-0.9) "\text{到}D"
    keyPoints:
      - 怎样识别：题中有一个动点和一幅函数图象，要由图形选图象，或由图象求图形的边长。
      - 为什么可行：图中点 $P$ 沿 $B\to C\to D\to A$ 运动，$\triangle ABP$ 的底 $AB$ 不变，面积只随高变化，所以图象先上升、再水平、后下降。
      - 先把图象的起点、转折点、终点与动点的位置一一对应。横轴是路程时，动点走完一条边，横坐标增加的量就是这条边的长。
      - 纵轴是动点到某个定点的距离时，曲线在一段中间的最低点对应垂足（垂线段最短），常由此得到高。
      - 易错：横轴是时间时，要乘速度才是路程；同一个函数值可能在上升段和下降段各出现一次。
    example: |-
      如图，在四边形 $ABCD$ 中，$AB\parallel CD$，$\angle B=90^\circ$，$AB>CD$。点 $P$ 从点 $B$ 出发，沿 $B\to C\to D\to A$ 运动，$\triangle ABP$ 的面积 $y$ 与点 $P$ 走过的路程 $x$ 的关系如图象所示。
      （1）求 $AB$ 的长和 $m$ 的值；
      （2）$x$ 为何值时，$\triangle ABP$ 的面积是 $8$？
      解：（1）由图象，$BC=4$，$CD=9-4=5$，$DA=14-9=5$。
      作 $DE\perp AB$ 于点 $E$，则四边形 $BCDE$ 是矩形，
      $\therefore DE=BC=4$，$BE=CD=5$。
      由勾股定理，$AE=\sqrt{5^2-4^2}=3$。
      $\therefore AB=AE+BE=8$。
      $\therefore m=\frac12AB\cdot BC=\frac12\times8\times4=16$。
      （2）点 $P$ 在 $CD$ 上时，面积总是 $16$，不合题意。
      ①点 $P$ 在 $BC$ 上时，$\frac12\times8x=8$，$x=2$。
      ②点 $P$ 在 $DA$ 上时，$\triangle ABP$ 与 $\triangle ABD$ 从点 $B$ 作的高相同，面积是它的一半，
      $\therefore P$ 是 $DA$ 的中点，$x=9+\frac52=\frac{23}{2}$。
      综上，$x$ 的值是 $2$ 或 $\frac{23}{2}$。
    exampleFigure:
      about: 上方是直角梯形 ABCD，DE 垂直于 AB；下方的图象从原点上升到 (4, m)，水平延伸到 (9, m)，再下降到 (14, 0)
      points: { A: [3, 8], B: [11, 8], C: [11, 12], D: [6, 12], E: [6, 8], _P: [11, 10.6] }
      draw:
        - polygon A B _P shaded thin
        - polygon A B C D
        - segment D E dashed
        - dot _P
        - label (11.8,10.4) "P"
        - arrow (0,0) (16,0) thin
        - arrow (0,0) (0,6.2) thin
        - segment (0,0) (4,4.5) (9,4.5) (14,0) accent
        - segment (0,4.5) (4,4.5) (4,0) dashed thin
        - segment (9,4.5) (9,0) dashed thin
        - label (16,-0.9) "x"
        - label (-0.8,6.2) "y"
        - label (-0.7,-0.9) "O"
        - label (-1,4.5) "m"
        - label (4,-0.9) "4"
        - label (9,-0.9) "9"
        - label (14,-0.9) "14"
    graph: { entries: 'y=4x(0≤x≤4)，16(4<x≤9)，16/5(14-x)(9<x≤14);y=8' }
formulas: []
