id: intersecting-and-parallel-lines
number: 7
grade: 7
term: 2
title: 相交线与平行线
english: Intersecting and parallel lines
sections:
  '7.1': 相交线
  '7.2': 平行线
  '7.3': 定义、命题、定理
  '7.4': 平移
points:
  - id: adjacent-supplementary-angles
    section: '7.1'
    title: 邻补角
    english: Linear pairs
    aliases: [邻补角互补, 两条直线相交]
    definition: 两个角有一条公共边，并且它们的另一边互为反向延长线，这样的两个角互为邻补角。
    figure: &crossing
      about: 直线 AB 与 CD 相交，形成角 1、角 2、角 3、角 4
      points: { _O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(_O, 3, 50)', D: 'polar(_O, 3, 230)' }
      draw: [segment A B, segment C D, angle B _O C "1" accent, angle A _O D "3" accent, 'label (-0.22,0.45) "2"', 'label (0.22,-0.45) "4"']
    keyPoints:
      - 一对邻补角拼成一个平角，所以邻补角互补。
      - 两条直线相交形成 $4$ 对邻补角；每个角有两个邻补角，如 $\angle1$ 的邻补角是 $\angle2$ 和 $\angle4$。
      - 看到“点在直线上”，就可以用和为 $180^\circ$ 来求角或列方程。
      - 邻补角既要求数量关系，又要求位置关系；互补的两个角不一定是邻补角。
    example: |-
      两条直线相交，一对邻补角的度数之比是 $2:7$，求这两个角。
      设它们是 $2x^\circ$ 和 $7x^\circ$，则 $2x+7x=180$，$x=20$。
      这两个角是 $40^\circ$ 和 $140^\circ$。
    formulas: [linear-pair-sum]
  - id: vertical-angles
    section: '7.1'
    title: 对顶角
    english: Vertical angles
    aliases: [对顶角相等]
    definition: 两个角有公共顶点，并且一个角的两边分别是另一个角两边的反向延长线，这样的两个角互为对顶角。对顶角相等。
    figure: *crossing
    keyPoints:
      - $\angle1$ 和 $\angle3$ 都与 $\angle2$ 互补，由同角的补角相等得 $\angle1=\angle3$。
      - 两条直线相交形成 $2$ 对对顶角；知道四个角中的一个，就能求出其余三个。
      - 找对顶角先找两条相交的直线；只有公共顶点，两边不分别共线的角不是对顶角。
      - 对顶角一定相等，相等的角却不一定是对顶角。
    example: |-
      如图，$\angle1+\angle3=100^\circ$，求 $\angle2$。
      由对顶角相等，$\angle1=\angle3=50^\circ$。
      $\angle2=180^\circ-50^\circ=130^\circ$。
    exampleFigure: *crossing
    formulas: [vertical-angles-equal]
  - id: perpendicular-lines
    section: '7.1'
    title: 垂直与垂线
    english: Perpendicular lines
    aliases: [垂足, 互相垂直, ⊥, 画垂线, 两条直线垂直]
    definition: 直线 $AB$，$CD$ 相交于点 $O$，所成的四个角中有一个是直角，就说这两条直线互相垂直，记作 $AB\perp CD$。其中一条叫作另一条的垂线，交点 $O$ 叫作垂足。
    figure: &perpendicular-lines
      about: 直线 AB 与 CD 互相垂直，垂足为 O，射线 OE 在角 BOC 内部
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: [0, 2.6], D: [0, -1.6], E: 'polar(O, 3, 35)' }
      draw: [segment A B, segment C D, segment O E, right A O C]
    keyPoints:
      - 垂直是相交的特殊情形。由直角可以判定垂直，由垂直也可以得到四个角都是 $90^\circ$。
      - 基本事实：在同一平面内，过一点有且只有一条直线与已知直线垂直。这个点在直线上或直线外都可以。
      - 用三角尺画垂线：一条直角边贴住已知直线，移动三角尺使另一条直角边经过已知点，再沿它画线。
      - 画线段或射线的垂线，是画它所在直线的垂线，垂足可能落在延长线上。
    example: |-
      如图，$AB\perp CD$，垂足为 $O$，射线 $OE$ 在 $\angle BOC$ 的内部，$\angle BOE=35^\circ$，求 $\angle DOE$。
      解：$\because AB\perp CD$，
      $\therefore\angle BOD=90^\circ$（垂直的定义）。
      $\therefore\angle DOE=90^\circ+35^\circ=125^\circ$。
    exampleFigure: *perpendicular-lines
    examExample: |-
      如图，直线 $AB$，$CD$ 相交于点 $O$，$OE\perp AB$，$\angle AOC:\angle COE=2:3$，$OF$ 平分 $\angle AOD$。
      （1）求 $\angle BOD$；
      （2）求 $\angle COF$。
      解：（1）$\because OE\perp AB$，
      $\therefore\angle AOE=90^\circ$（垂直的定义）。
      $\therefore\angle AOC=\frac{2}{5}\times90^\circ=36^\circ$。
      $\therefore\angle BOD=\angle AOC=36^\circ$（对顶角相等）。
      （2）$\angle AOD=180^\circ-\angle BOD=144^\circ$（邻补角互补）。
      $\because OF$ 平分 $\angle AOD$，
      $\therefore\angle AOF=\frac{1}{2}\angle AOD=72^\circ$。
      $\therefore\angle COF=\angle AOC+\angle AOF=108^\circ$。
    examFigure:
      about: 直线 AB、CD 相交于点 O，OE 垂直于 AB，OC 在角 AOE 内部，OF 平分角 AOD
      points: { O: [0, 0], A: [-3.5, 0], B: [3.5, 0], E: [0, 2.6], C: 'polar(O, 3.5, 144)', D: 'polar(O, 3.5, -36)', F: 'polar(O, 2.6, 252)' }
      draw: [segment A B, segment C D, segment O E, segment O F accent, right E O B]
  - id: distance-from-point-to-line
    section: '7.1'
    title: 垂线段与点到直线的距离
    english: Distance from a point to a line
    aliases: [垂线段最短, 跳远成绩]
    definition: 过直线外一点作这条直线的垂线，这点与垂足之间的线段叫作垂线段。垂线段的长度，叫作这个点到这条直线的距离。
    figure: &shortest
      about: 点 P 在直线 l 外，PO 垂直于 l，PA、PB 是斜的线段
      points: { P: [0, 3], O: [0, 0], A: [-3, 0], B: [1.8, 0] }
      draw: [line A B, segment A P B, segment P O accent, right P O A, 'label (2.45,0) "l"']
    keyPoints:
      - 连接直线外一点与直线上各点的所有线段中，垂线段最短。
      - 从村庄向笔直的河道修最短的水渠、测量跳远成绩，依据都是垂线段最短。
      - 动点在一条直线上运动时，它到直线外一个定点的距离在垂足处最小。
      - 垂线是直线，垂线段是线段，距离是长度，三者不能混用。
    example: |-
      直线外一点与直线上三个点的距离分别是 $4$，$5$，$7$，这个点到直线的距离一定是 $4$ 吗？
      不一定，长为 $4$ 的线段未必是垂线段。
      由垂线段最短，只能断定所求距离不大于 $4$。
    formulas: [perpendicular-is-shortest]
  - id: angles-on-a-transversal
    section: '7.1'
    title: 同位角、内错角、同旁内角
    english: Angles made by a transversal
    aliases: [三线八角, 截线, F型, Z型, U型, 两条直线被第三条直线所截]
    definition: 两条直线被第三条直线（截线）所截。在两条直线的同一方、截线同侧的两个角是同位角；在两条直线之间、截线两侧且不共顶点的两个角是内错角；在两条直线之间、截线同侧的两个角是同旁内角。
    figure: &angles-on-a-transversal
      about: 直线 a、b 被直线 c 所截，上方交点处是角 1 到角 4，下方交点处是角 5 到角 8
      points: { _P: [1, 3], _Q: [0, 0] }
      draw:
        - segment (-2.5,2.65) (4,3.3)
        - segment (-2.5,0) (4,0)
        - segment (-0.5,-1.5) (1.5,4.5) accent
        - label (1.65,3.5) "1"
        - label (0.65,3.4) "2"
        - label (0.35,2.5) "3"
        - label (1.35,2.6) "4"
        - label (0.65,0.42) "5"
        - label (-0.35,0.42) "6"
        - label (-0.65,-0.45) "7"
        - label (0.35,-0.45) "8"
        - label (4.35,3.3) "a"
        - label (4.35,0) "b"
        - label (1.6,4.8) "c"
    keyPoints:
      - 同位角形如字母 F，如 $\angle1$ 与 $\angle5$；内错角形如 Z，如 $\angle3$ 与 $\angle5$；同旁内角形如 U，如 $\angle4$ 与 $\angle5$。
      - 八个角中共有 $4$ 对同位角、$2$ 对内错角、$2$ 对同旁内角。
      - 在复杂的图中，描出两个角的边：两角都有一边落在其上的那条直线是截线，另两边所在的是被截的直线。
      - 这些名称只说明位置。两条直线不平行时，同位角、内错角不相等，同旁内角也不互补。
    example: |-
      写出图中 $\angle6$ 的同位角、内错角和同旁内角。
      $\angle6$ 在直线 $b$ 的上方、截线的左侧，同位角是 $\angle2$。
      在 $a$，$b$ 之间，截线另一侧的 $\angle4$ 是它的内错角，同侧的 $\angle3$ 是它的同旁内角。
    exampleFigure: *angles-on-a-transversal
  - id: parallel-lines-concept
    section: '7.2'
    title: 平行线及其基本事实
    english: Parallel lines and the parallel postulate
    aliases: [平行公理, 平行公理的推论, 平行的传递性, ∥, 平行线的概念]
    definition: 在同一平面内，不相交的两条直线叫作平行线。直线 $a$ 与 $b$ 平行，记作 $a\parallel b$。
    keyPoints:
      - 同一平面内，不重合的两条直线只有相交和平行两种位置关系，垂直属于相交。
      - 基本事实：过直线外一点有且只有一条直线与这条直线平行。
      - 如果两条直线都与第三条直线平行，那么这两条直线也互相平行。
      - 画平行线时，让三角尺的一边贴住已知直线，另一边靠紧直尺，沿直尺推到已知点再画线。
      - 两条线段不相交不一定平行，要看它们所在的直线；基本事实中的点必须在直线外。
    example: |-
      同一平面内，$a\parallel b$，另一条直线 $c$ 与 $a$ 相交。$c$ 与 $b$ 会平行吗？
      过 $c$ 与 $a$ 的交点只有一条直线与 $b$ 平行，这条直线就是 $a$。
      所以 $c$ 不与 $b$ 平行，它与 $b$ 相交。
    exampleFigure:
      about: 直线 a 与 b 平行，直线 c 与 a 相交，延长后也与 b 相交
      points: { _P: [3, 1.6], _Q: [1, 0] }
      draw: ['segment (-0.5,1.6) (5.5,1.6)', 'segment (-0.5,0) (5.5,0)', 'segment (4.25,2.6) (2.25,1) accent', 'segment (2.25,1) (0.25,-0.6) dashed', dot _P _Q, 'label (5.8,1.6) "a"', 'label (5.8,0) "b"', 'label (4.5,2.75) "c"']
    formulas: [parallel-transitivity]
  - id: tests-for-parallel-lines
    section: '7.2'
    title: 平行线的判定
    english: Tests for parallel lines
    aliases: [同位角相等两直线平行, 内错角相等两直线平行, 同旁内角互补两直线平行, 证平行, 平行线判定]
    definition: 两条直线被第三条直线所截，如果同位角相等，或内错角相等，或同旁内角互补，那么这两条直线平行。
    figure: &transversal
      about: 直线 AB、CD 被直线 EF 所截，角 1 与角 2 是同位角，角 3 与角 2 是内错角，角 4 与角 2 是同旁内角
      points: { A: [-2, 2.6], B: [4.5, 2.6], C: [-2, 0], D: [4.5, 0], _Q: [0.4, 0], _P: 'polar(_Q, 2.6 / sin(58), 58)', E: 'along(_Q, _P, 1.5)', F: 'along(_Q, _P, -0.35)' }
      draw: [segment A B, segment C D, segment E F, angle B _P E "1", angle D _Q _P "2" accent, angle A _P _Q "3", angle _Q _P B "4"]
    keyPoints:
      - |-
        “同位角相等，两直线平行”是基本事实，另两种方法由它推出。
        若 $\angle3=\angle2$，$\because\angle1=\angle3$（对顶角相等），$\therefore\angle1=\angle2$，$\therefore AB\parallel CD$。
        若 $\angle4+\angle2=180^\circ$，$\because\angle4+\angle1=180^\circ$，$\therefore\angle1=\angle2$（同角的补角相等），$\therefore AB\parallel CD$。
      - 判定是由角的数量关系得到直线的位置关系，书写时先写角，后写平行。
      - 在同一平面内，垂直于同一条直线的两条直线平行，因为同位角都是直角。
      - 平行的是两条被截的直线，不是截线；同旁内角的条件是互补，不是相等。
    example: |-
      如图，$\angle1=58^\circ$，$\angle2=58^\circ$。求证：$AB\parallel CD$。
      证明：$\because\angle1=58^\circ$，$\angle2=58^\circ$（已知），
      $\therefore\angle1=\angle2$（等量代换）。
      $\therefore AB\parallel CD$（同位角相等，两直线平行）。
    exampleFigure: *transversal
    examExample: |-
      如图，点 $E$ 在直线 $AB$ 上，点 $F$，$G$ 在直线 $CD$ 上，$EF$ 平分 $\angle AEH$，$EG$ 平分 $\angle BEH$，点 $H$ 在 $F$，$G$ 之间，$\angle AEF+\angle EGF=90^\circ$。
      （1）求证：$EF\perp EG$；
      （2）求证：$AB\parallel CD$。
      证明：（1）$\because EF$，$EG$ 分别平分 $\angle AEH$，$\angle BEH$，
      $\therefore\angle FEH=\frac{1}{2}\angle AEH$，$\angle GEH=\frac{1}{2}\angle BEH$。
      $\because\angle AEH+\angle BEH=180^\circ$（邻补角互补），
      $\therefore\angle FEG=\angle FEH+\angle GEH=90^\circ$。
      $\therefore EF\perp EG$（垂直的定义）。
      （2）由（1），$\angle AEF+\angle BEG=180^\circ-90^\circ=90^\circ$。
      又 $\angle AEF+\angle EGF=90^\circ$（已知），
      $\therefore\angle BEG=\angle EGF$（同角的余角相等）。
      $\therefore AB\parallel CD$（内错角相等，两直线平行）。
    examFigure:
      about: 点 E 在直线 AB 上，F、H、G 依次在直线 CD 上，连接 EF、EH、EG
      points: { E: [0, 3], A: [-3, 3], B: [5.6, 3], C: [-3, 0], D: [5.6, 0], F: 'meet(E, polar(E, 1, 236), C, D)', H: 'meet(E, polar(E, 1, 292), C, D)', G: 'meet(E, polar(E, 1, 326), C, D)' }
      draw: [segment A B, segment C D, segment F E G accent, segment E H]
    formulas: [parallel-by-corresponding-angles, parallel-by-alternate-angles, parallel-by-co-interior-angles, parallel-by-common-perpendicular]
  - id: properties-of-parallel-lines
    section: '7.2'
    title: 平行线的性质
    english: Properties of parallel lines
    aliases: [两直线平行同位角相等, 两直线平行内错角相等, 两直线平行同旁内角互补, 平行线性质]
    definition: 两条平行直线被第三条直线所截，同位角相等，内错角相等，同旁内角互补。
    figure: *transversal
    keyPoints:
      - 性质是由平行得到角的关系，条件和结论恰好与判定相反。
      - 两条平行线被截得的八个角中，任意两个不是相等就是互补，知道一个就能求出全部。
      - 综合题常先用判定得到平行，再用性质得到另一组角的关系，每一步的依据要分清。
      - 没有“两直线平行”这个前提，就不能说同位角相等；图上看着平行不能当作条件。
      - |-
        后两条性质可以由第一条推出：
        $\because AB\parallel CD$，$\therefore\angle1=\angle2$（两直线平行，同位角相等）。
        又 $\angle3=\angle1$（对顶角相等），$\angle4+\angle1=180^\circ$（邻补角互补），
        $\therefore\angle3=\angle2$，$\angle4+\angle2=180^\circ$（等量代换）。
    example: |-
      如图，$AB\parallel CD$，$\angle2=58^\circ$，求 $\angle3$ 和 $\angle4$。
      解：$\because AB\parallel CD$，
      $\therefore\angle3=\angle2=58^\circ$（两直线平行，内错角相等），
      $\angle4=180^\circ-\angle2=122^\circ$（两直线平行，同旁内角互补）。
    exampleFigure: *transversal
    examExample: |-
      如图，在四边形 $ABCD$ 中，$AD\parallel BC$，$\angle A=\angle C$，$BE$ 平分 $\angle ABC$，交 $AD$ 于点 $E$。
      （1）求证：$AB\parallel CD$；
      （2）若 $\angle AEB=34^\circ$，求 $\angle C$。
      解：（1）$\because AD\parallel BC$，
      $\therefore\angle A+\angle ABC=180^\circ$（两直线平行，同旁内角互补）。
      $\because\angle A=\angle C$，
      $\therefore\angle C+\angle ABC=180^\circ$（等量代换）。
      $\therefore AB\parallel CD$（同旁内角互补，两直线平行）。
      （2）$\because AD\parallel BC$，
      $\therefore\angle EBC=\angle AEB=34^\circ$（两直线平行，内错角相等）。
      $\because BE$ 平分 $\angle ABC$，
      $\therefore\angle ABC=2\angle EBC=68^\circ$。
      $\therefore\angle C=180^\circ-68^\circ=112^\circ$。
    examFigure:
      about: 四边形 ABCD 中，AD 平行于 BC，BE 平分角 ABC，点 E 在 AD 上
      points: { B: [0, 0], C: [5.5, 0], A: 'polar(B, 3.2, 68)', D: 'shift(A, B, C)', E: 'polar(A, 3.2, 0)' }
      draw: [polygon A B C D, segment B E accent]
    formulas: [corresponding-angles-equal, alternate-angles-equal, co-interior-angles-supplementary]
  - id: bend-between-parallels
    section: '7.2'
    title: 平行线间的拐点问题
    english: A bend between parallel lines
    aliases: [猪蹄模型, 铅笔模型, M型, 过拐点作平行线, 辅助线]
    definition: 两条平行线之间由折线相连时，过折线的拐点作已知直线的平行线，可以把拐角分成两个角，再分别使用平行线的性质。为解题而添画的线叫作辅助线。
    figure: &bend-between-parallels
      about: AB 平行于 CD，折线 BED 向内凹，过点 E 作 EF 平行于 AB
      points: { A: [0, 3], B: [5, 3], C: [0, 0], E: '[5 - 1.4/tan(30), 1.6]', D: '[E[0] + 1.6/tan(40), 0]', F: [5.6, 1.6] }
      draw: [segment A B E D C, segment E F dashed, angle A B E "30^\circ", angle E D C "40^\circ"]
    keyPoints:
      - 辅助线画成虚线。它与一条已知直线平行，也就与另一条平行。
      - 拐点向内凹时，用两次内错角相等，得到拐角等于两侧的角之和（“猪蹄模型”）。
      - 拐点向外凸时，用两次同旁内角互补，得到三个角的和是 $360^\circ$（“铅笔模型”）。
      - 只能作“与一条直线平行”的线，与另一条平行要说明理由；有几个拐点就作几条。
    example: |-
      如图，$AB\parallel CD$，$\angle B=30^\circ$，$\angle D=40^\circ$，求 $\angle BED$。
      解：过点 $E$ 作 $EF\parallel AB$，
      则 $\angle BEF=\angle B=30^\circ$（两直线平行，内错角相等）。
      $\because AB\parallel CD$，$EF\parallel AB$，
      $\therefore EF\parallel CD$（平行于同一条直线的两条直线平行）。
      $\therefore\angle DEF=\angle D=40^\circ$（两直线平行，内错角相等）。
      $\therefore\angle BED=\angle BEF+\angle DEF=70^\circ$。
    exampleFigure: *bend-between-parallels
    examExample: |-
      如图，$AB\parallel CD$，$\angle ABE$ 与 $\angle CDE$ 的平分线相交于点 $F$。
      （1）求证：$\angle ABE+\angle CDE+\angle BED=360^\circ$；
      （2）若 $\angle BED=100^\circ$，求 $\angle BFD$。
      解：（1）过点 $E$ 向右作 $EG\parallel AB$。
      $\because AB\parallel CD$，
      $\therefore EG\parallel CD$（平行于同一条直线的两条直线平行）。
      $\therefore\angle ABE=\angle BEG$，$\angle CDE=\angle DEG$（两直线平行，内错角相等）。
      $\because\angle BEG+\angle DEG+\angle BED=360^\circ$，
      $\therefore\angle ABE+\angle CDE+\angle BED=360^\circ$。
      （2）由（1），$\angle ABE+\angle CDE=260^\circ$。
      $\because BF$，$DF$ 是角平分线，
      $\therefore\angle ABF+\angle CDF=\frac{1}{2}\times260^\circ=130^\circ$。
      过点 $F$ 向右作 $FH\parallel AB$，同理 $FH\parallel CD$。
      $\therefore\angle BFH=\angle ABF$，$\angle DFH=\angle CDF$。
      $\therefore\angle BFD=\angle BFH+\angle DFH=130^\circ$。
    examFigure:
      about: AB 平行于 CD，折线 BED 向外凸，两条角平分线交于 F，辅助线 EG、FH 都平行于 AB
      points: { A: [0.5, 3], B: [4, 3], C: [0.5, 0], D: [3.8, 0], E: 'meet(B, polar(B, 1, -40), D, polar(D, 1, 60))', F: 'meet(B, polar(B, 1, 250), D, polar(D, 1, 120))', G: 'polar(E, 1.4, 0)', H: 'polar(F, 2.6, 0)' }
      draw: [segment A B E D C, segment B F D accent, segment E G dashed, segment F H dashed]
    formulas: [inward-bend-angles]
  - id: definitions-and-propositions
    section: '7.3'
    title: 定义与命题
    english: Definitions and propositions
    aliases: [题设, 结论, 如果那么, 条件和结论]
    definition: 对一个数学对象作出的清晰、明确的描述，叫作它的定义。可以判断为正确或错误的陈述语句，叫作命题。
    keyPoints:
      - 定义既能用来判断一个对象是不是它，又给出了它的性质，如“和为 $90^\circ$ 的两个角互余”。
      - 命题由题设和结论组成：题设是已知事项，结论是由已知事项推出的事项。
      - 把命题改写成“如果……那么……”，“如果”后面是题设，“那么”后面是结论；改写时要补全省略的词语。
      - 疑问句和“连接两点”这样的作图语句没有作出判断，不是命题；判断错了的陈述句仍是命题。
    example: |-
      指出命题“同角的补角相等”的题设和结论。
      改写为：如果两个角是同一个角的补角，那么这两个角相等。
      题设是“两个角是同一个角的补角”，结论是“这两个角相等”。
  - id: true-and-false-propositions
    section: '7.3'
    title: 真命题、假命题与反例
    english: True and false propositions, and counterexamples
    aliases: [举反例, 判断命题真假]
    definition: 题设成立时结论一定成立的命题是真命题；题设成立时不能保证结论成立的命题是假命题。符合题设而不满足结论的例子叫作反例。
    keyPoints:
      - 说明一个命题是假命题，举出一个反例就够了。
      - 找反例可以先试特殊情形，如 $0$、负数、直角、三点共线。
      - 正确的例子再多，也不能代替推理来说明一个一般性的命题是真命题。
      - 不符合题设的例子不是反例，即使它也不满足结论。
    example: |-
      判断命题“如果 $a^2>b^2$，那么 $a>b$”的真假。
      取 $a=-3$，$b=1$，则 $(-3)^2>1^2$，符合题设。
      但 $-3<1$，不满足结论，所以它是假命题。
  - id: theorems-and-proofs
    section: '7.3'
    title: 定理与证明
    english: Theorems and proofs
    aliases: [基本事实, 公理, 推理, 因为所以, 等量代换]
    definition: 经过推理证实的真命题叫作定理，它可以作为继续推理的依据。判断一个命题正确的推理过程叫作证明。
    keyPoints:
      - 基本事实是公认正确、作为推理起点的命题，如“两点确定一条直线”；定理则需要证明，如“对顶角相等”。
      - 证明的每一步都要有依据，依据可以是已知条件、定义、基本事实或学过的定理。
      - 证明文字命题时，先画图，再写出“已知”“求证”，最后写证明；“∵”读作因为，“∴”读作所以。
      - 测量和观察只能帮助猜想，不能作为依据；也不能把要证的结论当作条件。
    example: |-
      如图，$a\parallel b$，$c\perp a$。求证：$c\perp b$。
      证明：$\because c\perp a$（已知），
      $\therefore\angle1=90^\circ$（垂直的定义）。
      $\because a\parallel b$（已知），
      $\therefore\angle2=\angle1$（两直线平行，同位角相等）。
      $\therefore\angle2=90^\circ$（等量代换）。
      $\therefore c\perp b$（垂直的定义）。
    exampleFigure:
      about: 平行线 a、b 被直线 c 所截，角 1 与角 2 是同位角
      points: { _P: [0, 2], _Q: [0, 0], _A: [3, 2], _B: [3, 0], _C: [0, 3.3] }
      draw: ['segment (-2,2) _A', 'segment (-2,0) _B', 'segment (0,-0.8) _C', angle _A _P _C "1", angle _B _Q _P "2", 'label (3.3,2) "a"', 'label (3.3,0) "b"', 'label (0,3.6) "c"']
  - id: translation-of-figures
    section: '7.4'
    title: 平移及其性质
    english: Translation and its properties
    aliases: [图形的平移, 平移的距离, 平移的方向, 对应点]
    definition: 在平面内，把一个图形按某一方向移动一定的距离，这样的图形运动叫作平移。原图形上的点与它移动后得到的点是对应点。
    figure: &translated
      about: 三角形 ABC 平移得到三角形 DEF，对应点的连线 AD、BE、CF 平行且相等
      points: { A: [0.8, 2.4], B: [0, 0], C: 'polar(B, 3, -9)', D: [5.6, 3.8], E: 'shift(B, A, D)', F: 'shift(C, A, D)' }
      draw: [polygon A B C, polygon D E F accent, segment A D dashed, segment B E dashed, segment C F dashed]
    keyPoints:
      - 平移由方向和距离决定，方向不限于水平或竖直。
      - 平移只改变位置，不改变形状和大小，所以对应线段相等，对应角相等。
      - 连接各组对应点的线段平行（或在同一条直线上）且相等，它们的长度就是平移的距离。
      - 平移的距离要在对应点之间量，不是两个图形之间空隙的宽度。
    example: |-
      如图，三角形 $ABC$ 平移得到三角形 $DEF$。若 $AD=5$，$BC=3$，求 $CF$ 和 $EF$。
      $CF$ 和 $AD$ 都是对应点的连线，所以 $CF=5$。
      $EF$ 和 $BC$ 是对应线段，所以 $EF=3$。
    exampleFigure: *translated
    examExample: |-
      如图，在三角形 $ABC$ 中，$\angle B=90^\circ$，$AB=9$。把它沿 $BC$ 方向平移 $4$ 个单位得到三角形 $DEF$，$DE$ 交 $AC$ 于点 $H$，$DH=3$。阴影部分的面积是（　　）
      A．$24$
      B．$27$
      C．$30$
      D．$36$
      解：由平移的性质，$DE=AB=9$，$BE=4$，$AB\parallel DE$。
      $\therefore HE=DE-DH=6$。
      平移前后的两个三角形面积相等，同时减去三角形 $HEC$，剩下的面积也相等。
      $\therefore$ 阴影部分的面积等于直角梯形 $ABEH$ 的面积，
      为 $\frac{1}{2}\times(6+9)\times4=30$，选 C。
    examFigure:
      about: 直角三角形 ABC 向右平移得到三角形 DEF，DE 交 AC 于 H，四边形 DHCF 涂有阴影
      points: { B: [0, 0], A: [0, 9], C: [12, 0], E: [4, 0], D: 'shift(A, B, E)', F: 'shift(C, B, E)', H: 'meet(A, C, D, E)' }
      draw: [polygon D H C F shaded, polygon A B C, polygon D E F, right A B C]
    formulas: [translation-connecting-segments]
  - id: drawing-and-using-translations
    section: '7.4'
    title: 平移作图与应用
    english: Drawing and using translations
    aliases: [平移法求面积, 小路问题, 地毯问题]
    definition: 画平移后的图形，只需把原图形的关键点按同一方向移动同样的距离，再按原来的顺序连接所得的对应点。
    keyPoints:
      - 已知一组对应点，就知道了平移的方向和距离；多边形的关键点是它的顶点。
      - 在方格纸上，可以把平移分成左右、上下两步，每个顶点都数同样的格数。
      - 把台阶的各段平移到一起，可以求总长；把被小路隔开的几块地平移到一起，可以求总面积。
      - 横、竖两条小路有重叠部分，直接减去两条路的面积会多减一次。
    example: |-
      如图，长 $20\,\text{m}$、宽 $12\,\text{m}$ 的长方形草地上，有一横一竖两条与边平行、宽 $2\,\text{m}$ 的小路，求草地剩下的面积。
      把四块草地平移到一起，拼成长 $18\,\text{m}$、宽 $10\,\text{m}$ 的长方形。
      面积是 $18\times10=180$（平方米）。
    exampleFigure:
      about: 长 20、宽 12 的长方形被横竖两条小路分成四块
      points: { _A: [0, 0], _B: [20, 0], _C: [20, 12], _D: [0, 12] }
      draw:
        - polygon _A (7,0) (7,4) (0,4) shaded
        - polygon (9,0) _B (20,4) (9,4) shaded
        - polygon (0,6) (7,6) (7,12) _D shaded
        - polygon (9,6) (20,6) _C (9,12) shaded
        - polygon _A _B _C _D
        - length _A _B "20"
        - length _B _C "12"
