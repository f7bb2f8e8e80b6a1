id: cartesian-coordinates
number: 9
grade: 7
term: 2
title: 平面直角坐标系
english: The coordinate plane
sections:
  '9.1': 用坐标描述平面内点的位置
  '9.2': 坐标方法的简单应用
points:
  - id: coordinate-plane
    section: '9.1'
    title: 平面直角坐标系
    english: Cartesian coordinate system
    aliases: [直角坐标系, 笛卡尔坐标系, 坐标轴, 横轴, 纵轴, 坐标平面, 平面直角坐标系的概念]
    definition: 在平面内画两条互相垂直、原点重合的数轴，就组成平面直角坐标系。水平的数轴叫作 $x$ 轴或横轴，竖直的数轴叫作 $y$ 轴或纵轴，两轴的交点 $O$ 叫作原点。
    keyPoints:
      - 直线上的点用一个数就能定位，平面内的点需要两个数，所以要用两条数轴。
      - 习惯上 $x$ 轴取向右为正方向，$y$ 轴取向上为正方向。建立了坐标系的平面叫作坐标平面。
      - 两条轴一般取相同的单位长度；表示不同的量时可以不同，但同一条轴上必须一致。
      - 画坐标系时，箭头、字母 $x$ 和 $y$、原点 $O$ 和单位长度都要标出。
    figure:
      about: 标有刻度的平面直角坐标系，x 轴向右，y 轴向上，交于原点 O
      draw:
        - axes -3 3 -3 3 numbered
    example: |-
      从原点出发，分别向左、向上走 $2$ 个单位长度，各到达哪里？
      向左是 $x$ 轴的负方向，到达 $x$ 轴上表示 $-2$ 的点。
      向上是 $y$ 轴的正方向，到达 $y$ 轴上表示 $2$ 的点。

  - id: coordinates-of-point
    section: '9.1'
    title: 点的坐标
    english: Coordinates of a point
    aliases: [有序数对, 有序实数对, 横坐标, 纵坐标, 数对]
    definition: 过点 $P$ 分别向 $x$ 轴、$y$ 轴作垂线，垂足在两轴上对应的数 $a$，$b$ 分别叫作点 $P$ 的横坐标、纵坐标，有序数对 $(a,b)$ 叫作点 $P$ 的坐标。
    keyPoints:
      - 有序数对是有先后顺序的两个数。坐标平面内的点与有序实数对一一对应。
      - 写坐标时横坐标在前、纵坐标在后，中间用逗号隔开，外面加括号。
      - 由坐标描点：在两轴上找到对应的数，分别作所在轴的垂线，交点就是所求的点。
      - 顺序不能交换，$(2,3)$ 与 $(3,2)$ 是两个不同的点。
    example: |-
      如图，写出点 $P$ 的坐标。
      向 $x$ 轴作垂线，垂足对应 $3$；向 $y$ 轴作垂线，垂足对应 $2$。
      所以点 $P$ 的坐标是 $(3,2)$。
    exampleFigure:
      about: 点 P 向两条坐标轴作垂线，垂足分别对应 3 和 2
      points: { P: [3, 2] }
      draw:
        - axes -1 4 -1 3 numbered
        - segment (3,0) P (0,2) dashed accent
        - dot P

  - id: quadrants
    section: '9.1'
    title: 象限与坐标轴上的点
    english: Quadrants
    aliases: [第一象限, 第二象限, 第三象限, 第四象限, 象限符号]
    definition: 两条坐标轴把坐标平面分成四个部分，从右上方起按逆时针方向依次叫作第一象限、第二象限、第三象限和第四象限。坐标轴上的点不属于任何象限。
    keyPoints:
      - 四个象限内，点的横、纵坐标的符号依次是：正正、负正、负负、正负。
      - $x$ 轴上的点纵坐标为 $0$，$y$ 轴上的点横坐标为 $0$，原点的坐标是 $(0,0)$。
      - 第一、三象限角平分线上的点横、纵坐标相等；第二、四象限角平分线上的点横、纵坐标互为相反数。
      - 坐标含字母时不能只看有没有负号，$-a$ 也可能是正数。
    figure:
      about: 四个象限及各象限内点的坐标的符号
      draw:
        - axes -4 4 -3 3
        - label (2,1.9) "\text{第一象限}"
        - label (2,1) "(+,+)"
        - label (-2,1.9) "\text{第二象限}"
        - label (-2,1) "(-,+)"
        - label (-2,-1.2) "\text{第三象限}"
        - label (-2,-2.1) "(-,-)"
        - label (2,-1.2) "\text{第四象限}"
        - label (2,-2.1) "(+,-)"
    example: |-
      点 $(a,b)$ 在第二象限，点 $(b,a)$ 在第几象限？
      由已知得 $a<0$，$b>0$。
      点 $(b,a)$ 的横坐标为正、纵坐标为负，在第四象限。

  - id: distance-to-axes
    section: '9.1'
    title: 点到坐标轴的距离
    english: Distance from a point to the axes
    aliases: [到x轴的距离, 到y轴的距离]
    definition: 点 $(x,y)$ 到 $x$ 轴的距离是 $|y|$，到 $y$ 轴的距离是 $|x|$。
    keyPoints:
      - 到 $x$ 轴的垂线段是竖直的，它的长由纵坐标决定；到 $y$ 轴的垂线段是水平的，由横坐标决定。
      - 到两条坐标轴距离相等的点，横、纵坐标相等或互为相反数。
      - 坐标有正负，距离不能为负。由距离求坐标，要根据象限定符号，没给象限就分情况。
    example: |-
      点 $P$ 在第四象限，到 $x$ 轴的距离是 $2$，到 $y$ 轴的距离是 $5$，求它的坐标。
      $|y|=2$，$|x|=5$。
      第四象限内 $x>0$，$y<0$，所以坐标是 $(5,-2)$。
    examExample: |-
      已知点 $P(2m-6,m+3)$，分别根据下列条件求它的坐标。
      （1）点 $P$ 在 $y$ 轴上；
      （2）点 $P$ 到两条坐标轴的距离相等。
      解：（1）$\because y$ 轴上的点横坐标为 $0$，
      $\therefore2m-6=0$，解得 $m=3$。
      $\therefore$ 点 $P$ 的坐标是 $(0,6)$。
      （2）横、纵坐标相等或互为相反数。
      相等时，$2m-6=m+3$，解得 $m=9$；
      互为相反数时，$(2m-6)+(m+3)=0$，解得 $m=1$。
      $\therefore$ 点 $P$ 的坐标是 $(12,12)$ 或 $(-4,4)$。
    formulas: [point-to-axis-distance]

  - id: lines-parallel-to-axes
    section: '9.1'
    title: 平行于坐标轴的直线上的点
    english: Points on lines parallel to the axes
    aliases: [平行于x轴, 平行于y轴, 水平线段的长, 竖直线段的长]
    definition: 平行于 $x$ 轴的直线上，各点的纵坐标相同；平行于 $y$ 轴的直线上，各点的横坐标相同。
    keyPoints:
      - 水平线段的长等于右端点的横坐标减去左端点的横坐标。
      - 竖直线段的长等于上端点的纵坐标减去下端点的纵坐标。
      - 不知道哪个点在右（上）时，坐标的差要加绝对值。
      - 已知水平（或竖直）线段的长和一个端点，另一个端点有两个可能的位置。
    example: |-
      已知 $A(-2,3)$，$B(4,m+1)$，且 $AB$ 平行于 $x$ 轴，求 $m$ 和 $AB$ 的长。
      纵坐标相同，$m+1=3$，所以 $m=2$。
      $AB=4-(-2)=6$。
    exampleFigure:
      about: 平行于 x 轴的线段 AB
      points: { A: [-2, 3], B: [4, 3] }
      draw:
        - axes -3 5 -1 4.5
        - segment A B accent
        - segment A (-2,0) dashed thin
        - segment B (4,0) dashed thin
        - dot A B
        - label (-2,-0.45) "-2"
        - label (4,-0.45) "4"
    formulas: [axis-parallel-segment-length]

  - id: figures-in-coordinates
    section: '9.1'
    title: 用坐标描述简单几何图形
    english: Describing figures with coordinates
    aliases: [建立坐标系, 建系, 顶点的坐标]
    definition: 建立平面直角坐标系后，按顺序写出多边形各顶点的坐标，就确定了它的形状、大小和位置。
    keyPoints:
      - 建系时尽量让顶点落在原点或坐标轴上，让边与坐标轴重合或平行。
      - 已知各顶点的坐标，描点后按顺序连接，就能画出图形。
      - 同一个图形在不同的坐标系中坐标不同，但形状和大小不变。
      - 坐标系由自己选定时，要先说明原点、坐标轴和单位长度，再写坐标。
    example: |-
      长方形 $ABCD$ 中，$AB=4$，$AD=3$。建立坐标系，写出各顶点的坐标。
      如图，以 $A$ 为原点，$AB$，$AD$ 所在的直线分别为 $x$ 轴、$y$ 轴。
      得 $A(0,0)$，$B(4,0)$，$C(4,3)$，$D(0,3)$。
    exampleFigure:
      about: 长方形 ABCD 的顶点 A 在原点，AB 在 x 轴上，AD 在 y 轴上
      points: { A: [0, 0], B: [4, 0], C: [4, 3], D: [0, 3] }
      draw:
        - arrow (-1,0) (5.5,0) thin
        - arrow (0,-1) (0,4.3) thin
        - label (5.5,-0.35) "x"
        - label (-0.35,4.3) "y"
        - polygon A B C D accent
        - length A B "4"
        - length A D "3"

  - id: area-in-coordinates
    section: '9.1'
    title: 坐标系中图形的面积
    english: Area in the coordinate plane
    aliases: [割补法, 坐标求面积, 格点三角形面积]
    definition: 在坐标系中求面积，先由坐标求出水平或竖直线段的长，再以这些线段为底和高进行计算。
    keyPoints:
      - 三角形有一条边在坐标轴上或与坐标轴平行时，就以这条边为底。
      - 没有这样的边时，把图形补成长方形再减去多余部分，或分割成几个容易计算的图形。
      - 底和高是坐标之差的绝对值，不一定是坐标本身。
      - 已知面积求顶点时，顶点可能在底边的任意一侧。
    example: |-
      如图，求以 $O(0,0)$，$A(4,1)$，$B(1,3)$ 为顶点的三角形的面积。
      把它补成长 $4$、宽 $3$ 的长方形，面积是 $12$。
      多出的三个直角三角形的面积分别是 $2$，$3$，$1.5$。
      所求面积为 $12-2-3-1.5=5.5$。
    exampleFigure:
      about: 三角形 OAB 被补成一个长 4、宽 3 的长方形
      points: { A: [4, 1], B: [1, 3] }
      draw:
        - polygon (0,0) A B shaded accent
        - axes -1 5 -1 4 numbered
        - segment (4,0) (4,3) (0,3) dashed thin
    examExample: |-
      四边形的顶点是 $A(-2,0)$，$B(4,0)$，$C(3,4)$，$D(0,2)$。
      （1）求四边形 $ABCD$ 的面积；
      （2）点 $P$ 在 $y$ 轴上，三角形 $ABP$ 与三角形 $ABC$ 的面积相等，求点 $P$ 的坐标。
      解：（1）如图，过点 $C$ 作 $CE\perp x$ 轴，垂足为 $E$。
      则 $OA=2$，$OD=2$，$OE=3$，$CE=4$，$BE=1$。
      四边形被分成两个直角三角形和一个梯形，面积是
      $\frac{2\times2}{2}+\frac{(2+4)\times3}{2}+\frac{1\times4}{2}=13$。
      （2）$AB=4-(-2)=6$，三角形 $ABC$ 的面积是 $\frac{1}{2}\times6\times4=12$。
      设点 $P$ 的纵坐标是 $p$，则
      $\frac{1}{2}\times6\times|p|=12$，
      解得 $p=\pm4$。
      $\therefore$ 点 $P$ 的坐标是 $(0,4)$ 或 $(0,-4)$。
    examFigure:
      about: 坐标系中的四边形 ABCD，A、B 在 x 轴上，D 在 y 轴上，CE 垂直于 x 轴
      points: { O: [0, 0], A: [-2, 0], B: [4, 0], C: [3, 4], D: [0, 2], E: [3, 0] }
      draw: [axes -3 5 -1 5, polygon A B C D accent, segment C E dashed, right C E O]
    formulas: [axis-parallel-segment-length]

  - id: locating-by-coordinates
    section: '9.2'
    title: 用坐标表示地理位置
    english: Locating places by coordinates
    aliases: [平面示意图, 确定位置, 经纬度]
    definition: 选一个参照点为原点，确定坐标轴的正方向和单位长度，就可以用坐标表示一个区域内各地点的位置。
    keyPoints:
      - 通常以正东为 $x$ 轴正方向，以正北为 $y$ 轴正方向。
      - 根据实际距离选定单位长度，描出各点，并标上坐标和名称。
      - 只给出几个地点的坐标时，先由它们倒推出原点和单位长度。
      - 向西、向南的坐标是负数；实际距离要按单位长度换算。
    example: |-
      以学校为原点，正东、正北为 $x$ 轴、$y$ 轴的正方向，一个单位长度表示 $100$ 米。从学校向西 $300$ 米、再向北 $200$ 米是体育馆，写出它的坐标。
      向西 $3$ 个单位长度，横坐标是 $-3$；向北 $2$ 个单位长度，纵坐标是 $2$。
      体育馆的坐标是 $(-3,2)$。

  - id: locating-by-bearing-and-distance
    section: '9.2'
    title: 用方向和距离表示位置
    english: Locating by direction and distance
    aliases: [方位角和距离, 北偏东, 相对位置]
    definition: 选定参照点后，用一个表示方向的角和到参照点的距离，也可以确定平面内一个点的位置。
    keyPoints:
      - 方向确定一条射线，距离确定射线上的一个点，两个数据缺一不可。
      - 方向通常从正北或正南量起，说成北（南）偏东（西）多少度。
      - “$B$ 在 $A$ 的什么方向”以 $A$ 为参照点。交换参照点后，南北互换、东西互换，角度和距离不变。
    example: |-
      如图，船 $B$ 在灯塔 $A$ 北偏东 $60^\circ$ 方向 $5$ 千米处。灯塔在船的什么位置？
      改以 $B$ 为参照点，方向相反，距离不变。
      灯塔在船南偏西 $60^\circ$ 方向 $5$ 千米处。
    exampleFigure:
      about: B 在 A 北偏东 60 度方向，A 在 B 南偏西 60 度方向
      points: { A: [0, 0], B: 'polar(A, 5, 30)', _N: [0, 3.2], _S: 'shift(B, A, [0, -2.5])' }
      draw:
        - arrow A _N thin
        - segment B _S dashed thin
        - segment A B accent
        - dot A B
        - angle _N A B "60^\circ"
        - angle A B _S "60^\circ"
        - label (0,3.6) "\text{北}"

  - id: translating-points
    section: '9.2'
    title: 用坐标表示点的平移
    english: Translating a point
    aliases: [右加左减, 点的平移规律, 坐标平移, 用坐标表示平移]
    definition: 把点 $(x,y)$ 向右或向左平移 $a$ 个单位长度，得到 $(x+a,y)$ 或 $(x-a,y)$；向上或向下平移 $b$ 个单位长度，得到 $(x,y+b)$ 或 $(x,y-b)$。这里 $a$，$b$ 都是正数。
    keyPoints:
      - 左右平移只改变横坐标，上下平移只改变纵坐标；朝正方向移就加，朝负方向移就减。
      - 斜向的平移可以分成一次左右平移和一次上下平移，先后顺序不影响结果。
      - 用平移后的坐标减去平移前的坐标，就知道向哪个方向移了多远。
      - 已知平移后的点求原来的点，要反方向移回去。
    example: |-
      把点 $(-2,1)$ 向右平移 $5$ 个单位长度，再向下平移 $3$ 个单位长度，求所得点的坐标。
      横坐标是 $-2+5=3$，纵坐标是 $1-3=-2$。
      所得的点是 $(3,-2)$。
    formulas: [point-translation-rule]

  - id: translating-figures-in-coordinates
    section: '9.2'
    title: 用坐标表示图形的平移
    english: Translating a figure by coordinates
    aliases: [图形平移与坐标变化, 对应点的坐标]
    definition: 把图形上各点的横坐标都加（减）同一个正数 $a$，图形就向右（左）平移 $a$ 个单位长度；纵坐标都加（减）同一个正数 $b$，图形就向上（下）平移 $b$ 个单位长度。
    keyPoints:
      - 图形平移时，每个点的坐标都按同样的方式改变。
      - 由一对对应点求出坐标的变化，就能写出其他各点的对应点。
      - 画平移后的多边形，只需平移各顶点，再按原来的顺序连接。
      - 必须用对应点来比较坐标，不能拿一个顶点与另一个顶点平移后的位置相比。
    example: |-
      如图，平移线段 $AB$，使 $A(-3,1)$ 移到 $A'(1,2)$，求 $B(-2,3)$ 的对应点 $B'$。
      由 $A$ 到 $A'$，横坐标加 $4$，纵坐标加 $1$。
      所以 $B'$ 的坐标是 $(2,4)$。
    exampleFigure:
      about: 线段 AB 向右平移 4 个单位长度、向上平移 1 个单位长度后的位置
      points: { A: [-3, 1], B: [-2, 3], Ap: [1, 2], Bp: 'shift(B, A, Ap)' }
      draw:
        - axes -4 3.5 -1 5
        - segment A B
        - segment Ap Bp accent
        - arrow A Ap dashed thin
        - arrow B Bp dashed thin
    examExample: |-
      如图，三角形的顶点是 $A(-4,1)$，$B(-2,-2)$，$C(-1,3)$。平移后，它内部的点 $(a,b)$ 移到 $(a+5,b-1)$，得到三角形 $A'B'C'$。
      （1）说出平移的方法，写出 $A'$，$B'$，$C'$ 的坐标；
      （2）求三角形 $A'B'C'$ 的面积。
      解：（1）横坐标加 $5$，纵坐标减 $1$，即向右平移 $5$ 个单位长度，再向下平移 $1$ 个单位长度。
      $\therefore A'(1,0)$，$B'(3,-3)$，$C'(4,2)$。
      （2）平移不改变面积。把三角形 $ABC$ 补成宽 $3$、高 $5$ 的长方形，再减去三个直角三角形：
      $3\times5-\frac{2\times3}{2}-\frac{1\times5}{2}-\frac{3\times2}{2}$
      $=6.5$。
      $\therefore$ 三角形 $A'B'C'$ 的面积是 $6.5$。
    examFigure:
      about: 坐标系中的三角形 ABC，三个顶点都在 y 轴左侧
      points: { A: [-4, 1], B: [-2, -2], C: [-1, 3] }
      draw: [axes -5 4 -3 4, polygon A B C accent, dot A B C]
    formulas: [point-translation-rule]

  - id: midpoint-in-coordinates
    section: '9.2'
    title: 线段中点的坐标
    english: Coordinates of a midpoint
    aliases: [中点坐标, 中点公式]
    tag: extension
    definition: 线段中点的横坐标等于两个端点横坐标的平均数，纵坐标等于两个端点纵坐标的平均数。
    keyPoints:
      - 从一个端点到中点，再从中点到另一个端点，是两次相同的平移，所以每次坐标的变化都是全程的一半。
      - 不论线段是水平的、竖直的还是倾斜的，这个结论都成立。
      - 已知中点和一个端点，用中点坐标的 $2$ 倍减去这个端点的相应坐标，就得到另一个端点。
      - 求中点是把坐标相加再除以 $2$，不是相减；负的坐标要带着符号相加。
    example: |-
      如图，已知 $A(-2,1)$，$B(4,3)$，求线段 $AB$ 的中点 $M$ 的坐标。
      横坐标是 $\frac{-2+4}{2}=1$，纵坐标是 $\frac{1+3}{2}=2$。
      所以点 $M$ 的坐标是 $(1,2)$。
    exampleFigure: &midpoint
      about: 坐标系中的线段 AB 和它的中点 M
      points: { A: [-2, 1], B: [4, 3], M: 'mid(A, B)' }
      draw:
        - axes -3 5 -1 4
        - segment A B accent
        - dot A M B
        - ticks A M 1
        - ticks M B 1
    formulas: [midpoint-coordinates-formula]

