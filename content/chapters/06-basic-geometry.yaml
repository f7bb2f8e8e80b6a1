id: basic-geometry
number: 6
grade: 7
term: 1
title: 几何图形初步
english: First steps in geometry
sections:
  '6.1': 几何图形
  '6.2': 直线、射线、线段
  '6.3': 角
  专题: 方法与模型
points:
  - id: solid-and-plane-figures
    section: '6.1'
    title: 立体图形与平面图形
    english: Solid and plane figures
    aliases: [几何图形, 棱柱, 棱锥, 圆柱, 圆锥, 球, 柱体, 锥体]
    definition: 从物体的外形中抽象出来的图形叫作几何图形。各部分不都在同一平面内的是立体图形，各部分都在同一平面内的是平面图形。
    figure:
      about: 从左到右依次是三棱柱、圆柱和圆锥
      points: { _P: [5, 0], _Q: [5, 3], _R: [8.6, 0] }
      draw:
        - segment (0,3) (0,0.2) (1.5,-0.5) (2.5,0.2) (2.5,3)
        - polygon (0,3) (1.5,2.3) (2.5,3)
        - segment (1.5,-0.5) (1.5,2.3)
        - segment (0,0.2) (2.5,0.2) dashed
        - ellipse _Q 1.2 0.4
        - ellipse _P 1.2 0.4 180 360
        - ellipse _P 1.2 0.4 0 180 dashed
        - segment (3.8,0) (3.8,3)
        - segment (6.2,0) (6.2,3)
        - ellipse _R 1.2 0.4 180 360
        - ellipse _R 1.2 0.4 0 180 dashed
        - segment (7.4,0) (8.6,3.3) (9.8,0)
        - label (1.25,-1.2) "\text{三棱柱}"
        - label (5,-1.2) "\text{圆柱}"
        - label (8.6,-1.2) "\text{圆锥}"
    keyPoints:
      - 几何只研究物体的形状、大小和位置关系，不考虑颜色、材料等。
      - 常见的立体图形有柱体（棱柱、圆柱）、锥体（棱锥、圆锥）和球；线段、角、三角形、圆是平面图形。
      - 柱体有两个形状、大小相同的底面，锥体只有一个底面。棱柱和棱锥按底面的边数命名。
      - $n$ 棱柱有 $2n$ 个顶点、$3n$ 条棱、$(n+2)$ 个面。长方体和正方体都是四棱柱。
      - 棱柱横着放时，贴着桌面的面不一定是底面。
    example: |-
      一个棱柱有 $18$ 条棱，它是几棱柱？有几个面？
      由 $3n=18$ 得 $n=6$，它是六棱柱。
      它有 $6$ 个侧面和 $2$ 个底面，共 $8$ 个面。
    formulas: [prism-element-counts]
  - id: viewing-solids-from-sides
    section: '6.1'
    title: 从不同方向看立体图形
    english: Viewing a solid from different directions
    aliases: [从前面看, 从正面看, 从左面看, 从上面看]
    definition: 从前面、左面、上面等不同方向看同一个立体图形，一般会得到不同的平面图形；把它们合在一起，可以描述这个立体图形的形状。
    keyPoints:
      - 看的时候视线要正对物体，只画看到的平面形状，不画立体感。
      - 竖直放置的圆柱，从前面和左面看是长方形，从上面看是圆；球从任何方向看都是圆。
      - 从前面看小正方体搭成的图形，每一列的高度由这一列中最高的一摞决定。
      - 只从一个方向看不能确定立体图形，如圆柱和球从上面看都是圆。
    example: |-
      一个常见的立体图形，从前面和左面看都是三角形，从上面看是带圆心的圆。它是什么图形？
      从前面和左面看是三角形，说明它是锥体。
      从上面看是圆，说明底面是圆，所以它是圆锥。
    exampleFigure:
      about: 从前面和左面看到的两个三角形，以及从上面看到的带圆心的圆
      points: { _O: [8.2, 1.2] }
      draw:
        - polygon (0,0) (2.4,0) (1.2,2.6)
        - polygon (3.5,0) (5.9,0) (4.7,2.6)
        - circle _O 1.2
        - dot _O
        - label (1.2,-0.7) "\text{从前面看}"
        - label (4.7,-0.7) "\text{从左面看}"
        - label (8.2,-0.7) "\text{从上面看}"
  - id: nets-of-solids
    section: '6.1'
    title: 立体图形的展开图
    english: Nets of solids
    aliases: [正方体展开图, 一四一, 相对面, 展开与折叠, 田凹应弃之, 正方体展开图11种]
    definition: 把立体图形的表面适当剪开，铺成一个平面图形，这个平面图形叫作它的展开图。
    keyPoints:
      - 圆柱的展开图是一个长方形和两个圆，圆锥的是一个扇形和一个圆；球面不能展开成平面图形。
      - 剪法不同，展开图可以不同。正方体的展开图共 $11$ 种：“一四一”型 $6$ 种，“一三二”型 $3$ 种，“二二二”型和“三三”型各 $1$ 种。
      - 在正方体的展开图中，同一行或同一列中间隔一个正方形的两个面是相对的面；有公共边或公共顶点的两个面一定不相对。
      - 六个正方形中出现“田”字形、“凹”字形，或有五个排成一行，就折不成正方体。
    example: |-
      如图是正方体的展开图，找出三对相对的面。
      中间一行里，$2$ 与 $4$、$3$ 与 $5$ 各隔一个面，分别相对。
      剩下的 $1$ 与 $6$ 相对。
    exampleFigure:
      about: 正方体的展开图，中间一行依次是 2、3、4、5，1 在 3 的上方，6 在 4 的下方
      points: { _A: [0, 0] }
      draw:
        - polygon _A (4,0) (4,1) (0,1)
        - segment (1,0) (1,2) (2,2) (2,-1) (3,-1) (3,1)
        - label (1.5,1.5) "1"
        - label (0.5,0.5) "2"
        - label (1.5,0.5) "3"
        - label (2.5,0.5) "4"
        - label (3.5,0.5) "5"
        - label (2.5,-0.5) "6"
    examExample: |-
      如图是一个正方体的展开图。折成正方体后，每两个相对的面上的数的和都是 $5$，则 $ab-c$ 的值是（　　）
      A．$4$
      B．$8$
      C．$11$
      D．$23$
      解：中间一行里，$c$ 与 $4$ 隔一个面，它们相对。
      以写着 $-1$ 的面为底面折起，$3$ 在前面，$b$ 在后面，$a$ 盖在上面。
      所以 $b$ 与 $3$ 相对，$a$ 与 $-1$ 相对。
      所以 $a=5-(-1)=6$，$b=5-3=2$，$c=5-4=1$。
      所以 $ab-c=6\times2-1=11$，选 C。
    examFigure:
      about: 正方体的展开图：上行是 a、b，中间一行是 c、负 1、4，c 在 b 的下方，3 在负 1 的下方
      points: { _A: [0, 2] }
      draw:
        - polygon _A (2,2) (2,3) (0,3)
        - polygon (1,1) (4,1) (4,2) (1,2)
        - segment (1,2) (1,3)
        - segment (2,2) (2,0) (3,0) (3,2)
        - label (0.5,2.5) "a"
        - label (1.5,2.5) "b"
        - label (1.5,1.5) "c"
        - label (2.5,1.5) "-1"
        - label (3.5,1.5) "4"
        - label (2.5,0.5) "3"
  - id: points-lines-surfaces-solids
    section: '6.1'
    title: 点、线、面、体
    english: Points, lines, surfaces and solids
    aliases: [几何体, 点动成线, 线动成面, 面动成体, 旋转体]
    definition: 几何体简称体。包围着体的是面，面与面相交的地方是线，线与线相交的地方是点。几何图形都由点、线、面、体组成，点是最基本的元素。
    keyPoints:
      - 面有平的和曲的，线有直的和曲的。圆柱的侧面是曲的，它与底面相交成圆。
      - 从运动的角度看：点动成线，线动成面，面动成体。
      - 长方形绕一边旋转一周得到圆柱，直角三角形绕一条直角边旋转一周得到圆锥，半圆绕直径旋转一周得到球。
      - 同一个图形绕不同的边旋转，得到的立体图形一般不同，要看清哪条边是轴。
    example: |-
      长 $4\,\text{cm}$、宽 $3\,\text{cm}$ 的长方形绕它的长边旋转一周，求所得立体图形的体积。
      得到圆柱，高是 $4\,\text{cm}$，底面半径是 $3\,\text{cm}$。
      体积是 $\pi\times3^2\times4=36\pi$（立方厘米）。
  - id: two-points-determine-line
    section: '6.2'
    title: 直线
    english: Straight lines
    aliases: [两点确定一条直线, 直线公理, 交点, 点与直线的位置关系]
    definition: 直线没有端点，向两个方向无限延伸。基本事实：经过两点有一条直线，并且只有一条直线，简说成“两点确定一条直线”。
    figure:
      about: 直线 l 经过点 A 和点 B，点 P 在直线外
      points: { A: [0, 0], B: [4, 0], P: [2.5, 1.2] }
      draw: [line A B, dot A B P, 'label (4.55,0) "l"']
    keyPoints:
      - 直线可以用它上面的两个点表示，如直线 $AB$；也可以用一个小写字母表示，如直线 $l$。
      - 点与直线有两种位置关系：点在直线上（直线经过这个点），点在直线外。
      - 两条不同的直线有一个公共点时，称它们相交，这个公共点叫作交点。
      - 用两颗钉子固定木条、拉线砌墙，依据都是两点确定一条直线。
      - 经过一点的直线有无数条；任意给三个点，却不一定有直线同时经过它们。
    example: |-
      平面内有三个点，过其中每两个点画直线，能画几条？
      三点在同一条直线上时，只能画 $1$ 条。
      三点不在同一条直线上时，能画 $3$ 条。
  - id: rays-and-segments
    section: '6.2'
    title: 射线与线段
    english: Rays and segments
    aliases: [端点, 延长线, 反向延长线, 数线段]
    definition: 直线上一点和它一旁的部分叫作射线，这个点是射线的端点；直线上两点和它们之间的部分叫作线段，这两个点是线段的端点。
    figure: &four-on-a-line
      about: 一条直线上依次有 A、B、C、D 四个点
      points: { _A: [0, 0], _B: [1.6, 0], _C: [4, 0], _D: [6, 0] }
      draw: [line _A _D, dot _A _B _C _D, 'label (0,-0.35) "A"', 'label (1.6,-0.35) "B"', 'label (4,-0.35) "C"', 'label (6,-0.35) "D"']
    keyPoints:
      - 线段有两个端点，可以度量；射线有一个端点，直线没有端点，它们都没有长度可言。
      - 线段 $AB$ 与线段 $BA$ 是同一条线段；表示射线时，端点的字母必须写在前面。
      - 延长线段 $AB$，是按从 $A$ 到 $B$ 的方向延长；反向延长线段 $AB$，就是延长线段 $BA$。
      - 端点相同、方向也相同才是同一条射线。图中射线 $AB$ 与射线 $AC$ 相同，与射线 $BA$、射线 $BC$ 都不同。
    example: |-
      直线上依次有 $A$，$B$，$C$，$D$ 四点，以它们为端点的线段共有几条？
      以 $A$ 为左端点的有 $3$ 条，以 $B$ 为左端点的有 $2$ 条，以 $C$ 为左端点的有 $1$ 条。
      共有 $3+2+1=6$（条）。
    formulas: [counting-segments]
  - id: copying-and-comparing-segments
    section: '6.2'
    title: 线段的比较与和差
    english: Copying, comparing and adding segments
    aliases: [尺规作图, 作一条线段等于已知线段, 叠合法, 度量法, 线段的比较与运算]
    definition: 只用无刻度的直尺和圆规作图，叫作尺规作图。用圆规把一条线段移到另一条线段所在的直线上，就能比较它们的长短，作出它们的和与差。
    figure:
      about: 在射线 AM 上用圆规截取 AB 等于已知线段 a
      points: { A: [0, 0], B: [3, 0], M: [5.5, 0], _P: [0, 1.5], _Q: [3, 1.5], _S: 'polar(A, 3, -12)', _T: 'polar(A, 3, 12)' }
      draw: [segment A M, segment _P _Q, dot A B _P _Q, length _P _Q "a", arc A _S _T accent]
    keyPoints:
      - 作一条线段等于已知线段 $a$：先画射线 $AM$，再以 $A$ 为圆心、$a$ 为半径画弧，交射线于点 $B$，则 $AB=a$，也说成“截取 $AB=a$”。
      - 比较长短可以量出长度，也可以让一个端点重合、另一个端点落在同侧，看谁更远。
      - 在 $AB$ 的延长线上截取 $BC=b$，得 $AC=a+b$；当 $a>b$ 时，在线段 $AB$ 上截取 $BD=b$，得 $AD=a-b$。
      - 作图的弧要保留。“点在直线 $AB$ 上”不等于“点在线段 $AB$ 上”，没有图时要分情况。
    example: |-
      已知线段 $a$，$b$（$a>b$），用尺规作一条线段，使它等于 $2a-b$。
      如图，画射线 $AM$，在它上面顺次截取 $AB=BC=a$，则 $AC=2a$。
      在线段 $AC$ 上截取 $CD=b$，线段 $AD$ 就是所求作的线段。
    exampleFigure:
      about: 在射线 AM 上顺次截取 AB、BC 等于 a，再从 C 往回截取 CD 等于 b
      points: { _A: [0, 0], _B: [3, 0], _C: [6, 0], _D: [4.8, 0], _P: [0, 1.3], _Q: [3, 1.3], _R: [4, 1.3], _S: [5.2, 1.3], _B1: 'polar(_A, 3, -5)', _B2: 'polar(_A, 3, 9)', _C1: 'polar(_B, 3, -5)', _C2: 'polar(_B, 3, 9)', _D1: 'polar(_C, 1.2, 158)', _D2: 'polar(_C, 1.2, 192)' }
      draw:
        - segment _A (7.4,0)
        - segment _A _D accent
        - segment _P _Q
        - segment _R _S
        - dot _A _B _C _D _P _Q _R _S
        - arc _A _B1 _B2 thin
        - arc _B _C1 _C2 thin
        - arc _C _D1 _D2 thin
        - label (1.5,1.6) "a"
        - label (4.6,1.6) "b"
        - label (0,-0.6) "A"
        - label (3,-0.6) "B"
        - label (4.8,-0.6) "D"
        - label (6,-0.6) "C"
        - label (7.2,-0.6) "M"
    formulas: [segment-addition]
  - id: distance-between-two-points
    section: '6.2'
    title: 两点之间线段最短与两点间的距离
    english: The shortest route and distance between two points
    aliases: [两点之间线段最短, 线段公理, 两点的距离]
    definition: 基本事实：两点的所有连线中，线段最短。连接两点的线段的长度，叫作这两点间的距离。
    figure:
      about: 连接 A、B 两点的线段、折线和曲线，其中线段最短
      points: { A: [0, 0], B: [6, 0], _O: [3, 4] }
      draw: [segment A B accent, 'segment A (1.5,1.6) (4.2,1.2) B', arc _O A B, dot A B]
    keyPoints:
      - 连接两点的折线、曲线都比连接这两点的线段长。
      - 把弯曲的河道改直可以缩短航程，依据就是这个基本事实。
      - 一个点到两个定点的距离之和，当它在连接两定点的线段上时最小。
      - 线段是图形，距离是长度，不能说“两点间的线段叫作距离”。
    example: |-
      两个村庄在一条笔直公路的两侧。车站建在公路上何处，到两村的距离之和最小？
      连接表示两村的点，所得线段与公路有一个交点。
      车站建在交点处；建在别处时路线是折线，比这条线段长。
  - id: midpoint-of-segment
    section: '6.2'
    title: 线段的中点
    english: Midpoint of a segment
    aliases: [三等分点, 四等分点, 双中点模型]
    definition: 点 $M$ 在线段 $AB$ 上，并且把它分成相等的两条线段 $AM$ 与 $MB$，点 $M$ 叫作线段 $AB$ 的中点。
    figure: &midpoint
      about: 点 M 是线段 AB 的中点
      points: { A: [0, 0], B: [6, 0], M: 'mid(A, B)' }
      draw: [segment A B, dot A M B, ticks A M 1, ticks M B 1]
    keyPoints:
      - 中点可以写成 $AM=MB$，$AM=\frac{1}{2}AB$ 或 $AB=2AM$，按需要选用。
      - 把线段分成相等的三段、四段的点叫作三等分点、四等分点。一条线段有两个三等分点。
      - 求线段的长，先把它写成已知线段的和或差；条件是比的形式时，设一份为 $x$。
      - 只有 $AM=MB$ 不能断定 $M$ 是中点，还要知道点 $M$ 在线段 $AB$ 上。
    example: |-
      如图，点 $C$ 在线段 $AB$ 上，$AC=6$，$CB=4$，$M$，$N$ 分别是 $AC$，$CB$ 的中点，求 $MN$。
      $MC=\frac{1}{2}AC=3$，$CN=\frac{1}{2}CB=2$。
      $MN=MC+CN=5$。
    exampleFigure: &two-midpoints
      about: 线段 AB 上有一点 C，M 是 AC 的中点，N 是 CB 的中点
      points: { A: [0, 0], B: [10, 0], C: [6, 0], M: 'mid(A, C)', N: 'mid(C, B)' }
      draw: [segment A B, dot A M C N B, ticks A M 1, ticks M C 1, ticks C N 2, ticks N B 2]
    examExample: |-
      如图，点 $C$ 在线段 $AB$ 上，$AC:CB=3:2$，$D$，$E$ 分别是 $AB$，$CB$ 的中点，$DC=2$。
      （1）求 $AB$ 的长；
      （2）求 $DE$ 的长。
      解：（1）设 $AC=3x$，$CB=2x$，则 $AB=5x$。
      因为 $D$ 是 $AB$ 的中点，
      所以 $AD=\frac{1}{2}AB=2.5x$。
      所以 $DC=AC-AD=0.5x$。
      由 $0.5x=2$，得 $x=4$。
      所以 $AB=5\times4=20$。
      （2）因为 $E$ 是 $CB$ 的中点，$CB=2\times4=8$，
      所以 $CE=\frac{1}{2}CB=4$。
      所以 $DE=DC+CE=2+4=6$。
    examFigure:
      about: 线段 AB 上从左到右依次有点 D、C、E
      points: { A: [0, 0], B: [20, 0], C: [12, 0], D: 'mid(A, B)', E: 'mid(C, B)' }
      draw: [segment A B, dot A D C E B]
    formulas: [segment-midpoint-relation, two-midpoints-distance]
  - id: concept-of-angle
    section: '6.3'
    title: 角的概念与表示
    english: Angles and their names
    aliases: [角的顶点, 始边, 终边, 锐角, 直角, 钝角, 平角, 周角, ∠]
    definition: 有公共端点的两条射线组成的图形叫作角，公共端点是角的顶点，两条射线是角的边。角也可以看作一条射线绕它的端点旋转而成的图形。
    figure: &three-rays
      about: 从点 O 出发的三条射线 OA、OB、OC，OB 在角 AOC 内部
      points: { O: [0, 0], A: [4, 0], B: 'polar(O, 4, 28)', C: 'polar(O, 3.5, 85)' }
      draw: [segment A O C, segment O B, angle A O B "1", angle B O C "2"]
    keyPoints:
      - 旋转开始时的射线叫始边，结束时的叫终边。两边第一次成一条直线时是平角，第一次重合时是周角。
      - 直角是 $90^\circ$；大于 $0^\circ$ 而小于直角的角是锐角，大于直角而小于平角的角是钝角。
      - 用三个字母表示角时，顶点写在中间，如 $\angle AOB$；也可以加弧线后用数字或希腊字母表示，如 $\angle1$，$\angle\alpha$。
      - 一个顶点处只有一个角时，才能只用顶点的字母表示。图中的角都不能记作 $\angle O$。
      - 角的大小只看两边张开的程度，与边画得多长无关。
    example: |-
      写出图中所有小于平角的角。
      以 $OA$ 为一边的有 $\angle AOB$，$\angle AOC$。
      再加上 $\angle BOC$，共 $3$ 个。
    exampleFigure: *three-rays
  - id: degrees-minutes-seconds
    section: '6.3'
    title: 角的度量与度、分、秒
    english: Degrees, minutes and seconds
    aliases: [度分秒换算, 角度制, 六十进制, 钟面角, 时针分针夹角]
    definition: 把周角 $360$ 等分，每一份是 $1$ 度的角；把 $1$ 度 $60$ 等分，每一份是 $1$ 分；把 $1$ 分 $60$ 等分，每一份是 $1$ 秒。以度、分、秒为单位的角的度量制叫作角度制。
    keyPoints:
      - 度、分、秒分别记作 $1^\circ$，$1'$，$1''$。大单位化小单位乘 $60$，小单位化大单位除以 $60$。
      - 加减时度与度、分与分、秒与秒分别计算，满 $60$ 进 $1$，不够减时借 $1$ 当 $60$。
      - 钟面上一大格是 $30^\circ$，分针每分钟转 $6^\circ$，时针每分钟转 $0.5^\circ$。
      - 度、分、秒不是十进制：$20.5^\circ$ 是 $20^\circ30'$，不是 $20^\circ50'$。
    example: |-
      把 $35.42^\circ$ 化成度、分、秒。
      $0.42\times60=25.2$，所以 $0.42^\circ$ 是 $25.2'$。
      $0.2\times60=12$，所以 $0.2'$ 是 $12''$。
      结果是 $35^\circ25'12''$。
    formulas: [angle-unit-conversion, clock-hands-angle]
  - id: bearings
    section: '6.3'
    title: 方位角
    english: Bearings
    aliases: [方向角, 北偏东, 南偏西, 东北方向]
    definition: 以正北或正南方向为基准，用向东或向西偏转的角度来描述目标的方向，这样的角叫作方位角，如“北偏东 $30^\circ$”。
    figure:
      about: 以 O 为观测点，A 在北偏东 30 度方向，B 在南偏东 50 度方向
      points: { O: [0, 0], A: 'polar(O, 3.2, 60)', B: 'polar(O, 3.2, -40)', _N: [0, 3], _S: [0, -2.6] }
      draw:
        - arrow _S _N thin
        - arrow (-2.6,0) (3.2,0) thin
        - segment A O B accent
        - dot A B
        - angle A O _N "30^\circ"
        - angle _S O B "50^\circ"
        - label (0,3.4) "\text{北}"
        - label (3.6,0) "\text{东}"
    keyPoints:
      - 先确定观测点，在观测点画出“上北下南、左西右东”的十字线，再量角。
      - 北偏东 $45^\circ$ 也叫东北方向；东南、西南、西北方向同理。
      - 交换观测点和目标，方向相反而度数不变：甲在乙的北偏东 $30^\circ$ 方向，则乙在甲的南偏西 $30^\circ$ 方向。
      - “北偏东 $30^\circ$”是与正北方向成 $30^\circ$ 角，它与正东方向的夹角是 $60^\circ$。
    example: |-
      点 $A$ 在点 $O$ 的北偏东 $30^\circ$ 方向，点 $B$ 在点 $O$ 的南偏东 $50^\circ$ 方向，求 $\angle AOB$。
      正北与正南方向组成平角。
      $\angle AOB=180^\circ-30^\circ-50^\circ=100^\circ$。
  - id: comparing-and-adding-angles
    section: '6.3'
    title: 角的比较与运算
    english: Comparing, adding and subtracting angles
    aliases: [角的和差, 三角尺拼角, 三角板拼角]
    definition: 射线 $OB$ 在 $\angle AOC$ 的内部时，$\angle AOC$ 是 $\angle AOB$ 与 $\angle BOC$ 的和，$\angle AOB$ 是 $\angle AOC$ 与 $\angle BOC$ 的差。
    figure: *three-rays
    keyPoints:
      - 比较两个角，可以用量角器量，也可以让顶点和一条边重合、另一条边落在同侧，看哪个张得更开。
      - 角的和、差的度数，等于它们的度数的和、差。
      - 用一副三角尺的角相加减，可以画出 $15^\circ$，$75^\circ$，$105^\circ$ 等 $15^\circ$ 的整数倍的角。
      - 没有图时，第三条射线可能在已知角的内部，也可能在外部，两种情况都要考虑。
    example: |-
      射线 $OB$ 在 $\angle AOC$ 内部，$\angle AOC=85^\circ$，$\angle AOB=28^\circ20'$，求 $\angle BOC$。
      把 $85^\circ$ 写成 $84^\circ60'$，再减去 $28^\circ20'$。
      得 $\angle BOC=56^\circ40'$。
    formulas: [angle-addition]
  - id: angle-bisector-definition
    section: '6.3'
    title: 角的平分线
    english: Bisector of an angle
    aliases: [角平分线, 角的三等分线, 双角平分线]
    definition: 从一个角的顶点出发，把这个角分成两个相等的角的射线，叫作这个角的平分线。
    figure: &bisector
      about: 射线 OC 平分角 AOB
      points: { O: [0, 0], A: [4, 0], C: 'polar(O, 4, 32)', B: 'polar(O, 4, 64)' }
      draw: [segment A O B, segment O C accent, angle A O C "1", angle C O B "2"]
      facts: [\angle AOC=\angle BOC]
    keyPoints:
      - $OC$ 平分 $\angle AOB$ 时，$\angle1=\angle2$，$\angle AOB=2\angle1$。
      - 把纸上的角对折，使两边重合，折痕就是角的平分线所在的位置。
      - 把一个角分成三个相等的角的两条射线，叫作这个角的三等分线。
      - 角的平分线是角的内部的一条射线，不是线段，也不是直线。
    example: |-
      从直线上一点引一条射线，把平角分成 $50^\circ$ 和 $130^\circ$ 两个角。这两个角的平分线的夹角是多少度？
      两条平分线在这条射线的两侧，与它的夹角分别是 $25^\circ$ 和 $65^\circ$。
      所求的角是 $25^\circ+65^\circ=90^\circ$。
    examExample: |-
      如图，点 $O$ 在直线 $AB$ 上，$\angle COD=90^\circ$，$OD$ 在 $\angle BOC$ 的内部，$OE$ 平分 $\angle BOC$。
      （1）若 $\angle AOC=50^\circ$，求 $\angle DOE$；
      （2）若 $\angle AOC$ 是任意锐角，记作 $\alpha$，用 $\alpha$ 表示 $\angle DOE$。
      解：（1）因为点 $O$ 在直线 $AB$ 上，
      所以 $\angle BOC=180^\circ-50^\circ=130^\circ$。
      因为 $OE$ 平分 $\angle BOC$，
      所以 $\angle COE=\frac{1}{2}\angle BOC=65^\circ$。
      所以 $\angle DOE=\angle COD-\angle COE=25^\circ$。
      （2）同理，$\angle BOC=180^\circ-\alpha$，
      $\angle COE=\frac{1}{2}\angle BOC=90^\circ-\frac{1}{2}\alpha$。
      所以 $\angle DOE=90^\circ-(90^\circ-\frac{1}{2}\alpha)=\frac{1}{2}\alpha$。
    examFigure:
      about: 点 O 在直线 AB 上，上方从左到右依次是射线 OC、OE、OD，角 COD 是直角
      points: { O: [0, 0], A: [-4, 0], B: [4, 0], C: 'polar(O, 3.6, 130)', E: 'polar(O, 3.6, 65)', D: 'polar(O, 3.8, 40)' }
      draw: [segment A B, segment C O D, segment O E accent, right C O D]
    formulas: [angle-bisector-halves]
  - id: complementary-and-supplementary
    section: '6.3'
    title: 余角和补角
    english: Complementary and supplementary angles
    aliases: [互余, 互补, 同角的余角相等, 等角的补角相等]
    definition: 两个角的和等于 $90^\circ$，就说它们互为余角，简称互余；两个角的和等于 $180^\circ$，就说它们互为补角，简称互补。
    figure: &complement-and-supplement
      about: 左图中 α 与 β 拼成直角，右图中 α 与 γ 拼成平角
      points: { _O: [0, 0], _A: [3, 0], _B: 'polar(_O, 3, 40)', _C: [0, 3], _P: [6, 0], _Q: [9, 0], _R: 'polar(_P, 3, 40)', _S: [4, 0] }
      draw: [segment _A _O _C, segment _O _B, angle _A _O _B "\alpha" accent, angle _B _O _C "\beta", segment _S _Q, segment _P _R, angle _Q _P _R "\alpha" accent, angle _R _P _S "\gamma"]
    keyPoints:
      - 互余、互补只与度数有关，与两个角的位置无关。
      - 同角（等角）的余角相等；同角（等角）的补角相等。这是说明两个角相等的常用依据。
      - 锐角 $\alpha$ 的余角是 $90^\circ-\alpha$，补角是 $180^\circ-\alpha$，补角总比余角大 $90^\circ$。
      - 互余、互补说的是两个角，三个角的和是 $180^\circ$ 不叫互补。直角和钝角没有余角。
    example: |-
      一个角的补角是它的余角的 $4$ 倍，求这个角。
      设这个角是 $x^\circ$，则 $180-x=4(90-x)$。
      解得 $x=60$，这个角是 $60^\circ$。
    formulas: [complement-and-supplement, complements-of-same-angle]
  - id: method-rotating-rays
    section: 专题
    title: 专题：旋转的射线
    english: Rays that turn with time
    aliases: [动角问题, 角的旋转, 双动射线, 角的分类讨论]
    definition: 射线绕端点匀速旋转时，用时间 $t$ 表示它转过的角度，就能把“重合”“平分”“夹角是多少度”写成一元一次方程。
    figure:
      about: 射线 OP 从 OA 出发、射线 OQ 从 OB 出发，在角 AOB 内相向旋转
      points: { O: [0, 0], A: [4, 0], B: 'polar(O, 4, 120)', P: 'polar(O, 4, 40)', Q: 'polar(O, 4, 95)' }
      draw: [segment A O B, segment P O Q accent, angle A O P, angle Q O B 2]
    keyPoints:
      - 怎样识别：题目给出射线的起始位置、旋转方向和每秒转过的度数，问何时满足某个角的关系。
      - 为什么可行：转过的角等于速度乘时间，两条射线相向旋转就像相遇问题，同向旋转就像追及问题。
      - 步骤：选一条不动的射线作基准，用 $t$ 表示每条动射线与它的夹角，再按条件列方程。
      - 两条射线的夹角是它们与基准所成的角的差。重合之前和之后，相减的顺序相反，要各列一个方程。
      - 易错：只算重合之前的一种情况；求出 $t$ 后，没有检验它是否在旋转的时间范围内。
    example: |-
      如图，$\angle AOB=120^\circ$。射线 $OP$ 从 $OA$ 出发，每秒向 $OB$ 转 $10^\circ$；同时射线 $OQ$ 从 $OB$ 出发，每秒向 $OA$ 转 $5^\circ$。$OP$ 到达 $OB$ 时都停止，设时间为 $t$ 秒。
      （1）何时 $OP$ 平分 $\angle AOQ$？
      （2）何时两条动射线的夹角是 $30^\circ$？
      解：旋转共持续 $120\div10=12$（秒）。
      $t$ 秒时，$OP$，$OQ$ 与 $OA$ 的夹角分别是 $10t$ 度和 $(120-5t)$ 度。
      （1）由平分，得 $120-5t=2\times10t$。
      解得 $t=4.8$。
      （2）①重合之前，$120-5t-10t=30$，
      解得 $t=6$。
      ②重合之后，$10t-(120-5t)=30$，
      解得 $t=10$。
      以上时间都不超过 $12$ 秒，符合题意。
      答：（1）$4.8$ 秒时；（2）$6$ 秒或 $10$ 秒时。
    exampleFigure:
      about: 角 AOB 是 120 度，射线 OP、OQ 在它的内部
      points: { O: [0, 0], A: [4, 0], B: 'polar(O, 4, 120)', P: 'polar(O, 4, 48)', Q: 'polar(O, 4, 96)' }
      draw: [segment A O B, segment P O Q accent]
    formulas: [angle-addition]
