id: circles
number: 29
grade: 9
term: 1
title: 圆
english: Circles
sections:
  '29.1': 圆的有关概念
  '29.2': 圆的有关性质
  '29.3': 弧长和扇形面积
  专题: 方法与模型
points:
  - id: circle-definition
    section: '29.1'
    title: 圆的定义
    english: What a circle is
    aliases: [圆心, 半径, 同心圆, 等圆, 定点定长]
    definition: 在一个平面内，线段 $OA$ 绕固定的端点 $O$ 旋转一周，另一个端点 $A$ 形成的图形叫作圆，记作 $\odot O$。点 $O$ 叫作圆心，线段 $OA$ 叫作半径。
    figure:
      about: 以 O 为圆心、OA 为半径的圆
      points: { O: [0, 0], A: 'polar(O, 3, 25)' }
      draw: [circle O A, segment O A accent, dot O A, length O A "r"]
    keyPoints:
      - 圆也可以看成平面内到定点的距离等于定长的所有点的集合，定点是圆心，定长是半径。
      - 圆心决定位置，半径决定大小。圆心相同、半径不等的圆叫作同心圆；能够重合（半径相等）的圆叫作等圆。
      - 要证几个点在同一个圆上，只需找到一个点，使它到这几个点的距离都相等。
      - 同圆的半径都相等，所以两条不共线的半径和连接它们外端的线段组成等腰三角形。
      - “圆”指的是那条封闭曲线，不包括内部，圆心不在圆上。
    example: |-
      如图，矩形 $ABCD$ 的对角线交于点 $O$。求证：四个顶点在同一个圆上。
      证明：$\because$ 四边形 $ABCD$ 是矩形，
      $\therefore AC=BD$，$OA=OC=\frac{1}{2}AC$，$OB=OD=\frac{1}{2}BD$（矩形的对角线相等且互相平分）。
      $\therefore OA=OB=OC=OD$。
      $\therefore$ 四个顶点都在以 $O$ 为圆心、$OA$ 为半径的圆上。
    exampleFigure:
      about: 矩形 ABCD 的四个顶点都在以对角线交点 O 为圆心的圆上
      points: { O: [0, 0], A: [-4, 2.4], B: [-4, -2.4], C: [4, -2.4], D: [4, 2.4] }
      draw: [polygon A B C D, segment A C, segment B D, circle O A dashed]
  - id: chords-and-arcs
    section: '29.1'
    title: 弦、直径与弧
    english: Chords, diameters and arcs
    aliases: [圆弧, 优弧, 劣弧, 半圆, 等弧, 最长的弦]
    definition: 连接圆上任意两点的线段叫作弦，经过圆心的弦叫作直径。圆上任意两点间的部分叫作圆弧，简称弧，以 $A$，$C$ 为端点的弧记作 $\overarc{AC}$。
    figure: &chords-and-arcs-figure
      about: 圆 O 中，AB 是直径，AC 是弦，劣弧 AC 被突出显示
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(O, 3, 70)' }
      draw: [circle O A, arc O C A accent, segment B A C, segment O C dashed, dot O]
    keyPoints:
      - 直径的两个端点把圆分成两条弧，每一条都叫作半圆。
      - 小于半圆的弧叫作劣弧，如 $\overarc{AC}$；大于半圆的弧叫作优弧，用三个字母表示，如 $\overarc{ABC}$。
      - 直径是圆中最长的弦。直径一定是弦，弦不一定是直径；半径不是弦。
      - 在同圆或等圆中，能够互相重合的弧叫作等弧。只是长度相等的两条弧不一定是等弧。
      - 一条弧只对一条弦，一条弦却对着两条弧。
    example: |-
      如图，$AB$ 是 $\odot O$ 的直径，$AC$ 是不过圆心的弦。求证：$AB>AC$。
      证明：连接 $OC$。
      在 $\triangle AOC$ 中，$OA+OC>AC$（三角形两边的和大于第三边）。
      $\because OC=OB$（同圆的半径相等），
      $\therefore OA+OB>AC$，即 $AB>AC$。
    exampleFigure: *chords-and-arcs-figure
  - id: point-and-circle-position
    section: '29.1'
    title: 点与圆的位置关系
    english: Position of a point and a circle
    aliases: [点和圆的位置关系, 点在圆内, 点在圆上, 点在圆外, 点圆最值, 一箭穿心]
    definition: 设圆的半径为 $r$，点到圆心的距离为 $d$。$d<r$ 时点在圆内，$d=r$ 时点在圆上，$d>r$ 时点在圆外；反过来也成立。
    figure: &point-positions
      about: 点 A 在圆 O 内，点 B 在圆上，点 C 在圆外
      points: { O: [0, 0], A: 'polar(O, 1.8, 140)', B: 'polar(O, 3, 50)', C: 'polar(O, 4.6, -15)' }
      draw: [circle O B, segment O A dashed, segment O B accent, segment O C dashed, dot O A B C, length O B "r"]
    keyPoints:
      - 判断位置只需两步：求出点到圆心的距离，再与半径比较。图中 $A$ 在圆内，$B$ 在圆上，$C$ 在圆外。
      - 一个点到圆上各点的距离，最大是 $d+r$，最小是 $|d-r|$，都在过这个点和圆心的直线上取得。
      - 题目给的是直径时，先除以 $2$ 再比较。
      - 只说一个点“不在圆上”时，要分圆内、圆外两种情况。
    example: |-
      一个圆以原点为圆心，直径为 $10$。判断点 $(3,-4)$ 和 $(4,4)$ 与它的位置关系。
      半径 $r=5$。
      $\sqrt{3^2+(-4)^2}=5$，所以点 $(3,-4)$ 在圆上。
      $\sqrt{4^2+4^2}=\sqrt{32}>5$，所以点 $(4,4)$ 在圆外。
    formulas: [point-circle-criterion]
  - id: circumcircle-and-circumcentre
    section: '29.1'
    title: 三角形的外接圆与外心
    english: Circumcircle and circumcentre
    aliases: [确定圆的条件, 三点定圆, 过三点的圆, 圆内接三角形, 外接圆半径, circumcenter]
    definition: 不在同一条直线上的三个点确定一个圆。经过三角形三个顶点的圆叫作三角形的外接圆，这个三角形叫作圆的内接三角形。外接圆的圆心是三边垂直平分线的交点，叫作三角形的外心。
    figure: &circumcircle
      about: 三角形 ABC 的外接圆，外心 O 到三个顶点的距离相等
      points: { O: [0, 0], A: 'polar(O, 3, 105)', B: 'polar(O, 3, 210)', C: 'polar(O, 3, 330)' }
      draw: [circle O A, polygon A B C, segment A O B dashed, segment O C dashed, ticks O A 1, ticks O B 1, ticks O C 1]
    keyPoints:
      - 过一个点或两个点都能作无数个圆；过两点的圆，圆心都在这两点连线的垂直平分线上。
      - 外心到三个顶点的距离相等，这个距离就是外接圆的半径。
      - 锐角三角形的外心在内部，直角三角形的外心是斜边的中点，钝角三角形的外心在外部。
      - 一个三角形只有一个外接圆，一个圆却有无数个内接三角形。
      - “三点确定一个圆”漏了条件：过同一条直线上的三个点不能作圆。
    example: |-
      直角三角形的两条直角边长为 $5$ 和 $12$，求它的外接圆半径。
      斜边长为 $\sqrt{5^2+12^2}=13$。
      斜边的中点到三个顶点的距离相等，它就是外心，所以半径为 $\frac{13}{2}$。
    formulas: [circumcentre-equidistant, right-triangle-circumradius]
  - id: constructing-circumcircle
    section: '29.1'
    title: 尺规作图：过不共线的三点作圆
    english: Constructing the circle through three points
    aliases: [作三角形的外接圆, 找圆心, 破镜重圆, 残缺圆片]
    definition: 已知不在同一条直线上的三点 $A$，$B$，$C$，分别作线段 $AB$，$BC$ 的垂直平分线，交于点 $O$；以 $O$ 为圆心、$OA$ 为半径作圆，就得到过这三点的圆。
    figure:
      about: AB 和 BC 的垂直平分线交于 O，以 O 为圆心的圆经过 A、B、C
      points: { O: [0, 0], A: 'polar(O, 3, 115)', B: 'polar(O, 3, 215)', C: 'polar(O, 3, 325)', _M: 'mid(A, B)', _N: 'mid(B, C)', _P: 'along(O, _M, 1.8)', _Q: 'along(O, _N, 2)' }
      draw: [circle O A accent, segment A B C, line O _P dashed, line O _Q dashed, right A _M O, right C _N O, dot O A B C]
    keyPoints:
      - 依据是垂直平分线的性质：$OA=OB$，$OB=OC$，所以点 $O$ 到三点的距离相等。
      - 作两条垂直平分线就够了，第三条一定也经过它们的交点。
      - 把三点取为三角形的顶点，作出的就是三角形的外接圆。
      - 要作的是边的垂直平分线，不是角平分线或中线；作图痕迹要保留。
    example: |-
      一面圆镜只剩下带一段圆弧的碎片，怎样确定原来的圆心和半径？
      在圆弧上任取三点，连出两条弦。
      分别作这两条弦的垂直平分线，交点就是圆心。
      圆心到弧上任意一点的距离就是半径。
  - id: proof-by-contradiction
    section: '29.1'
    title: 反证法
    english: Proof by contradiction
    aliases: [归谬法, 反设, 假设结论不成立, 间接证明]
    definition: 先假设命题的结论不成立，由此经过推理得出矛盾，从而断定假设错误、原命题成立，这种证明方法叫作反证法。
    keyPoints:
      - 三个步骤：假设结论的反面成立；推出矛盾；肯定原结论。
      - 推出的结果可以与已知条件矛盾，也可以与定义、基本事实或定理矛盾。
      - 结论含有“不能”“至少”“至多”“唯一”而不易直接证明时，可以试用反证法。
      - 反面要写全：“大于”的反面是“小于或等于”，“至少有一个”的反面是“一个也没有”，“至多有一个”的反面是“至少有两个”。
      - 被否定的只是结论，已知条件保持不变。
    example: |-
      点 $A$，$B$，$C$ 是直线 $l$ 上不同的三点。求证：过这三点不能作圆。
      证明：假设过这三点能作一个圆，圆心为 $P$。
      $\because PA=PB$，$PB=PC$，
      $\therefore$ 点 $P$ 既在 $AB$ 的垂直平分线上，又在 $BC$ 的垂直平分线上。
      $\because AB$，$BC$ 的中点不同，
      $\therefore$ 过点 $P$ 有两条不同的直线与 $l$ 垂直。
      这与“在同一平面内，过一点有且只有一条直线与已知直线垂直”矛盾。
      $\therefore$ 假设不成立，过这三点不能作圆。
  - id: perpendicular-diameter
    section: '29.2'
    title: 垂径定理
    english: The diameter perpendicular to a chord
    aliases: [垂直于弦的直径, 圆的对称性, 知二推三, 垂径定理的推论]
    definition: 垂直于弦的直径平分这条弦，并且平分这条弦所对的两条弧。
    figure: &perpendicular-diameter
      about: 圆 O 的直径 CD 垂直于弦 AB，垂足为 E
      points: { O: [0, 0], A: [-4, -3], B: [4, -3], C: [0, 5], D: [0, -5], E: [0, -3] }
      draw: [circle O A, segment A B accent, segment C D, segment A O B dashed, right B E C, ticks A E 1, ticks E B 1, dot O]
    keyPoints:
      - 圆是轴对称图形，任何一条直径所在的直线都是对称轴。定理中的“直径”可以换成半径，或任何经过圆心的直线。
      - |-
        证明：如图，直径 $CD\perp AB$ 于点 $E$，连接 $OA$，$OB$。（$AB$ 也是直径时，$E$ 就是圆心，同样被平分。）
        $\because OA=OB$，$OE\perp AB$，
        $\therefore AE=BE$（三线合一）。
        $\therefore$ 沿 $CD$ 对折时，两个半圆重合，点 $A$ 与点 $B$ 重合。
        $\therefore\overarc{AC}=\overarc{BC}$，$\overarc{AD}=\overarc{BD}$。
      - 推论：平分弦（不是直径）的直径垂直于弦，并且平分弦所对的两条弧。
      - 弦的垂直平分线一定经过圆心，可以用来找圆心。
      - 推论中“不是直径”不能省：任意两条直径都互相平分，却不一定垂直。
    example: |-
      如图，直径 $CD\perp AB$ 于点 $E$，$CD=10$，$OE=3$，求弦 $AB$ 的长。
      解：连接 $OA$，则 $OA=\frac{1}{2}CD=5$。
      在直角三角形 $OAE$ 中，$AE=\sqrt{5^2-3^2}=4$。
      $\because$ 直径 $CD\perp AB$，
      $\therefore AB=2AE=8$（垂径定理）。
    exampleFigure: *perpendicular-diameter
    examExample: |-
      如图，$AB$ 是 $\odot O$ 的直径，弦 $CD\perp AB$ 于点 $E$，$CD=8$，$BE=2$。
      （1）求 $\odot O$ 的半径；
      （2）作 $OF\perp AC$ 于点 $F$，求 $OF$ 的长。
      解：（1）连接 $OC$，设半径为 $r$，则 $OE=r-2$。
      $\because$ 直径 $AB\perp CD$，
      $\therefore CE=\frac{1}{2}CD=4$（垂径定理）。
      在直角三角形 $OCE$ 中，$r^2=(r-2)^2+4^2$。
      解得 $r=5$，即半径是 $5$。
      （2）$AE=10-2=8$，
      $AC=\sqrt{8^2+4^2}=4\sqrt{5}$。
      $\because OF\perp AC$，
      $\therefore AF=\frac{1}{2}AC=2\sqrt{5}$（垂径定理）。
      $\therefore OF=\sqrt{5^2-(2\sqrt{5})^2}=\sqrt{5}$。
    examFigure:
      about: 圆 O 的直径 AB 垂直于弦 CD，垂足为 E，OF 垂直于弦 AC
      points: { O: [0, 0], A: [-5, 0], B: [5, 0], C: [3, 4], D: [3, -4], E: [3, 0], F: 'foot(O, A, C)' }
      draw: [circle O A, segment B A C D, segment O F accent, segment O C dashed, right C E B, right O F A, dot O]
    formulas: [perpendicular-diameter-theorem, chord-bisecting-diameter-corollary]
  - id: chord-length-and-arch-height
    section: '29.2'
    title: 弦长、弦心距与拱高
    english: Chord length and arch height
    aliases: [垂径定理的应用, 赵州桥, 拱桥问题, 弓形高, 圆材埋壁, 水管问题]
    definition: 圆心到弦的距离叫作弦心距，弧的中点到这条弧所对弦的距离叫作拱高（弓形高）。弦不是直径时，半径、弦心距和弦的一半组成直角三角形。
    figure: &chord-length-and-arch-height-figure
      about: 圆弧形桥拱 AB，圆心为 O，半径 OC 垂直于 AB，垂足为 D
      points: { O: [0, 0], A: [-12, 5], B: [12, 5], C: [0, 13], D: [0, 5] }
      draw: [arc O B A accent, segment A B, segment A O C dashed, right B D C, length O A "r", dot O]
    keyPoints:
      - 常用的辅助线是“连半径，作垂线”，再用勾股定理。
      - 设半径为 $r$，弦心距为 $d$，则劣弧的拱高是 $r-d$，优弧的拱高是 $r+d$。
      - 已知弦长和拱高求半径时，设半径为未知数，表示出弦心距后列方程。
      - 直角边是弦的一半，不是整条弦。
      - 两条平行弦可能在圆心的同侧，也可能在两侧，没有图时要分类。
    example: |-
      如图，圆弧形桥拱的圆心为 $O$，$C$ 是 $\overarc{AB}$ 的中点，$OC$ 交 $AB$ 于点 $D$。跨度 $AB=24$ 米，拱高 $CD=8$ 米，求半径。
      解：设半径为 $r$ 米，则 $OD=r-8$。
      $\because C$ 是 $\overarc{AB}$ 的中点，$OC$ 是半径，
      $\therefore OC\perp AB$，$AD=\frac{1}{2}AB=12$（垂径定理的推论）。
      在直角三角形 $OAD$ 中，由勾股定理，
      $r^2=12^2+(r-8)^2$。
      解得 $r=13$。
      答：桥拱的半径是 $13$ 米。
    exampleFigure: *chord-length-and-arch-height-figure
    examExample: |-
      一根水平放置的排水管，截面是 $\odot O$。水面宽 $AB=30$ cm，水最深处是 $5$ cm。
      （1）求排水管的半径；
      （2）雨后水面宽变为 $48$ cm，水面上升了多少？
      解：（1）如图，连接 $OA$，作半径 $OD\perp AB$ 于点 $C$。
      则 $AC=\frac{1}{2}AB=15$（垂径定理），$CD=5$。
      设半径为 $r$ cm，则 $r^2=15^2+(r-5)^2$。
      解得 $r=25$。
      答：半径是 $25$ cm。
      （2）原来圆心到水面的距离 $OC=25-5=20$。
      现在圆心到水面的距离是 $\sqrt{25^2-24^2}=7$。
      水面在圆心下方时，上升 $20-7=13$（cm）；
      水面在圆心上方时，上升 $20+7=27$（cm）。
      答：水面上升了 $13$ cm 或 $27$ cm。
    examFigure:
      about: 圆形排水管的截面，水面 AB 在圆心 O 的下方，半径 OD 垂直于 AB，垂足为 C
      points: { O: [0, 0], A: [-15, -20], B: [15, -20], C: [0, -20], D: [0, -25] }
      draw:
        - polygon A (-11.6,-22.14) (-7.91,-23.72) (-4,-24.68) (0,-25) (4,-24.68) (7.91,-23.72) (11.6,-22.14) B shaded thin
        - circle O A
        - segment A B accent
        - segment A O D dashed
        - dot O
    formulas: [chord-length-formula]
  - id: arcs-chords-central-angles
    section: '29.2'
    title: 弧、弦、圆心角
    english: Arcs, chords and central angles
    aliases: [圆心角定理, 等对等定理, 知一推二, 圆的旋转不变性]
    definition: 顶点在圆心的角叫作圆心角。在同圆或等圆中，相等的圆心角所对的弧相等，所对的弦也相等。
    figure: &equal-central-angles
      about: 圆 O 中，相等的圆心角 AOB 和 COD 对着相等的弦 AB 和 CD
      points: { O: [0, 0], A: 'polar(O, 3, 130)', B: 'polar(O, 3, 200)', C: 'polar(O, 3, -20)', D: 'polar(O, 3, 50)' }
      draw: [circle O A, polygon O A B, polygon O C D, angle A O B, angle C O D, ticks A B 1, ticks C D 1]
    keyPoints:
      - 圆是中心对称图形，而且绕圆心旋转任意角度都与自身重合，这是定理的依据。
      - 在同圆或等圆中，两条弧相等，它们所对的圆心角、弦也相等。
      - 在同圆或等圆中，两条弦相等，它们所对的圆心角相等，所对的优弧和劣弧分别相等。
      - “同圆或等圆”不能省：半径不同的圆中，相等的圆心角所对的弦不相等。
      - 圆心角加倍，弧也加倍，但弦不加倍。
    example: |-
      如图，在 $\odot O$ 中，$AB=CD$，$\angle AOB=70^\circ$，求 $\angle OCD$。
      解：$\because AB=CD$，
      $\therefore\angle COD=\angle AOB=70^\circ$（同圆中，等弦所对的圆心角相等）。
      $\because OC=OD$，
      $\therefore\angle OCD=\frac{180^\circ-70^\circ}{2}=55^\circ$。
    exampleFigure: *equal-central-angles
    formulas: [central-angle-chord-theorem]
  - id: inscribed-angle
    section: '29.2'
    title: 圆周角定理
    english: Inscribed angles
    aliases: [圆周角, 圆周角与圆心角]
    definition: 顶点在圆上，并且两边都与圆相交的角叫作圆周角。一条弧所对的圆周角等于它所对的圆心角的一半。
    figure:
      about: 圆心 O 分别在圆周角 ACB 的一条边上、内部和外部的三种情况，后两种作出了直径 CD
      points: { _O: [0, 0], _A: 'polar(_O, 3, 270)', _B: 'polar(_O, 3, 335)', _C: 'polar(_O, 3, 90)', _P: [7.4, 0], _E: 'polar(_P, 3, 215)', _F: 'polar(_P, 3, 325)', _G: 'polar(_P, 3, 90)', _Q: [14.8, 0], _H: 'polar(_Q, 3, 315)', _I: 'polar(_Q, 3, 5)', _J: 'polar(_Q, 3, 90)' }
      draw:
        - circle _O 3 thin
        - circle _P 3 thin
        - circle _Q 3 thin
        - segment _A _C _B
        - segment _O _B accent
        - segment _E _G _F
        - segment _E _P _F accent
        - segment _G (7.4,-3) dashed
        - segment _H _J _I
        - segment _H _Q _I accent
        - segment _J (14.8,-3) dashed
        - label (0,3.8) "C"
        - label (0,-3.8) "A"
        - label (3.1,-2.1) "B"
        - label (-0.8,0) "O"
        - label (7.4,3.8) "C"
        - label (4.6,-2.5) "A"
        - label (10.3,-2.5) "B"
        - label (7.4,-3.8) "D"
        - label (6.75,0.45) "O"
        - label (14.8,3.8) "C"
        - label (17.5,-2.8) "A"
        - label (18.6,0.3) "B"
        - label (14.8,-3.8) "D"
        - label (14,0) "O"
    keyPoints:
      - |-
        证明分三种情况。圆心在角的一条边上时（左图）：
        $\because OB=OC$，$\therefore\angle OBC=\angle ACB$（等边对等角）。
        $\because\angle AOB=\angle OBC+\angle ACB$（三角形外角的性质），
        $\therefore\angle ACB=\frac{1}{2}\angle AOB$。
      - |-
        圆心在角的内部时（中图），作直径 $CD$。由第一种情况，
        $\angle ACD=\frac{1}{2}\angle AOD$，$\angle BCD=\frac{1}{2}\angle BOD$。
        两式相加，得 $\angle ACB=\frac{1}{2}\angle AOB$。
      - 圆心在角的外部时（右图），同样作直径 $CD$，上面两式仍成立。两式相减，得 $\angle ACB=\frac{1}{2}\angle AOB$。
      - 使用时先找角所对的弧，再找这条弧所对的另一个角。一条弧只对一个圆心角，却对着无数个圆周角。
      - 一条弦对着两条弧，所以弦所对的圆周角有两类，它们互补。
    example: |-
      如图，点 $A$，$B$，$C$ 在 $\odot O$ 上，$\angle OAB=40^\circ$，求 $\angle ACB$。
      解：$\because OA=OB$，
      $\therefore\angle OBA=\angle OAB=40^\circ$（等边对等角）。
      $\therefore\angle AOB=180^\circ-2\times40^\circ=100^\circ$。
      $\therefore\angle ACB=\frac12\angle AOB=50^\circ$（圆周角定理）。
    exampleFigure:
      about: 三角形 ABC 内接于圆 O，角 OAB 等于 40 度
      points: { O: [0, 0], A: 'polar(O, 3, 220)', B: 'polar(O, 3, 320)', C: 'polar(O, 3, 105)' }
      draw: [circle O A, polygon A B C, segment A O B accent, angle O A B "40^\circ"]
    examExample: |-
      如图，$\odot O$ 的半径 $OC$ 垂直于弦 $AB$，点 $D$ 在优弧 $AB$ 上，$\angle ADC=28^\circ$，则 $\angle OBA$ 等于（　　）
      A．$28^\circ$
      B．$34^\circ$
      C．$56^\circ$
      D．$62^\circ$
      解：连接 $OA$。
      $\angle AOC=2\angle ADC=56^\circ$（圆周角定理）。
      $\because$ 半径 $OC\perp AB$，
      $\therefore\overarc{AC}=\overarc{BC}$（垂径定理）。
      $\therefore\angle BOC=\angle AOC=56^\circ$。
      $\therefore\angle OBA=90^\circ-56^\circ=34^\circ$。
      故选 B。
    examFigure:
      about: 圆 O 的半径 OC 垂直于弦 AB，点 D 在优弧上，角 ADC 等于 28 度
      points: { O: [0, 0], A: 'polar(O, 3, 214)', B: 'polar(O, 3, 326)', C: [0, -3], D: 'polar(O, 3, 125)', _E: 'mid(A, B)' }
      draw: [circle O A, segment A B O C, segment A D C accent, angle A D C "28^\circ", right B _E O, dot O]
    formulas: [inscribed-angle-theorem]
  - id: inscribed-angle-corollaries
    section: '29.2'
    title: 圆周角定理的推论
    english: Corollaries of the inscribed angle theorem
    aliases: [同弧所对的圆周角, 直径所对的圆周角, 直径对直角, 见直径想直角]
    definition: 同弧或等弧所对的圆周角相等。半圆（或直径）所对的圆周角是直角，$90^\circ$ 的圆周角所对的弦是直径。
    figure: &inscribed-angle-corollaries-figure
      about: AB 是圆 O 的直径，C、D 在 AB 两侧的圆上
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(O, 3, 70)', D: 'polar(O, 3, 235)' }
      draw: [circle O A, polygon A B C, segment C D B accent, right A C B, angle C A B, angle C D B, dot O]
    keyPoints:
      - 两个推论都来自圆周角定理：同弧所对的圆周角，都等于同一个圆心角的一半；半圆所对的圆心角是 $180^\circ$，一半就是 $90^\circ$。
      - 所对的弧不变，顶点在圆的其余部分上移动时，圆周角的大小不变，可以借此把角“搬”到便于计算的位置。
      - 见到直径，就把圆上一点与它的两端连起来，得到直角三角形；见到 $90^\circ$ 的圆周角，就找出直径。
      - 在同圆或等圆中，相等的圆周角所对的弧也相等。
      - “同弧”不能换成“同弦”：顶点在弦两侧的两个圆周角互补，不一定相等。
    example: |-
      如图，$AB$ 是 $\odot O$ 的直径，$\angle ABC=55^\circ$，求 $\angle CDB$。
      解：$\because AB$ 是直径，
      $\therefore\angle ACB=90^\circ$（直径所对的圆周角是直角）。
      $\therefore\angle CAB=90^\circ-55^\circ=35^\circ$。
      $\therefore\angle CDB=\angle CAB=35^\circ$（同弧所对的圆周角相等）。
    exampleFigure: *inscribed-angle-corollaries-figure
    examExample: |-
      如图，在 $\triangle ABC$ 中，$AB=AC$，以 $AB$ 为直径的 $\odot O$ 交 $BC$ 于点 $D$，交 $AC$ 于点 $E$。
      （1）求证：$BD=DE$；
      （2）若 $AB=10$，$BC=4\sqrt{5}$，求 $BE$ 的长。
      解：（1）连接 $AD$。
      $\because AB$ 是直径，
      $\therefore\angle ADB=90^\circ$（直径所对的圆周角是直角）。
      又 $\because AB=AC$，
      $\therefore\angle BAD=\angle CAD$，$BD=CD$（三线合一）。
      $\therefore\overarc{BD}=\overarc{DE}$（同圆中，相等的圆周角所对的弧相等）。
      $\therefore BD=DE$（等弧所对的弦相等）。
      （2）$BD=\frac{1}{2}BC=2\sqrt{5}$，
      $AD=\sqrt{10^2-(2\sqrt{5})^2}=4\sqrt{5}$。
      $\because AB$ 是直径，$\therefore BE\perp AC$。
      由三角形的面积，$AC\cdot BE=BC\cdot AD$。
      $\therefore BE=\frac{4\sqrt{5}\times4\sqrt{5}}{10}=8$。
    examFigure:
      about: 等腰三角形 ABC，以腰 AB 为直径的圆交底边于 D，交另一腰于 E
      points: { B: [0, 0], C: '[4 * sqrt(5), 0]', A: 'apex(B, C, 10, 10)', O: 'mid(A, B)', D: 'mid(B, C)', E: 'foot(B, A, C)' }
      draw: [circle O A, polygon A B C, segment B E D accent, segment A D dashed, dot O]
    formulas: [same-arc-angles-equal, angle-in-semicircle]
  - id: cyclic-quadrilateral
    section: '29.2'
    title: 圆内接四边形
    english: Cyclic quadrilaterals
    aliases: [圆内接多边形, 多边形的外接圆, 对角互补, 外角等于内对角]
    definition: 所有顶点都在同一个圆上的多边形叫作圆内接多边形，这个圆叫作多边形的外接圆。圆内接四边形的对角互补。
    figure: &cyclic-quadrilateral
      about: 四边形 ABCD 内接于圆 O，点 E 在 BC 的延长线上
      points: { O: [0, 0], A: 'polar(O, 3, 125)', B: 'polar(O, 3, 220)', C: 'polar(O, 3, 320)', D: 'polar(O, 3, 20)', E: 'along(B, C, 1.4)' }
      draw: [circle O A, polygon A B C D, segment C E, angle B A D accent, angle D C E accent, dot O]
    keyPoints:
      - |-
        证明：如图，$\angle BAD$ 对着 $\overarc{BCD}$，$\angle BCD$ 对着 $\overarc{BAD}$。
        $\because$ 这两条弧所对的圆心角合起来是一个周角，
        $\therefore\angle BAD+\angle BCD=\frac{1}{2}\times360^\circ=180^\circ$（圆周角定理）。
      - 它的任何一个外角，等于与这个外角相邻的内角的对角，如图中 $\angle DCE=\angle BAD$。
      - 圆内接平行四边形的对角既相等又互补，所以一定是矩形。
      - 四个顶点必须都在圆上。有一个顶点是圆心的四边形，不能用这个性质。
    example: |-
      如图，四边形 $ABCD$ 内接于 $\odot O$，点 $E$ 在 $BC$ 的延长线上，$\angle BAD:\angle BCD=4:5$，求 $\angle DCE$。
      解：设这两个角为 $4x$ 和 $5x$。
      $\because$ 四边形 $ABCD$ 内接于 $\odot O$，
      $\therefore4x+5x=180^\circ$（圆内接四边形的对角互补）。
      解得 $x=20^\circ$，$\therefore\angle BCD=100^\circ$。
      $\therefore\angle DCE=180^\circ-100^\circ=80^\circ$。
    exampleFigure: *cyclic-quadrilateral
    examExample: |-
      如图，四边形 $ABCD$ 内接于 $\odot O$，点 $E$ 在 $BC$ 的延长线上，$CD$ 平分 $\angle ACE$。
      （1）求证：$DA=DB$；
      （2）若 $\angle ACB=60^\circ$，$AB=6$，求 $\triangle ABD$ 的面积。
      解：（1）$\because$ 四边形 $ABCD$ 内接于 $\odot O$，
      $\therefore\angle DAB+\angle BCD=180^\circ$。
      又 $\because\angle DCE+\angle BCD=180^\circ$，
      $\therefore\angle DAB=\angle DCE$。
      $\because\angle DBA=\angle DCA$（同弧所对的圆周角相等），
      $\angle DCA=\angle DCE$（角平分线的定义），
      $\therefore\angle DAB=\angle DBA$。
      $\therefore DA=DB$（等角对等边）。
      （2）$\because\angle ADB=\angle ACB=60^\circ$，$DA=DB$，
      $\therefore\triangle ABD$ 是等边三角形，高是 $\sqrt{6^2-3^2}=3\sqrt{3}$。
      $\therefore S_{\triangle ABD}=\frac{1}{2}\times6\times3\sqrt{3}=9\sqrt{3}$。
    examFigure:
      about: 圆内接四边形 ABCD 和它的两条对角线，E 在 BC 的延长线上，CD 平分角 ACE
      points: { O: [0, 0], A: 'polar(O, 2 * sqrt(3), 115)', B: 'rotate(A, O, 120)', C: 'rotate(B, O, 70)', D: 'rotate(B, O, 120)', E: 'along(B, C, 1.7)' }
      draw: [circle O A, polygon A B C D, segment A C E, segment B D, angle A C D, angle D C E, dot O]
    formulas: [cyclic-quadrilateral-opposite-angles]
  - id: arc-length
    section: '29.3'
    title: 弧长
    english: Arc length
    aliases: [弧的长度, 弯道长度, 展直长度, 点经过的路径长]
    definition: 在半径为 $R$ 的圆中，$n^\circ$ 的圆心角所对的弧长是圆周长的 $\frac{n}{360}$，即 $l=\frac{n\pi R}{180}$。
    figure: &arc-length
      about: 半径为 R、圆心角为 n 度的弧 AB，弧长为 l
      points: { O: [0, 0], A: 'polar(O, 4, 145)', B: 'polar(O, 4, 35)', _L: [0, 4.45] }
      draw: [segment A O B, arc O B A accent, angle A O B "n^\circ", length O B "R", label _L "l"]
    keyPoints:
      - 整个圆对应 $360^\circ$，所以 $1^\circ$ 的圆心角所对的弧长是 $\frac{2\pi R}{360}$。
      - $l$，$n$，$R$ 中已知任意两个，就能求第三个。
      - 图形旋转时，一个点经过的路径是圆弧，半径是它到旋转中心的距离。
      - 公式中的 $n$ 不带单位，而且是圆心角的度数；已知圆周角时要先乘 $2$。
    example: |-
      一条弧的长是 $4\pi$，所对的圆心角是 $120^\circ$，求半径。
      由弧长公式，$\frac{120\pi R}{180}=4\pi$。
      解得 $R=6$。
    examExample: |-
      如图，在 $\triangle ABC$ 中，$\angle ACB=90^\circ$，$\angle BAC=30^\circ$，$BC=2$。把它绕点 $C$ 逆时针旋转，得到 $\triangle DEC$，点 $B$ 的对应点 $E$ 恰好落在边 $AB$ 上。
      （1）求旋转角的度数；
      （2）求点 $A$ 经过的路径长。
      解：（1）由旋转，$CE=CB$。
      又 $\because\angle ABC=90^\circ-30^\circ=60^\circ$，
      $\therefore\triangle BCE$ 是等边三角形。
      $\therefore$ 旋转角 $\angle BCE=60^\circ$。
      （2）$\because\angle BAC=30^\circ$，$\therefore AB=2BC=4$。
      $\therefore AC=\sqrt{4^2-2^2}=2\sqrt{3}$。
      点 $A$ 的路径是以 $C$ 为圆心、圆心角为 $60^\circ$ 的弧，长为
      $\frac{60\pi\times2\sqrt{3}}{180}=\frac{2\sqrt{3}\pi}{3}$。
    examFigure:
      about: 直角三角形 ABC 绕直角顶点 C 旋转到三角形 DEC，点 E 在 AB 上，点 A 沿圆弧到达 D
      points: { C: [0, 0], B: [2, 0], A: '[0, 2 * sqrt(3)]', D: 'rotate(A, C, 60)', E: 'rotate(B, C, 60)' }
      draw: [polygon A B C, polygon D E C accent, arc C A D dashed]
    formulas: [arc-length-formula, circle-circumference-and-area]
  - id: sector-area
    section: '29.3'
    title: 扇形的面积
    english: Area of a sector
    aliases: [扇形, 扇形面积, 扇形周长]
    definition: 由圆心角的两条半径和它所对的弧围成的图形叫作扇形。半径为 $R$、圆心角为 $n^\circ$ 的扇形，面积是 $S=\frac{n\pi R^2}{360}$。
    figure: &sector
      about: 半径为 R、圆心角为 n 度、弧长为 l 的扇形 AOB
      points: { O: [0, 0], A: 'polar(O, 4, 145)', B: 'polar(O, 4, 35)', _L: [0, 4.45] }
      draw: [sector O B A shaded, angle A O B "n^\circ", length O B "R", label _L "l"]
    keyPoints:
      - 扇形面积占圆面积的份额，等于圆心角占 $360^\circ$ 的份额。
      - 已知弧长 $l$ 时用 $S=\frac12lR$ 更快，它很像底为 $l$、高为 $R$ 的三角形的面积公式。
      - 弧长公式的分母是 $180$，含 $R$；面积公式的分母是 $360$，含 $R^2$。
      - 扇形的周长是 $l+2R$，两条半径不能漏。
    example: |-
      扇形的半径是 $6$，圆心角是 $150^\circ$，求它的面积。
      $S=\frac{150\pi\times6^2}{360}=15\pi$。
      也可以先求出弧长 $5\pi$，再算 $\frac12\times5\pi\times6=15\pi$。
    formulas: [sector-area-formula, sector-area-by-arc, circle-circumference-and-area]
  - id: circular-segment-and-shaded-area
    section: '29.3'
    title: 弓形与阴影部分的面积
    english: Segments of a circle and shaded areas
    aliases: [弓形面积, 阴影面积, 割补法, 和差法, 不规则图形面积]
    definition: 由一条弦和它所对的一条弧围成的图形叫作弓形。求弓形等不规则图形的面积，要把它转化为扇形、三角形等图形面积的和或差。
    figure: &circular-segment-and-shaded-area-figure
      about: 圆心角为直角的扇形 AOB，弦 AB 与弧 AB 围成的弓形涂有阴影
      points: { O: [0, 0], A: [0, 4], B: [4, 0] }
      draw: ['polygon B (3.978,0.418) (3.913,0.832) (3.804,1.236) (3.654,1.627) (3.464,2) (3.236,2.351) (2.973,2.677) (2.677,2.973) (2.351,3.236) (2,3.464) (1.627,3.654) (1.236,3.804) (0.832,3.913) (0.418,3.978) A shaded', segment A O B, right A O B, length O B "4"]
    keyPoints:
      - 弧是劣弧时，弓形面积等于扇形面积减去三角形面积；弧是优弧时，两者相加。
      - 见到圆弧，先连接圆心与弧的两个端点，找出它所在的扇形。
      - 利用平移、旋转、轴对称或同底等高，常能把分散的几块拼成一个扇形。
      - 图中有几段弧时，要分别确认各自的圆心和半径。
    example: |-
      如图，$\angle AOB=90^\circ$，半径 $OB=4$，求弦 $AB$ 与 $\overarc{AB}$ 围成的弓形的面积。
      扇形面积为 $\frac{90\pi\times4^2}{360}=4\pi$。
      $\triangle AOB$ 的面积为 $\frac12\times4\times4=8$。
      所以弓形面积为 $4\pi-8$。
    exampleFigure: *circular-segment-and-shaded-area-figure
  - id: cone-lateral-net
    section: '29.3'
    title: 圆锥的侧面展开图
    english: The net of a cone
    aliases: [圆锥的侧面积, 圆锥的全面积, 圆锥表面积, 母线, 扇形围成圆锥]
    definition: 连接圆锥顶点和底面圆周上任意一点的线段叫作圆锥的母线。沿一条母线剪开并展平，圆锥的侧面是一个扇形，它的半径等于母线长，弧长等于底面圆的周长。
    figure: &cone-net
      about: 底面半径为 r、母线长为 l 的圆锥，和它的侧面展开所得的扇形，弧长为 2πr
      points: { _O: [0, 0], _A: [-2, 0], _B: [2, 0], _P: 'apex(_A, _B, 4.8, 4.8)', _Q: [7, 4.4], _M: 'polar(_Q, 4.8, 195)', _N: 'polar(_Q, 4.8, 345)', _L: [7, -1] }
      draw: [segment _A _P _B, ellipse _O 2 0.9 180 360 accent, ellipse _O 2 0.9 0 180 dashed, segment _O _B dashed, 'label (0.8,-0.4) "r"', dot _O, length _P _A "l", sector _Q _M _N shaded, arc _Q _M _N accent, length _Q _N "l", angle _M _Q _N "n^\circ", label _L "2\pi r"]
    keyPoints:
      - 设底面半径为 $r$，高为 $h$，母线长为 $l$，则 $r^2+h^2=l^2$。
      - 侧面积就是扇形的面积 $\frac12\times2\pi r\times l=\pi rl$；全面积还要加上底面积 $\pi r^2$。
      - 由“弧长等于底面周长”列方程，可以求展开图的圆心角或底面半径。
      - 求侧面上的最短路线，先把侧面展开，再连线段。
      - 这里的 $l$ 是母线长，不是弧长；扇形的半径是母线，不是底面半径，也不是高。
    example: |-
      圆锥的底面半径为 $3$，高为 $4$，求侧面积和侧面展开图的圆心角。
      母线长为 $\sqrt{3^2+4^2}=5$，侧面积为 $\pi\times3\times5=15\pi$。
      由 $\frac{n\pi\times5}{180}=2\pi\times3$，得 $n=216$，圆心角为 $216^\circ$。
    examExample: |-
      一个圆锥的底面半径是 $2$，母线长是 $6$。
      （1）求侧面展开图的圆心角和圆锥的全面积；
      （2）从底面圆周上的一点出发，沿侧面绕一圈回到这一点，最短的路线有多长？
      解：（1）设圆心角为 $n^\circ$。弧长等于底面周长，
      $\therefore\frac{n\pi\times6}{180}=2\pi\times2$。
      解得 $n=120$，圆心角是 $120^\circ$。
      全面积是 $\pi\times2\times6+\pi\times2^2=16\pi$。
      （2）沿过这一点的母线剪开，这一点成为扇形的弧的两个端点。
      两点之间线段最短，所求路线就是这条弧所对的弦。
      半径与弦的夹角是 $30^\circ$，$\therefore$ 弦心距是 $3$。
      $\therefore$ 最短路线的长是 $2\sqrt{6^2-3^2}=6\sqrt{3}$。
    formulas: [cone-surface-area, cone-net-angle]
  - id: auxiliary-lines-in-circles
    section: 专题
    title: 专题：圆中的辅助线
    english: Auxiliary lines in a circle
    aliases: [圆的辅助线, 连半径作垂线, 见直径连直角, 弧的中点]
    definition: 圆中添辅助线，是为了把弦、弧、直径这些条件，转化成等腰三角形或直角三角形中的边和角。
    figure:
      about: 三种辅助线：向弦作垂线并连半径，连出直径所对的直角，连接圆心与弧的中点
      points: { _O: [0, 0], _P: [6, 0], _Q: [12, 0], _C: 'polar(_P, 2.5, 65)' }
      draw:
        - circle _O 2.5 thin
        - circle _P 2.5 thin
        - circle _Q 2.5 thin
        - segment (-2,-1.5) (2,-1.5)
        - segment (-2,-1.5) _O (0,-1.5) dashed accent
        - right _O (0,-1.5) (2,-1.5)
        - segment (3.5,0) (8.5,0)
        - segment (3.5,0) _C (8.5,0) dashed accent
        - right (3.5,0) _C (8.5,0)
        - segment (10,1.5) (14,1.5)
        - segment _Q (12,2.5) dashed accent
        - right _Q (12,1.5) (14,1.5)
        - dot _O _P _Q (12,2.5)
        - label (0,-3.4) "\text{弦}"
        - label (6,-3.4) "\text{直径}"
        - label (12,-3.4) "\text{弧的中点}"
    keyPoints:
      - 识别：条件分散在弦、弧和角上，图中却没有现成的三角形把它们连起来。
      - 有弦求长度：连半径，作弦心距（左图）。垂径定理给出半弦，勾股定理给出方程。
      - 有直径：连出它所对的圆周角（中图），得到直角。已知圆周角求半径时，可以自己作一条直径。
      - 有弧的中点：把它与圆心连起来（右图），这条半径垂直平分弧所对的弦；与圆上别的点连起来，则得到相等的圆周角。
      - 易错：一条辅助线只能按一个要求来作，其余性质要证明。不能写“连接 $OC$，使 $OC\perp AD$”。
    exampleFigure:
      about: AB 是圆 O 的直径，C 是弧 AD 的中点，CE 垂直于 AB，OC 交 AD 于 F
      points: { O: [0, 0], A: [-5, 0], B: [5, 0], C: [-3, 4], D: 'reflect(A, O, C)', E: [-3, 0], F: 'mid(A, D)' }
      draw: [circle O A, segment B A D, segment C E accent, segment O C dashed, segment B D dashed, right C E A, dot O]
    example: |-
      $AB$ 是 $\odot O$ 的直径，$C$ 是劣弧 $\overarc{AD}$ 的中点，$CE\perp AB$ 于点 $E$。
      （1）求证：$AD=2CE$；
      （2）若 $AE=2$，$AD=8$，求 $BD$ 的长。
      解：（1）如图，连接 $OC$，交 $AD$ 于点 $F$。
      $\because C$ 是 $\overarc{AD}$ 的中点，
      $\therefore OC\perp AD$，$AD=2AF$（垂径定理的推论）。
      在 $\triangle AOF$ 和 $\triangle COE$ 中，
      $\angle AFO=\angle CEO=90^\circ$，
      $\angle AOF=\angle COE$，$OA=OC$，
      $\therefore\triangle AOF\cong\triangle COE$（AAS）。
      $\therefore AF=CE$，$\therefore AD=2CE$。
      （2）由（1），$CE=4$。设半径为 $r$。
      在直角三角形 $COE$ 中，$r^2=(r-2)^2+4^2$。
      解得 $r=5$，$\therefore AB=10$。
      连接 $BD$。$\because AB$ 是直径，$\therefore\angle ADB=90^\circ$。
      $\therefore BD=\sqrt{10^2-8^2}=6$。
    formulas: [perpendicular-diameter-theorem, angle-in-semicircle]
  - id: finding-shaded-areas
    section: 专题
    title: 专题：阴影面积的求法
    english: Finding shaded areas
    aliases: [阴影面积, 阴影部分面积, 等积变形, 割补法, 和差法]
    definition: 边界含有圆弧的图形，先连半径找出弧所在的扇形，再用和差、割补或等积变形，把它化成扇形和三角形。
    figure:
      about: 半圆中弦 CD 平行于直径 AB，把阴影的顶点从 A 移到圆心 O，阴影就变成面积相等的扇形 COD
      points: { O: [0, 0], A: [-4, 0], B: [4, 0], C: 'polar(O, 4, 120)', D: 'polar(O, 4, 60)' }
      draw:
        - polygon A C (-1.46,3.72) (-0.89,3.9) (-0.3,3.99) (0.3,3.99) (0.89,3.9) (1.46,3.72) D shaded
        - arc O B A
        - segment A B
        - segment C D thin
        - segment C O D dashed accent
      facts: [CD \parallel AB]
    keyPoints:
      - 识别：阴影的边界有圆弧，它本身却不是扇形，没有公式可以直接用。
      - 和差：把弧的两端与圆心连起来，写出“阴影 = 哪几块相加 − 哪几块”，再逐块计算。
      - 等积变形：如图，$CD\parallel AB$，$\triangle ACD$ 与 $\triangle OCD$ 同底等高，所以阴影与扇形 $COD$ 面积相等。
      - 割补：旋转、对称得到的全等部分可以搬动。几个图形重叠时，把它们的面积相加，重叠部分就被算了两次。
      - 易错：把两条线段加一段弧围成的图形都当作扇形。只有顶点是这段弧的圆心时才是；圆心角也要推出来，不能凭眼看。
    exampleFigure:
      about: 圆心角为直角的扇形 AOB，C 是 OA 的中点，CD 垂直于 OA，CD 的两侧各有一块阴影
      points: { O: [0, 0], A: [4, 0], B: [0, 4], C: [2, 0], D: 'polar(O, 4, 60)' }
      draw:
        - polygon C A (3.96,0.6) (3.82,1.18) (3.6,1.74) (3.3,2.25) (2.93,2.72) (2.49,3.13) D shaded
        - polygon C D (1.37,3.76) (0.69,3.94) B shaded
        - segment B O A
        - segment O D A dashed thin
        - right D C A
        - label (2.65,1.05) "S_1"
        - label (1.05,3.05) "S_2"
    example: |-
      如图，扇形 $AOB$ 中，$\angle AOB=90^\circ$，$OA=4$。$C$ 是 $OA$ 的中点，$CD\perp OA$，交 $\overarc{AB}$ 于点 $D$。
      （1）求 $CA$，$CD$ 与 $\overarc{AD}$ 围成的面积 $S_1$；
      （2）求 $CB$，$CD$ 与 $\overarc{BD}$ 围成的面积 $S_2$。
      解：（1）连接 $OD$，$AD$。
      $\because CD$ 垂直平分 $OA$，$\therefore AD=OD=OA$。
      $\therefore\triangle AOD$ 是等边三角形，$\angle AOD=60^\circ$。
      $CD=\sqrt{4^2-2^2}=2\sqrt{3}$。
      从扇形 $AOD$ 中减去 $\triangle OCD$，得
      $S_1=\frac{60\pi\times4^2}{360}-\frac{1}{2}\times2\times2\sqrt{3}$
      $=\frac{8\pi}{3}-2\sqrt{3}$。
      （2）从扇形 $AOB$ 中减去 $\triangle OBC$ 和 $S_1$，得
      $S_2=4\pi-\frac{1}{2}\times2\times4-\left(\frac{8\pi}{3}-2\sqrt{3}\right)$
      $=\frac{4\pi}{3}+2\sqrt{3}-4$。
    formulas: [sector-area-formula]
  - id: four-concyclic-points
    section: 专题
    title: 专题：四点共圆
    english: Four points on one circle
    aliases: [四点共圆, 共斜边的直角三角形, 对角互补模型, 辅助圆]
    tag: extension
    definition: 四个点在同一个圆上，叫作四点共圆。证出共圆以后，就能用圆周角定理和圆内接四边形的性质转移角。
    figure:
      about: 直角三角形 ACB 和 ADB 有公共斜边 AB，四个顶点到斜边中点 O 的距离相等
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(O, 3, 115)', D: 'polar(O, 3, 305)' }
      draw: [circle O A dashed, polygon A C B D, segment A B, segment C O D accent, right A C B, right A D B, dot O]
    keyPoints:
      - 识别：两个直角对着同一条线段；四边形有一组对角互补；一条线段同侧有两个相等的角对着它。
      - 道理：如图，直角三角形斜边上的中线等于斜边的一半，所以 $OA=OB=OC=OD$，四点在以 $AB$ 为直径的圆上。
      - 不是直角时，过其中三点作圆。第四点若在圆内，它对这条弦的张角就比圆周角大，在圆外就比圆周角小，所以它只能在圆上。
      - “对角互补”“同侧等角”这两个判定超出课标要求。解答题中最稳妥的写法，是证明四点到同一点的距离相等。
      - 易错：两个角在线段的同侧要相等，在两侧要互补，不能用反；没有证明共圆，不能先用“同弧所对的圆周角相等”。
    exampleFigure:
      about: 锐角三角形 ABC 的两条高 BD 和 CE，O 是 BC 的中点
      points: { B: [0, 0], C: [6, 0], A: 'meet(B, polar(B, 1, 68), C, polar(C, 1, 128))', D: 'foot(B, A, C)', E: 'foot(C, A, B)', O: 'mid(B, C)' }
      draw: [polygon A B C, segment B D, segment C E, segment D E accent, segment D O E dashed, right B D C, right B E C]
    example: |-
      $BD$，$CE$ 是锐角 $\triangle ABC$ 的高。
      （1）求证：$B$，$C$，$D$，$E$ 四点共圆；
      （2）若 $\angle BAC=60^\circ$，$BC=6$，求 $DE$ 的长。
      解：（1）如图，取 $BC$ 的中点 $O$，连接 $OD$，$OE$。
      $\because\angle BDC=\angle BEC=90^\circ$，
      $\therefore OD=OE=\frac{1}{2}BC$（直角三角形斜边上的中线等于斜边的一半）。
      $\therefore OB=OC=OD=OE$。
      $\therefore$ 四点都在以 $BC$ 为直径的 $\odot O$ 上。
      （2）在直角三角形 $ABD$ 中，
      $\angle ABD=90^\circ-60^\circ=30^\circ$。
      $\therefore\angle DOE=2\angle EBD=60^\circ$（圆周角定理）。
      又 $\because OD=OE$，
      $\therefore\triangle ODE$ 是等边三角形。
      $\therefore DE=OD=3$。
    formulas: [same-arc-angles-equal, cyclic-quadrilateral-opposite-angles]
  - id: hidden-circles
    section: 专题
    title: 专题：隐圆与最值
    english: Hidden circles and extreme distances
    aliases: [隐圆, 隐形圆, 定弦定角, 定点定长, 点圆最值, 一箭穿心]
    tag: extension
    definition: 题目没有画圆，动点却始终在一个圆上运动。把这个圆找出来，求线段的最值就变成了求一个定点到圆上各点的最近或最远距离。
    figure:
      about: 角 APB 总是直角，点 P 在以 AB 为直径的圆上；圆外的点 C 与圆心的连线交圆于最近点 M
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], P: 'polar(O, 3, 105)', C: 'polar(O, 6.2, 35)', M: 'polar(O, 3, 35)' }
      draw: [circle O A dashed, polygon A P B, right A P B, segment O C accent, segment P C thin, dot O M C]
    keyPoints:
      - 识别“定点定长”：动点到一个定点的距离不变，常见于折叠和旋转。这个定点就是圆心。
      - 识别“定弦定角”：动点对一条定线段的张角不变。张角是直角时，这条线段就是直径；是其他定角时，动点在以它为弦的圆弧上。
      - 道理：如图，总有 $OP+PC\ge OC$，而半径 $OP$ 和 $OC$ 都不变，所以点 $P$ 落在线段 $OC$ 上（点 $M$ 处）时 $PC$ 最短。
      - 定点在圆外，到圆心的距离是 $d$，半径是 $r$，则最近是 $d-r$，最远是 $d+r$。
      - 易错：动点往往只走过一段弧，要确认取得最值的位置在这段弧上；求出 $d$ 以后别忘了减去半径。
    exampleFigure:
      about: 矩形 ABCD 内的点 P 在以 AB 为直径的半圆上，O 是 AB 的中点，E 是 BC 的中点
      points: { A: [0, 0], B: [6, 0], C: [6, 4], D: [0, 4], O: [3, 0], P: 'polar(O, 3, 100)', E: [6, 2] }
      draw: [polygon A B C D, segment A P B, segment P C accent, right A P B, arc O B A dashed thin, segment P O C dashed thin, dot O E]
    example: |-
      矩形 $ABCD$ 中，$AB=6$，$BC=4$。
      （1）$P$ 是矩形内的动点，$\angle APB=90^\circ$，求 $CP$ 的最小值；
      （2）$E$ 是 $BC$ 的中点，$F$ 是边 $AB$ 上的动点。沿 $EF$ 折叠，点 $B$ 落在点 $G$ 处，求 $DG$ 的最小值。
      解：（1）如图，取 $AB$ 的中点 $O$，连接 $OP$，$OC$。
      $\because\angle APB=90^\circ$，$\therefore OP=\frac{1}{2}AB=3$。
      $\therefore$ 点 $P$ 在以 $AB$ 为直径的半圆上。
      $OC=\sqrt{3^2+4^2}=5$。
      $\because CP\ge OC-OP$，点 $P$ 在线段 $OC$ 上时取等号，这时它在矩形内，
      $\therefore CP$ 的最小值是 $5-3=2$。
      （2）由折叠，$EG=EB=2$。
      $\therefore$ 点 $G$ 在以 $E$ 为圆心、$2$ 为半径的圆上。
      $DE=\sqrt{6^2+2^2}=2\sqrt{10}$。
      当 $EF$ 平分 $\angle BED$ 时，点 $G$ 落在线段 $DE$ 上，$DG$ 最短。
      $\therefore DG$ 的最小值是 $2\sqrt{10}-2$。
    formulas: [angle-in-semicircle, point-circle-criterion]
