id: axial-symmetry
number: 15
grade: 8
term: 1
title: 轴对称
english: Axial symmetry
sections:
  '15.1': 图形的轴对称
  '15.2': 画轴对称的图形
  '15.3': 等腰三角形
  专题: 方法与模型
points:
  - id: axially-symmetric-figures
    section: '15.1'
    title: 轴对称图形与轴对称
    english: Symmetric figures and reflection
    aliases: [对称轴, 对称点, 成轴对称, 镜面对称, 对折, 中轴线]
    definition: 一个平面图形沿一条直线折叠，如果直线两旁的部分能够互相重合，这个图形就叫作轴对称图形，这条直线就是它的对称轴。
    figure:
      about: 等腰三角形有一条对称轴，长方形有两条对称轴
      points: { _A: [1.5, 3.4], _B: [0, 0], _C: [3, 0], _D: [4.6, 0.4], _E: [9, 0.4], _F: [9, 3], _G: [4.6, 3] }
      draw: [polygon _A _B _C shaded, polygon _D _E _F _G shaded, 'segment (1.5,-0.5) (1.5,4) dashed', 'segment (6.8,-0.2) (6.8,3.6) dashed', 'segment (4,1.7) (9.6,1.7) dashed']
    keyPoints:
      - 一个图形沿一条直线折叠后能与另一个图形重合，就说这两个图形关于这条直线成轴对称，折叠后重合的点叫作对称点。
      - 轴对称图形说的是一个图形的特征，成轴对称说的是两个图形的位置关系。
      - 对称轴可以不止一条：长方形（非正方形）有 $2$ 条，等边三角形有 $3$ 条，正方形有 $4$ 条，圆有无数条。
      - 对称轴是直线。角的对称轴是角平分线所在的直线，不能说成角平分线。
      - 能分成两个全等的部分还不够，必须折叠后重合；一般的平行四边形不是轴对称图形。
    example: |-
      把“中”“田”“上”看成笔画粗细均匀的图形，哪些是轴对称图形？
      “中”和“田”沿正中的竖线折叠，左右两部分重合，是轴对称图形。
      “上”沿任何直线折叠都不能重合，不是轴对称图形。
  - id: reflection-properties
    section: '15.1'
    title: 轴对称的性质
    english: Properties of reflection
    aliases: [折叠的性质, 翻折, 对称点连线, 折叠问题]
    definition: 成轴对称的两个图形全等，连接任意一对对称点（不在对称轴上）的线段都被对称轴垂直平分。
    figure: &reflected-triangle
      about: 三角形 ABC 与三角形 A′B′C′ 关于直线 l 对称，AA′ 交 l 于 P
      points: { A: [-2, 4], B: 'polar(A, 4, 225)', C: 'polar(B, 3.7, -15)', P: [0, 4], _T: [0, 5.2], _U: [0, -0.8], Ap: 'reflect(A, _T, _U)', Bp: 'reflect(B, _T, _U)', Cp: 'reflect(C, _T, _U)' }
      draw: [polygon A B C, polygon Ap Bp Cp accent, segment _T _U, segment A Ap dashed, right A P _U, ticks A P 1, ticks P Ap 1, 'label (0.4,5.2) "l"']
    keyPoints:
      - “垂直平分”是说对称轴既垂直于这条线段，又经过它的中点，如图中 $AA'\perp l$，$PA=PA'$。
      - 轴对称只改变位置，不改变形状和大小，对应线段相等，对应角相等。
      - 轴对称图形也有同样的性质；对称轴上的点，对称点就是它本身。
      - 折叠就是轴对称，折痕所在的直线是对称轴。解折叠题先标出重合的边和角。
      - 成轴对称的两个图形一定全等，全等的两个图形不一定成轴对称。
    example: |-
      如图，两个三角形关于直线 $l$ 对称，$AP=2$，$\angle B=60^\circ$，求 $AA'$ 和 $\angle B'$。
      直线 $l$ 垂直平分 $AA'$，所以 $AA'=2AP=4$。
      对应角相等，所以 $\angle B'=\angle B=60^\circ$。
    exampleFigure: *reflected-triangle
    formulas: [reflection-axis-bisects]
  - id: perpendicular-bisector
    section: '15.1'
    title: 线段的垂直平分线
    english: Perpendicular bisector of a segment
    aliases: [中垂线, 垂直平分线的性质, 垂直平分线的判定]
    definition: 经过线段中点并且垂直于这条线段的直线，叫作这条线段的垂直平分线。它上面的点与线段两个端点的距离相等。
    figure: &perpendicular-bisector
      about: 直线 PC 垂直平分线段 AB，PA 等于 PB
      points: { A: [-3, 0], B: [3, 0], C: [0, 0], P: [0, 3.4] }
      draw: [segment A B, line C P, segment A P B accent, right P C B, ticks A C 1, ticks C B 1, ticks P A 2, ticks P B 2]
    keyPoints:
      - 见到垂直平分线，就把线上的点与线段两端连起来，直接得到相等的线段。
      - 判定：与线段两个端点距离相等的点，在这条线段的垂直平分线上。
      - 三角形三边的垂直平分线交于一点，这一点到三个顶点的距离相等。
      - 要证一条直线是垂直平分线，需要两个点都满足判定条件，只有一个点不够。
      - |-
        性质的证明：图中 $PC\perp AB$，$CA=CB$。在 $\triangle PCA$ 和 $\triangle PCB$ 中，
        $\begin{cases}CA=CB\\\angle PCA=\angle PCB\\PC=PC\end{cases}$
        $\therefore\triangle PCA\cong\triangle PCB$（SAS），$\therefore PA=PB$。
      - |-
        判定的证明：已知 $PA=PB$。点 $P$ 在 $AB$ 上时，它就是中点；否则作 $PC\perp AB$ 于点 $C$。
        $\because PA=PB$，$PC=PC$，$\therefore\text{Rt}\triangle PCA\cong\text{Rt}\triangle PCB$（HL）。
        $\therefore CA=CB$，即点 $P$ 在 $AB$ 的垂直平分线上。
    example: |-
      如图，$AC$ 的垂直平分线交 $AC$ 于 $E$，交 $BC$ 于 $D$，$AB=5$，$BC=8$，求 $\triangle ABD$ 的周长。
      解：$\because DE$ 垂直平分 $AC$，
      $\therefore DA=DC$（线段垂直平分线的性质）。
      $\therefore$ 周长为 $AB+BD+DA=AB+BC=13$。
    exampleFigure:
      about: 三角形 ABC 中，DE 垂直平分 AC，点 D 在 BC 上
      points: { B: [0, 0], C: [8, 0], A: 'apex(B, C, 5, 7)', E: 'mid(A, C)', D: 'meet(E, rotate(A, E, 90), B, C)' }
      draw: [polygon A B C, segment A D E accent, right D E C, ticks A E 1, ticks E C 1]
    examExample: |-
      如图，在 $\triangle ABC$ 中，$AB$，$AC$ 的垂直平分线分别交 $BC$ 于点 $D$，$E$，两条垂直平分线相交于点 $O$，$\triangle ADE$ 的周长是 $12$。
      （1）求 $BC$ 的长；
      （2）求证：点 $O$ 在 $BC$ 的垂直平分线上；
      （3）若 $\triangle OBC$ 的周长是 $26$，求 $OA$ 的长。
      解：（1）$\because$ 点 $D$，$E$ 分别在 $AB$，$AC$ 的垂直平分线上，
      $\therefore DA=DB$，$EA=EC$。
      $\therefore BC=DB+DE+EC=DA+DE+EA=12$。
      （2）$\because$ 点 $O$ 在 $AB$，$AC$ 的垂直平分线上，
      $\therefore OA=OB$，$OA=OC$。
      $\therefore OB=OC$。
      $\therefore$ 点 $O$ 在 $BC$ 的垂直平分线上（线段垂直平分线的判定）。
      （3）$\because OB+OC=26-12=14$，
      $\therefore OA=OB=7$。
    examFigure:
      about: 钝角三角形 ABC 中，AB、AC 的垂直平分线交 BC 于 D、E，两线在 BC 下方交于 O
      points: { B: [0, 0], C: [12, 0], O: 'apex(C, B, 7, 7)', A: 'polar(O, 7, 100)', _M: 'mid(A, B)', _N: 'mid(A, C)', D: 'meet(O, _M, B, C)', E: 'meet(O, _N, B, C)' }
      draw: [polygon A B C, segment D A E, segment _M O _N accent, segment B O C thin, segment O A dashed, right O _M B, right O _N C]
    formulas: [perpendicular-bisector-property, perpendicular-bisector-criterion]
  - id: converse-statements-and-theorems
    section: '15.1'
    title: 互逆命题与互逆定理
    english: Converse statements and theorems
    aliases: [逆命题, 原命题, 逆定理]
    definition: 两个命题的题设和结论正好相反，就叫作互逆命题；把其中一个叫作原命题，另一个就是它的逆命题。一个定理的逆命题经过证明是真命题，就叫作这个定理的逆定理。
    keyPoints:
      - 写逆命题时，先把原命题改成“如果……那么……”的形式，再交换题设和结论。
      - 垂直平分线的性质与判定是互逆定理；“两直线平行，内错角相等”与“内错角相等，两直线平行”也是。
      - 每个命题都有逆命题，但不是每个定理都有逆定理。
      - 原命题成立，逆命题不一定成立，要另外证明或举反例。
    example: |-
      写出“全等三角形的面积相等”的逆命题，并判断真假。
      逆命题：如果两个三角形的面积相等，那么它们全等。
      直角边为 $3$，$4$ 和直角边为 $2$，$6$ 的两个直角三角形，面积都是 $6$，但不全等，所以逆命题是假命题。
  - id: constructing-perpendicular-bisector
    section: '15.1'
    title: 尺规作图：作线段的垂直平分线
    english: Constructing a perpendicular bisector
    aliases: [作中垂线, 作线段的中点, 作对称轴]
    definition: 分别以线段 $AB$ 的两个端点为圆心，以大于 $\frac12AB$ 的同一长度为半径作弧，两弧交于 $C$，$D$ 两点，直线 $CD$ 就是 $AB$ 的垂直平分线。
    figure:
      about: 以 A、B 为圆心的等半径圆弧交于 C、D，直线 CD 垂直平分 AB
      points: { A: [-3, 0], B: [3, 0], C: [0, 3], D: [0, -3], _M: [0, 0], _a: 'rotate(D, A, -12)', _b: 'rotate(C, A, 12)', _c: 'rotate(C, B, -12)', _d: 'rotate(D, B, 12)' }
      draw: [segment A B, arc A _a _b thin, arc B _c _d thin, line C D accent, right C _M B, dot A B]
    keyPoints:
      - 依据：$CA=CB$，$DA=DB$，所以 $C$，$D$ 都在垂直平分线上，而两点确定一条直线。
      - 直线 $CD$ 与 $AB$ 的交点是 $AB$ 的中点，所以这也是作中点的方法。
      - 作轴对称图形的对称轴，只要找一对对称点，作它们连线的垂直平分线。
      - 半径小于线段的一半时两弧不相交，等于一半时只有一个公共点，都作不出直线。
    example: |-
      在一条笔直的公路边建车站，使它到两个村庄的距离相等（两村的连线不与公路垂直），车站应建在哪里？
      到两村距离相等的点，都在两村连线的垂直平分线上。
      作出这条垂直平分线，它与公路的交点就是车站的位置。
    examExample: |-
      如图，在 $\triangle ABC$ 中，$AB=AC=9$，$BC=6$。分别以 $A$，$B$ 为圆心，大于 $\frac{1}{2}AB$ 的同一长度为半径作弧，两弧交于 $M$，$N$，直线 $MN$ 交 $AC$ 于点 $D$，连接 $BD$。$\triangle BCD$ 的周长是（　　）
      A．$12$
      B．$13.5$
      C．$15$
      D．$18$
      解：由作法，直线 $MN$ 是 $AB$ 的垂直平分线。
      $\therefore DB=DA$（线段垂直平分线的性质）。
      $\therefore BC+CD+DB=BC+AC=6+9=15$，选 C。
    examFigure:
      about: 以 A、B 为圆心的两组弧交于 M、N，直线 MN 交 AC 于 D，连接 BD
      points: { B: [0, 0], C: [6, 0], A: 'apex(B, C, 9, 9)', N: 'apex(A, B, 7, 7)', M: 'apex(B, A, 7, 7)', D: 'meet(M, N, A, C)', _a: 'rotate(M, A, -8)', _b: 'rotate(M, A, 8)', _c: 'rotate(M, B, -8)', _d: 'rotate(M, B, 8)', _e: 'rotate(N, A, -8)', _f: 'rotate(N, A, 8)', _g: 'rotate(N, B, -8)', _h: 'rotate(N, B, 8)' }
      draw: [polygon A B C, segment B D, line M N accent, arc A _a _b thin, arc B _c _d thin, arc A _e _f thin, arc B _g _h thin]
  - id: constructing-perpendicular-through-point
    section: '15.1'
    title: 尺规作图：过一点作已知直线的垂线
    english: Constructing a perpendicular through a point
    aliases: [过直线外一点作垂线, 过直线上一点作垂线, 作三角形的高]
    definition: 以已知点 $P$ 为圆心作弧，交直线 $l$ 于 $A$，$B$ 两点；再分别以 $A$，$B$ 为圆心，以大于 $\frac12AB$ 的同一长度为半径作弧，交于不同于 $P$ 的点 $Q$。直线 $PQ$ 就是 $l$ 的垂线。
    figure: &constructing-perpendicular-through-point-figure
      about: 以 P 为圆心的弧交直线 l 于 A、B，再作两弧交于 Q，PQ 垂直于 l
      points: { P: [0, 2.6], A: [-2.4, 0], B: [2.4, 0], Q: [0, -2.8], _M: [0, 0], _a: 'rotate(A, P, -12)', _b: 'rotate(B, P, 12)', _c: 'rotate(Q, A, -12)', _d: 'rotate(Q, A, 12)', _e: 'rotate(Q, B, -12)', _f: 'rotate(Q, B, 12)' }
      draw: ['segment (-4.2,0) (4.2,0)', arc P _a _b thin, arc A _c _d thin, arc B _e _f thin, line P Q accent, right P _M B, dot P, 'label (4.6,0) "l"']
    keyPoints:
      - 思路是先在直线上截出一条线段，使已知点在它的垂直平分线上，再作这条垂直平分线。
      - 点 $P$ 在直线上或直线外，作法都适用。
      - 过三角形的顶点作对边所在直线的垂线，就得到三角形的高。
      - 点在直线外时，第一段弧的半径要大于点到直线的距离，才能得到两个交点。
    example: |-
      如图，按上面的作法得到直线 $PQ$。求证：$PQ\perp l$。
      证明：由作法，$PA=PB$，$QA=QB$。
      $\therefore$ 点 $P$，$Q$ 都在 $AB$ 的垂直平分线上（线段垂直平分线的判定）。
      $\therefore$ 直线 $PQ$ 就是 $AB$ 的垂直平分线（两点确定一条直线）。
      $\therefore PQ\perp l$。
    exampleFigure: *constructing-perpendicular-through-point-figure
  - id: drawing-reflections
    section: '15.2'
    title: 画轴对称的图形
    english: Drawing a reflection
    aliases: [作对称点, 轴对称变换, 轴对称作图, 补全轴对称图形]
    definition: 过一点作对称轴的垂线，在对称轴另一侧截取同样长的垂线段，就得到它的对称点。画出图形中各关键点的对称点，再按原来的顺序连接，就得到与它成轴对称的图形。
    figure: *reflected-triangle
    keyPoints:
      - 多边形的关键点是它的顶点，线段的关键点是它的端点。
      - 在方格纸上，对称轴沿着格线时，数出点到对称轴的格数，在另一侧取同样的格数。
      - 对称轴上的点不动；图形跨过对称轴时，两侧的点各自翻到对面。
      - 对称轴是斜线时，要沿垂直于它的方向量距离，不能仍然横着或竖着数格。
    example: |-
      如图，画出 $\triangle ABC$ 关于直线 $l$ 对称的图形。
      作 $AP\perp l$ 于点 $P$，延长 $AP$ 到 $A'$，使 $PA'=PA$。
      用同样的方法画出 $B'$，$C'$。
      顺次连接三点，得到 $\triangle A'B'C'$。
    exampleFigure: *reflected-triangle
  - id: reflection-in-coordinates
    section: '15.2'
    title: 用坐标表示轴对称
    english: Reflection in the coordinate axes
    aliases: [关于x轴对称, 关于y轴对称, 对称点的坐标, 关于谁对称谁不变]
    definition: 点 $(x,y)$ 关于 $x$ 轴对称的点是 $(x,-y)$，关于 $y$ 轴对称的点是 $(-x,y)$。
    figure: &axis-reflections
      about: 点 P 关于 x 轴的对称点 P₁ 和关于 y 轴的对称点 P₂
      points: { P: [3, 2], P1: [3, -2], P2: [-3, 2] }
      draw: [axes -4 4 -3 3, segment P1 P P2 dashed, dot P P1 P2]
    keyPoints:
      - 关于 $x$ 轴对称是上下翻折，横坐标不变，纵坐标变为相反数。
      - 关于 $y$ 轴对称是左右翻折，纵坐标不变，横坐标变为相反数。
      - 画一个图形关于坐标轴对称的图形，先写出各顶点对称点的坐标，再描点连线。
      - “变为相反数”不等于“变为负数”，原来是负数的坐标要变成正数。
    example: |-
      点 $(a+1,3)$ 与点 $(4,b-2)$ 关于 $x$ 轴对称，求 $a$，$b$。
      横坐标相等：$a+1=4$，得 $a=3$。
      纵坐标互为相反数：$b-2=-3$，得 $b=-1$。
    examExample: |-
      如图，$\triangle ABC$ 的顶点是 $A(1,4)$，$B(4,3)$，$C(2,1)$。
      （1）写出点 $A$，$B$，$C$ 关于 $y$ 轴的对称点的坐标；
      （2）求 $\triangle ABC$ 的面积；
      （3）点 $(m-1,2n+1)$ 与点 $B$ 关于 $x$ 轴对称，求 $m+n$。
      解：（1）纵坐标不变，横坐标变为相反数，
      对称点依次是 $(-1,4)$，$(-4,3)$，$(-2,1)$。
      （2）把 $\triangle ABC$ 补成边与坐标轴平行、边长为 $3$ 的正方形，再减去三个直角三角形：
      $S_{\triangle ABC}=9-1.5-2-1.5=4$。
      （3）点 $B$ 关于 $x$ 轴的对称点是 $(4,-3)$。
      $\therefore m-1=4$，$2n+1=-3$。
      解得 $m=5$，$n=-2$。
      $\therefore m+n=3$。
    examFigure:
      about: 坐标系中的三角形 ABC，外面用虚线补成正方形
      points: { A: [1, 4], B: [4, 3], C: [2, 1] }
      draw: [axes -1 5 -1 5 numbered, polygon A B C accent, 'polygon (1,1) (4,1) (4,4) (1,4) dashed thin']
    formulas: [axis-reflection-coordinates]
  - id: isosceles-triangle-properties
    section: '15.3'
    title: 等腰三角形的性质
    english: Properties of an isosceles triangle
    aliases: [等边对等角, 三线合一, 底角相等, 等腰三角形性质]
    definition: 等腰三角形的两个底角相等（等边对等角）；它的底边上的中线、底边上的高和顶角平分线互相重合（三线合一）。
    figure: &isosceles-axis
      about: 等腰三角形 ABC 中，AB 等于 AC，AD 是底边上的中线和高
      points: { B: [-2.5, 0], C: [2.5, 0], D: [0, 0], A: [0, 2.5 * tan(55)] }
      draw: [polygon A B C, segment A D accent, right A D C, ticks A B 1, ticks A C 1, ticks B D 2, ticks D C 2]
    keyPoints:
      - 等腰三角形是轴对称图形，底边上的中线所在的直线是它的对称轴。
      - 一条线段只要是“三线”之一，就同时是另外两种，常用来证垂直、线段相等或角相等。
      - 已知的角没有说明是顶角还是底角时要分类；底角一定是锐角。
      - “三线合一”只对底边成立，腰上的高与中线一般不重合。
      - |-
        定理的证明：图中 $AB=AC$，作中线 $AD$。在 $\triangle ABD$ 和 $\triangle ACD$ 中，
        $\begin{cases}AB=AC\\BD=CD\\AD=AD\end{cases}$
        $\therefore\triangle ABD\cong\triangle ACD$（SSS）。
        $\therefore\angle B=\angle C$，$\angle BAD=\angle CAD$，$\angle ADB=\angle ADC=90^\circ$。
    example: |-
      如图，$AB=AC$，$D$ 是 $BC$ 的中点，$\angle B=55^\circ$，求 $\angle BAC$。
      解：$\because AB=AC$，$BD=CD$，
      $\therefore AD\perp BC$，$AD$ 平分 $\angle BAC$（三线合一）。
      $\therefore\angle BAD=90^\circ-55^\circ=35^\circ$。
      $\therefore\angle BAC=2\angle BAD=70^\circ$。
    exampleFigure: *isosceles-axis
    examExample: |-
      如图，在锐角 $\triangle ABC$ 中，$AB=AC$，中线 $AD$ 与高 $BE$ 相交于点 $H$。
      （1）求证：$\angle CBE=\angle BAD$；
      （2）若 $AE=BE$，求证：$AH=2BD$。
      证明：（1）$\because AB=AC$，$AD$ 是中线，
      $\therefore AD\perp BC$，$\angle BAD=\angle CAD$（三线合一）。
      $\therefore\angle CAD+\angle C=90^\circ$。
      $\because BE\perp AC$，$\therefore\angle CBE+\angle C=90^\circ$。
      $\therefore\angle CBE=\angle CAD=\angle BAD$。
      （2）在 $\triangle AEH$ 和 $\triangle BEC$ 中，
      $\begin{cases}\angle EAH=\angle EBC\\AE=BE\\\angle AEH=\angle BEC\end{cases}$
      $\therefore\triangle AEH\cong\triangle BEC$（ASA）。
      $\therefore AH=BC$。
      $\because BC=2BD$，$\therefore AH=2BD$。
    examFigure:
      about: 等腰三角形 ABC 中，中线 AD 与高 BE 交于 H
      points: { B: [0, 0], C: [4, 0], A: '[2, 2*tan(67.5)]', D: 'mid(B, C)', E: 'foot(B, A, C)', H: 'meet(A, D, B, E)' }
      draw: [polygon A B C, segment A D, segment B E, right B E C, ticks B D 1, ticks D C 1]
    formulas: [isosceles-base-angles, isosceles-three-lines]
  - id: isosceles-triangle-test
    section: '15.3'
    title: 等腰三角形的判定
    english: Recognising an isosceles triangle
    aliases: [等角对等边, 角平分线加平行线, 等腰三角形判定]
    definition: 如果一个三角形有两个角相等，那么这两个角所对的边也相等（等角对等边），它就是等腰三角形。
    figure: &isosceles-triangle-test-figure
      about: BD 平分角 ABC，DE 平行于 BC，交 AB 于 E
      points: { B: [0, 0], C: [7, 0], A: 'polar(B, 5.5, 64)', D: 'meet(B, polar(B, 1, 32), A, C)', E: 'meet(D, shift(D, B, C), A, B)' }
      draw: [polygon A B C, segment B D E accent, angle E B D, angle E D B]
      facts: [DE \parallel BC, EB=ED]
    keyPoints:
      - |-
        它是“等边对等角”的逆定理。证明：设一个三角形有两个角相等，作第三个角的平分线。
        分成的两个三角形有两组角分别相等，其中一组等角的对边是公共边，所以它们全等（AAS）。
        由对应边相等，原来两个等角所对的边相等。
      - 证明同一个三角形中的两条边相等，可以改证它们所对的角相等。
      - 角平分线和平行线同时出现时，图中常有等腰三角形。
      - 两个角必须在同一个三角形中；还没证出等腰时，不能使用“底角”“腰”这些名称。
    example: |-
      如图，$BD$ 平分 $\angle ABC$，$DE\parallel BC$。求证：$EB=ED$。
      证明：$\because BD$ 平分 $\angle ABC$，
      $\therefore\angle EBD=\angle DBC$。
      $\because DE\parallel BC$，
      $\therefore\angle EDB=\angle DBC$（两直线平行，内错角相等）。
      $\therefore\angle EBD=\angle EDB$。
      $\therefore EB=ED$（等角对等边）。
    exampleFigure: *isosceles-triangle-test-figure
    examExample: |-
      如图，在 $\triangle ABC$ 中，$AB=AC$，点 $D$ 在 $BA$ 的延长线上，$DE\perp BC$ 于点 $E$，交边 $AC$ 于点 $F$。
      （1）求证：$\triangle ADF$ 是等腰三角形；
      （2）若 $AB=7$，$BD=10$，求 $CF$ 的长。
      解：（1）$\because AB=AC$，
      $\therefore\angle B=\angle C$（等边对等角）。
      $\because DE\perp BC$，
      $\therefore\angle D+\angle B=90^\circ$，$\angle CFE+\angle C=90^\circ$。
      $\therefore\angle D=\angle CFE$（等角的余角相等）。
      又 $\angle AFD=\angle CFE$（对顶角相等），
      $\therefore\angle D=\angle AFD$。
      $\therefore AF=AD$（等角对等边），$\triangle ADF$ 是等腰三角形。
      （2）$AF=AD=BD-AB=3$。
      $\therefore CF=AC-AF=7-3=4$。
    examFigure:
      about: 等腰三角形 ABC，D 在 BA 的延长线上，DE 垂直于 BC，交 AC 于 F
      points: { B: [0, 0], C: [9.6, 0], A: 'apex(B, C, 7, 7)', D: 'along(B, A, 10/7)', E: 'foot(D, B, C)', F: 'meet(D, E, A, C)' }
      draw: [polygon A B C, segment A D E, right D E B]
    formulas: [equal-angles-equal-sides]
  - id: side-angle-inequality
    section: '15.3'
    title: 三角形中边与角的不等关系
    english: The longer side faces the larger angle
    aliases: [大边对大角, 大角对大边, 比较边的大小]
    tag: extension
    definition: 在一个三角形中，如果两条边不相等，那么较长的边所对的角较大（大边对大角）；如果两个角不相等，那么较大的角所对的边较长（大角对大边）。
    figure:
      about: 三角形 ABC 中，AB 比 AC 长，在 AB 上截取 AD 等于 AC
      points: { B: [0, 0], C: [7, 0], A: 'meet(B, polar(B, 1, 40), C, polar(C, 1, 105))', D: 'along(A, B, dist(A, C) / dist(A, B))' }
      draw: [polygon A B C, segment C D dashed, ticks A D 1, ticks A C 1, angle A D C accent, angle A C D accent]
    keyPoints:
      - 当 $AB>AC$ 时，在 $AB$ 上截取 $AD=AC$，则 $\angle ACB>\angle ACD=\angle ADC$；而外角 $\angle ADC>\angle B$，所以 $\angle ACB>\angle B$。
      - 直角三角形中斜边最长，钝角三角形中钝角所对的边最长。
      - 只能在同一个三角形中比较，而且只能比较大小：一个角是另一个角的 $2$ 倍，对边并不是 $2$ 倍。
    example: |-
      在 $\triangle ABC$ 中，$\angle A=65^\circ$，$\angle B=40^\circ$，把三条边从长到短排列。
      $\angle C=180^\circ-65^\circ-40^\circ=75^\circ$，所以 $\angle C>\angle A>\angle B$。
      由大角对大边，$AB>BC>AC$。
  - id: constructing-isosceles-triangle
    section: '15.3'
    title: 尺规作图：已知底边和高作等腰三角形
    english: Constructing an isosceles triangle from base and height
    aliases: [作等腰三角形, 已知底边及底边上的高]
    definition: 作线段 $BC$ 等于已知的底边 $a$，再作 $BC$ 的垂直平分线，垂足为 $D$；在它上面截取 $DA$ 等于已知的高 $h$，连接 $AB$，$AC$，就得到所求的等腰三角形。
    figure: &constructing-isosceles-triangle-figure
      about: 在底边 BC 的垂直平分线上截取 DA 等于 h，得到等腰三角形 ABC
      points: { B: [-2.5, 0], C: [2.5, 0], D: [0, 0], A: [0, 4], _Q: [0, -2], _a: 'rotate(A, D, -10)', _b: 'rotate(A, D, 10)', _c: 'rotate(_Q, B, -10)', _d: 'rotate(_Q, B, 10)', _e: 'rotate(_Q, C, -10)', _f: 'rotate(_Q, C, 10)' }
      draw: [polygon A B C accent, line _Q A dashed, arc D _a _b thin, arc B _c _d thin, arc C _e _f thin, right A D C, length D A "h"]
    keyPoints:
      - 先画草图分析：由三线合一，顶角的顶点一定在底边的垂直平分线上。
      - 作图依次用到“作一条线段等于已知线段”和“作线段的垂直平分线”。
      - 高要从垂足量起，不是从底边的端点量起；从端点量出的是腰。
    example: |-
      如图，按上面的作法得到 $\triangle ABC$。求证：它是底边为 $a$、高为 $h$ 的等腰三角形。
      证明：$\because$ 点 $A$ 在 $BC$ 的垂直平分线上，
      $\therefore AB=AC$（线段垂直平分线的性质）。
      又由作法，$BC=a$，$AD\perp BC$，$AD=h$，
      $\therefore\triangle ABC$ 是底边为 $a$、高为 $h$ 的等腰三角形。
    exampleFigure: *constructing-isosceles-triangle-figure
  - id: equilateral-triangle
    section: '15.3'
    title: 等边三角形的性质与判定
    english: Equilateral triangles
    aliases: [正三角形, 60度的等腰三角形, 等边三角形的判定, 等边三角形判定, 等边三角形性质]
    definition: 三边都相等的三角形是等边三角形。它的三个内角都相等，每个角都等于 $60^\circ$。
    figure: &equilateral-triangle-figure
      about: 等边三角形 ABC 中，D、E 分别在 AB、AC 上，AD 等于 AE
      points: { B: [0, 0], C: [5, 0], A: 'apex(B, C, 5, 5)', D: 'along(A, B, 0.6)', E: 'along(A, C, 0.6)' }
      draw: [polygon A B C, segment D E accent, ticks A D 1, ticks A E 1, angle A B C "60^\circ"]
    keyPoints:
      - 等边三角形是特殊的等腰三角形，每条边上都有三线合一，共有 $3$ 条对称轴。
      - 判定一：三个角都相等的三角形是等边三角形。
      - |-
        判定二：有一个角是 $60^\circ$ 的等腰三角形是等边三角形。
        证明：这个角是顶角时，两个底角都是 $\frac{1}{2}\times(180^\circ-60^\circ)=60^\circ$；是底角时，顶角是 $180^\circ-2\times60^\circ=60^\circ$。
        $\therefore$ 三个角都相等，$\therefore$ 三条边都相等（等角对等边）。
      - 只有一个角是 $60^\circ$ 不能判定等边，还需要两边相等或另一个 $60^\circ$ 的角。
    example: |-
      如图，$\triangle ABC$ 是边长为 $5$ 的等边三角形，$AD=AE$，$BD=2$，求 $DE$。
      因为 $AD=AE$，$\angle A=60^\circ$，所以 $\triangle ADE$ 是等边三角形。
      $DE=AD=5-2=3$。
    exampleFigure: *equilateral-triangle-figure
    examExample: |-
      如图，$\triangle ABC$ 是等边三角形，点 $D$，$E$ 分别在边 $BC$，$CA$ 上，$BD=CE$，$AD$ 与 $BE$ 相交于点 $P$。
      （1）求证：$AD=BE$；
      （2）求 $\angle APE$。
      解：（1）$\because\triangle ABC$ 是等边三角形，
      $\therefore AB=BC$，$\angle ABD=\angle C=60^\circ$。
      在 $\triangle ABD$ 和 $\triangle BCE$ 中，
      $\begin{cases}AB=BC\\\angle ABD=\angle C\\BD=CE\end{cases}$
      $\therefore\triangle ABD\cong\triangle BCE$（SAS）。
      $\therefore AD=BE$。
      （2）由（1），$\angle BAD=\angle CBE$。
      $\because\angle APE$ 是 $\triangle ABP$ 的外角，
      $\therefore\angle APE=\angle ABP+\angle BAD=\angle ABP+\angle CBE$。
      $\therefore\angle APE=\angle ABC=60^\circ$。
    examFigure:
      about: 等边三角形 ABC 中，BD 等于 CE，AD 与 BE 交于 P
      points: { B: [0, 0], C: [8, 0], A: 'apex(B, C, 8, 8)', D: [3, 0], E: 'along(C, A, 3/8)', P: 'meet(A, D, B, E)' }
      draw: [polygon A B C, segment A D accent, segment B E accent, ticks B D 1, ticks C E 1]
    formulas: [equilateral-angles, equilateral-criterion]
  - id: thirty-degree-right-triangle
    section: '15.3'
    title: 含 30° 角的直角三角形
    english: The right triangle with a 30° angle
    aliases: [30度所对的直角边, 三十度角, 斜边的一半]
    definition: 在直角三角形中，如果一个锐角等于 $30^\circ$，那么它所对的直角边等于斜边的一半。
    figure: &thirty-degree
      about: 直角三角形 ABC 中，角 C 是直角，角 A 等于 30 度
      points: { A: [0, 0], B: 'polar(A, 6, 30)', C: 'foot(B, A, [1, 0])' }
      draw: [polygon A B C, segment B C accent, right A C B, angle B A C "30^\circ"]
    keyPoints:
      - |-
        定理的证明：图中 $\angle C=90^\circ$，$\angle A=30^\circ$。把 $\triangle ABC$ 沿 $AC$ 翻折，它与原三角形拼成一个大三角形。
        大三角形的三个角都是 $60^\circ$，所以是等边三角形，它的一边是 $AB$，另一边是 $BC$ 的 $2$ 倍。
        $\therefore BC=\frac{1}{2}AB$。
      - 遇到 $30^\circ$，$60^\circ$，$120^\circ$ 或 $150^\circ$ 的角，可以作垂线构造这种三角形。
      - 必须是直角三角形；等于斜边一半的是 $30^\circ$ 角的对边，不是与它相邻的直角边。
    example: |-
      如图，$\angle C=90^\circ$，$\angle A=30^\circ$，$AB+BC=12$，求 $AB$。
      因为 $AB=2BC$，所以 $3BC=12$，$BC=4$。
      所以 $AB=8$。
    exampleFigure: *thirty-degree
    examExample: |-
      如图，在 $\triangle ABC$ 中，$AB=AC$，$\angle BAC=120^\circ$，$AD\perp AC$，交 $BC$ 于点 $D$。
      （1）求证：$DB=DA$；
      （2）若 $BC=12$，求 $AD$ 的长。
      解：（1）$\because AB=AC$，$\angle BAC=120^\circ$，
      $\therefore\angle B=\angle C=30^\circ$（等边对等角）。
      $\because AD\perp AC$，
      $\therefore\angle BAD=120^\circ-90^\circ=30^\circ$。
      $\therefore\angle B=\angle BAD$。
      $\therefore DB=DA$（等角对等边）。
      （2）在 $\text{Rt}\triangle ACD$ 中，$\angle C=30^\circ$，
      $\therefore DC=2AD$（$30^\circ$ 角所对的直角边等于斜边的一半）。
      $\therefore BC=DB+DC=3AD$。
      $\therefore AD=12\div3=4$。
    examFigure:
      about: 顶角为 120 度的等腰三角形 ABC，AD 垂直于 AC，D 在 BC 上
      points: { B: [0, 0], C: [12, 0], A: '[6, 6*tan(30)]', D: 'meet(A, rotate(C, A, 90), B, C)' }
      draw: [polygon A B C, segment A D accent, right D A C]
    formulas: [thirty-degree-opposite-side]
  - id: shortest-path-by-reflection
    section: '15.3'
    title: 最短路径问题
    english: Shortest paths
    aliases: [将军饮马, 牧民饮马, 造桥选址, 线段和最小, 周长最小]
    definition: 点 $A$，$B$ 在直线 $l$ 的同侧。作点 $A$ 关于 $l$ 的对称点 $A'$，连接 $A'B$ 交 $l$ 于点 $P$，这时 $PA+PB$ 最小，最小值等于 $A'B$ 的长。
    figure: &shortest-path
      about: A′ 是 A 关于直线 l 的对称点，A′B 与 l 的交点 P 使 PA 加 PB 最小
      points: { A: [0, 2], B: [7, 3.5], Ap: [0, -2], _H: [0, 0], _L: [8, 0], P: 'meet(Ap, B, _H, _L)' }
      draw: ['segment (-1,0) _L', segment A P B accent, segment A Ap P dashed, right A _H _L, dot A B Ap, 'label (8.4,0) "l"']
    keyPoints:
      - 轴对称把同侧的两点变成异侧，而 $PA=PA'$，问题就化为“两点之间，线段最短”。
      - 两点本来就在直线异侧时，直接连接，不必作对称点。
      - 在锐角的两边上各找一点，与角内定点组成周长最小的三角形：作定点关于两边的对称点，再连接。
      - 造桥选址：桥垂直于平行的两岸，先把一点朝对岸平移一个河宽，再与另一点连接。
      - 对称轴是动点所在的直线；所求的点一般不是垂足，也不是到两点距离相等的点。
    example: |-
      如图，$A'$ 是 $A$ 关于 $l$ 的对称点，$A'B$ 交 $l$ 于 $P$，$Q$ 是 $l$ 上的另一点。求证：$QA+QB>PA+PB$。
      证明：$\because l$ 垂直平分 $AA'$，
      $\therefore PA=PA'$，$QA=QA'$（线段垂直平分线的性质）。
      $\therefore PA+PB=A'B$，$QA+QB=QA'+QB$。
      在 $\triangle A'QB$ 中，$QA'+QB>A'B$（三角形两边的和大于第三边），
      $\therefore QA+QB>PA+PB$。
    exampleFigure:
      about: 点 P 在线段 A′B 上，点 Q 是直线 l 上的另一点，A′、Q、B 组成三角形
      points: { A: [0, 2], B: [7, 3.5], Ap: [0, -2], Q: [5.6, 0], P: 'meet(Ap, B, [0, 0], Q)' }
      draw: ['segment (-1,0) (8,0)', segment A P B accent, segment A Q B, segment A Ap P dashed, segment Ap Q dashed, dot A B Ap, 'label (8.4,0) "l"']
    formulas: [shortest-path-inequality]
  - id: method-hand-in-hand
    section: 专题
    title: 专题：手拉手模型
    english: Two isosceles triangles sharing an apex
    aliases: [手拉手, 手拉手全等, 共顶点等腰三角形, 旋转型全等]
    definition: 两个顶角相等的等腰三角形共用顶角的顶点，把底角的顶点按相同的转向一一相连，就得到一对全等三角形。这个图形叫作“手拉手模型”。
    figure:
      about: 等腰三角形 ABC 和 ADE 共用顶点 A，顶角相等，连接 BD 和 CE
      points: { A: [0, 0], B: 'polar(A, 4.6, 215)', C: 'rotate(B, A, 56)', D: 'polar(A, 2.9, 312)', E: 'rotate(D, A, 56)' }
      draw: [polygon A B C shaded, polygon A D E shaded, segment B D accent, segment C E accent, angle B A C, angle D A E]
      facts: [BD=CE]
    keyPoints:
      - 怎样识别：从同一个点出发有两对相等的线段，每对的夹角相等。两个等边三角形、两个等腰直角三角形或两个正方形共顶点时都是这样。
      - 为什么可行：图中 $\angle BAC=\angle DAE$，同时加上或减去 $\angle CAD$，得 $\angle BAD=\angle CAE$。又 $AB=AC$，$AD=AE$，所以 $\triangle ABD\cong\triangle ACE$（SAS）。
      - 两条“拉手线”$BD$，$CE$ 相等；由 $\angle ABD=\angle ACE$ 和对顶角还可以推出，它们所在直线的一个夹角等于顶角。
      - 图中只有一个等边三角形或等腰直角三角形时，可以在它的顶点处再作一个，补成这个模型。
      - 易错：全等的是 $\triangle ABD$ 与 $\triangle ACE$，各含一条长腰和一条短腰；不要错连成 $BE$ 和 $CD$。
    example: |-
      如图，$\triangle ABC$ 和 $\triangle ADE$ 都是等边三角形，点 $D$ 在 $BC$ 的延长线上，点 $E$ 与点 $B$ 在直线 $AD$ 的两侧。
      （1）求证：$BD=CE$；
      （2）求证：$CE\parallel AB$；
      （3）若 $AB=4$，$CE=6$，求 $CD$ 的长。
      解：（1）$\because\triangle ABC$ 和 $\triangle ADE$ 都是等边三角形，
      $\therefore AB=AC$，$AD=AE$，$\angle BAC=\angle DAE=60^\circ$。
      $\therefore\angle BAC+\angle CAD=\angle DAE+\angle CAD$，
      即 $\angle BAD=\angle CAE$。
      在 $\triangle ABD$ 和 $\triangle ACE$ 中，
      $\begin{cases}AB=AC\\\angle BAD=\angle CAE\\AD=AE\end{cases}$
      $\therefore\triangle ABD\cong\triangle ACE$（SAS）。
      $\therefore BD=CE$。
      （2）由（1），$\angle ACE=\angle B=60^\circ$。
      $\therefore\angle ACE=\angle BAC$。
      $\therefore CE\parallel AB$（内错角相等，两直线平行）。
      （3）$\because BD=CE=6$，$BC=AB=4$，
      $\therefore CD=BD-BC=2$。
    exampleFigure:
      about: 等边三角形 ABC 和 ADE，D 在 BC 的延长线上，连接 CE
      points: { B: [0, 0], C: [4, 0], A: 'apex(B, C, 4, 4)', D: [6, 0], E: 'rotate(D, A, 60)' }
      draw: [polygon A B C, polygon A D E, segment C D, segment C E accent]
    formulas: [sas-criterion]
  - id: method-isosceles-cases
    section: 专题
    title: 专题：等腰三角形的分类讨论
    english: Cases of an isosceles triangle
    aliases: [等腰三角形分类讨论, 两圆一线, 腰和底不确定, 等腰多解]
    definition: 题目只说一个三角形是等腰三角形，没有指明哪两条边相等时，要让三个顶点轮流作顶角的顶点，逐一求解，再舍去不存在的情形。
    figure:
      about: 以 A、B 为圆心、AB 为半径的两个圆，以及 AB 的垂直平分线
      points: { A: [0, 0], B: [3, 0], _P: 'apex(A, B, 3, 3)', _Q: 'apex(B, A, 3, 3)' }
      draw: [circle A B thin, circle B A thin, line _P _Q dashed, segment A B accent, dot A B]
    keyPoints:
      - 怎样识别：只给“一边”“一个角”而不说是腰还是底、是顶角还是底角；或者问动点在何处时三角形是等腰三角形。
      - 已知 $A$，$B$ 找第三个顶点 $P$：$AP=AB$ 时，$P$ 在以 $A$ 为圆心的圆上；$BP=BA$ 时，$P$ 在以 $B$ 为圆心的圆上；$PA=PB$ 时，$P$ 在 $AB$ 的垂直平分线上。
      - 为什么不会漏：相等的两条边只有这三种选法。“两圆一线”与动点所在的线的交点，就是全部可能的位置。
      - 遇到腰上的高或腰的垂直平分线，还要按顶角是锐角还是钝角分类。
      - 易错：边长要用三边关系检验，底角必须是锐角；与 $A$，$B$ 共线的点要舍去，重合的点只算一次。
    example: |-
      在 $\triangle ABC$ 中，$\angle ACB=90^\circ$，$\angle A=40^\circ$。点 $P$ 在射线 $AB$ 上，$\triangle ACP$ 是等腰三角形，求 $\angle BCP$。
      解：如图，按哪两条边相等，分三种情况。
      ①点 $P$ 在 $P_1$ 处，$P_1A=P_1C$。
      $\angle ACP_1=\angle A=40^\circ$，
      $\therefore\angle BCP_1=90^\circ-40^\circ=50^\circ$。
      ②点 $P$ 在 $P_2$ 处，$AP_2=AC$。
      $\angle ACP_2=\frac{1}{2}\times(180^\circ-40^\circ)=70^\circ$，
      $\therefore\angle BCP_2=90^\circ-70^\circ=20^\circ$。
      ③点 $P$ 在 $P_3$ 处，$CP_3=CA$。
      $\angle ACP_3=180^\circ-2\times40^\circ=100^\circ$。
      它大于 $\angle ACB$，点 $P_3$ 在 $AB$ 的延长线上，
      $\therefore\angle BCP_3=100^\circ-90^\circ=10^\circ$。
      综上，$\angle BCP$ 是 $50^\circ$，$20^\circ$ 或 $10^\circ$。
    exampleFigure:
      about: 直角三角形 ABC，射线 AB 上有三个点 P₁、P₂、P₃，其中 P₃ 在 AB 的延长线上
      points: { A: [0, 0], B: [6, 0], C: 'polar(A, 6*cos(40), 40)', P1: 'mid(A, B)', P2: '[dist(A, C), 0]', P3: '[2*C[0], 0]' }
      draw: [polygon A B C, ray B P3, segment P1 C P2 dashed, segment C P3 dashed, angle B A C "40^\circ"]
    formulas: [isosceles-base-angles]
