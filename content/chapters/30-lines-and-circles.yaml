id: lines-and-circles
number: 30
grade: 9
term: 1
title: 直线与圆的位置关系
english: Lines and circles
sections:
  '30.1': 直线与圆
  '30.2': 三角形的内切圆
  '30.3': 正多边形与圆
points:
  - id: line-and-circle-position
    section: '30.1'
    title: 直线与圆的三种位置关系
    english: Positions of a line and a circle
    aliases: [直线和圆的位置关系, 相交, 相切, 相离, 割线, 切点]
    definition: 直线与圆有两个公共点时叫作相交，这条直线叫作割线；只有一个公共点时叫作相切，这条直线叫作切线，这个点叫作切点；没有公共点时叫作相离。
    figure: &line-positions
      about: 三个半径为 r 的圆，圆心到直线的距离 d 依次小于、等于、大于 r，直线与圆分别相交、相切、相离
      points: { _O: [0, 1.3], _P: [5, 2], _Q: [10, 2.8], _A: 'polar(_O, 2, 150)', _B: 'polar(_P, 2, 150)', _C: 'polar(_Q, 2, 150)' }
      draw:
        - segment (-2.4,0) (12.4,0) accent
        - circle _O _A
        - circle _P _B
        - circle _Q _C
        - dot _O _P _Q
        - segment _A _O (0,0) thin
        - segment _B _P (5,0) thin
        - segment _C _Q (10,0) thin
        - label (-0.6,2.25) "r"
        - label (4.4,2.95) "r"
        - label (9.4,3.75) "r"
        - label (0.5,0.65) "d"
        - label (5.5,1.1) "d"
        - label (10.5,1.8) "d"
        - label (0,-1.5) "\text{相交}"
        - label (5,-1.5) "\text{相切}"
        - label (10,-1.5) "\text{相离}"
    keyPoints:
      - 设半径为 $r$，圆心到直线的距离为 $d$，则 $d<r$ 时相交，$d=r$ 时相切，$d>r$ 时相离，反过来也成立。
      - 判断时先过圆心作直线的垂线段，求出它的长，再与半径比较。
      - “有公共点”包括相交和相切，对应 $d\le r$。
      - $d$ 是垂线段的长，不是圆心到直线上随便一点的距离。
    example: |-
      以点 $(3,-4)$ 为圆心、$4$ 为半径的圆，与两条坐标轴各是什么位置关系？
      圆心到 $x$ 轴的距离是 $4$，等于半径，圆与 $x$ 轴相切。
      圆心到 $y$ 轴的距离是 $3$，小于半径，圆与 $y$ 轴相交。
    formulas: [line-circle-criterion]
  - id: tangent-test
    section: '30.1'
    title: 切线的判定
    english: Recognising a tangent
    aliases: [证明切线, 连半径证垂直, 作垂直证半径, 切线判定]
    definition: 经过半径的外端并且垂直于这条半径的直线是圆的切线。
    figure: &tangent
      about: 直线 AP 经过半径 OA 的外端 A，并且垂直于 OA
      points: { O: [0, 0], A: [0, -3], P: [4, -3] }
      draw: [circle O A, 'segment (-3.6,-3) (5,-3) accent', segment O A, segment O P dashed, right O A P, dot O P]
    keyPoints:
      - 这时圆心到直线的距离正好等于半径，所以直线与圆相切。
      - 已知直线经过圆上一点：连接圆心和这一点，证明垂直。
      - 不知道直线与圆有没有公共点：过圆心作直线的垂线段，证明它等于半径。
      - “经过半径的外端”和“垂直于这条半径”缺一不可。
    example: |-
      如图，点 $A$ 在 $\odot O$ 上，$OA=3$，$AP=4$，$OP=5$。求证：$AP$ 是切线。
      因为 $3^2+4^2=5^2$，所以 $\angle OAP=90^\circ$。
      $AP$ 经过半径 $OA$ 的外端且与它垂直，所以是 $\odot O$ 的切线。
    exampleFigure: *tangent
    formulas: [tangent-test-theorem]
  - id: tangent-property
    section: '30.1'
    title: 切线的性质
    english: Property of a tangent
    aliases: [切线垂直于半径, 见切点连半径, 切线性质]
    definition: 圆的切线垂直于过切点的半径。
    figure: &tangent-property-figure
      about: PA 与圆 O 相切于 A，PO 交圆于 B
      points: { O: [0, 0], P: [5, 0], A: 'apex(O, P, 3, 4)', B: [3, 0] }
      draw: [circle O A, segment A O P, ray P A accent, right O A P, dot O B]
    keyPoints:
      - 见到切线，先连接圆心和切点，得到直角，再用勾股定理或两锐角互余。
      - 过圆心且垂直于切线的直线必过切点；过切点且垂直于切线的直线必过圆心。
      - 性质由相切推垂直，判定由垂直推相切，方向相反。
      - 直角的顶点是切点，圆心与圆外一点的连线是斜边。
    example: |-
      如图，$PA$ 切 $\odot O$ 于点 $A$，$PO$ 交圆于点 $B$，$PA=4$，$PB=2$，求半径。
      设半径为 $r$，则 $OP=r+2$。
      因为 $OA\perp PA$，所以 $r^2+4^2=(r+2)^2$。
      解得 $r=3$。
    exampleFigure: *tangent-property-figure
    formulas: [tangent-radius-perpendicular]
  - id: tangent-lengths
    section: '30.1'
    title: 切线长定理
    english: Tangent lengths
    aliases: [切线长, 双切线, 两条切线]
    tag: optional
    definition: 经过圆外一点的切线上，这一点与切点之间线段的长叫作这一点到圆的切线长。从圆外一点可以引圆的两条切线，它们的切线长相等，这一点与圆心的连线平分两条切线的夹角。
    figure: &two-tangents
      about: PA、PB 分别与圆 O 相切于 A、B
      points: { O: [0, 0], P: [6, 0], A: 'polar(O, 3, 60)', B: 'polar(O, 3, -60)' }
      draw: [circle O A, segment A P B accent, segment A O B, segment O P dashed, right O A P, right O B P, ticks P A 1, ticks P B 1]
    keyPoints:
      - 图中两个直角三角形有公共的斜边和相等的直角边，由 HL 可证它们全等。
      - $OP$ 垂直平分两个切点的连线 $AB$，并且 $\angle APB+\angle AOB=180^\circ$。
      - 图中有多条切线时，把从同一点出发的两条切线长配成一对，常能整体求出周长。
      - 切线是直线，不能度量；切线长是线段的长。
    example: |-
      如图，$PA$，$PB$ 分别切 $\odot O$ 于点 $A$，$B$，$\angle APB=60^\circ$，半径为 $3$，求 $PB$。
      $PO$ 平分 $\angle APB$，所以 $\angle OPB=30^\circ$，$OP=2OB=6$。
      $PB=\sqrt{6^2-3^2}=3\sqrt3$。
    exampleFigure: *two-tangents
    formulas: [tangent-length-theorem]
  - id: constructing-tangents
    section: '30.1'
    title: 尺规作图：过圆外一点作圆的切线
    english: Constructing tangents from an outside point
    aliases: [作切线, 画圆的切线]
    tag: optional
    definition: 连接圆心 $O$ 和圆外的点 $P$，作出 $OP$ 的中点 $M$；以 $M$ 为圆心、$MO$ 为半径作圆，交 $\odot O$ 于 $A$，$B$ 两点，直线 $PA$，$PB$ 就是所求的切线。
    figure: &constructing-tangents-figure
      about: 以 OP 为直径的圆交圆 O 于 A、B，PA、PB 是切线
      points: { O: [0, 0], P: [7, 0], M: [3.5, 0], A: 'apex(O, M, 2.4, 3.5)', B: 'reflect(A, O, P)' }
      draw: [circle O A, circle M O dashed, segment O P, ray P A accent, ray P B accent, segment O A dashed, right O A P, dot O M]
    keyPoints:
      - 关键是在圆上找到使 $\angle OAP$ 为直角的点，而直径所对的圆周角正是直角。
      - 中点 $M$ 用作 $OP$ 的垂直平分线的方法得到。
      - 过圆外一点有两条切线，过圆上一点只有一条，过圆内一点没有切线。
      - 把直尺靠着圆边“比”出一条线不是尺规作图，必须先作出切点。
    example: |-
      如图，说明 $PA$ 为什么是 $\odot O$ 的切线。
      $OP$ 是 $\odot M$ 的直径，点 $A$ 在 $\odot M$ 上，所以 $\angle OAP=90^\circ$。
      又 $OA$ 是 $\odot O$ 的半径，所以 $PA$ 是切线。
    exampleFigure: *constructing-tangents-figure
  - id: incircle-and-incentre
    section: '30.2'
    title: 三角形的内切圆与内心
    english: Incircle and incentre
    aliases: [内接圆, 圆的外切三角形, 内心与外心的区别, 角平分线的交点, incenter]
    definition: 与三角形各边都相切的圆叫作三角形的内切圆，这个三角形叫作圆的外切三角形。内切圆的圆心是三条角平分线的交点，叫作三角形的内心。
    figure: &incentre
      about: 三角形 ABC 的内切圆，内心 I 在角 B 和角 C 的平分线上
      points: { B: [0, 0], C: [7, 0], A: 'meet(B, polar(B, 1, 60), C, polar(C, 1, 130))', I: 'incentre(A, B, C)', _D: 'foot(I, B, C)' }
      draw: [polygon A B C, circle I _D accent, segment B I C dashed, dot I]
    keyPoints:
      - 内心到三边的距离相等，这个距离就是内切圆的半径。
      - 任何三角形都有且只有一个内切圆，内心总在三角形内部。
      - 见到内心，就把它与顶点连起来，得到角平分线。
      - 内心到三边等距，外心到三个顶点等距；只有等边三角形的内心与外心重合。
    example: |-
      如图，$I$ 是内心，$\angle ABC=60^\circ$，$\angle ACB=50^\circ$，求 $\angle BIC$。
      $\angle IBC=30^\circ$，$\angle ICB=25^\circ$。
      $\angle BIC=180^\circ-30^\circ-25^\circ=125^\circ$。
    exampleFigure: *incentre
    formulas: [angle-between-two-bisectors]
  - id: constructing-incircle
    section: '30.2'
    title: 尺规作图：作三角形的内切圆
    english: Constructing the incircle
    aliases: [作内心, 三角形中最大的圆]
    definition: 作 $\triangle ABC$ 两个内角的平分线，交于点 $I$；过 $I$ 作 $ID\perp BC$，垂足为 $D$；以 $I$ 为圆心、$ID$ 为半径作圆，就得到内切圆。
    figure:
      about: 两条角平分线交于 I，ID 垂直于 BC，以 ID 为半径的圆内切于三角形 ABC
      points: { B: [0, 0], C: [7, 0], A: [2.4, 4.6], I: 'incentre(A, B, C)', D: 'foot(I, B, C)', _E: 'meet(B, I, A, C)', _F: 'meet(C, I, A, B)' }
      draw: [polygon A B C, circle I D accent, segment B _E dashed, segment C _F dashed, segment I D, right I D C]
    keyPoints:
      - 依据是角平分线上的点到角两边的距离相等，所以交点到三边的距离都相等。
      - 作两条角平分线就能确定圆心，再作一条垂线确定半径。
      - 角平分线与对边的交点一般不是切点，不能用它来定半径。
    example: |-
      要从一块三角形铁皮上剪下一个最大的圆，应怎样画线？
      最大的圆与三边都相切，就是内切圆。
      作两条角平分线，以交点为圆心、交点到一边的距离为半径画圆。
  - id: inradius
    section: '30.2'
    title: 内切圆的半径
    english: Radius of the incircle
    aliases: [面积法求半径, 直角三角形内切圆, 等面积法]
    definition: 三角形的面积为 $S$，三边长为 $a$，$b$，$c$，则它的内切圆半径 $r=\frac{2S}{a+b+c}$。
    figure: &inradius
      about: 内心 I 与三个顶点的连线把三角形分成三个高都是 r 的小三角形
      points: { B: [0, 0], C: [6, 0], A: [3, 4], I: 'incentre(A, B, C)', _D: 'foot(I, B, C)' }
      draw: [polygon A B C, circle I _D accent, segment B I C dashed, segment I A dashed, segment I _D, right I _D C, length B C "a", length C A "b", length A B "c", 'label (2.75,0.7) "r"']
    keyPoints:
      - 连接内心和三个顶点，得到三个高都是 $r$ 的三角形，它们的面积之和就是 $S$。
      - 直角三角形的直角边为 $a$，$b$，斜边为 $c$ 时，还有 $r=\frac{a+b-c}{2}$。
      - 面积法适用于任何三角形；不是直角三角形时，不能用 $\frac{a+b-c}{2}$ 求半径。
    example: |-
      如图，$AB=AC=5$，$BC=6$，求内切圆的半径。
      底边上的高为 $\sqrt{5^2-3^2}=4$，面积为 $12$。
      $r=\frac{2\times12}{5+5+6}=\frac32$。
    exampleFigure: *inradius
    formulas: [inradius-by-area, right-triangle-inradius]
  - id: regular-polygon-and-circle
    section: '30.3'
    title: 正多边形的中心、半径与边心距
    english: Centre, radius and apothem of a regular polygon
    aliases: [正多边形和圆, 中心角, 圆内接正多边形, 正六边形]
    definition: 正多边形外接圆的圆心叫作它的中心，外接圆的半径叫作它的半径，每条边所对的圆心角叫作中心角，中心到一边的距离叫作边心距。
    figure: &regular-hexagon
      about: 圆内接正六边形的半径 R、边心距 r 和一条边 AB
      points: { O: [0, 0], A: 'polar(O, 4, 240)', B: 'polar(O, 4, 300)', _C: [4, 0], _D: 'polar(O, 4, 60)', _E: 'polar(O, 4, 120)', _F: [-4, 0], _M: 'mid(A, B)' }
      draw: [circle O A thin, polygon A B _C _D _E _F, segment A O B accent, segment O _M dashed, right O _M B, 'label (-1.6,-1.5) "R"', 'label (0.4,-2) "r"']
    keyPoints:
      - 把圆分成 $n$ 等份（$n\ge3$），依次连接各分点，就得到圆内接正 $n$ 边形。
      - 正 $n$ 边形的中心角是 $\frac{360^\circ}{n}$，与它的一个外角相等。
      - 半径、边心距和边长的一半组成直角三角形；面积等于周长与边心距乘积的一半。
      - 边心距是内切圆的半径，总小于正多边形的半径。只有正六边形的边长等于半径。
    example: |-
      如图，正六边形的半径是 $4$，求边心距和面积。
      中心角是 $60^\circ$，$\triangle OAB$ 是等边三角形，所以 $AB=4$。
      边心距 $r=\sqrt{4^2-2^2}=2\sqrt3$。
      面积为 $\frac12\times24\times2\sqrt3=24\sqrt3$。
    exampleFigure: *regular-hexagon
    formulas: [regular-polygon-central-angle, regular-polygon-apothem-and-area]
  - id: constructing-regular-polygons
    section: '30.3'
    title: 尺规作图：作圆内接正方形和正六边形
    english: Constructing an inscribed square and hexagon
    aliases: [画正多边形, 等分圆周, 作正三角形, 作正八边形]
    definition: 作两条互相垂直的直径，依次连接四个端点，得到圆内接正方形；以半径为弦长在圆上依次截取六个点，顺次连接，得到圆内接正六边形。
    figure:
      about: 左边是由两条垂直直径得到的正方形，右边是用半径依次截取得到的正六边形
      points: { _O: [0, 0], _P: [5.4, 0], _A: 'polar(_P, 2, 0)', _B: 'polar(_P, 2, 60)', _C: 'polar(_P, 2, 120)', _D: 'polar(_P, 2, 180)', _E: 'polar(_P, 2, 240)', _F: 'polar(_P, 2, 300)', _a: 'rotate(_B, _A, -14)' }
      draw: [circle _O 2, 'polygon (2,0) (0,2) (-2,0) (0,-2) accent', 'segment (-2,0) (2,0) dashed', 'segment (0,-2) (0,2) dashed', 'right (2,0) _O (0,2)', circle _P 2, polygon _A _B _C _D _E _F accent, segment _P _A dashed, arc _A _a _P thin, dot _P]
    keyPoints:
      - 画正多边形就是等分圆周：垂直的直径给出 $90^\circ$ 的圆心角，等于半径的弦给出 $60^\circ$ 的圆心角。
      - 六个分点隔一个连一个，得到正三角形。
      - 平分每条边所对的弧，边数就加倍：由正方形得到正八边形，由正六边形得到正十二边形。
      - 用量角器依次画出相等的中心角，可以画任意正多边形，但这不属于尺规作图。
      - 截取六个分点时，圆规张开的大小始终等于半径，不能改变。
    example: |-
      在半径为 $2$ 的圆中作出内接正方形和正六边形，它们的边长各是多少？
      正方形的边与两条半径组成等腰直角三角形，边长为 $\sqrt{2^2+2^2}=2\sqrt2$。
      正六边形的边长等于半径，是 $2$。
    formulas: [regular-polygon-central-angle]