formulas:
  - id: point-circle-criterion
    category: geometry
    name: 点与圆的位置关系
    english: Position of a point and a circle
    aliases: [点和圆的位置关系, d与r]
    statement: 点到圆心的距离小于、等于、大于半径，分别对应点在圆内、圆上、圆外。
    latex: \begin{gathered}\text{点在圆内}\Leftrightarrow d<r\\\text{点在圆上}\Leftrightarrow d=r\\\text{点在圆外}\Leftrightarrow d>r\end{gathered}
    conditions: 点与圆在同一平面内，$r>0$，$d\ge0$。
    variables: { d: 点到圆心的距离, r: 圆的半径 }
    figure: *point-positions
    check:
      let: { r: 'int(1, 6)', d: 'int(0, 7)', O: '[0, 0]', P: 'polar(O, d, real(0, 360))', view: 'angle([-r, 0], P, [r, 0])' }
      means: { '\text{点在圆内}': 'view > 90.0001', '\text{点在圆上}': 'abs(view - 90) <= 0.0001', '\text{点在圆外}': 'view < 89.9999' }
  - id: circumcentre-equidistant
    category: geometry
    name: 三角形外心的性质
    english: Property of the circumcentre
    aliases: [外心, 外接圆圆心, 三边垂直平分线的交点]
    statement: 三角形三边的垂直平分线交于一点（外心），它到三个顶点的距离相等。
    latex: OA=OB=OC
    conditions: $O$ 是 $\triangle ABC$ 的外心。外心可能在三角形的内部、边上或外部。
    variables: { O: 三角形的外心, 'OA,OB,OC': 外接圆的半径 }
    figure: *circumcircle
    check:
      let: { A B C: triangle(), O: 'meet(mid(A, B), rotate(A, mid(A, B), 90), mid(B, C), rotate(B, mid(B, C), 90))' }
  - id: right-triangle-circumradius
    category: geometry
    name: 直角三角形的外接圆半径
    english: Circumradius of a right triangle
    aliases: [外接圆半径, 斜边的一半]
    statement: 直角三角形的外心是斜边的中点，外接圆半径等于斜边的一半。
    latex: R=\frac{c}{2}
    conditions: 只适用于直角三角形，$\angle ACB=90^\circ$。
    variables: { R: 外接圆的半径, c: 斜边 $AB$ 的长 }
    figure: &semicircle-angle
      about: AB 是圆 O 的直径，点 C 在圆上，角 ACB 是直角
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(O, 3, 65)' }
      draw: [circle O A, segment A C B, segment A B accent, right A C B, dot O]
    check:
      let: { C: '[0, 0]', A: '[real(1, 9), 0]', B: '[0, real(1, 9)]', c: 'dist(A, B)', R: 'dist(circumcentre(A, B, C), C)' }
  - id: perpendicular-diameter-theorem
    category: geometry
    name: 垂径定理
    english: Perpendicular diameter theorem
    aliases: [垂直于弦的直径]
    statement: 垂直于弦的直径平分这条弦，并且平分这条弦所对的两条弧。
    latex: \begin{gathered}CD\perp AB\Rightarrow AE=BE,\\\overarc{AC}=\overarc{BC},\quad\overarc{AD}=\overarc{BD}\end{gathered}
    conditions: $CD$ 是 $\odot O$ 的直径，$AB$ 是弦，垂足为 $E$。$AB$ 也是直径时结论仍成立。
    variables: { CD: 直径, AB: 与直径垂直的弦, E: 垂足 }
    figure: *perpendicular-diameter
    check:
      let: { O: '[0, 0]', r: 'real(2, 9)', C: 'polar(O, r, real(0, 360))', D: 'rotate(C, O, 180)', E: 'along(C, D, real(0.1, 0.9))', A B: 'cut(E, rotate(C, E, 90), O, r)' }
      means: { '\overarc{AC}': 'angle(A, O, C)', '\overarc{BC}': 'angle(B, O, C)', '\overarc{AD}': 'angle(A, O, D)', '\overarc{BD}': 'angle(B, O, D)' }
  - id: chord-bisecting-diameter-corollary
    category: geometry
    name: 垂径定理的推论
    english: The diameter that bisects a chord
    aliases: [平分弦的直径, 垂径定理逆定理]
    statement: 平分弦（不是直径）的直径垂直于弦，并且平分弦所对的两条弧。
    latex: \begin{gathered}AE=BE\Rightarrow CD\perp AB,\\\overarc{AC}=\overarc{BC},\quad\overarc{AD}=\overarc{BD}\end{gathered}
    conditions: 直径 $CD$ 与弦 $AB$ 交于点 $E$，并且 $AB$ 不是直径。
    variables: { CD: 直径, AB: 不是直径的弦, E: 弦的中点 }
    figure: *perpendicular-diameter
    check:
      let: { O: '[0, 0]', r: 'real(2, 9)', A: 'polar(O, r, real(0, 360))', B: 'rotate(A, O, real(10, 170))', E: 'mid(A, B)', C D: 'cut(O, E, O, r)' }
      means: { '\overarc{AC}': 'angle(A, O, C)', '\overarc{BC}': 'angle(B, O, C)', '\overarc{AD}': 'angle(A, O, D)', '\overarc{BD}': 'angle(B, O, D)' }
  - id: chord-length-formula
    category: geometry
    name: 弦长公式
    english: Length of a chord
    aliases: [弦心距, 半弦, 求弦长]
    statement: 半弦长的平方加上弦心距的平方，等于半径的平方。
    latex: AB=2\sqrt{r^2-d^2}
    conditions: $0\le d<r$；$d=0$ 时弦是直径。
    variables: { AB: 弦长, r: 圆的半径, d: 圆心到弦的距离（弦心距） }
    figure:
      about: 圆 O 的半径 r、弦心距 d 和弦 AB 的一半组成直角三角形
      points: { O: [0, 0], A: [-4, -3], B: [4, -3], E: [0, -3] }
      draw: [circle O A, segment A B accent, segment A O E, right B E O, length O A "r", 'label (0.6,-1.3) "d"', dot O]
    check:
      let: { O: '[0, 0]', r: 'real(1, 9)', A: 'polar(O, r, 20)', B: 'rotate(A, O, real(10, 350))', d: 'dist(O, foot(O, A, B))' }
  - id: central-angle-chord-theorem
    category: geometry
    name: 弧、弦、圆心角的关系
    english: Equal central angles, arcs and chords
    aliases: [圆心角定理, 等对等定理, 等弧对等弦]
    statement: 在同圆或等圆中，相等的圆心角所对的弧相等，所对的弦也相等。
    latex: \begin{gathered}\angle AOB=\angle COD\\\Rightarrow\overarc{AB}=\overarc{CD},\quad AB=CD\end{gathered}
    conditions: 必须在同圆或等圆中。反过来由弦相等推弧相等时，优弧与优弧、劣弧与劣弧分别对应。
    variables: { O: 圆心, 'AB,CD': 两个圆心角所对的弦 }
    figure: *equal-central-angles
    check:
      let: { O: '[0, 0]', r: 'real(1, 9)', t: 'real(10, 170)', A: 'polar(O, r, real(0, 360))', B: 'rotate(A, O, t)', C: 'polar(O, r, real(0, 360))', D: 'rotate(C, O, t)' }
      means: { '\overarc{AB}': 'r * asin(dist(A, B) / (2 * r)) * PI / 90', '\overarc{CD}': 'r * asin(dist(C, D) / (2 * r)) * PI / 90' }
  - id: inscribed-angle-theorem
    category: geometry
    name: 圆周角定理
    english: Inscribed angle theorem
    aliases: [圆周角是圆心角的一半]
    statement: 一条弧所对的圆周角等于它所对的圆心角的一半。
    latex: \angle ACB=\frac{1}{2}\angle AOB
    conditions: 两个角对着同一条弧 $\overarc{AB}$，点 $C$ 在圆上且不在这条弧上。这条弧是优弧时，圆心角要取大于 $180^\circ$ 的那个角。
    variables: { '\angle ACB': 弧所对的圆周角, '\angle AOB': 同一条弧所对的圆心角 }
    figure:
      about: 圆 O 中，弧 AB 所对的圆周角 ACB 和圆心角 AOB
      points: { O: [0, 0], A: 'polar(O, 3, 220)', B: 'polar(O, 3, 320)', C: 'polar(O, 3, 105)' }
      draw: [circle O A, arc O A B accent, segment A C B, segment A O B accent, angle A C B, angle A O B 2]
    check:
      let: { O: '[0, 0]', t: 'real(10, 175)', A: 'polar(O, real(1, 9), 0)', B: 'rotate(A, O, t)', C: 'rotate(A, O, real(t + 5, 355))' }
  - id: same-arc-angles-equal
    category: geometry
    name: 同弧所对的圆周角相等
    english: Angles on the same arc
    aliases: [圆周角定理的推论, 等弧对等角]
    statement: 同弧或等弧所对的圆周角相等。
    latex: \angle ACB=\angle ADB
    conditions: 四点都在圆上，并且点 $C$，$D$ 在弦 $AB$ 的同侧。
    variables: { '\angle ACB,\angle ADB': '$\overarc{AB}$ 所对的两个圆周角' }
    figure:
      about: 圆周角 ACB 和 ADB 对着同一条弧 AB
      points: { O: [0, 0], A: 'polar(O, 3, 225)', B: 'polar(O, 3, 315)', C: 'polar(O, 3, 125)', D: 'polar(O, 3, 55)' }
      draw: [circle O A, arc O A B accent, segment A C B, segment A D B, angle A C B, angle A D B, dot O]
    check:
      let: { O: '[0, 0]', t: 'real(10, 300)', A: 'polar(O, real(1, 9), 0)', B: 'rotate(A, O, t)', C: 'rotate(A, O, real(t + 5, 355))', D: 'rotate(A, O, real(t + 5, 355))' }
  - id: angle-in-semicircle
    category: geometry
    name: 直径所对的圆周角
    english: Angle in a semicircle
    aliases: [直径对直角, 泰勒斯定理, 半圆所对的圆周角]
    statement: 半圆（或直径）所对的圆周角是直角；$90^\circ$ 的圆周角所对的弦是直径。
    latex: AB\text{ 是直径}\Leftrightarrow\angle ACB=90^\circ
    conditions: $A$，$B$，$C$ 是圆上三个不同的点。
    variables: { AB: 圆的弦, '\angle ACB': 这条弦所对的圆周角 }
    figure: *semicircle-angle
    check:
      let: { O: '[0, 0]', r: 'real(1, 9)', t: 'pick(180, 180, real(20, 179), real(181, 300))', A: 'polar(O, r, 0)', B: 'rotate(A, O, t)', C: 'rotate(A, O, real(t + 5, 355))' }
      means: { 'AB\text{ 是直径}': 'near(dist(A, B), 2 * r)' }
  - id: cyclic-quadrilateral-opposite-angles
    category: geometry
    name: 圆内接四边形的性质
    english: Angles of a cyclic quadrilateral
    aliases: [对角互补, 外角等于内对角]
    statement: 圆内接四边形的对角互补，一个外角等于与它相邻的内角的对角。
    latex: \begin{gathered}\angle BAD+\angle BCD=180^\circ\\\angle DCE=\angle BAD\end{gathered}
    conditions: 点 $A$，$B$，$C$，$D$ 依次在同一个圆上，点 $E$ 在 $BC$ 的延长线上。
    variables: { '\angle BAD,\angle BCD': 一组对角, '\angle DCE': 顶点 $C$ 处的外角 }
    figure: *cyclic-quadrilateral
    check:
      let: { O: '[0, 0]', A: 'polar(O, real(1, 9), 0)', B: 'rotate(A, O, real(10, 110))', C: 'rotate(B, O, real(10, 110))', D: 'rotate(C, O, real(10, 110))', E: 'along(B, C, 2)' }
  - id: circle-circumference-and-area
    category: geometry
    name: 圆的周长和面积
    english: Circumference and area of a circle
    aliases: [圆周长公式, 圆面积公式, 圆周率, 派]
    latex: C=2\pi R,\quad S=\pi R^2
    conditions: $R>0$。题目没有要求取近似值时，结果保留 $\pi$。
    variables: { C: 圆的周长, S: 圆的面积, R: 圆的半径 }
    figure:
      about: 半径为 R 的圆 O
      points: { O: [0, 0], _A: 'polar(O, 3, 20)' }
      draw: [circle O _A shaded, segment O _A, length O _A "R", dot O]
    check:
      let: { R: 'real(1, 9)', O: '[0, 0]', P: '[R, 0]', Q: 'polar(O, R, 0.001)', C: '360000 * dist(P, Q)', S: '360000 * area(O, P, Q)' }
  - id: arc-length-formula
    category: geometry
    name: 弧长公式
    english: Arc length formula
    aliases: [求弧长, nπr/180]
    latex: l=\frac{n\pi R}{180}
    conditions: $R>0$，$0<n\le360$；$n$ 是圆心角的度数，代入时不带单位。
    variables: { l: 弧长, n: 弧所对圆心角的度数, R: 弧所在圆的半径 }
    figure: *arc-length
    check:
      let: { R: 'real(1, 9)', n: 'real(1, 360)', l: '1e6 * dist([R, 0], polar([0, 0], R, n / 1e6))' }
  - id: sector-area-formula
    category: geometry
    name: 扇形面积公式
    english: Area of a sector
    aliases: [求扇形面积, nπr²/360]
    latex: S=\frac{n\pi R^2}{360}
    conditions: $R>0$，$0<n<360$；$n$ 代入时不带单位。
    variables: { S: 扇形的面积, n: 圆心角的度数, R: 扇形的半径 }
    figure: *sector
    check:
      let: { R: 'real(1, 9)', n: 'real(1, 359)', S: '1e6 * area([0, 0], [R, 0], polar([0, 0], R, n / 1e6))' }
  - id: sector-area-by-arc
    category: geometry
    name: 用弧长求扇形面积
    english: Area of a sector from its arc
    aliases: [扇形面积第二公式, 二分之一弧长乘半径]
    latex: S=\frac{1}{2}lR
    conditions: $l$ 与 $R$ 是同一个扇形的弧长和半径，单位一致。
    variables: { S: 扇形的面积, l: 扇形的弧长, R: 扇形的半径 }
    figure: *sector
    check:
      let: { R: 'real(1, 9)', share: 'real(0.01, 0.99)', l: 'share * 2 * PI * R', S: 'share * PI * R * R' }
  - id: cone-surface-area
    category: geometry
    name: 圆锥的侧面积和全面积
    english: Surface area of a cone
    aliases: [圆锥侧面积公式, 圆锥表面积, πrl]
    latex: \begin{gathered}S_{\text{侧}}=\pi rl\\S_{\text{全}}=\pi rl+\pi r^2\end{gathered}
    conditions: $l>r>0$。已知的是高 $h$ 时，先用 $l=\sqrt{r^2+h^2}$ 求母线长。
    variables: { r: 底面圆的半径, l: 母线长, 'S_{\text{侧}}': 侧面积, 'S_{\text{全}}': 全面积（表面积） }
    figure: *cone-net
    check:
      let: { l: 'real(2, 9)', share: 'real(0.1, 0.9)', r: 'share * l', side: '1e6 * area([0, 0], [l, 0], polar([0, 0], l, share * 360 / 1e6))', base: '1e6 * area([0, 0], [r, 0], polar([0, 0], r, 360 / 1e6))' }
      means: { 'S_{\text{侧}}': side, 'S_{\text{全}}': side + base }
  - id: cone-net-angle
    category: geometry
    name: 圆锥侧面展开图的圆心角
    english: Central angle of a cone's net
    aliases: [圆锥展开图圆心角, 扇形围成圆锥]
    statement: 圆锥侧面展开图的弧长等于底面圆的周长，由此可以求出圆心角。
    latex: n=\frac{360r}{l}
    conditions: $l>r>0$；侧面展开时不计接缝。
    variables: { n: 展开图圆心角的度数, r: 底面圆的半径, l: 母线长 }
    figure: *cone-net
    check:
      let: { l: 'real(2, 9)', n: 'real(10, 350)', rim: '1e6 * dist([l, 0], polar([0, 0], l, n / 1e6))', r: 'rim / (2 * PI)' }
