id: rotation
number: 28
grade: 9
term: 1
title: 旋转
english: Rotation
sections:
  '28.1': 图形的旋转
  '28.2': 中心对称
points:
  - id: rotation-concept
    section: '28.1'
    title: 旋转的概念
    english: What a rotation is
    aliases: [旋转中心, 旋转角, 旋转方向, 旋转三要素, 顺时针, 逆时针]
    definition: 把一个平面图形绕平面内某一点转动一个角度，叫作图形的旋转。这个点叫作旋转中心，转动的角叫作旋转角；一个点与它旋转后到达的点叫作对应点。
    figure:
      about: 点 P 绕点 O 逆时针旋转 60 度到达 P′
      points: { O: [0, 0], P: [4, 0], Pp: 'rotate(P, O, 60)' }
      draw: [segment P O Pp, arc O P Pp dashed, angle P O Pp "60^\circ", dot O P Pp]
    keyPoints:
      - 旋转由旋转中心、旋转方向和旋转角三个要素确定，方向分顺时针和逆时针。
      - 旋转中心不动，它可以在图形的内部、边上或外部；其余各点都沿圆弧运动。
      - 找旋转角，要把一对对应点分别与旋转中心连起来，如图中的 $\angle POP'$。
      - 图形中现成的角不一定是旋转角，先认准谁转到了谁。
    example: |-
      从 $3$ 时到 $3$ 时 $20$ 分，钟表的分针和时针各旋转了多少度？
      分针每分钟转 $6^\circ$，顺时针转了 $6^\circ\times20=120^\circ$。
      时针每分钟转 $0.5^\circ$，顺时针转了 $0.5^\circ\times20=10^\circ$。
  - id: rotation-properties
    section: '28.1'
    title: 旋转的性质
    english: Properties of rotation
    aliases: [旋转全等, 手拉手模型, 旋转不变性]
    definition: 旋转前后的图形全等；对应点到旋转中心的距离相等；每对对应点与旋转中心所连线段的夹角都等于旋转角。
    figure: &rotated-segment
      about: 三角形 OAB 绕点 O 逆时针旋转 70 度得到三角形 OA′B′
      points: { O: [0, 0], A: [5, 0], B: 'polar(O, 3.6, 30)', Ap: 'rotate(A, O, 70)', Bp: 'rotate(B, O, 70)' }
      draw: [polygon O A B, polygon O Ap Bp accent, arc O A Ap dashed]
    keyPoints:
      - 旋转不改变形状和大小，对应线段相等，对应角相等。
      - 连接一对对应点，它们与旋转中心组成等腰三角形（三点共线时除外）。
      - 旋转角是 $60^\circ$ 时，这个三角形是等边三角形；是 $90^\circ$ 时，它是等腰直角三角形。
      - 有公共端点的两条相等线段，提示可以用旋转把分散的条件集中起来。
      - 到旋转中心距离相等的是一对对应点，不是图形上任意两个点。
    example: |-
      如图，$\triangle OAB$ 绕点 $O$ 逆时针旋转 $70^\circ$，$\angle AOB=30^\circ$，求 $\angle BOA'$。
      $A$ 与 $A'$ 是对应点，所以 $\angle AOA'=70^\circ$。
      $\angle BOA'=70^\circ-30^\circ=40^\circ$。
    exampleFigure: *rotated-segment
    formulas: [rotation-invariants]
  - id: drawing-rotations
    section: '28.1'
    title: 旋转作图与找旋转中心
    english: Drawing a rotation and finding its centre
    aliases: [画旋转后的图形, 确定旋转中心, 网格旋转, 绕原点旋转90度]
    definition: 把图形的每个关键点与旋转中心连接，按指定的方向作出旋转角，在角的另一边上截取相等的长度得到对应点，再顺次连接，就画出了旋转后的图形。
    figure: &quarter-turn
      about: 点 P 绕原点逆时针旋转 90 度得到点 P′
      points: { _O: [0, 0], P: [3, 1], Pp: [-1, 3], _H: [3, 0], _K: [0, 3] }
      draw: [axes -3 4 -1 4, segment P _O Pp accent, segment P _H dashed, segment Pp _K dashed, right P _O Pp, dot P Pp]
    keyPoints:
      - 所有的点都要绕同一个中心、按同一个方向、转同样的角度。
      - 在方格纸或坐标系中旋转 $90^\circ$，可以把点所在的直角三角形整个转过去，横、竖两段的长度互换。
      - 旋转中心到一对对应点的距离相等，所以它在每对对应点连线的垂直平分线上，取两条不同的垂直平分线求交点即可。
      - 题目没有指明方向时，顺时针和逆时针都要考虑。
    example: |-
      如图，把点 $P(3,1)$ 绕原点逆时针旋转 $90^\circ$，求对应点的坐标。
      “向右 $3$、向上 $1$”转过去后，变成“向上 $3$、向左 $1$”。
      所以对应点是 $P'(-1,3)$。
    exampleFigure: *quarter-turn
    formulas: [quarter-turn-coordinates]
  - id: central-symmetry
    section: '28.2'
    title: 中心对称及其性质
    english: Central symmetry
    aliases: [对称中心, 关于某点对称, 成中心对称, 旋转180度]
    definition: 把一个图形绕某一点旋转 $180^\circ$，如果能与另一个图形重合，就说这两个图形关于这个点成中心对称，这个点叫作对称中心，重合的点叫作对称点。
    figure: &half-turn
      about: 三角形 ABC 与三角形 A′B′C′ 关于点 O 成中心对称
      points: { O: [0, 0], A: [-2.4, 2.6], B: [-5, 0.6], C: [-2, -1.2], Ap: 'rotate(A, O, 180)', Bp: 'rotate(B, O, 180)', Cp: 'rotate(C, O, 180)' }
      draw: [polygon A B C, polygon Ap Bp Cp accent, segment A Ap dashed, segment B Bp dashed, segment C Cp dashed, dot O]
    keyPoints:
      - 对称点所连的线段都经过对称中心，并且被对称中心平分。
      - 成中心对称的两个图形全等，对应线段相等，并且平行或在同一条直线上。
      - 画一个点的对称点：连接它和对称中心，再延长一倍。找对称中心：取一对对称点连线的中点。
      - 中心对称是绕一个点转半圈，轴对称是沿一条直线翻折，不要混淆。
    example: |-
      如图，两个三角形关于点 $O$ 对称。四边形 $ABA'B'$ 是什么四边形？
      由中心对称的性质，$OA=OA'$，$OB=OB'$。
      对角线互相平分，所以它是平行四边形。
    exampleFigure: *half-turn
    formulas: [central-symmetry-invariants]
  - id: centrally-symmetric-figures
    section: '28.2'
    title: 中心对称图形
    english: Centrally symmetric figures
    aliases: [既是轴对称又是中心对称, 旋转对称图形, 倒过来一样, 轴对称和中心对称的区别]
    definition: 把一个图形绕某一点旋转 $180^\circ$，如果旋转后的图形能与原来的图形重合，这个图形就叫作中心对称图形，这个点就是它的对称中心。
    figure:
      about: 平行四边形绕对角线的交点 O 旋转 180 度后与自身重合
      points: { _B: [0, 0], _C: [5.5, 0], _A: [1.8, 3], _D: [7.3, 3], O: 'mid(_A, _C)' }
      draw: [polygon _A _B _C _D shaded, segment _A _C dashed, segment _B _D dashed, dot O]
    keyPoints:
      - 中心对称图形说的是一个图形，成中心对称说的是两个图形。把纸倒过来看，和原来一样的就是中心对称图形。
      - 线段、矩形、菱形、正方形和圆既是轴对称图形，又是中心对称图形；一般的平行四边形只是中心对称图形。
      - 经过对称中心的任何一条直线，都把图形的面积平分。
      - 旋转某个角度能重合，不等于旋转 $180^\circ$ 能重合。正多边形只有边数是偶数时才是中心对称图形。
    example: |-
      等边三角形、正五边形、正六边形中，哪个是中心对称图形？
      它们绕中心至少旋转 $120^\circ$，$72^\circ$，$60^\circ$ 才与自身重合。
      $180^\circ$ 是 $60^\circ$ 的整数倍，却不是 $120^\circ$ 或 $72^\circ$ 的整数倍，所以只有正六边形是中心对称图形。
  - id: symmetry-about-origin
    section: '28.2'
    title: 关于原点对称的点的坐标
    english: Symmetry about the origin
    aliases: [原点对称, 横纵坐标都变号]
    definition: 两个点关于原点对称时，它们的横坐标互为相反数，纵坐标也互为相反数，即点 $P(x,y)$ 关于原点的对称点是 $P'(-x,-y)$。
    figure: &origin-symmetry
      about: 点 P 与点 P′ 关于原点对称
      points: { P: [-3, 2], Pp: [3, -2] }
      draw: [axes -4 4 -3 3, segment P Pp dashed, dot P Pp]
    keyPoints:
      - 关于原点对称，相当于先关于 $x$ 轴对称，再关于 $y$ 轴对称。
      - 画一个图形关于原点对称的图形，先把各顶点的两个坐标都变号，再描点连线。
      - 对称中心不是原点时不能直接变号，要用“对称中心是对称点连线的中点”来求。
    example: |-
      点 $(a-1,2)$ 与点 $(3,b)$ 关于原点对称，求 $a+b$。
      $a-1=-3$，得 $a=-2$；又 $b=-2$。
      所以 $a+b=-4$。
    formulas: [origin-symmetry-coordinates]
  - id: designing-with-transformations
    section: '28.2'
    title: 图形的变化与图案设计
    english: Patterns from transformations
    aliases: [平移旋转轴对称的区别, 全等变换, 基本图案]
    definition: 从一个基本图形出发，经过平移、轴对称、旋转或它们的组合，可以得到各种图案。这三种变化都不改变图形的形状和大小。
    figure: &designing-with-transformations-figure
      about: 一个三角形绕一个顶点连续旋转 90 度，组成四叶风车
      points: { _O: [0, 0], _A: [3, 0], _B: [1.5, 1.5], _C: [0, 3], _D: [-1.5, 1.5], _E: [-3, 0], _F: [-1.5, -1.5], _G: [0, -3], _H: [1.5, -1.5] }
      draw: [polygon _O _A _B shaded, polygon _O _C _D, polygon _O _E _F, polygon _O _G _H]
    keyPoints:
      - 分析图案时，先找出重复出现的基本图形，再看它怎样变到其他位置。
      - 平移要说清方向和距离，轴对称要说清对称轴，旋转要说清中心、方向和角度。
      - 平移和旋转不改变顶点排列的顺逆方向，轴对称会把它反过来。
      - 同一个图案可能有几种形成方式，答案不一定唯一。
    example: |-
      如图，风车怎样由涂色的叶片得到？它有哪种对称性？
      把叶片绕风车的中心分别旋转 $90^\circ$，$180^\circ$，$270^\circ$，得到其余三片。
      风车旋转 $180^\circ$ 后与自身重合，是中心对称图形；它没有对称轴。
    exampleFigure: *designing-with-transformations-figure