formulas:
  - id: linear-pair-sum
    category: geometry
    name: 邻补角互补
    english: Angles in a linear pair are supplementary
    statement: 互为邻补角的两个角的和是 $180^\circ$。
    latex: \angle1+\angle2=180^\circ
    conditions: 两个角有一条公共边，另一边互为反向延长线。
    variables: { '\angle1,\angle2': 一对邻补角 }
    figure: *crossing
    check:
      let: &random-crossing { B O C: triangle(), A: 'along(B, O, 2)', D: 'along(C, O, 2)' }
      means: { \angle1: 'angle(B, O, C)', \angle2: 'angle(C, O, A)' }
  - id: vertical-angles-equal
    category: geometry
    name: 对顶角相等
    english: Vertical angles are equal
    statement: 两条直线相交，所成的对顶角相等。
    latex: \angle1=\angle3,\quad\angle2=\angle4
    conditions: 四个角由直线 $AB$，$CD$ 相交而成。
    variables: { '\angle1,\angle3': 一对对顶角, '\angle2,\angle4': 另一对对顶角 }
    figure: *crossing
    check:
      let: *random-crossing
      means: { \angle1: 'angle(B, O, C)', \angle2: 'angle(C, O, A)', \angle3: 'angle(A, O, D)', \angle4: 'angle(D, O, B)' }
  - id: perpendicular-is-shortest
    category: geometry
    name: 垂线段最短
    english: The perpendicular is the shortest segment
    statement: 连接直线外一点与直线上各点的所有线段中，垂线段最短。
    latex: PO\perp AO\Rightarrow PO<PA
    conditions: 点 $P$ 在直线 $l$ 外，点 $O$，$A$ 是 $l$ 上不同的两点。
    variables: { PO: 垂线段，它的长是点 $P$ 到直线 $l$ 的距离, A: 直线上垂足以外的任意一点 }
    figure: *shortest
    check:
      let: { P A B: triangle(), O: 'foot(P, A, B)' }
      where: dist(A, O) > 0.1
  - id: parallel-transitivity
    category: geometry
    name: 平行于同一条直线的两条直线平行
    english: Lines parallel to the same line
    aliases: [平行公理的推论, 平行的传递性]
    statement: 如果两条直线都与第三条直线平行，那么这两条直线也互相平行。
    latex: \begin{gathered}AB\parallel EF,\quad CD\parallel EF\\\Rightarrow AB\parallel CD\end{gathered}
    conditions: $AB$，$CD$，$EF$ 是三条不同的直线。
    variables: { 'AB,CD': 要判断的两条直线, EF: 与它们都平行的第三条直线 }
    figure:
      about: 三条互相平行的直线 AB、CD、EF
      points: { A: [0, 2.2], B: [5, 2.2], C: [0, 1.2], D: [5, 1.2], E: [0, 0], F: [5, 0] }
      draw: [segment A B, segment C D, segment E F accent]
    check:
      let: { E F A: triangle(), B: 'shift(A, E, F)', C: 'along(E, A, real(1.2, 3))', D: 'shift(C, E, F)' }
  - id: parallel-by-corresponding-angles
    category: geometry
    name: 同位角相等，两直线平行
    english: Equal corresponding angles give parallel lines
    aliases: [平行线的判定]
    statement: 两条直线被第三条直线所截，如果同位角相等，那么这两条直线平行。
    latex: \angle1=\angle2\Rightarrow AB\parallel CD
    conditions: 两个角是直线 $AB$，$CD$ 被同一条直线所截得的同位角。
    variables: &corresponding { '\angle1,\angle2': 一对同位角, 'AB,CD': 被截的两条直线 }
    figure: *transversal
    check:
      let: &lines-from-angles { t: 'real(10, 170)', Q: '[0, 0]', P: 'polar(Q, 3, real(0, 360))', E: 'along(Q, P, 2)', D: 'rotate(P, Q, -t)', C: 'along(D, Q, 2)', B: 'rotate(E, P, -t)', A: 'along(B, P, 2)' }
      means: &corresponding-angles { \angle1: 'angle(B, P, E)', \angle2: 'angle(D, Q, P)' }
  - id: parallel-by-alternate-angles
    category: geometry
    name: 内错角相等，两直线平行
    english: Equal alternate angles give parallel lines
    aliases: [平行线的判定]
    statement: 两条直线被第三条直线所截，如果内错角相等，那么这两条直线平行。
    latex: \angle2=\angle3\Rightarrow AB\parallel CD
    conditions: 两个角是直线 $AB$，$CD$ 被同一条直线所截得的内错角。
    variables: &alternate { '\angle2,\angle3': 一对内错角, 'AB,CD': 被截的两条直线 }
    figure: *transversal
    check:
      let: *lines-from-angles
      means: &alternate-angles { \angle2: 'angle(D, Q, P)', \angle3: 'angle(A, P, Q)' }
  - id: parallel-by-co-interior-angles
    category: geometry
    name: 同旁内角互补，两直线平行
    english: Supplementary co-interior angles give parallel lines
    aliases: [平行线的判定]
    statement: 两条直线被第三条直线所截，如果同旁内角互补，那么这两条直线平行。
    latex: \angle2+\angle4=180^\circ\Rightarrow AB\parallel CD
    conditions: 两个角是直线 $AB$，$CD$ 被同一条直线所截得的同旁内角。
    variables: &co-interior { '\angle2,\angle4': 一对同旁内角, 'AB,CD': 被截的两条直线 }
    figure: *transversal
    check:
      let: *lines-from-angles
      means: &co-interior-angles { \angle2: 'angle(D, Q, P)', \angle4: 'angle(B, P, Q)' }
  - id: parallel-by-common-perpendicular
    category: geometry
    name: 垂直于同一条直线的两条直线平行
    english: Lines perpendicular to the same line
    statement: 在同一平面内，如果两条直线都垂直于同一条直线，那么这两条直线平行。
    latex: \begin{gathered}AB\perp BD,\quad CD\perp BD\\\Rightarrow AB\parallel CD\end{gathered}
    conditions: 三条直线在同一平面内，且 $AB$，$CD$ 不重合。
    variables: { 'B,D': 两个垂足 }
    figure:
      about: AB 和 CD 都垂直于直线 BD
      points: { A: [0, 2.4], B: [0, 0], C: [3, 2.4], D: [3, 0] }
      draw: [line B D, segment A B, segment C D, right A B D, right C D B]
    check:
      let: { B D P: triangle(), A: 'rotate(D, B, 90)', C: 'along(D, rotate(B, D, -90), real(0.3, 2))' }
  - id: corresponding-angles-equal
    category: geometry
    name: 两直线平行，同位角相等
    english: Corresponding angles of parallel lines
    aliases: [平行线的性质]
    statement: 两条平行直线被第三条直线所截，同位角相等。
    latex: AB\parallel CD\Rightarrow\angle1=\angle2
    conditions: 被截的两条直线平行；不平行时同位角不相等。
    variables: *corresponding
    figure: *transversal
    check:
      let: &parallel-lines { P Q D: triangle(), B: 'shift(P, Q, D)', A: 'shift(P, D, Q)', C: 'along(D, Q, 2)', E: 'along(Q, P, 2)' }
      means: *corresponding-angles
  - id: alternate-angles-equal
    category: geometry
    name: 两直线平行，内错角相等
    english: Alternate angles of parallel lines
    aliases: [平行线的性质]
    statement: 两条平行直线被第三条直线所截，内错角相等。
    latex: AB\parallel CD\Rightarrow\angle2=\angle3
    conditions: 被截的两条直线平行；不平行时内错角不相等。
    variables: *alternate
    figure: *transversal
    check: { let: *parallel-lines, means: *alternate-angles }
  - id: co-interior-angles-supplementary
    category: geometry
    name: 两直线平行，同旁内角互补
    english: Co-interior angles of parallel lines
    aliases: [平行线的性质]
    statement: 两条平行直线被第三条直线所截，同旁内角互补。
    latex: AB\parallel CD\Rightarrow\angle2+\angle4=180^\circ
    conditions: 被截的两条直线平行。只有截线与它们垂直时，同旁内角才相等。
    variables: *co-interior
    figure: *transversal
    check: { let: *parallel-lines, means: *co-interior-angles }
  - id: inward-bend-angles
    category: geometry
    name: 平行线间内凹拐角的关系
    english: Angle at an inward bend between parallels
    aliases: [猪蹄模型, M型]
    statement: 两条平行线之间向内凹的拐角，等于折线与两条平行线所成的两个角的和。
    latex: \angle BED=\angle ABE+\angle CDE
    conditions: $AB\parallel CD$，点 $E$ 在两条平行线之间，且与点 $A$，$C$ 在直线 $BD$ 的同侧。
    variables: { E: 折线的拐点 }
    figure:
      about: AB 平行于 CD，折线 BED 向内凹
      points: { A: [0, 3], B: [5, 3], C: [0, 0], D: [4.6, 0], E: [2.6, 1.6] }
      draw: [segment A B E D C, angle A B E, angle E D C, angle D E B accent]
    check:
      let: { B D C: triangle(), A: 'shift(B, D, C)', E: 'along(along(B, D, real(0.1, 0.9)), mid(A, C), real(0.05, 1))' }
  - id: translation-connecting-segments
    category: geometry
    name: 平移的性质
    english: Property of a translation
    statement: 平移前后，连接各组对应点的线段平行（或在同一条直线上）且相等。
    latex: \begin{gathered}AD\parallel BE\parallel CF\\AD=BE=CF\end{gathered}
    conditions: 三角形 $DEF$ 由三角形 $ABC$ 平移得到。沿某一边的方向平移时，有两条连线在同一条直线上。
    variables: { 'D,E,F': 依次是点 $A$，$B$，$C$ 的对应点, AD: 它的长是平移的距离 }
    figure: *translated
    check:
      let: { A B C: triangle(), D: 'polar(A, real(1, 9), real(0, 360))', E: 'shift(B, A, D)', F: 'shift(C, A, D)' }
