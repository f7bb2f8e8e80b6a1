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
  专题: 方法与模型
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
    examExample: |-
      在 $\triangle ABC$ 中，$\angle ACB=90^\circ$，$AC=15$，$BC=20$。以 $C$ 为圆心、$r$ 为半径作圆。
      （1）$r$ 为何值时，圆与直线 $AB$ 相切？
      （2）圆与线段 $AB$ 只有一个公共点，求 $r$ 的取值范围。
      解：（1）如图，作 $CD\perp AB$ 于点 $D$。
      $AB=\sqrt{15^2+20^2}=25$。
      由三角形的面积，$CD=\frac{15\times20}{25}=12$。
      $\therefore$ 半径是 $12$ 时，圆与直线 $AB$ 相切。
      （2）相切时，切点 $D$ 在线段 $AB$ 上，符合题意。
      相交时，要点 $A$ 在圆内，而点 $B$ 在圆上或圆外。
      $\therefore r=12$ 或 $15<r\le20$。
    examFigure:
      about: 直角三角形 ABC，CD 是斜边 AB 上的高
      points: { C: [0, 0], A: [0, 15], B: [20, 0], D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D dashed, right C D B, length A C "15", length C B "20"]
    formulas: [line-circle-criterion]
  - id: tangent-test
    section: '30.1'
    title: 切线的判定
    english: Recognising a tangent
    aliases: [证明切线, 连半径证垂直, 作垂直证半径, 切线判定, 圆的切线]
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
      如图，点 $A$ 在 $\odot O$ 上，$OA=3$，$AP=4$，$OP=5$。求证：$AP$ 是 $\odot O$ 的切线。
      证明：$\because OA^2+AP^2=3^2+4^2=25$，$OP^2=25$，
      $\therefore OA^2+AP^2=OP^2$。
      $\therefore\angle OAP=90^\circ$（勾股定理的逆定理）。
      又 $\because OA$ 是 $\odot O$ 的半径，
      $\therefore AP$ 是 $\odot O$ 的切线（切线的判定定理）。
    exampleFigure: *tangent
    examExample: |-
      如图，在 $\triangle ABC$ 中，$\angle ACB=90^\circ$，以 $AC$ 为直径的 $\odot O$ 交 $AB$ 于点 $D$，$E$ 是 $BC$ 的中点。
      （1）求证：$DE$ 是 $\odot O$ 的切线；
      （2）若 $OA=4$，$DE=3$，求 $CD$ 的长。
      解：（1）连接 $OD$，$CD$。
      $\because AC$ 是直径，$\therefore\angle ADC=\angle BDC=90^\circ$。
      $\because E$ 是斜边 $BC$ 的中点，
      $\therefore DE=CE$，$\therefore\angle EDC=\angle ECD$。
      $\because OD=OC$，$\therefore\angle ODC=\angle OCD$。
      $\therefore\angle ODE=\angle ECD+\angle OCD=90^\circ$。
      又 $\because OD$ 是半径，
      $\therefore DE$ 是 $\odot O$ 的切线（切线的判定定理）。
      （2）$AC=2OA=8$，$BC=2DE=6$。
      $\therefore AB=\sqrt{8^2+6^2}=10$。
      由三角形的面积，$AB\cdot CD=AC\cdot BC$。
      $\therefore CD=\frac{8\times6}{10}=4.8$。
    examFigure:
      about: 直角三角形 ABC，以直角边 AC 为直径的圆交斜边于 D，E 是 BC 的中点
      points: { C: [0, 0], A: [-8, 0], B: [0, 6], O: 'mid(A, C)', D: 'foot(C, A, B)', E: 'mid(B, C)' }
      draw: [circle O A, polygon A B C, segment D E accent, segment O D C dashed, dot O]
    formulas: [tangent-test-theorem]
  - id: tangent-property
    section: '30.1'
    title: 切线的性质
    english: Property of a tangent
    aliases: [切线垂直于半径, 见切点连半径, 切线性质, 圆的切线]
    definition: 圆的切线垂直于过切点的半径。
    figure: &tangent-property-figure
      about: PA 与圆 O 相切于 A，PO 交圆于 B
      points: { O: [0, 0], P: [5, 0], A: 'apex(O, P, 3, 4)', B: [3, 0] }
      draw: [circle O A, segment A O P, ray P A accent, right O A P, dot O B]
    keyPoints:
      - |-
        证明（反证法）：假设切线 $PA$ 与半径 $OA$ 不垂直。
        $\because$ 垂线段最短，
        $\therefore$ 圆心到 $PA$ 的距离小于半径 $OA$，直线与圆相交。
        这与相切矛盾，$\therefore OA\perp PA$。
      - 见到切线，先连接圆心和切点，得到直角，再用勾股定理或两锐角互余。
      - 过圆心且垂直于切线的直线必过切点；过切点且垂直于切线的直线必过圆心。
      - 性质由相切推垂直，判定由垂直推相切，方向相反。
      - 直角的顶点是切点，圆心与圆外一点的连线是斜边。
    example: |-
      如图，$PA$ 切 $\odot O$ 于点 $A$，$PO$ 交圆于点 $B$，$PA=4$，$PB=2$，求半径。
      解：设半径为 $r$，则 $OP=r+2$。
      $\because PA$ 切 $\odot O$ 于点 $A$，
      $\therefore OA\perp PA$（切线的性质定理）。
      由勾股定理，$r^2+4^2=(r+2)^2$。
      解得 $r=3$，即半径是 $3$。
    exampleFigure: *tangent-property-figure
    examExample: |-
      如图，$AB$ 是 $\odot O$ 的直径，过圆上一点 $C$ 的切线交 $AB$ 的延长线于点 $P$。
      （1）求证：$\angle PCB=\angle CAB$；
      （2）若 $CA=CP$，$PB=2$，求 $PC$ 的长。
      解：（1）连接 $OC$。
      $\because PC$ 是切线，
      $\therefore\angle PCB+\angle OCB=90^\circ$（切线的性质定理）。
      $\because AB$ 是直径，
      $\therefore\angle CAB+\angle OBC=90^\circ$。
      $\because OB=OC$，$\therefore\angle OCB=\angle OBC$。
      $\therefore\angle PCB=\angle CAB$（等角的余角相等）。
      （2）$\because CA=CP$，$\therefore\angle CAB=\angle CPO$。
      $\therefore\angle COP=2\angle CAB=2\angle CPO$。
      又 $\because\angle COP+\angle CPO=90^\circ$，
      $\therefore\angle CPO=30^\circ$，$OP=2OC$。
      $\therefore OC=OB=PB=2$，$OP=4$。
      $\therefore PC=\sqrt{4^2-2^2}=2\sqrt{3}$。
    examFigure:
      about: AB 是圆 O 的直径，过点 C 的切线交 AB 的延长线于 P
      points: { O: [0, 0], A: [-2, 0], B: [2, 0], P: [4, 0], C: 'polar(O, 2, 60)' }
      draw: [circle O A, segment P A C B, ray P C accent, segment O C dashed, dot O]
      facts: [OC \perp PC]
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
      - |-
        证明：如图，$\because PA$，$PB$ 是切线，
        $\therefore\angle OAP=\angle OBP=90^\circ$。
        在直角三角形 $OAP$ 和 $OBP$ 中，$OP$ 是公共的斜边，$OA=OB$，
        $\therefore\text{Rt}\triangle OAP\cong\text{Rt}\triangle OBP$（HL）。
        $\therefore PA=PB$，$\angle APO=\angle BPO$。
      - $OP$ 垂直平分两个切点的连线 $AB$，并且 $\angle APB+\angle AOB=180^\circ$。
      - 图中有多条切线时，把从同一点出发的两条切线长配成一对，常能整体求出周长。
      - 切线是直线，不能度量；切线长是线段的长。
    example: |-
      如图，$PA$，$PB$ 分别切 $\odot O$ 于点 $A$，$B$，$\angle APB=60^\circ$，半径为 $3$，求 $PB$。
      解：$\because PA$，$PB$ 是切线，
      $\therefore OB\perp PB$，$\angle OPB=\frac{1}{2}\angle APB=30^\circ$（切线长定理）。
      $\therefore OP=2OB=6$。
      $\therefore PB=\sqrt{6^2-3^2}=3\sqrt3$。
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
      如图，以 $OP$ 为直径的 $\odot M$ 交 $\odot O$ 于点 $A$。求证：$PA$ 是 $\odot O$ 的切线。
      证明：连接 $OA$。
      $\because OP$ 是 $\odot M$ 的直径，点 $A$ 在 $\odot M$ 上，
      $\therefore\angle OAP=90^\circ$（直径所对的圆周角是直角）。
      又 $\because OA$ 是 $\odot O$ 的半径，
      $\therefore PA$ 是 $\odot O$ 的切线（切线的判定定理）。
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
      如图，$I$ 是 $\triangle ABC$ 的内心，$\angle ABC=60^\circ$，$\angle ACB=50^\circ$，求 $\angle BIC$。
      解：$\because I$ 是内心，
      $\therefore BI$，$CI$ 分别平分 $\angle ABC$，$\angle ACB$。
      $\therefore\angle IBC=30^\circ$，$\angle ICB=25^\circ$。
      $\therefore\angle BIC=180^\circ-30^\circ-25^\circ=125^\circ$。
    exampleFigure: *incentre
    examExample: |-
      如图，$I$ 是 $\triangle ABC$ 的内心，$AI$ 的延长线交三角形的外接圆于点 $D$。
      （1）求证：$DB=DI$；
      （2）若 $\angle BAC=90^\circ$，$BC=8$，求 $DI$ 的长。
      解：（1）连接 $BI$。$\because I$ 是内心，
      $\therefore\angle BAD=\angle CAD$，$\angle ABI=\angle CBI$。
      $\because\angle CBD=\angle CAD$（同弧所对的圆周角相等），
      $\therefore\angle CBD=\angle BAD$。
      $\because\angle DIB=\angle BAD+\angle ABI$，
      $\angle DBI=\angle CBD+\angle CBI$，
      $\therefore\angle DIB=\angle DBI$。
      $\therefore DB=DI$（等角对等边）。
      （2）连接 $CD$。$\because\angle BAC=90^\circ$，
      $\therefore BC$ 是直径，$\angle BDC=90^\circ$。
      $\because\angle BAD=\angle CAD$，$\therefore DB=DC$。
      由勾股定理，$2DB^2=BC^2=64$。
      $\therefore DI=DB=4\sqrt{2}$。
    examFigure:
      about: 三角形 ABC 和它的外接圆，内心 I 在弦 AD 上
      points: { _O: [0, 0], B: [-4, 0], C: [4, 0], A: 'polar(_O, 4, 112)', I: 'incentre(A, B, C)', D: [0, -4] }
      draw: [circle _O B, polygon A B C, segment A D B accent, segment B I dashed, segment C D dashed, dot I]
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
    examExample: |-
      如图，$AB$ 是 $\odot O$ 的内接正方形的一边，点 $C$ 在劣弧 $\overarc{AB}$ 上，$AC$ 是内接正六边形的一边。若 $BC$ 是内接正 $n$ 边形的一边，则 $n$ 等于（　　）
      A．$8$
      B．$10$
      C．$12$
      D．$24$
      解：连接 $OA$，$OB$，$OC$。
      $\angle AOB=\frac{360^\circ}{4}=90^\circ$，
      $\angle AOC=\frac{360^\circ}{6}=60^\circ$。
      $\therefore\angle BOC=90^\circ-60^\circ=30^\circ$。
      $\therefore n=\frac{360}{30}=12$。
      故选 C。
    examFigure:
      about: 圆 O 中的弦 AB、AC 和 BC，点 C 在劣弧 AB 上
      points: { O: [0, 0], A: 'polar(O, 3, 135)', B: 'polar(O, 3, 45)', C: 'polar(O, 3, 75)' }
      draw: [circle O A thin, polygon A B C accent, segment A O B dashed, segment O C dashed, dot O]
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
  - id: proving-a-tangent
    section: 专题
    title: 专题：切线的证明
    english: Proving that a line is a tangent
    aliases: [证切线, 连半径证垂直, 作垂直证半径, 切线的辅助线]
    definition: 证明切线有两条路：已知直线经过圆上一点，就“连半径，证垂直”；不知道有没有公共点，就“作垂直，证半径”。
    figure:
      about: 左图直线经过圆上一点，连出半径后要证垂直；右图从圆心作出垂线段，要证它等于半径
      points: { _O: [0, 2], _P: [7, 2] }
      draw:
        - circle _O 2
        - circle _P 2
        - segment (-2.8,0) (2.8,0)
        - segment (4.2,0) (9.8,0)
        - segment _O (0,0) dashed accent
        - segment _P (7,0) dashed accent
        - right _P (7,0) (9,0)
        - dot _O _P (0,0)
        - label (-0.4,1.1) "r"
        - label (6.6,1.1) "d"
        - label (0,-0.9) "\text{连半径，证垂直}"
        - label (7,-0.9) "\text{作垂直，证半径}"
    keyPoints:
      - 识别：先看题目有没有说直线上的某一点在圆上，由此选路，不能凭图形看起来相切。
      - 道理：相切就是“圆心到直线的距离等于半径”，其中有垂直、等于半径两件事。辅助线先保证一件，再证另一件。
      - 证垂直的常用办法：证半径平行于已知的垂线；用等角代换凑出 $90^\circ$；证它与一个直角三角形全等；用勾股定理的逆定理。
      - 证垂线段等于半径，常用角平分线的性质、全等三角形或面积。
      - 易错：证完之前就把那一点叫作“切点”，是循环论证；下结论前漏写“是半径”，条件就不全。
    exampleFigure:
      about: 等腰三角形 ABC，以腰 AB 为直径的圆交底边于 D，DE 垂直于 AC，DF 垂直于 AB
      points: { B: [0, 0], C: [8, 0], A: [4, 6], O: 'mid(A, B)', D: 'mid(B, C)', E: 'foot(D, A, C)', F: 'foot(D, A, B)' }
      draw: [circle O A, polygon A B C, segment D E accent, right D E C, segment O D A dashed, segment D F dashed, dot O]
    example: |-
      在 $\triangle ABC$ 中，$AB=AC$，以 $AB$ 为直径的 $\odot O$ 交 $BC$ 于点 $D$，$DE\perp AC$ 于点 $E$。求证：
      （1）$DE$ 是 $\odot O$ 的切线；
      （2）以 $D$ 为圆心、$DE$ 为半径的圆与 $AB$ 相切。
      证明：（1）如图，连接 $OD$。
      $\because OB=OD$，$\therefore\angle ODB=\angle ABC$。
      $\because AB=AC$，$\therefore\angle ACB=\angle ABC$。
      $\therefore\angle ODB=\angle ACB$，
      $\therefore OD\parallel AC$（同位角相等，两直线平行）。
      $\because DE\perp AC$，$\therefore DE\perp OD$。
      又 $\because OD$ 是半径，$\therefore DE$ 是 $\odot O$ 的切线。
      （2）连接 $AD$，作 $DF\perp AB$ 于点 $F$。
      $\because AB$ 是直径，$\therefore AD\perp BC$。
      又 $\because AB=AC$，
      $\therefore AD$ 平分 $\angle BAC$（三线合一）。
      $\therefore DF=DE$（角平分线的性质）。
      圆心 $D$ 到 $AB$ 的距离等于半径，$\therefore$ 这个圆与 $AB$ 相切。
    formulas: [tangent-test-theorem, line-circle-criterion]
  - id: circle-long-question
    section: 专题
    title: 专题：圆的综合题
    english: The long question on circles
    aliases: [圆综, 圆综合, 圆的大题, 圆的证明与计算, 圆压轴题]
    definition: 圆的综合题通常先证一个位置或数量关系，再求线段的长。证明靠角的转移，计算靠把已知和未知集中到一个直角三角形里。
    figure:
      about: 切线、过切点的半径、被半径垂直平分的弦和直径所对的直角，围出一个矩形
      points: { _O: [0, 0], _A: [-5, 0], _B: [5, 0], _C: [-1.4, 4.8], _D: [3, 4], _E: 'foot(_D, _A, _C)', _F: 'mid(_B, _C)' }
      draw: [polygon _C _E _D _F shaded, arc _O _B _A, polygon _A _B _C, segment _O _D, ray _E _D accent, right _A _C _B, right _O _F _B, right _C _E _D, dot _O]
    keyPoints:
      - 识别：一幅图里同时有直径、切线、弧的中点或角平分线，分两三问，先证后算。
      - 先把条件逐个翻译：直径给直角，切线给直角，弧的中点给等角和垂直，两条半径给等腰三角形。
      - 道理：这些直角常凑在一起。如图，三个直角围出矩形，圆外的线段就被搬到圆内，成为半弦和拱高。
      - 求长度时设半径为 $r$，用勾股定理列方程；圆心是直径的中点，留意中位线。学过相似和锐角三角函数后，还可以列比例式。
      - 易错：前一问证出的结论后面可以用，但某一问里“若……”给的条件只属于那一问。
    exampleFigure:
      about: AB 是圆 O 的直径，D 是弧 BC 的中点，DE 垂直于 AC 的延长线，OD 交 BC 于 F
      points: { O: [0, 0], A: [-5, 0], B: [5, 0], C: [-1.4, 4.8], D: [3, 4], E: 'foot(D, A, C)', F: 'mid(B, C)' }
      draw: [circle O A, segment B A E, segment E D accent, segment A D thin, segment B C dashed, segment O D dashed, right A E D, dot O]
    example: |-
      如图，$AB$ 是 $\odot O$ 的直径，点 $C$ 在圆上，$D$ 是劣弧 $\overarc{BC}$ 的中点，$DE\perp AC$，交 $AC$ 的延长线于点 $E$。
      （1）求证：$DE$ 是 $\odot O$ 的切线；
      （2）求证：$AB=AC+2CE$；
      （3）若 $DE=4$，$CE=2$，求半径和 $AD$ 的长。
      解：（1）连接 $BC$，$OD$，交于点 $F$。
      $\because D$ 是 $\overarc{BC}$ 的中点，
      $\therefore OD\perp BC$，$BF=CF$（垂径定理的推论）。
      $\because AB$ 是直径，$\therefore\angle ACB=\angle ECB=90^\circ$。
      又 $\because\angle CED=90^\circ$，
      $\therefore$ 四边形 $CEDF$ 是矩形，$DE\perp OD$。
      $\because OD$ 是半径，$\therefore DE$ 是 $\odot O$ 的切线。
      （2）$\because OA=OB$，$BF=CF$，
      $\therefore AC=2OF$（三角形的中位线定理）。
      由矩形 $CEDF$，得 $CE=DF$。
      $\therefore AB=2OD=2OF+2DF=AC+2CE$。
      （3）$BF=CF=DE=4$，$DF=CE=2$。
      设半径为 $r$。在直角三角形 $OBF$ 中，
      $r^2=(r-2)^2+4^2$，解得 $r=5$。
      由（2），$AC=10-2\times2=6$，$\therefore AE=8$。
      $\therefore AD=\sqrt{8^2+4^2}=4\sqrt{5}$。
    formulas: [tangent-test-theorem, perpendicular-diameter-theorem, angle-in-semicircle]
  - id: new-definitions-with-circles
    section: 专题
    title: 专题：坐标系中的新定义
    english: New definitions in the coordinate plane
    aliases: [新定义, 新定义压轴题, 新定义与圆, 临界位置]
    definition: 题目给满足某种条件的点起一个新名字。先把定义化成“点到定点的距离”这样熟悉的条件，画出所有这种点组成的区域，再研究图形与区域的位置关系。
    figure:
      about: 半径为 5 的圆中，长为 6 的弦都与半径为 4 的同心圆相切，这些弦扫过两圆之间的圆环
      points: { O: [0, 0], _A: [-3, 4], _B: [3, 4], _M: [0, 4], _C: 'rotate(_A, O, 130)', _D: 'rotate(_B, O, 130)', _E: 'rotate(_A, O, 235)', _F: 'rotate(_B, O, 235)' }
      draw: [circle O 5, circle O 4 dashed, segment _A _B accent, segment _C _D accent, segment _E _F accent, segment _M O _B thin, right O _M _A, length O _M "4", length O _B "5", dot O]
    keyPoints:
      - 识别：“给出如下定义”之后有两三问，从判断几个具体的点，到求字母的取值范围，常是试卷的最后一题。
      - 用第一问的点试一试，找出定义真正限制的是哪个量。与圆有关时，多半是点到圆心的距离。
      - 道理：区域一旦画出，新名字就没有用了。如图，定长的弦绕圆心转一周，扫过一个圆环。
      - “存在这样的点”是图形与区域有公共点，“所有点都是”是图形全在区域内。范围的两端，出现在相切或端点落在边界上的时候。
      - 易错：把线段当成直线；漏掉对称的另一侧；没有单独检验临界位置能否取等号。
    example: |-
      在平面直角坐标系中，$\odot O$ 以原点为圆心，半径为 $5$。如果 $\odot O$ 有一条长为 $6$ 的弦经过点 $P$（可以是端点），就称 $P$ 为“定弦点”。
      （1）$(3,0)$，$(3,3)$，$(4,4)$ 中，哪个是定弦点？
      （2）点 $(m,3)$ 是定弦点，求 $m$ 的取值范围；
      （3）直线 $y=-x+b$（$b>0$）与两坐标轴交于点 $A$，$B$，线段 $AB$ 上存在定弦点，求 $b$ 的取值范围。
      解：长为 $6$ 的弦，弦心距是 $\sqrt{5^2-3^2}=4$，弦上各点到圆心的距离取遍 $4$ 到 $5$。弦可以绕圆心任意旋转，
      $\therefore P$ 是定弦点，就是 $4\le OP\le5$。
      （1）三点到原点的距离依次是 $3$，$3\sqrt{2}$，$4\sqrt{2}$。
      只有 $4<3\sqrt{2}<5$，$\therefore(3,3)$ 是定弦点。
      （2）由 $16\le m^2+9\le25$，得 $7\le m^2\le16$。
      $\therefore-4\le m\le-\sqrt{7}$ 或 $\sqrt{7}\le m\le4$。
      （3）$\triangle AOB$ 是等腰直角三角形。线段 $AB$ 上的点到原点的距离，最大是 $b$（端点），最小是 $\frac{\sqrt{2}}{2}b$（中点）。
      线段与圆环有公共点，要 $b\ge4$ 且 $\frac{\sqrt{2}}{2}b\le5$。
      $\therefore4\le b\le5\sqrt{2}$。
    formulas: [chord-length-formula, line-circle-criterion]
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