formulas:
  - id: reflection-axis-bisects
    category: geometry
    name: 轴对称的性质
    english: Properties of reflection
    aliases: [折叠的性质, 对称轴垂直平分对称点连线]
    statement: 成轴对称的两个图形全等，对称轴垂直平分连接对称点的线段。
    latex: \begin{gathered}\triangle ABC\cong\triangle A'B'C'\\PA=PA',\quad AA'\perp l\end{gathered}
    conditions: 两个三角形关于直线 $l$ 对称，点 $A$ 不在 $l$ 上。
    variables: { l: 对称轴, "A',B',C'": 三个顶点的对称点, P: 线段 $AA'$ 与对称轴的交点 }
    figure: *reflected-triangle
    check:
      let: { A B C: triangle(), U: point(), V: 'polar(U, 5, real(0, 180))', Ap: 'reflect(A, U, V)', Bp: 'reflect(B, U, V)', Cp: 'reflect(C, U, V)', P: 'meet(A, Ap, U, V)' }
      means: { 'AA''\perp l': 'perpendicular(A, Ap, U, V)' }
  - id: perpendicular-bisector-property
    category: geometry
    name: 线段垂直平分线的性质
    english: Perpendicular bisector theorem
    aliases: [中垂线定理, 中垂线的性质]
    statement: 线段垂直平分线上的点与这条线段两个端点的距离相等。
    latex: \begin{gathered}PC\perp AB,\quad AC=BC\\\Rightarrow PA=PB\end{gathered}
    conditions: 点 $C$ 在线段 $AB$ 上，“垂直”和“平分”缺一不可。
    variables: { C: 线段 $AB$ 的中点, P: 垂直平分线上的点 }
    figure: *perpendicular-bisector
    check:
      let: { A: point(), B: 'polar(A, real(1, 9), real(0, 360))', C: 'mid(A, B)', P: 'along(C, rotate(A, C, 90), nonzero(-4, 4))' }
  - id: perpendicular-bisector-criterion
    category: geometry
    name: 线段垂直平分线的判定
    english: Converse of the perpendicular bisector theorem
    aliases: [中垂线的判定, 中垂线逆定理]
    statement: 与线段两个端点距离相等的点，在这条线段的垂直平分线上。
    latex: \begin{gathered}PA=PB,\quad AC=BC\\\Rightarrow PC\perp AB\end{gathered}
    conditions: 点 $C$ 在线段 $AB$ 上，点 $P$ 不与 $C$ 重合；重合时它本身就在垂直平分线上。
    variables: { C: 线段 $AB$ 的中点, P: 到两个端点距离相等的点 }
    figure: *perpendicular-bisector
    check:
      let: { A: point(), B: 'polar(A, real(1, 9), real(0, 360))', C: 'mid(A, B)', k: 'real(5, 12)', P: 'apex(A, B, k, k)' }
  - id: axis-reflection-coordinates
    category: geometry
    name: 关于坐标轴对称的点的坐标
    english: Coordinates of a point reflected in an axis
    aliases: [关于x轴对称, 关于y轴对称]
    statement: 关于 $x$ 轴对称，横坐标不变，纵坐标变号；关于 $y$ 轴对称，纵坐标不变，横坐标变号。
    latex: \begin{gathered}x_1=x,\quad y_1=-y\\x_2=-x,\quad y_2=y\end{gathered}
    conditions: 对平面直角坐标系内的任意一点都成立。
    variables: { '(x,y)': 点 $P$ 的坐标, '(x_1,y_1)': 关于 $x$ 轴的对称点 $P_1$ 的坐标, '(x_2,y_2)': 关于 $y$ 轴的对称点 $P_2$ 的坐标 }
    figure: *axis-reflections
    check:
      let: { x y: point(), x1 y1: 'reflect([x, y], [0, 0], [1, 0])', x2 y2: 'reflect([x, y], [0, 0], [0, 1])' }
  - id: isosceles-base-angles
    category: geometry
    name: 等边对等角
    english: Base angles of an isosceles triangle
    aliases: [等腰三角形的性质, 两底角相等]
    statement: 等腰三角形的两个底角相等。
    latex: AB=AC\Rightarrow\angle ABC=\angle ACB
    conditions: 相等的两条边在同一个三角形中。
    variables: { 'AB,AC': 两腰, '\angle ABC,\angle ACB': 两个底角 }
    figure: &isosceles
      about: 三角形 ABC 中，AB 等于 AC，角 B 等于角 C
      points: { B: [0, 0], C: [5, 0], A: 'apex(B, C, 4.6, 4.6)' }
      draw: [polygon A B C, ticks A B 1, ticks A C 1, angle A B C accent, angle A C B accent]
    check:
      let: { A: point(), B: 'polar(A, real(1, 9), real(0, 360))', C: 'rotate(B, A, real(10, 170))' }
  - id: isosceles-three-lines
    category: geometry
    name: 等腰三角形三线合一
    english: The axis of an isosceles triangle
    aliases: [三线合一]
    statement: 等腰三角形底边上的中线、底边上的高和顶角平分线互相重合。
    latex: \begin{gathered}AB=AC,\quad BD=CD\\\Rightarrow AD\perp BC,\\\angle BAD=\angle CAD\end{gathered}
    conditions: 点 $D$ 在底边 $BC$ 上。在等腰的前提下，中线、高、角平分线知道任何一个都能推出另两个。
    variables: { 'AB,AC': 两腰, AD: 底边上的中线 }
    figure: *isosceles-axis
    check:
      let: { A: point(), B: 'polar(A, real(1, 9), real(0, 360))', C: 'rotate(B, A, real(10, 170))', D: 'mid(B, C)' }
  - id: equal-angles-equal-sides
    category: geometry
    name: 等角对等边
    english: Equal angles face equal sides
    aliases: [等腰三角形的判定]
    statement: 一个三角形有两个角相等，这两个角所对的边也相等。
    latex: \angle ABC=\angle ACB\Rightarrow AB=AC
    conditions: 相等的两个角在同一个三角形中。
    variables: { AB: $\angle ACB$ 所对的边, AC: $\angle ABC$ 所对的边 }
    figure: *isosceles
    check:
      let: { B: '[0, 0]', C: '[real(1, 9), 0]', t: 'real(5, 85)', A: 'meet(B, polar(B, 1, t), C, polar(C, 1, 180 - t))' }
  - id: equilateral-angles
    category: geometry
    name: 等边三角形的性质
    english: Angles of an equilateral triangle
    aliases: [正三角形的内角]
    statement: 等边三角形的三个内角都相等，每个角都等于 $60^\circ$。
    latex: \begin{gathered}AB=BC=CA\\\Rightarrow\angle A=\angle B=\angle C=60^\circ\end{gathered}
    conditions: 三角形的三条边都相等。
    variables: { '\angle A,\angle B,\angle C': 三角形的三个内角 }
    figure: &equilateral
      about: 等边三角形 ABC，角 A 等于 60 度
      points: { B: [0, 0], C: [5, 0], A: 'apex(B, C, 5, 5)' }
      draw: [polygon A B C, ticks A B 1, ticks A C 1, ticks B C 1, angle B A C "60^\circ"]
    check:
      let: { B: point(), k: 'real(1, 9)', C: 'polar(B, k, real(0, 360))', A: 'apex(B, C, k, k)' }
      means: { '\angle A': 'angle(B, A, C)', '\angle B': 'angle(A, B, C)', '\angle C': 'angle(A, C, B)' }
  - id: equilateral-criterion
    category: geometry
    name: 等边三角形的判定
    english: Recognising an equilateral triangle
    aliases: [有一个角是60度的等腰三角形]
    statement: 有一个角是 $60^\circ$ 的等腰三角形是等边三角形；三个角都相等的三角形也是等边三角形。
    latex: \begin{gathered}AB=AC,\quad\angle BAC=60^\circ\\\Rightarrow AB=BC=CA\end{gathered}
    conditions: 已知三角形是等腰三角形，$60^\circ$ 的角是顶角或底角都可以。
    variables: { 'AB,AC': 两腰, '\angle BAC': 顶角 }
    figure: *equilateral
    check:
      let: { A: point(), B: 'polar(A, real(1, 9), real(0, 360))', C: 'rotate(B, A, 60)' }
  - id: thirty-degree-opposite-side
    category: geometry
    name: 30° 角所对的直角边
    english: The side opposite a 30° angle
    aliases: [含30度角的直角三角形, 30度所对直角边等于斜边的一半]
    statement: 在直角三角形中，$30^\circ$ 的锐角所对的直角边等于斜边的一半。
    latex: \begin{gathered}\angle ACB=90^\circ,\quad\angle BAC=30^\circ\\\Rightarrow BC=\frac{1}{2}AB\end{gathered}
    conditions: 只适用于直角三角形，$BC$ 必须是 $30^\circ$ 角的对边。
    variables: { BC: $30^\circ$ 角所对的直角边, AB: 斜边 }
    figure: *thirty-degree
    check:
      let: { A: '[0, 0]', B: 'polar(A, real(1, 9), 30)', C: 'foot(B, A, [1, 0])' }
  - id: shortest-path-inequality
    category: geometry
    name: 最短路径（将军饮马）
    english: Shortest path by reflection
    aliases: [将军饮马模型, 线段和的最小值]
    statement: 直线上的动点到同侧两个定点的距离之和，不小于其中一点的对称点到另一点的距离。
    latex: PA+PB=PA'+PB\ge A'B
    conditions: 点 $A$，$B$ 在直线 $l$ 的同侧；当 $P$ 是 $A'B$ 与 $l$ 的交点时取等号。
    variables: { P: 直线 $l$ 上的动点, "A'": 点 $A$ 关于 $l$ 的对称点 }
    figure: *shortest-path
    check:
      let: { A: '[real(-5, 0), real(1, 5)]', B: '[real(1, 5), real(1, 5)]', Ap: 'reflect(A, [0, 0], [1, 0])', P: '[real(-9, 9), 0]' }