formulas:
  - id: rotation-invariants
    category: geometry
    name: 旋转的性质
    english: Properties of rotation
    aliases: [旋转角相等, 旋转全等]
    statement: 对应点到旋转中心的距离相等，各对对应点与旋转中心连线的夹角相等，对应线段相等。
    latex: \begin{gathered}OA=OA',\quad OB=OB'\\\angle AOA'=\angle BOB'\\AB=A'B'\end{gathered}
    conditions: 点 $A$，$B$ 不与 $O$ 重合，绕点 $O$ 按同一方向旋转同一个角度。
    variables: { O: 旋转中心, "A',B'": 点 $A$，$B$ 的对应点, '\angle AOA''': 旋转角 }
    figure: *rotated-segment
    check:
      let: { O A B: triangle(), t: 'real(10, 170)', Ap: 'rotate(A, O, t)', Bp: 'rotate(B, O, t)' }
  - id: quarter-turn-coordinates
    category: geometry
    name: 绕原点旋转 90° 的坐标
    english: Coordinates after a quarter turn
    aliases: [逆时针旋转90度, 顺时针旋转90度]
    statement: 点 $(x,y)$ 绕原点逆时针旋转 $90^\circ$，得到点 $(-y,x)$。
    latex: x_1=-y,\quad y_1=x
    conditions: 旋转中心是原点，方向是逆时针；顺时针旋转 $90^\circ$ 得到的是 $(y,-x)$。
    variables: { '(x,y)': 点 $P$ 的坐标, '(x_1,y_1)': 对应点 $P'$ 的坐标 }
    figure: *quarter-turn
    check:
      let: { x y: point(), x1 y1: 'rotate([x, y], [0, 0], 90)' }
  - id: central-symmetry-invariants
    category: geometry
    name: 中心对称的性质
    english: Properties of central symmetry
    aliases: [对称中心平分对称点连线]
    statement: 成中心对称的两个图形全等，对称点所连的线段经过对称中心并被它平分。
    latex: \begin{gathered}OA=OA'=\frac{1}{2}AA'\\\triangle ABC\cong\triangle A'B'C'\end{gathered}
    conditions: 两个三角形关于点 $O$ 成中心对称。
    variables: { O: 对称中心, "A',B',C'": 三个顶点的对称点 }
    figure: *half-turn
    check:
      let: { A B C: triangle(), O: point(), Ap: 'rotate(A, O, 180)', Bp: 'rotate(B, O, 180)', Cp: 'rotate(C, O, 180)' }
  - id: origin-symmetry-coordinates
    category: geometry
    name: 关于原点对称的点的坐标
    english: Coordinates of a point symmetric about the origin
    aliases: [原点对称]
    statement: 点 $(x,y)$ 关于原点的对称点是 $(-x,-y)$。
    latex: x_1=-x,\quad y_1=-y
    conditions: 对称中心是原点。
    variables: { '(x,y)': 点 $P$ 的坐标, '(x_1,y_1)': 对称点 $P'$ 的坐标 }
    figure: *origin-symmetry
    check:
      let: { x y: point(), x1 y1: 'rotate([x, y], [0, 0], 180)' }