formulas:
  - id: prism-element-counts
    category: geometry
    name: 棱柱的顶点数、棱数和面数
    english: Vertices, edges and faces of a prism
    statement: 棱柱的两个底面各有 $n$ 个顶点和 $n$ 条棱，另有 $n$ 条侧棱和 $n$ 个侧面。
    latex: V=2n,\quad E=3n,\quad F=n+2
    conditions: 几何体是 $n$ 棱柱，$n$ 是不小于 $3$ 的整数。
    variables: { n: 底面的边数, V: 顶点数, E: 棱数, F: 面数 }
    figure:
      about: 三棱柱，有 6 个顶点、9 条棱和 5 个面
      points: { _A: [0, 0], _B: [2, -0.8], _C: [3.2, 0], _D: [0, 3], _E: [2, 2.2], _F: [3.2, 3] }
      draw: [segment _D _A _B _C _F, polygon _D _E _F, segment _B _E, segment _A _C dashed]
    check:
      let:
        n: int(3, 12)
        corners: pairs(range(1, n), [0, 1])
        V: corners.length
        E: pairs(corners, corners).filter(([p, q]) => p[1] === q[1] && p[0] % n + 1 === q[0] || p[0] === q[0] && p[1] < q[1]).length
        F: 2 + E - V
  - id: counting-segments
    category: geometry
    name: 直线上线段的条数
    english: Number of segments on a line
    aliases: [数线段, 数角]
    statement: 每个点都能与其余各点连成线段，而每条线段被数了两次。
    latex: N=\frac{n(n-1)}{2}
    conditions: 直线上有 $n$ 个不同的点，$n$ 是不小于 $2$ 的整数。
    variables: { n: 点的个数, N: 以这些点为端点的线段的条数 }
    figure: *four-on-a-line
    check:
      let: { n: 'int(2, 15)', N: 'pairs(range(1, n), range(1, n)).filter(p => p[0] < p[1]).length' }
  - id: segment-addition
    category: geometry
    name: 线段的和与差
    english: Sum and difference of segments
    statement: 线段上的一点把它分成两部分，两部分的和等于整条线段。
    latex: \begin{gathered}AC=AB+BC\\AB=AC-BC\end{gathered}
    conditions: 点 $B$ 在线段 $AC$ 上。
    variables: { AC: 整条线段的长, 'AB,BC': 被分成的两部分的长 }
    figure:
      about: 点 B 在线段 AC 上
      points: { A: [0, 0], B: [4, 0], C: [6, 0] }
      draw: [segment A C, dot A B C]
    check:
      let: { A C P: triangle(), B: 'along(A, C, real(0.05, 0.95))' }
  - id: segment-midpoint-relation
    category: geometry
    name: 线段中点的数量关系
    english: Midpoint relation
    statement: 中点把线段分成相等的两段，每段是整条线段的一半。
    latex: AM=MB=\frac{1}{2}AB
    conditions: 点 $M$ 是线段 $AB$ 的中点。
    variables: { AB: 整条线段的长, M: 线段的中点 }
    figure: *midpoint
    check:
      let: { A B P: triangle(), M: 'mid(A, B)' }
  - id: two-midpoints-distance
    category: geometry
    name: 两个中点之间的距离
    english: Distance between two midpoints
    aliases: [双中点模型]
    statement: 有公共端点的两条共线线段，它们的中点之间的距离等于另两个端点之间距离的一半。
    latex: MN=\frac{1}{2}AB
    conditions: 点 $C$ 在直线 $AB$ 上，不与 $A$，$B$ 重合；它在线段 $AB$ 的延长线上时结论也成立。
    variables: { M: 线段 $AC$ 的中点, N: 线段 $CB$ 的中点 }
    figure: *two-midpoints
    check:
      let: { A B P: triangle(), C: 'along(A, B, real(-2, 3))', M: 'mid(A, C)', N: 'mid(C, B)' }
  - id: angle-unit-conversion
    category: geometry
    name: 度、分、秒的换算
    english: Converting degrees, minutes and seconds
    aliases: [度分秒, 六十进制]
    statement: 一个周角是 $360^\circ$，一个平角是 $180^\circ$；度、分、秒之间的进率都是 $60$。
    latex: 1^\circ=60',\quad 1'=60''
    conditions: 用于角度制；大单位化小单位用乘法，小单位化大单位用除法。
    variables: { 1^\circ: 一度，周角的三百六十分之一, "1'": 一分, "1''": 一秒 }
    figure:
      about: 量角器的示意图，半圆被分成六个 30 度的角
      points: { O: [0, 0], _A: [3, 0], _B: 'polar(O, 3, 30)', _C: 'polar(O, 3, 60)', _D: [0, 3], _E: 'polar(O, 3, 120)', _F: 'polar(O, 3, 150)', _G: [-3, 0] }
      draw: [arc O _A _G, segment _A _G, segment _B O _C thin, segment _D O _E thin, segment O _F thin, angle _A O _B "30^\circ"]
    check: { let: {} }
  - id: clock-hands-angle
    category: geometry
    name: 时针与分针的夹角
    english: Angle between the hands of a clock
    aliases: [钟面角, 钟表问题]
    statement: 从 $12$ 点的位置算起，时针转过 $(30h+0.5m)$ 度，分针转过 $6m$ 度，两者之差的绝对值不超过 $180$ 时，就是夹角的度数。
    latex: n=|30h-5.5m|
    conditions: $h$ 取 $0$ 到 $11$ 的整数，$0\le m<60$。算出的 $n$ 大于 $180$ 时，夹角的度数取 $360-n$。
    variables: { n: 夹角的度数, h: 时刻中的“时”, m: 时刻中的“分” }
    figure:
      about: 3 时 30 分的钟面，时针与分针的夹角是 75 度
      points: { _O: [0, 0], _H: 'polar(_O, 1.7, -15)', _M: [0, -2.2] }
      draw: [circle _O 3, arrow _O _H accent, arrow _O _M, angle _M _O _H "75^\circ", 'label (0,2.6) "12"', 'label (2.6,0) "3"', 'label (0,-2.6) "6"', 'label (-2.6,0) "9"']
    check:
      let: { h: 'int(0, 11)', m: 'int(0, 59)', n: '360 * abs((h*60 + m)/720 - m/60)' }
  - id: angle-addition
    category: geometry
    name: 角的和与差
    english: Sum and difference of angles
    statement: 角的内部从顶点引出的一条射线把它分成两个角，这两个角的和等于原来的角。
    latex: \angle AOC=\angle AOB+\angle BOC
    conditions: 射线 $OB$ 在 $\angle AOC$ 的内部。
    variables: { O: 三个角的公共顶点, B: 内部那条射线上的一点 }
    figure: *three-rays
    check:
      let: { A O C: triangle(), B: 'along(A, C, real(0.05, 0.95))' }
  - id: angle-bisector-halves
    category: geometry
    name: 角的平分线的数量关系
    english: Angles made by a bisector
    aliases: [角平分线的定义]
    statement: 角的平分线分成的两个角相等，都等于原来的角的一半。
    latex: \angle AOC=\angle BOC=\frac{1}{2}\angle AOB
    conditions: 射线 $OC$ 平分 $\angle AOB$。
    variables: { O: 角的顶点, C: 平分线上的一点 }
    figure: *bisector
    check:
      let: { A O B: triangle(), C: 'incentre(A, O, B)' }
  - id: complement-and-supplement
    category: geometry
    name: 一个角的余角与补角
    english: Complement and supplement of an angle
    aliases: [互余, 互补]
    statement: 互余的两个角的和是 $90^\circ$，互补的两个角的和是 $180^\circ$。
    latex: \beta=90^\circ-\alpha,\quad\gamma=180^\circ-\alpha
    conditions: 求余角时 $0^\circ<\alpha<90^\circ$；求补角时 $0^\circ<\alpha<180^\circ$。
    variables: { \alpha: 已知的角, \beta: 它的余角, \gamma: 它的补角 }
    figure: *complement-and-supplement
    check:
      let: { O: '[0, 0]', P: '[real(0.2, 9), real(0.2, 9)]' }
      means: { \alpha: 'angle([1, 0], O, P)', \beta: 'angle([0, 1], O, P)', \gamma: 'angle([-1, 0], O, P)' }
  - id: complements-of-same-angle
    category: geometry
    name: 余角和补角的性质
    english: Complements and supplements of equal angles
    aliases: [同角的余角相等, 等角的补角相等]
    statement: 同角（等角）的余角相等；把 $90^\circ$ 换成 $180^\circ$，就得到同角（等角）的补角相等。
    latex: \begin{gathered}\angle1+\angle2=90^\circ,\quad\angle2+\angle3=90^\circ\\\Rightarrow\angle1=\angle3\end{gathered}
    conditions: 两个角与同一个角（或相等的角）都互余，或都互补。
    variables: { \angle2: 同一个角, '\angle1,\angle3': 它的两个余角 }
    figure:
      about: 两个直角有公共顶点，重叠部分是角 2，两侧剩下的是角 1 和角 3
      points: { O: [0, 0], A: [4, 0], B: 'polar(O, 4, 35)', C: [0, 4], D: 'polar(O, 4, 125)' }
      draw: [segment A O C, segment B O D accent, angle A O B "1", angle B O C "2", angle C O D "3"]
    check:
      let: { O: '[0, 0]', A: '[4, 0]', B: '[real(0.2, 9), real(0.2, 9)]', C: 'rotate(A, O, 90)', D: 'rotate(B, O, 90)' }
      means: { \angle1: 'angle(A, O, B)', \angle2: 'angle(B, O, C)', \angle3: 'angle(C, O, D)' }
