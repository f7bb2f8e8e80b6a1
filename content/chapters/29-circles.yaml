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
points:
  - id: circle-definition
    section: '29.1'
    title: 圆的定义
    english: What a circle is
    aliases: [圆心, 半径, 同心圆, 等圆, 定点定长, 四点共圆]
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
      矩形的对角线相等且互相平分，所以 $OA=OB=OC=OD$。
      因此四个顶点都在以 $O$ 为圆心、$OA$ 为半径的圆上。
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
      如图，$AB$ 是 $\odot O$ 的直径，$AC$ 是不过圆心的弦。说明 $AB>AC$。
      连接 $OC$。在 $\triangle AOC$ 中，$OA+OC>AC$。
      因为 $OC=OB$，所以 $OA+OB>AC$，即 $AB>AC$。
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
      求证：过同一条直线上的三个点不能作圆。
      假设能作一个圆，那么圆心既在第一、二两点连线的垂直平分线上，又在第二、三两点连线的垂直平分线上。
      于是过圆心有两条不同的直线与已知直线垂直。
      这与“在同一平面内，过一点有且只有一条直线与已知直线垂直”矛盾，所以不能作圆。
  - id: perpendicular-diameter
    section: '29.2'
    title: 垂径定理
    english: The diameter perpendicular to a chord
    aliases: [垂直于弦的直径, 垂经定理, 圆的对称性, 知二推三, 垂径定理的推论]
    definition: 垂直于弦的直径平分这条弦，并且平分这条弦所对的两条弧。
    figure: &perpendicular-diameter
      about: 圆 O 的直径 CD 垂直于弦 AB，垂足为 E
      points: { O: [0, 0], A: [-4, -3], B: [4, -3], C: [0, 5], D: [0, -5], E: [0, -3] }
      draw: [circle O A, segment A B accent, segment C D, segment O A dashed, right B E C, ticks A E 1, ticks E B 1, dot O]
    keyPoints:
      - 圆是轴对称图形，任何一条直径所在的直线都是对称轴。沿直径 $CD$ 对折，点 $A$ 与点 $B$ 重合，就得到这个定理。
      - 定理中的“直径”可以换成半径，或任何经过圆心的直线。
      - 推论：平分弦（不是直径）的直径垂直于弦，并且平分弦所对的两条弧。
      - 弦的垂直平分线一定经过圆心，可以用来找圆心。
      - 推论中“不是直径”不能省：任意两条直径都互相平分，却不一定垂直。
    example: |-
      如图，直径 $CD\perp AB$ 于点 $E$，$CD=10$，$OE=3$，求弦 $AB$ 的长。
      连接 $OA$，则 $OA=5$。
      $AE=\sqrt{5^2-3^2}=4$。
      由垂径定理，$AB=2AE=8$。
    exampleFigure: *perpendicular-diameter
    formulas: [perpendicular-diameter-theorem, chord-bisecting-diameter-corollary]
  - id: chord-length-and-arch-height
    section: '29.2'
    title: 弦长、弦心距与拱高
    english: Chord length and arch height
    aliases: [垂径定理的应用, 赵州桥, 拱桥问题, 弓形高, 圆材埋壁, 水管问题, 玄长]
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
      如图，圆弧形桥拱的圆心为 $O$，跨度 $AB=24$ 米，拱高 $CD=8$ 米，求半径。
      设半径为 $r$ 米，则 $OD=r-8$，$AD=12$。
      由勾股定理，$r^2=12^2+(r-8)^2$。
      解得 $r=13$，即半径为 $13$ 米。
    exampleFigure: *chord-length-and-arch-height-figure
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
      等弦所对的圆心角相等，所以 $\angle COD=70^\circ$。
      因为 $OC=OD$，所以 $\angle OCD=\frac{180^\circ-70^\circ}{2}=55^\circ$。
    exampleFigure: *equal-central-angles
    formulas: [central-angle-chord-theorem]
  - id: inscribed-angle
    section: '29.2'
    title: 圆周角定理
    english: Inscribed angles
    aliases: [圆周角, 圆周角与圆心角, 园周角]
    definition: 顶点在圆上，并且两边都与圆相交的角叫作圆周角。一条弧所对的圆周角等于它所对的圆心角的一半。
    figure: &inscribed-angle
      about: 圆 O 中，弧 AB 所对的圆周角 ACB 和圆心角 AOB
      points: { O: [0, 0], A: 'polar(O, 3, 220)', B: 'polar(O, 3, 320)', C: 'polar(O, 3, 105)' }
      draw: [circle O A, arc O A B accent, segment A C B, segment A O B accent, angle A C B, angle A O B 2]
    keyPoints:
      - 证明时分圆心在角的一边上、在角的内部、在角的外部三种情况，后两种都通过作直径化为第一种。
      - 使用时先找角所对的弧，再找这条弧所对的另一个角。
      - 一条弧只对一个圆心角，却对着无数个圆周角。
      - 一条弦对着两条弧，所以弦所对的圆周角有两类，它们互补。
    example: |-
      如图，点 $A$，$B$，$C$ 在 $\odot O$ 上，$\angle OAB=40^\circ$，求 $\angle ACB$。
      因为 $OA=OB$，所以 $\angle OBA=40^\circ$，$\angle AOB=100^\circ$。
      $\angle ACB=\frac12\angle AOB=50^\circ$。
    exampleFigure:
      about: 三角形 ABC 内接于圆 O，角 OAB 等于 40 度
      points: { O: [0, 0], A: 'polar(O, 3, 220)', B: 'polar(O, 3, 320)', C: 'polar(O, 3, 105)' }
      draw: [circle O A, polygon A B C, segment A O B accent, angle O A B "40^\circ"]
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
      - 所对的弧不变，顶点在圆的其余部分上移动时，圆周角的大小不变，可以借此把角“搬”到便于计算的位置。
      - 见到直径，就把圆上一点与它的两端连起来，得到直角三角形；见到 $90^\circ$ 的圆周角，就找出直径。
      - 在同圆或等圆中，相等的圆周角所对的弧也相等。
      - “同弧”不能换成“同弦”：顶点在弦两侧的两个圆周角互补，不一定相等。
    example: |-
      如图，$AB$ 是 $\odot O$ 的直径，$\angle ABC=55^\circ$，求 $\angle CDB$。
      $AB$ 是直径，所以 $\angle ACB=90^\circ$，$\angle CAB=35^\circ$。
      $\angle CDB$ 与 $\angle CAB$ 都对着 $\overarc{BC}$，所以 $\angle CDB=35^\circ$。
    exampleFigure: *inscribed-angle-corollaries-figure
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
      - 一组对角所对的两条弧合起来是整个圆，所以这两个角的和是 $360^\circ$ 的一半。
      - 它的任何一个外角，等于与这个外角相邻的内角的对角，如图中 $\angle DCE=\angle BAD$。
      - 圆内接平行四边形的对角既相等又互补，所以一定是矩形。
      - 四个顶点必须都在圆上。有一个顶点是圆心的四边形，不能用这个性质。
    example: |-
      如图，四边形 $ABCD$ 内接于 $\odot O$，$\angle BAD:\angle BCD=4:5$，求 $\angle DCE$。
      设这两个角为 $4x$ 和 $5x$，则 $4x+5x=180^\circ$，$x=20^\circ$。
      所以 $\angle BCD=100^\circ$，$\angle DCE=80^\circ$。
    exampleFigure: *cyclic-quadrilateral
    formulas: [cyclic-quadrilateral-opposite-angles]
  - id: arc-length
    section: '29.3'
    title: 弧长
    english: Arc length
    aliases: [弧的长度, 弯道长度, 展直长度, 点经过的路径长, 孤长]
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
    aliases: [圆锥的侧面积, 圆锥的全面积, 圆锥表面积, 母线, 扇形围成圆锥, 圆椎, 园锥]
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
    formulas: [cone-surface-area, cone-net-angle]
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
    aliases: [垂直于弦的直径, 垂经定理]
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
    figure: *inscribed-angle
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
    aliases: [圆周长公式, 圆面积公式, 圆周率, 派, 园的面积]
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