formulas:
  - id: line-circle-criterion
    category: geometry
    name: 直线与圆的位置关系
    english: Position of a line and a circle
    aliases: [直线和圆的位置关系, 相交相切相离]
    statement: 圆心到直线的距离小于、等于、大于半径，分别对应直线与圆相交、相切、相离。
    latex: \begin{gathered}\text{相交}\Leftrightarrow d<r\\\text{相切}\Leftrightarrow d=r\\\text{相离}\Leftrightarrow d>r\end{gathered}
    conditions: 直线与圆在同一平面内。对线段或射线，还要另外考虑端点。
    variables: { d: 圆心到直线的距离, r: 圆的半径 }
    figure: *line-positions
    check:
      let: { r: 'int(1, 5)', d: 'int(0, 6)', gaps: 'range(-40, 40).map(i => dist([0, 0], [i / 4, d]) - r)', inside: 'gaps.filter(g => g < -1e-9).length', on: 'gaps.filter(g => abs(g) <= 1e-9).length' }
      means: { '\text{相交}': 'inside > 0', '\text{相切}': 'inside === 0 && on === 1', '\text{相离}': 'inside + on === 0' }
  - id: tangent-test-theorem
    category: geometry
    name: 切线的判定定理
    english: Tangent test
    aliases: [证明切线, 连半径证垂直]
    statement: 经过半径的外端并且垂直于这条半径的直线是圆的切线。
    latex: OA\perp AP\Rightarrow AP\text{ 是切线}
    conditions: 点 $A$ 必须在 $\odot O$ 上。
    variables: { OA: 圆的半径, AP: 经过点 $A$ 的直线 }
    figure: *tangent
    check:
      let: { O: point(), r: 'real(1, 9)', A: 'polar(O, r, real(0, 360))', P: 'along(A, rotate(O, A, 90), real(0.5, 3))' }
      means: { 'AP\text{ 是切线}': 'near(dist(O, foot(O, A, P)), r)' }
  - id: tangent-radius-perpendicular
    category: geometry
    name: 切线的性质定理
    english: A tangent is perpendicular to the radius
    aliases: [切线垂直于半径]
    statement: 圆的切线垂直于过切点的半径。
    latex: AP\text{ 是切线}\Rightarrow OA\perp AP
    conditions: $A$ 是切点，$P$ 是切线上的另一点。
    variables: { OA: 过切点的半径, AP: 圆的切线 }
    figure: *tangent
    check:
      let: { O: '[0, 0]', r: 'real(1, 5)', P: '[r + real(0.5, 6), 0]', A: 'polar(O, r, asin(sqrt(1 - r * r / P[0] ** 2)))' }
      means: { 'AP\text{ 是切线}': 'near(dist(O, foot(O, A, P)), r)' }
  - id: tangent-length-theorem
    category: geometry
    name: 切线长定理
    english: Tangent length theorem
    aliases: [切线长相等, 双切线]
    tag: optional
    statement: 从圆外一点引圆的两条切线，切线长相等，这一点与圆心的连线平分两条切线的夹角。
    latex: PA=PB,\quad\angle APO=\angle BPO
    conditions: 点 $P$ 在 $\odot O$ 外，$PA$，$PB$ 分别与圆相切于点 $A$，$B$。
    variables: { 'PA,PB': 切线长, O: 圆心 }
    figure: *two-tangents
    check:
      let: { O: point(), A: 'polar(O, real(1, 9), real(0, 360))', B: 'rotate(A, O, real(15, 165))', P: 'meet(A, rotate(O, A, 90), B, rotate(O, B, 90))' }
  - id: inradius-by-area
    category: geometry
    name: 三角形内切圆的半径
    english: Inradius from area and perimeter
    aliases: [面积法, 内切圆半径公式]
    statement: 三角形内切圆的半径等于面积的 $2$ 倍除以周长。
    latex: r=\frac{2S}{a+b+c}
    conditions: 适用于任何三角形。
    variables: { r: 内切圆的半径, S: 三角形的面积, 'a,b,c': 三边的长 }
    figure: *inradius
    check:
      let: { A B C: triangle(), I: 'incentre(A, B, C)', r: 'dist(I, foot(I, A, B))', S: 'area(A, B, C)', a: 'dist(B, C)', b: 'dist(A, C)', c: 'dist(A, B)' }
  - id: right-triangle-inradius
    category: geometry
    name: 直角三角形内切圆的半径
    english: Inradius of a right triangle
    aliases: [勾股容圆]
    statement: 直角三角形内切圆的半径，等于两直角边之和减去斜边所得差的一半。
    latex: r=\frac{a+b-c}{2}
    conditions: 只适用于直角三角形，$c$ 必须是斜边。
    variables: { r: 内切圆的半径, 'a,b': 两条直角边的长, c: 斜边的长 }
    figure:
      about: 直角三角形的内切圆，两条半径与两条直角边围成正方形
      points: { C: [0, 0], B: [8, 0], A: [0, 6], I: [2, 2], _D: [2, 0], _E: [0, 2] }
      draw: [polygon A B C, circle I _D accent, segment _D I _E dashed, right A C B, length C B "a", length A C "b", length A B "c", 'label (2.4,1) "r"']
    check:
      let: { a: 'real(1, 9)', b: 'real(1, 9)', c: 'dist([a, 0], [0, b])', r: 'incentre([0, 0], [a, 0], [0, b])[1]' }
  - id: regular-polygon-central-angle
    category: geometry
    name: 正多边形的中心角
    english: Central angle of a regular polygon
    aliases: [中心角公式]
    latex: \angle AOB=\frac{360^\circ}{n}
    conditions: $A$，$B$ 是正 $n$ 边形相邻的两个顶点，$n\ge3$。
    variables: { O: 正多边形的中心, n: 边数 }
    figure: *regular-hexagon
    check:
      let: { n: 'int(3, 20)', A: '[real(1, 9), 0]', B: '[0, 0]', C: 'rotate(A, B, (n - 2) * 180 / n)', O: 'circumcentre(A, B, C)' }
  - id: regular-polygon-apothem-and-area
    category: geometry
    name: 正多边形的边心距与面积
    english: Apothem and area of a regular polygon
    aliases: [边心距公式, 正六边形面积]
    statement: 半径、边心距和边长的一半满足勾股定理；面积等于周长与边心距乘积的一半。
    latex: \begin{gathered}R^2=r^2+\left(\frac{a}{2}\right)^2\\S=\frac{1}{2}nar\end{gathered}
    conditions: 多边形是正 $n$ 边形，$n\ge3$。
    variables: { R: 半径, r: 边心距, a: 边长, n: 边数, S: 面积 }
    figure: *regular-hexagon
    check:
      let: { n: 'int(3, 12)', R: 'real(1, 9)', O: '[0, 0]', corners: 'range(1, n).map(i => polar(O, R, i * 360 / n))', a: 'dist(corners[0], corners[1])', r: 'dist(O, foot(O, corners[0], corners[1]))', S: 'area(...corners)' }