formulas:
  - id: point-to-axis-distance
    category: function
    name: 点到坐标轴的距离
    english: Distance from a point to the axes
    aliases: [到x轴距离, 到y轴距离]
    statement: 点到 $x$ 轴的距离等于纵坐标的绝对值，到 $y$ 轴的距离等于横坐标的绝对值。
    latex: PM=|y|,\quad PN=|x|
    conditions: $P(x,y)$ 是坐标平面内任意一点。
    variables:
      PM: 点 $P$ 到 $x$ 轴的距离
      PN: 点 $P$ 到 $y$ 轴的距离
    figure:
      about: 点 P 向 x 轴、y 轴作垂线，垂足分别是 M 和 N
      points: { P: [-4, 2.5], M: [-4, 0], N: [0, 2.5], _O: [0, 0] }
      draw:
        - axes -5.5 1.8 -1 4
        - segment M P N accent
        - right P M _O
        - right P N _O
        - dot P
        - length P M "|y|"
        - length P N "|x|"
    check:
      let:
        x: real(-9, 9)
        y: real(-9, 9)
        P: '[x, y]'
        M: foot(P, [0, 0], [1, 0])
        N: foot(P, [0, 0], [0, 1])

  - id: axis-parallel-segment-length
    category: function
    name: 平行于坐标轴的线段的长
    english: Length of a segment parallel to an axis
    aliases: [水平距离, 竖直距离, 右减左, 上减下]
    statement: 水平线段的长等于两端点横坐标之差的绝对值，竖直线段的长等于纵坐标之差的绝对值。
    latex: \begin{gathered}AB=|x_2-x_1|\\BC=|y_2-y_1|\end{gathered}
    conditions: 三点是 $A(x_1,y_1)$，$B(x_2,y_1)$，$C(x_2,y_2)$，即 $A$，$B$ 的纵坐标相同，$B$，$C$ 的横坐标相同。
    variables:
      AB: 水平线段的长
      BC: 竖直线段的长
    figure:
      about: 线段 AB 平行于 x 轴，线段 BC 平行于 y 轴
      points: { A: [-2, 1], B: [3, 1], C: [3, 3.5] }
      draw:
        - axes -3 4.5 -1 4.5
        - segment A B C accent
        - dot A B C
    check:
      let:
        x1: real(-9, 9)
        x2: real(-9, 9)
        y1: real(-9, 9)
        y2: real(-9, 9)
        A: '[x1, y1]'
        B: '[x2, y1]'
        C: '[x2, y2]'

  - id: point-translation-rule
    category: function
    name: 点平移的坐标规律
    english: Coordinates after a translation
    aliases: [右加左减, 上加下减]
    statement: 把点 $(x_1,y_1)$ 向右平移 $a$ 个单位长度，再向上平移 $b$ 个单位长度，得到点 $(x_2,y_2)$。
    latex: x_2=x_1+a,\quad y_2=y_1+b
    conditions: 点 $(x_1,y_1)$ 向右平移 $a$ 个、向上平移 $b$ 个单位长度（$a>0$，$b>0$）。向左平移时把 $+a$ 改为 $-a$，向下平移时把 $+b$ 改为 $-b$。
    variables:
      a: 向右平移的距离
      b: 向上平移的距离
    check:
      let:
        x1 y1: point()
        a: real(0.1, 9)
        b: real(0.1, 9)
        x2 y2: polar(polar([x1, y1], a, 0), b, 90)

  - id: midpoint-coordinates-formula
    category: function
    name: 中点坐标公式
    english: Midpoint formula
    aliases: [中点公式, 线段中点的坐标]
    tag: extension
    statement: 线段中点的横、纵坐标，分别是两个端点横、纵坐标的平均数。
    latex: x_0=\frac{x_1+x_2}{2},\quad y_0=\frac{y_1+y_2}{2}
    conditions: $M(x_0,y_0)$ 是以 $A(x_1,y_1)$，$B(x_2,y_2)$ 为端点的线段的中点。
    variables:
      x_0, y_0: 中点 $M$ 的横、纵坐标
      x_1, y_1: 端点 $A$ 的横、纵坐标
      x_2, y_2: 端点 $B$ 的横、纵坐标
    figure: *midpoint
    check:
      let:
        x0 y0: point()
        x1 y1: point()
        x2 y2: rotate([x1, y1], [x0, y0], 180)
