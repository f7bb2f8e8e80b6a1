id: congruent-triangles
number: 14
grade: 8
term: 1
title: 全等三角形
english: Congruent triangles
sections:
  '14.1': 全等三角形及其性质
  '14.2': 三角形全等的判定
  '14.3': 角的平分线
  专题: 方法与模型
points:
  - id: congruent-figures
    section: '14.1'
    title: 全等形与全等三角形
    english: Congruent figures and triangles
    aliases: [≌, 全等, 对应顶点, 对应边, 对应角]
    definition: 能够完全重合的两个图形叫作全等形，能够完全重合的两个三角形叫作全等三角形。重合的顶点、边、角分别叫作对应顶点、对应边、对应角。
    figure: &congruent-pair
      about: 全等的三角形 ABC 和 DEF，A 与 D、B 与 E、C 与 F 对应
      points: &pair { A: [1, 2.6], B: [0, 0], C: [3.6, 0], D: [6, 2.6], E: [5, 0], F: [8.6, 0] }
      draw: [polygon A B C, polygon D E F]
    keyPoints:
      - 全等形的形状和大小都相同。一个图形平移、翻折、旋转后，与原来的图形全等。
      - 符号“≌”读作“全等于”。记作 $\triangle ABC\cong\triangle DEF$ 时，对应顶点的字母写在对应的位置上。
      - 对应角所对的边是对应边；最长边与最长边对应，最大角与最大角对应。
      - 周长相等或面积相等的两个三角形不一定全等。
    example: |-
      已知 $\triangle ABC\cong\triangle DEF$，写出 $AC$ 的对应边和 $\angle B$ 的对应角。
      按字母的位置，$A$，$B$，$C$ 依次对应 $D$，$E$，$F$。
      $AC$ 的对应边是 $DF$，$\angle B$ 的对应角是 $\angle E$。
  - id: properties-of-congruent-triangles
    section: '14.1'
    title: 全等三角形的性质
    english: Properties of congruent triangles
    aliases: [对应边相等, 对应角相等, 全等三角形性质]
    definition: 全等三角形的对应边相等，对应角相等。
    figure: *congruent-pair
    keyPoints:
      - 全等三角形能完全重合，所以周长、面积以及对应的高、中线、角平分线也分别相等。
      - 要证两条线段或两个角相等，可以证它们所在的两个三角形全等。
      - 对应边有重叠部分时，同时减去重叠部分，还能得到新的相等线段。
      - 相等的是对应的边和角。题目只用文字说“全等”而没有指明对应关系时，要分情况讨论。
    example: |-
      $\triangle ABC\cong\triangle DEF$，$\angle A=66^\circ$，$\angle E=69^\circ$，求 $\angle F$。
      由对应角相等，$\angle D=\angle A=66^\circ$。
      $\angle F=180^\circ-66^\circ-69^\circ=45^\circ$。
    formulas: [congruent-corresponding-parts]
  - id: congruence-by-sas
    section: '14.2'
    title: 三角形全等的判定：边角边
    english: Congruence by SAS
    aliases: [SAS, 两边夹角, 边边角, SSA, 全等三角形的判定, 全等三角形判定]
    definition: 基本事实：两边和它们的夹角分别相等的两个三角形全等，简写成“边角边”或“SAS”。
    figure: &sas
      about: 三角形 ABC 和 DEF，AB 等于 DE，角 B 等于角 E，BC 等于 EF
      points: *pair
      draw: [polygon A B C, polygon D E F, ticks A B 1, ticks D E 1, ticks B C 2, ticks E F 2, angle C B A accent, angle F E D accent]
    keyPoints:
      - 夹角和两边确定后，第三边的两个端点就确定了，三角形也随之确定。
      - 书写时先指明在哪两个三角形中，再按“边、角、边”的顺序列出条件。
      - 对顶角、公共角常常就是所需的夹角；等角加上同一个角也能得到夹角相等。
      - 角必须是两边的夹角。两边和其中一边的对角分别相等（SSA），两个三角形不一定全等。
    example: |-
      如图，$AC$，$BD$ 相交于点 $O$，$OA=OC$，$OB=OD$。求证：$AB=CD$。
      证明：$\because AC$，$BD$ 相交于点 $O$，
      $\therefore\angle AOB=\angle COD$（对顶角相等）。
      在 $\triangle AOB$ 和 $\triangle COD$ 中，
      $\begin{cases}OA=OC\\\angle AOB=\angle COD\\OB=OD\end{cases}$
      $\therefore\triangle AOB\cong\triangle COD$（SAS）。
      $\therefore AB=CD$（全等三角形的对应边相等）。
    exampleFigure:
      about: 线段 AC、BD 相交于点 O，并且都被 O 平分
      points: { O: [0, 0], A: [-2, 1.5], B: [-3, -1.3], C: [2, -1.5], D: [3, 1.3] }
      draw: [polygon A B D C, ticks O A 1, ticks O C 1, ticks O B 2, ticks O D 2]
    examExample: |-
      如图，点 $D$ 在 $BC$ 上，$AB=AD$，$AC=AE$，$\angle BAD=\angle CAE$。
      （1）求证：$BC=DE$；
      （2）若 $\angle BAD=40^\circ$，求 $\angle CDE$。
      解：（1）$\because\angle BAD=\angle CAE$，
      $\therefore\angle BAD+\angle DAC=\angle CAE+\angle DAC$，
      即 $\angle BAC=\angle DAE$。
      在 $\triangle ABC$ 和 $\triangle ADE$ 中，
      $\begin{cases}AB=AD\\\angle BAC=\angle DAE\\AC=AE\end{cases}$
      $\therefore\triangle ABC\cong\triangle ADE$（SAS）。
      $\therefore BC=DE$。
      （2）由（1），$\angle ADE=\angle B$。
      $\because\angle ADC$ 是 $\triangle ABD$ 的外角，
      $\therefore\angle ADE+\angle CDE=\angle B+\angle BAD$。
      $\therefore\angle CDE=\angle BAD=40^\circ$。
    examFigure:
      about: 三角形 ABC 与三角形 ADE 有公共顶点 A，点 D 在 BC 上
      points: { B: [0, 0], C: [6, 0], A: 'polar(B, 4, 70)', D: 'rotate(B, A, 40)', E: 'rotate(C, A, 40)' }
      draw: [polygon A B C, polygon A D E accent]
    formulas: [sas-criterion]
  - id: congruence-by-asa
    section: '14.2'
    title: 三角形全等的判定：角边角
    english: Congruence by ASA
    aliases: [ASA, 两角夹边, 带哪块玻璃, 全等三角形的判定, 全等三角形判定]
    definition: 基本事实：两角和它们的夹边分别相等的两个三角形全等，简写成“角边角”或“ASA”。
    figure: &asa
      about: 三角形 ABC 和 DEF，角 B 等于角 E，BC 等于 EF，角 C 等于角 F
      points: *pair
      draw: [polygon A B C, polygon D E F, ticks B C 1, ticks E F 1, angle C B A accent, angle F E D accent, angle A C B 2, angle D F E 2]
    keyPoints:
      - 夹边是连接两个角的顶点的那条边。从它的两端按给定的角画射线，交点只有一个。
      - 三角形玻璃打碎后，只要有一块保留了两个角和它们的夹边，就能配出同样的一块。
      - 相等的角常来自平行线、角的平分线、公共角和对顶角。
      - 三个角分别相等只能保证形状相同，判定全等至少要有一组边相等。
    example: |-
      如图，$AB\parallel CD$，$AD\parallel BC$。求证：$AB=CD$。
      证明：连接 $AC$。
      $\because AB\parallel CD$，$AD\parallel BC$，
      $\therefore\angle BAC=\angle DCA$，$\angle BCA=\angle DAC$（两直线平行，内错角相等）。
      在 $\triangle ABC$ 和 $\triangle CDA$ 中，
      $\begin{cases}\angle BAC=\angle DCA\\AC=CA\\\angle BCA=\angle DAC\end{cases}$
      $\therefore\triangle ABC\cong\triangle CDA$（ASA）。
      $\therefore AB=CD$（全等三角形的对应边相等）。
    exampleFigure:
      about: 四边形 ABCD 的两组对边分别平行，连接 AC
      points: { A: [1.2, 2.5], B: [0, 0], C: [4.5, 0], D: [5.7, 2.5] }
      draw: [polygon A B C D, segment A C dashed]
    examExample: |-
      如图，锐角 $\triangle ABC$ 的高 $AD$，$BE$ 相交于点 $H$，$BD=AD$。
      （1）求证：$\triangle BDH\cong\triangle ADC$；
      （2）若 $BC=10$，$AH=2$，求 $\triangle ABC$ 的面积。
      解：（1）$\because AD\perp BC$，$BE\perp AC$，
      $\therefore\angle BDH=\angle ADC=90^\circ$，
      $\angle DBH+\angle C=90^\circ$，$\angle DAC+\angle C=90^\circ$。
      $\therefore\angle DBH=\angle DAC$（同角的余角相等）。
      在 $\triangle BDH$ 和 $\triangle ADC$ 中，
      $\begin{cases}\angle DBH=\angle DAC\\BD=AD\\\angle BDH=\angle ADC\end{cases}$
      $\therefore\triangle BDH\cong\triangle ADC$（ASA）。
      （2）由（1），$DH=DC$。
      设 $BD=AD=x$，则 $DH=DC=10-x$。
      由 $AH=AD-DH$，得 $x-(10-x)=2$。
      解得 $x=6$。
      $\therefore S_{\triangle ABC}=\frac{1}{2}\times10\times6=30$。
    examFigure:
      about: 三角形 ABC 的高 AD、BE 相交于 H
      points: { B: [0, 0], C: [10, 0], A: [6, 6], D: 'foot(A, B, C)', E: 'foot(B, A, C)', H: 'meet(A, D, B, E)' }
      draw: [polygon A B C, segment A D, segment B E, right A D C, right B E C]
    formulas: [asa-criterion]
  - id: congruence-by-aas
    section: '14.2'
    title: 三角形全等的判定：角角边
    english: Congruence by AAS
    aliases: [AAS, 两角一对边, 一线三垂直, K字型全等, 全等三角形的判定, 全等三角形判定]
    definition: 两角分别相等且其中一组等角的对边相等的两个三角形全等，简写成“角角边”或“AAS”。
    figure: &aas
      about: 三角形 ABC 和 DEF，角 B 等于角 E，角 C 等于角 F，AB 等于 DE
      points: *pair
      draw: [polygon A B C, polygon D E F, ticks A B 1, ticks D E 1, angle C B A accent, angle F E D accent, angle A C B 2, angle D F E 2]
    keyPoints:
      - |-
        它可以由“角边角”推出。图中 $\angle B=\angle E$，$\angle C=\angle F$，$AB=DE$。
        $\because$ 三角形的内角和是 $180^\circ$，$\therefore\angle A=\angle D$。
        在 $\triangle ABC$ 和 $\triangle DEF$ 中，
        $\begin{cases}\angle A=\angle D\\AB=DE\\\angle B=\angle E\end{cases}$
        $\therefore\triangle ABC\cong\triangle DEF$（ASA）。
      - 已知两组角相等时，再找任意一组对应边：是夹边就用 ASA，是对边就用 AAS。
      - 图中有多个直角时，常用同角的余角相等得到第二组角。
      - 相等的边必须对应。它在一个三角形中是夹边、在另一个中是对边时，不能判定全等。
    example: |-
      如图，点 $C$ 在 $DE$ 上，$\angle D=\angle E=\angle ACB=90^\circ$，$AC=CB$。求证：$AD=CE$。
      证明：$\because\angle D=90^\circ$，$\angle ACB=90^\circ$，
      $\therefore\angle DAC+\angle ACD=90^\circ$，$\angle ECB+\angle ACD=90^\circ$。
      $\therefore\angle DAC=\angle ECB$（同角的余角相等）。
      在 $\triangle ADC$ 和 $\triangle CEB$ 中，
      $\begin{cases}\angle D=\angle E\\\angle DAC=\angle ECB\\AC=CB\end{cases}$
      $\therefore\triangle ADC\cong\triangle CEB$（AAS）。
      $\therefore AD=CE$（全等三角形的对应边相等）。
    exampleFigure:
      about: 点 C 在 DE 上，AD、BE 都垂直于 DE，AC 与 CB 垂直且相等
      points: { D: [0, 0], C: [2, 0], E: [5.2, 0], A: [0, 3.2], B: [5.2, 2] }
      draw: [segment A D E B C A, right A D C, right C E B, right A C B, ticks A C 1, ticks C B 1]
    examExample: |-
      如图，$AD$ 是 $\triangle ABC$ 的中线，$CF\perp AD$ 于点 $F$，$BE\perp AD$，交 $AD$ 的延长线于点 $E$。
      （1）求证：$BE=CF$；
      （2）若 $AE=9$，$AF=5$，$CF=3$，求 $\triangle ABC$ 的面积。
      解：（1）$\because AD$ 是中线，$\therefore BD=CD$。
      $\because BE\perp AD$，$CF\perp AD$，
      $\therefore\angle BED=\angle CFD=90^\circ$。
      又 $\angle BDE=\angle CDF$（对顶角相等）。
      在 $\triangle BDE$ 和 $\triangle CDF$ 中，
      $\begin{cases}\angle BED=\angle CFD\\\angle BDE=\angle CDF\\BD=CD\end{cases}$
      $\therefore\triangle BDE\cong\triangle CDF$（AAS）。
      $\therefore BE=CF$。
      （2）由（1），$DE=DF=\frac{1}{2}(AE-AF)=2$。
      $\therefore AD=AF+DF=7$。
      $\therefore S_{\triangle ACD}=\frac{1}{2}\times7\times3=10.5$。
      $\because$ 中线平分三角形的面积，
      $\therefore S_{\triangle ABC}=2S_{\triangle ACD}=21$。
    examFigure:
      about: AD 是三角形 ABC 的中线，BE、CF 都垂直于直线 AD
      points: { D: [0, 0], B: '[-sqrt(13), 0]', C: '[sqrt(13), 0]', A: 'polar(D, 7, atan(1.5))', E: 'foot(B, A, D)', F: 'foot(C, A, D)' }
      draw: [polygon A B C, segment A E, segment B E accent, segment C F accent, right B E A, right C F A]
    formulas: [aas-criterion]
  - id: congruence-by-sss
    section: '14.2'
    title: 三角形全等的判定：边边边
    english: Congruence by SSS
    aliases: [SSS, 三边对应相等, 筝形, 全等三角形的判定, 全等三角形判定]
    definition: 基本事实：三边分别相等的两个三角形全等，简写成“边边边”或“SSS”。
    figure: &sss
      about: 三角形 ABC 和 DEF 的三边分别相等
      points: *pair
      draw: [polygon A B C, polygon D E F, ticks A B 1, ticks D E 1, ticks B C 2, ticks E F 2, ticks A C 3, ticks D F 3]
    keyPoints:
      - 三边确定，三角形的形状和大小就确定，这正是三角形具有稳定性的原因。
      - 第三组边常常是公共边，或者由中点、等线段加减同一条线段得到。
      - 已知两组边相等而要证角相等时，可以试着连一条公共边。
      - 列出的条件必须是三角形完整的边，不能用边上的一段代替。
    example: |-
      如图，$AB=AD$，$CB=CD$。求证：$\angle B=\angle D$。
      证明：连接 $AC$。
      在 $\triangle ABC$ 和 $\triangle ADC$ 中，
      $\begin{cases}AB=AD\\CB=CD\\AC=AC\end{cases}$
      $\therefore\triangle ABC\cong\triangle ADC$（SSS）。
      $\therefore\angle B=\angle D$（全等三角形的对应角相等）。
    exampleFigure:
      about: 四边形 ABCD，AB 等于 AD，CB 等于 CD，连接 AC
      points: { A: [0, 0], B: [1.8, -1.6], C: [6, 0], D: [1.8, 1.6] }
      draw: [polygon A B C D, segment A C dashed, ticks A B 1, ticks A D 1, ticks C B 2, ticks C D 2]
    examExample: |-
      如图，点 $A$，$E$，$F$，$C$ 依次在同一条直线上，$AB=CD$，$BF=DE$，$AE=CF$。
      （1）求证：$AB\parallel CD$；
      （2）求证：$BE=DF$。
      证明：（1）$\because AE=CF$，
      $\therefore AE+EF=CF+EF$，即 $AF=CE$。
      在 $\triangle ABF$ 和 $\triangle CDE$ 中，
      $\begin{cases}AB=CD\\BF=DE\\AF=CE\end{cases}$
      $\therefore\triangle ABF\cong\triangle CDE$（SSS）。
      $\therefore\angle A=\angle C$。
      $\therefore AB\parallel CD$（内错角相等，两直线平行）。
      （2）在 $\triangle ABE$ 和 $\triangle CDF$ 中，
      $\begin{cases}AB=CD\\\angle A=\angle C\\AE=CF\end{cases}$
      $\therefore\triangle ABE\cong\triangle CDF$（SAS）。
      $\therefore BE=DF$。
    examFigure:
      about: A、E、F、C 在一条直线上，B、D 在它的两侧，连接 AB、BE、BF、CD、DE、DF
      points: { A: [0, 0], E: [2.4, 0], F: [5.6, 0], C: [8, 0], B: [1.4, 2.4], D: [6.6, -2.4] }
      draw: [segment A C, segment A B F, segment C D E, segment B E accent, segment D F accent]
    formulas: [sss-criterion]
  - id: constructing-an-equal-angle
    section: '14.2'
    title: 尺规作图：作等角与平行线
    english: Copying an angle and constructing a parallel
    aliases: [作一个角等于已知角, 过直线外一点作平行线, 尺规作角]
    definition: 用圆规在已知角上截出一个三角形，再在新的位置作出三边与它分别相等的三角形，就得到一个等于已知角的角。
    figure: &constructing-an-equal-angle
      about: 用尺规作角 C′O′D′ 等于已知角 COD，保留了作图的弧
      points:
        O: [0, 0]
        C: [2.4, 0]
        D: polar(O, 2.4, 48)
        Op: [5, 0]
        Cp: [7.4, 0]
        Dp: polar(Op, 2.4, 48)
        _A: polar(O, 2.4, -8)
        _B: polar(O, 2.4, 58)
        _E: polar(Op, 2.4, -8)
        _F: polar(Op, 2.4, 58)
        _G: rotate(Dp, Cp, -14)
        _H: rotate(Dp, Cp, 14)
        _M: polar(O, 3.8, 48)
        _N: polar(Op, 3.8, 48)
      draw: ['segment (3.7,0) O _M', 'segment (8.7,0) Op _N', arc O _A _B accent thin, arc Op _E _F accent thin, arc Cp _G _H accent thin]
    keyPoints:
      - 以已知角的顶点 $O$ 为圆心、任意长为半径画弧，交两边于点 $C$，$D$。
      - 画一条以 $O'$ 为端点的射线，以 $O'$ 为圆心、$OC$ 为半径画弧，交射线于点 $C'$。
      - 以 $C'$ 为圆心、$CD$ 为半径画弧，与上一条弧交于点 $D'$，画射线 $O'D'$，则 $\angle C'O'D'=\angle COD$。
      - 过直线外一点作平行线：先过这点任画一条截线，再在这点作一个与已有的角相等的同位角。
      - 前两条弧的半径必须相同，第三条弧的半径是 $CD$；依据是 SSS，不是 SAS。
    example: |-
      证明上面作出的角等于已知角。
      证明：连接 $CD$，$C'D'$。
      由作法，在 $\triangle C'O'D'$ 和 $\triangle COD$ 中，
      $\begin{cases}O'C'=OC\\O'D'=OD\\C'D'=CD\end{cases}$
      $\therefore\triangle C'O'D'\cong\triangle COD$（SSS）。
      $\therefore\angle C'O'D'=\angle COD$（全等三角形的对应角相等）。
    exampleFigure: *constructing-an-equal-angle
    formulas: [sss-criterion]
  - id: constructing-triangles
    section: '14.2'
    title: 尺规作图：作三角形
    english: Constructing triangles
    aliases: [已知三边作三角形, 已知两边及夹角作三角形, 已知两角及夹边作三角形, 已知斜边和直角边作直角三角形]
    definition: 已知三边、两边及其夹角或两角及其夹边，都可以用“作等线段”和“作等角”两种基本作图作出三角形，并且作出的三角形彼此全等。
    figure:
      about: 以 B、C 为圆心的两条弧相交于点 A，得到三角形 ABC
      points: { B: [0, 0], C: [5, 0], A: 'apex(B, C, 4, 5.4)', _P: 'rotate(A, B, -15)', _Q: 'rotate(A, B, 15)', _R: 'rotate(A, C, -12)', _S: 'rotate(A, C, 12)' }
      draw: [polygon A B C, arc B _P _Q accent thin, arc C _R _S accent thin, length B C "a", length A C "b", length A B "c"]
    keyPoints:
      - 已知三边：作 $BC=a$，分别以 $B$，$C$ 为圆心，$c$，$b$ 为半径画弧，交点就是 $A$。
      - 已知两边及夹角：先作角，再在角的两边上分别截取两条边，连接两个端点。
      - 已知两角及夹边：先作边，再在它的两端、同一侧作两个角，另两边的交点是第三个顶点。
      - 已知一条直角边和斜边：在直角的一边上截取直角边，以截得的点为圆心、斜边为半径画弧，与另一边相交。
      - 所给三边要满足三边关系，所给两角的和要小于 $180^\circ$，否则作不出三角形。
    example: |-
      用长为 $2$，$3$，$6$ 的三条线段按上面的方法作图，会出现什么情况？
      以长为 $6$ 的线段的两端为圆心，分别以 $2$，$3$ 为半径画弧。
      因为 $2+3<6$，两弧没有交点，作不出三角形。
  - id: congruence-by-hl
    section: '14.2'
    title: 直角三角形全等的判定：斜边、直角边
    english: Congruence of right triangles by HL
    aliases: [HL, HL定理, 斜边直角边, 全等三角形的判定, 全等三角形判定]
    definition: 斜边和一条直角边分别相等的两个直角三角形全等，简写成“斜边、直角边”或“HL”。
    figure: &hl
      about: 直角三角形 ABC 和 DEF，斜边 AB 等于 DE，直角边 AC 等于 DF
      points: { A: [3.4, 2.4], B: [0, 0], C: [3.4, 0], D: [8.2, 2.4], E: [4.8, 0], F: [8.2, 0] }
      draw: [polygon A B C, polygon D E F, right A C B, right D F E, ticks A B 1, ticks D E 1, ticks A C 2, ticks D F 2]
    keyPoints:
      - HL 只适用于直角三角形，书写时要先说明直角，并写成“在 $\text{Rt}\triangle ABC$ 和 $\text{Rt}\triangle DEF$ 中”。
      - 两个直角三角形有公共的斜边时，再有一组直角边相等就全等。
      - SAS、ASA、AAS、SSS 对直角三角形同样适用，直角本身就是一组相等的角。
      - 两条直角边分别相等时，依据是 SAS，不是 HL。
    example: |-
      如图，$\angle C=\angle D=90^\circ$，$AC=AD$。求证：$BC=BD$。
      证明：$\because\angle C=\angle D=90^\circ$，
      $\therefore\triangle ABC$ 和 $\triangle ABD$ 都是直角三角形。
      在 $\text{Rt}\triangle ABC$ 和 $\text{Rt}\triangle ABD$ 中，
      $\begin{cases}AB=AB\\AC=AD\end{cases}$
      $\therefore\text{Rt}\triangle ABC\cong\text{Rt}\triangle ABD$（HL）。
      $\therefore BC=BD$（全等三角形的对应边相等）。
    exampleFigure:
      about: 直角三角形 ABC 和 ABD 有公共的斜边 AB，AC 等于 AD
      points: { A: [0, 0], B: [5, 0], C: 'apex(A, B, 4.5, sqrt(4.75))', D: 'reflect(C, A, B)' }
      draw: [polygon A C B D, segment A B, right A C B, right A D B, ticks A C 1, ticks A D 1]
    examExample: |-
      如图，在 $\triangle ABC$ 中，$\angle C=90^\circ$，点 $E$ 在 $AB$ 上，$AE=AC$，过点 $E$ 作 $AB$ 的垂线，交 $BC$ 于点 $D$。
      （1）求证：$DC=DE$；
      （2）若 $AB=17$，$AC=8$，$BC=15$，求 $\triangle BDE$ 的周长。
      解：（1）连接 $AD$。
      $\because DE\perp AB$，$\therefore\angle AED=\angle C=90^\circ$。
      在 $\text{Rt}\triangle ACD$ 和 $\text{Rt}\triangle AED$ 中，
      $\begin{cases}AD=AD\\AC=AE\end{cases}$
      $\therefore\text{Rt}\triangle ACD\cong\text{Rt}\triangle AED$（HL）。
      $\therefore DC=DE$。
      （2）由（1），$BD+DE=BD+DC=BC=15$。
      又 $BE=AB-AE=17-8=9$，
      $\therefore\triangle BDE$ 的周长为 $15+9=24$。
    examFigure:
      about: 直角三角形 ABC 中，E 在斜边 AB 上，DE 垂直于 AB，D 在 BC 上
      points: { C: [0, 0], A: [0, 8], B: [15, 0], E: 'along(A, B, 8/17)', D: 'meet(E, rotate(A, E, 90), B, C)' }
      draw: [polygon A B C, segment D E, segment A D dashed, right A C B, right D E B, ticks A C 1, ticks A E 1]
    formulas: [hl-criterion]
  - id: choosing-a-congruence-test
    section: '14.2'
    title: 全等判定的选择与辅助线
    english: Choosing a test and building congruent triangles
    aliases: [添加条件, 证全等的思路]
    definition: 证明线段或角相等时，先找出它们所在的两个三角形，根据已有的条件选择判定方法；图中没有现成的全等三角形时，添加辅助线构造。
    keyPoints:
      - 已知两边，找夹角或第三边，是直角三角形的还可以考虑 HL；已知两角，找任意一组对应边。
      - 已知一边一角，可以再找一个角；若这条边是角的一边，也可以找角的另一边。
      - 遇到中线，可以把它延长一倍，用 SAS 把一条边移到新的位置（“倍长中线”）。
      - 要证一条线段等于另两条的和，可以在长线段上截取一段，或把短线段延长（“截长补短”）。
      - 添加条件时，要排除凑成 SSA 或三个角的情形。
    example: |-
      $AD$ 是 $\triangle ABC$ 的中线，$AB=5$，$AC=3$，求 $AD$ 的取值范围。
      解：如图，延长 $AD$ 到点 $E$，使 $DE=AD$，连接 $BE$。
      $\because AD$ 是中线，$\therefore DB=DC$。
      在 $\triangle EDB$ 和 $\triangle ADC$ 中，
      $\begin{cases}DE=DA\\\angle EDB=\angle ADC\\DB=DC\end{cases}$
      $\therefore\triangle EDB\cong\triangle ADC$（SAS）。
      $\therefore BE=AC=3$。
      在 $\triangle ABE$ 中，由三边关系，$5-3<2AD<5+3$。
      $\therefore1<AD<4$。
    exampleFigure:
      about: 三角形 ABC 的中线 AD 延长到 E，使 DE 等于 AD，连接 BE
      points: { B: [0, 0], C: [6.4, 0], A: 'apex(B, C, 5, 3)', D: 'mid(B, C)', E: 'along(A, D, 2)' }
      draw: [polygon A B C, segment A D, segment D E B dashed, ticks B D 1, ticks D C 1, length A B "5", length A C "3"]
    examExample: |-
      如图，点 $B$，$F$，$C$，$E$ 依次在同一条直线上，$BF=CE$，$AB\parallel DE$。添加下列一个条件后，仍不能判定 $\triangle ABC\cong\triangle DEF$ 的是（　　）
      A．$AB=DE$
      B．$\angle A=\angle D$
      C．$AC\parallel DF$
      D．$AC=DF$
      解：$\because BF=CE$，$\therefore BC=EF$。
      $\because AB\parallel DE$，$\therefore\angle B=\angle E$。
      添加 $AB=DE$，可以用 SAS 判定。
      添加 $\angle A=\angle D$，可以用 AAS 判定。
      添加 $AC\parallel DF$，得 $\angle ACB=\angle DFE$，可以用 ASA 判定。
      添加 $AC=DF$，相等的角是这组边的对角，不是夹角，不能判定。选 D。
    examFigure:
      about: B、F、C、E 在一条直线上，三角形 ABC 在上方，三角形 DEF 在下方
      points: { B: [0, 0], F: [2.2, 0], C: [4.8, 0], E: [7, 0], A: [3.4, 2.4], D: [3.6, -2.4] }
      draw: [polygon A B C, polygon D E F]
  - id: constructing-an-angle-bisector
    section: '14.3'
    title: 尺规作图：作角的平分线
    english: Constructing an angle bisector
    aliases: [作角平分线, 平分已知角]
    definition: 在角的两边上截取到顶点距离相等的两点，再在角的内部作一个到这两点距离相等的点（不同于顶点），从顶点出发经过它的射线就是角的平分线。
    figure: &constructing-an-angle-bisector
      about: 以 O 为圆心的弧交角的两边于 M、N，以 M、N 为圆心的两条弧交于 C，射线 OC 平分角 AOB
      points:
        O: [0, 0]
        A: [5, 0]
        B: polar(O, 4.6, 60)
        M: [2.2, 0]
        N: polar(O, 2.2, 60)
        C: polar(O, 4, 30)
        _P: rotate(M, O, -8)
        _Q: rotate(N, O, 8)
        _R: rotate(C, M, -14)
        _S: rotate(C, M, 14)
        _T: rotate(C, N, -14)
        _U: rotate(C, N, 14)
      draw: [segment A O B, ray O C, arc O _P _Q accent thin, arc M _R _S accent thin, arc N _T _U accent thin]
    keyPoints:
      - 以顶点 $O$ 为圆心、适当长为半径画弧，交 $OA$ 于点 $M$，交 $OB$ 于点 $N$。
      - 分别以 $M$，$N$ 为圆心，大于 $\frac{1}{2}MN$ 的同样长为半径画弧，两弧在角的内部交于点 $C$，画射线 $OC$。
      - 对平角用这个作法，就得到过直线上一点的垂线。
      - 后两条弧的半径必须相等；半径小于 $\frac{1}{2}MN$ 时，两弧没有交点。
    example: |-
      证明上面作出的射线 $OC$ 平分 $\angle AOB$。
      证明：连接 $MC$，$NC$。
      由作法，在 $\triangle OMC$ 和 $\triangle ONC$ 中，
      $\begin{cases}OM=ON\\MC=NC\\OC=OC\end{cases}$
      $\therefore\triangle OMC\cong\triangle ONC$（SSS）。
      $\therefore\angle MOC=\angle NOC$，即 $OC$ 平分 $\angle AOB$。
    exampleFigure: *constructing-an-angle-bisector
    formulas: [sss-criterion]
  - id: angle-bisector-property
    section: '14.3'
    title: 角的平分线的性质
    english: Property of an angle bisector
    aliases: [角平分线的性质, 角平分线定理, 向两边作垂线, 角平分线性质]
    definition: 角的平分线上的点到角的两边的距离相等。
    figure: &bisector
      about: 点 P 在角 AOB 的平分线上，PD 垂直于 OA，PE 垂直于 OB
      points: { O: [0, 0], A: [5.4, 0], B: 'polar(O, 5.2, 56)', P: 'polar(O, 4.2, 28)', D: 'foot(P, O, A)', E: 'foot(P, O, B)' }
      draw: [segment A O B, ray O P, segment D P E accent, right P D O, right P E O]
      facts: [PD=PE]
    keyPoints:
      - |-
        定理的证明：$\because OP$ 平分 $\angle AOB$，$PD\perp OA$，$PE\perp OB$，
        $\therefore$ 在 $\triangle OPD$ 和 $\triangle OPE$ 中，
        $\begin{cases}\angle PDO=\angle PEO\\\angle POD=\angle POE\\OP=OP\end{cases}$
        $\therefore\triangle OPD\cong\triangle OPE$（AAS），$\therefore PD=PE$。
        以后可以直接使用这个结论，不必再证全等。
      - 使用时要写全三个条件：平分、$PD\perp OA$、$PE\perp OB$。
      - 已知角的平分线，常从线上的点向两边作垂线，把一条高换成另一条高来求面积。
      - 距离指垂线段的长。从点 $P$ 随意连到两边的线段不一定相等。
    example: |-
      如图，$\angle C=90^\circ$，$AD$ 平分 $\angle BAC$，$CD=3$，$AB=10$，求 $\triangle ABD$ 的面积。
      解：作 $DE\perp AB$ 于点 $E$。
      $\because AD$ 平分 $\angle BAC$，$DC\perp AC$，$DE\perp AB$，
      $\therefore DE=DC=3$（角的平分线的性质）。
      $\therefore S_{\triangle ABD}=\frac{1}{2}\times10\times3=15$。
    exampleFigure:
      about: 直角三角形 ABC，AD 平分角 BAC，DE 垂直于 AB
      points: { C: [0, 0], A: [0, 6], B: [8, 0], D: [3, 0], E: 'foot(D, A, B)' }
      draw: [polygon A B C, segment A D, segment D E dashed, right A C B, right D E B, length C D "3"]
      facts: [\angle CAD=\angle BAD]
    examExample: |-
      $AD$ 是 $\triangle ABC$ 的角平分线，$DE\perp AB$ 于点 $E$，$AB=8$，$AC=6$，$\triangle ABC$ 的面积是 $21$。
      （1）求 $DE$ 的长；
      （2）求 $BD:DC$。
      解：（1）如图，作 $DF\perp AC$ 于点 $F$。
      $\because AD$ 平分 $\angle BAC$，$DE\perp AB$，$DF\perp AC$，
      $\therefore DF=DE$（角的平分线的性质）。
      $\because S_{\triangle ABD}+S_{\triangle ACD}=S_{\triangle ABC}$，
      $\therefore\frac{1}{2}\times8\cdot DE+\frac{1}{2}\times6\cdot DE=21$。
      $\therefore DE=3$。
      （2）$S_{\triangle ABD}=\frac{1}{2}\times8\times3=12$，$S_{\triangle ACD}=21-12=9$。
      $\because$ 这两个三角形在 $BD$，$DC$ 上的高相同，
      $\therefore BD:DC=12:9=4:3$。
    examFigure:
      about: AD 是三角形 ABC 的角平分线，DE 垂直于 AB，辅助线 DF 垂直于 AC
      points: { B: [0, 0], C: '[sqrt(100-12*sqrt(15)), 0]', A: 'apex(B, C, 8, 6)', D: 'along(B, C, 4/7)', E: 'foot(D, A, B)', F: 'foot(D, A, C)' }
      draw: [polygon A B C, segment A D E, segment D F dashed, right D E B, right D F C]
    formulas: [bisector-equal-distances]
  - id: angle-bisector-converse
    section: '14.3'
    title: 角的平分线的判定
    english: Test for an angle bisector
    aliases: [角平分线的判定, 角平分线的逆定理, 到三边距离相等的点, 角平分线判定]
    definition: 角的内部到角的两边距离相等的点在角的平分线上。
    figure: *bisector
    keyPoints:
      - |-
        定理的证明：$\because PD\perp OA$，$PE\perp OB$，
        $\therefore$ 在 $\text{Rt}\triangle OPD$ 和 $\text{Rt}\triangle OPE$ 中，
        $\begin{cases}OP=OP\\PD=PE\end{cases}$
        $\therefore\text{Rt}\triangle OPD\cong\text{Rt}\triangle OPE$（HL）。
        $\therefore\angle POD=\angle POE$，即 $OP$ 平分 $\angle AOB$。
      - 性质由“平分”得“距离相等”，判定由“距离相等”得“平分”，两者的题设和结论相反。
      - 三角形的三条角平分线交于一点，这一点到三边的距离相等。
      - “角的内部”不能省略。到三角形三边所在直线距离相等的点，内部有 $1$ 个，外部还有 $3$ 个。
    example: |-
      如图，$PD\perp OA$，$PE\perp OB$，$PD=PE$，$\angle OPD=62^\circ$，求 $\angle AOB$。
      解：在 $\text{Rt}\triangle OPD$ 中，$\angle POD=90^\circ-62^\circ=28^\circ$。
      $\because$ 点 $P$ 在角的内部，$PD\perp OA$，$PE\perp OB$，$PD=PE$，
      $\therefore OP$ 平分 $\angle AOB$（角的平分线的判定）。
      $\therefore\angle AOB=2\times28^\circ=56^\circ$。
    exampleFigure: *bisector
    formulas: [equal-distances-give-bisector]
  - id: method-doubling-a-median
    section: 专题
    title: 专题：倍长中线
    english: Doubling a median
    aliases: [倍长中线法, 中线加倍, 类倍长中线, 中点辅助线]
    definition: 把三角形的中线延长一倍，再连接端点，得到一对全等三角形，从而把分散的边和角移到同一个三角形中。
    figure:
      about: 中线 AD 延长到 E，使 DE 等于 AD，三角形 EDB 与三角形 ADC 全等
      points: { B: [0, 0], C: [6, 0], A: [4.4, 2.4], D: 'mid(B, C)', E: 'along(A, D, 2)' }
      draw: [polygon A D C shaded, polygon A B C, segment D E B dashed, ticks B D 1, ticks D C 1, ticks A D 2, ticks D E 2]
    keyPoints:
      - 怎样识别：条件里有中线或中点，要求中线的范围，或要证一条线段是中线的 $2$ 倍。
      - 为什么可行：图中把中线 $AD$ 延长到点 $E$，$DE=DA$，$DB=DC$，夹角是对顶角，所以 $\triangle EDB\cong\triangle ADC$（SAS）。
      - 全等同时给出 $BE=AC$ 和 $BE\parallel AC$，平行又给出 $\angle ABE+\angle BAC=180^\circ$，常用来证第二次全等。
      - 以中点为端点的其他线段也可以倍长；中点两侧已经有平行线时，直接延长到与平行线相交。
      - 易错：辅助线只能写“延长 $AD$ 到点 $E$，使 $DE=AD$”，不能同时规定 $BE\parallel AC$；求得的 $AE$ 是中线的 $2$ 倍。
    example: |-
      $AD$ 是 $\triangle ABC$ 的中线，在 $\triangle ABC$ 外作 $AE\perp AB$，$AF\perp AC$，且 $AE=AB$，$AF=AC$，$DA$ 的延长线交 $EF$ 于点 $H$。
      （1）求证：$EF=2AD$；
      （2）求证：$AH\perp EF$。
      证明：（1）如图，延长 $AD$ 到点 $G$，使 $DG=AD$，连接 $BG$。
      在 $\triangle GDB$ 和 $\triangle ADC$ 中，
      $\begin{cases}DG=DA\\\angle GDB=\angle ADC\\DB=DC\end{cases}$
      $\therefore\triangle GDB\cong\triangle ADC$（SAS）。
      $\therefore BG=AC=AF$，$\angle G=\angle CAD$。
      $\therefore BG\parallel AC$，$\therefore\angle ABG+\angle BAC=180^\circ$。
      又 $\angle EAF+\angle BAC=360^\circ-2\times90^\circ=180^\circ$，
      $\therefore\angle ABG=\angle EAF$（同角的补角相等）。
      在 $\triangle ABG$ 和 $\triangle EAF$ 中，
      $\begin{cases}AB=EA\\\angle ABG=\angle EAF\\BG=AF\end{cases}$
      $\therefore\triangle ABG\cong\triangle EAF$（SAS）。
      $\therefore EF=AG=2AD$。
      （2）由（1），$\angle AEF=\angle BAG$。
      $\because\angle EAH+\angle BAG=180^\circ-\angle BAE=90^\circ$，
      $\therefore\angle EAH+\angle AEF=90^\circ$。
      $\therefore\angle AHE=90^\circ$，即 $AH\perp EF$。
    exampleFigure:
      about: AD 是三角形 ABC 的中线，AE、AF 分别与 AB、AC 垂直且相等，AD 延长到 G，反向延长交 EF 于 H
      points: { B: [0, 0], C: [6, 0], A: [3.8, 2.6], D: 'mid(B, C)', G: 'along(A, D, 2)', E: 'rotate(B, A, -90)', F: 'rotate(C, A, 90)', H: 'meet(A, D, E, F)' }
      draw: [polygon A B C, polygon A E F, segment D H accent, segment D G B dashed, right B A E, right C A F]
    formulas: [sas-criterion]
  - id: method-cutting-and-extending
    section: 专题
    title: 专题：截长补短
    english: Cutting the long segment or extending a short one
    aliases: [截长补短法, 线段和差, 截长法, 补短法]
    definition: 要证一条线段等于另两条的和，可以在长线段上截取一段等于其中一条（截长），或把一条短线段延长到与长线段相等（补短），把问题化为证两条线段相等。
    figure:
      about: AD 平分角 BAC，在 AB 上截取 AE 等于 AC 是截长，延长 AC 到 F 使 AF 等于 AB 是补短
      points: { B: [0, 0], C: [6, 0], A: [4.8, 3.6], D: 'meet(A, incentre(A, B, C), B, C)', E: 'reflect(C, A, D)', F: 'reflect(B, A, D)' }
      draw: [polygon A B C, segment A D accent, segment D E dashed, segment C F D dashed, ticks A E 1, ticks A C 1]
    keyPoints:
      - 怎样识别：结论形如“一条线段等于另两条的和或差”，而三条线段不在同一条直线上。
      - 为什么可行：图中 $AD$ 平分 $\angle BAC$。截取 $AE=AC$，就有 $\triangle AED\cong\triangle ACD$（SAS），$CD$ 和 $\angle ACD$ 都被移到了长线段旁边。
      - 补短也一样：延长 $AC$ 到点 $F$，使 $AF=AB$，就有 $\triangle AFD\cong\triangle ABD$（SAS）。
      - 从角平分线所在的顶点开始截，第一对全等就是现成的；剩下的一段通常要再证一次全等。
      - 易错：截取时只能规定一段的长，“剩下的一段等于另一条线段”正是要证的，不能当作条件。
    example: |-
      在 $\triangle ABC$ 中，$\angle A=60^\circ$，角平分线 $BD$，$CE$ 相交于点 $O$。
      （1）求 $\angle BOC$；
      （2）求证：$BC=BE+CD$。
      解：（1）如图，$\because\angle ABC+\angle ACB=180^\circ-60^\circ=120^\circ$，$BD$，$CE$ 是角平分线，
      $\therefore\angle OBC+\angle OCB=60^\circ$。
      $\therefore\angle BOC=120^\circ$。
      （2）由（1），$\angle BOE=\angle COD=60^\circ$。
      在 $BC$ 上截取 $BF=BE$，连接 $OF$。
      在 $\triangle BOE$ 和 $\triangle BOF$ 中，
      $\begin{cases}BE=BF\\\angle EBO=\angle FBO\\BO=BO\end{cases}$
      $\therefore\triangle BOE\cong\triangle BOF$（SAS）。
      $\therefore\angle BOF=\angle BOE=60^\circ$。
      $\therefore\angle COF=120^\circ-60^\circ=60^\circ$。
      在 $\triangle COF$ 和 $\triangle COD$ 中，
      $\begin{cases}\angle COF=\angle COD\\CO=CO\\\angle FCO=\angle DCO\end{cases}$
      $\therefore\triangle COF\cong\triangle COD$（ASA）。
      $\therefore CF=CD$。
      $\therefore BC=BF+CF=BE+CD$。
    exampleFigure:
      about: 三角形 ABC 的角平分线 BD、CE 交于 O，在 BC 上截取 BF 等于 BE
      points: { B: [0, 0], C: [7, 0], A: 'meet(B, polar(B, 1, 76), C, polar(C, 1, 136))', O: 'incentre(A, B, C)', D: 'meet(B, O, A, C)', E: 'meet(C, O, A, B)', F: 'reflect(E, B, O)' }
      draw: [polygon A B C, segment B D, segment C E, segment O F dashed, angle B A C "60^\circ"]
    formulas: [sas-criterion, asa-criterion]
  - id: method-bisector-constructions
    section: 专题
    title: 专题：角平分线的辅助线
    english: Auxiliary lines for an angle bisector
    aliases: [角平分线模型, 角平分线辅助线, 对角互补模型, 双垂线]
    definition: 沿角平分线对折，角的两边重合。各种辅助线都是为了在角平分线的两侧补出一对全等三角形。
    figure:
      about: 点 P 在角平分线上，PD、PE 垂直于两边，过 P 且垂直于 OP 的直线交两边于 M、N
      points: { O: [0, 0], P: 'polar(O, 4.4, 29)', _A: [6.2, 0], _B: 'polar(O, 6, 58)', D: 'foot(P, O, _A)', E: 'foot(P, O, _B)', M: 'meet(P, rotate(O, P, 90), O, _A)', N: 'reflect(M, O, P)' }
      draw: [segment _A O _B, ray O P accent, segment D P E dashed, segment M N dashed, right P D O, right P E O]
    keyPoints:
      - 怎样识别：已知角平分线，但它两侧现成的三角形不全等。
      - 作双垂线：从角平分线上的点 $P$ 向两边作垂线，得 $PD=PE$。有垂直、面积或两角互补的条件时优先用它。
      - 截相等：在两边上截取到顶点距离相等的两段，用 SAS 得全等，适合证线段的和差。
      - 延长垂线：已知 $MP\perp OP$ 时，延长 $MP$ 交另一边于点 $N$，用 ASA 得 $\triangle OPM\cong\triangle OPN$，所以 $P$ 是 $MN$ 的中点。
      - 易错：角平分线上的点与两边上任意两点的连线不一定相等；垂足可能落在边的延长线上。
    example: |-
      在四边形 $ABCD$ 中，$AC$ 平分 $\angle BAD$，$AB>AD$，$\angle B+\angle ADC=180^\circ$，$CE\perp AB$ 于点 $E$。
      （1）求证：$CB=CD$；
      （2）若 $AB=9$，$AD=5$，求 $AE$ 的长。
      解：（1）如图，作 $CF\perp AD$，交 $AD$ 的延长线于点 $F$。
      $\because AC$ 平分 $\angle BAD$，$CE\perp AB$，$CF\perp AD$，
      $\therefore CE=CF$（角的平分线的性质）。
      $\because\angle B$ 和 $\angle CDF$ 都与 $\angle ADC$ 互补，
      $\therefore\angle B=\angle CDF$。
      在 $\triangle CBE$ 和 $\triangle CDF$ 中，
      $\begin{cases}\angle B=\angle CDF\\\angle CEB=\angle CFD\\CE=CF\end{cases}$
      $\therefore\triangle CBE\cong\triangle CDF$（AAS）。
      $\therefore CB=CD$。
      （2）由（1），$BE=DF$。
      在 $\text{Rt}\triangle ACE$ 和 $\text{Rt}\triangle ACF$ 中，
      $\begin{cases}AC=AC\\CE=CF\end{cases}$
      $\therefore\text{Rt}\triangle ACE\cong\text{Rt}\triangle ACF$（HL）。
      $\therefore AE=AF$。
      $\therefore AB+AD=(AE+BE)+(AF-DF)=2AE$。
      $\therefore AE=\frac{1}{2}\times(9+5)=7$。
    exampleFigure:
      about: 四边形 ABCD 中，AC 平分角 BAD，CE 垂直于 AB，辅助线 CF 垂直于 AD 的延长线
      points: { A: [0, 0], B: [9, 0], D: 'polar(A, 5, 60)', C: '[7, 7*tan(30)]', E: 'foot(C, A, B)', F: 'foot(C, A, D)' }
      draw: [polygon A B C D, segment A C accent, segment C E, segment D F C dashed, right C E B, right C F A]
    formulas: [bisector-equal-distances]
  - id: method-three-equal-angles-congruent
    section: 专题
    title: 专题：一线三等角与全等
    english: Three equal angles on a line, with congruence
    aliases: [一线三等角, 一线三垂直, 三垂直模型, K字型全等, K型图]
    definition: 三个相等的角的顶点在同一条直线上，角都在直线的同一侧，外侧两个角各有一条边沿直线指向中间，这时两侧的两个三角形就有两组角分别相等；再有一组对应边相等，它们就全等。三个角都是直角时，叫作“一线三垂直”。
    figure:
      about: D、C、E 在一条直线上，角 D、角 ACB、角 E 相等，CA 等于 CB
      points: { D: [0, 0], C: [2.4, 0], E: [6, 0], A: 'polar(D, 3.6, 68)', B: 'polar(E, 2.4, 112)' }
      draw: [segment A D E B, segment A C B accent, angle A D C, angle A C B, angle C E B, ticks C A 1, ticks C B 1]
      facts: [\triangle ADC\cong\triangle CEB]
    keyPoints:
      - 怎样识别：一条直线上有三个相等的角；或者有两条互相垂直且相等的线段，斜放在直线或坐标轴上。
      - 为什么可行：图中 $\angle D=\angle ACB=\angle E$。外角 $\angle ACE=\angle D+\angle A$，又 $\angle ACE=\angle ACB+\angle BCE$，所以 $\angle A=\angle BCE$。
      - 再由 $\angle D=\angle E$，$CA=CB$，得 $\triangle ADC\cong\triangle CEB$（AAS），于是 $DE=AD+BE$。
      - 只有中间一个直角时，从两条线段的另一端向直线作垂线，补出另外两个直角。
      - 易错：对应边是交叉的，$AD$ 对应 $CE$，不对应 $BE$；$A$，$B$ 在直线两侧时，两个垂足间的距离是两条垂线段的差。
    example: |-
      在平面直角坐标系中，点 $A$ 在 $y$ 轴的正半轴上，点 $C$ 的坐标是 $(-2,0)$，$\angle ACB=90^\circ$，$CA=CB$，点 $B$ 在第四象限。
      （1）若 $OA=5$，求点 $B$ 的坐标；
      （2）点 $A$ 沿 $y$ 轴向上移动时，点 $B$ 的纵坐标是否改变？说明理由。
      解：（1）如图，作 $BD$ 垂直于 $x$ 轴，垂足为 $D$，则 $\angle AOC=\angle CDB=90^\circ$。
      $\because\angle CAO$ 和 $\angle BCD$ 都与 $\angle ACO$ 互余，
      $\therefore\angle CAO=\angle BCD$。
      在 $\triangle AOC$ 和 $\triangle CDB$ 中，
      $\begin{cases}\angle AOC=\angle CDB\\\angle CAO=\angle BCD\\AC=CB\end{cases}$
      $\therefore\triangle AOC\cong\triangle CDB$（AAS）。
      $\therefore CD=AO=5$，$DB=OC=2$。
      $\therefore OD=CD-OC=3$。
      $\because$ 点 $B$ 在第四象限，
      $\therefore$ 点 $B$ 的坐标是 $(3,-2)$。
      （2）不改变。
      （1）中的全等与 $OA$ 的长无关，总有 $DB=OC=2$。
      $\therefore$ 点 $B$ 的纵坐标总是 $-2$。
    exampleFigure:
      about: 坐标系中 A 在 y 轴上，C 在 x 轴的负半轴上，B 在第四象限，辅助线 BD 垂直于 x 轴
      points: { _O: [0, 0], A: [0, 5], C: [-2, 0], B: 'rotate(A, C, -90)', D: 'foot(B, C, _O)' }
      draw: [axes -3 5 -3 6, polygon A C B accent, segment B D dashed, right A C B]
    formulas: [aas-criterion]
formulas:
  - id: congruent-corresponding-parts
    category: geometry
    name: 全等三角形的性质
    english: Corresponding parts of congruent triangles
    aliases: [对应边相等, 对应角相等]
    statement: 全等三角形的对应边相等，对应角相等。
    latex: \begin{gathered}\triangle ABC\cong\triangle DEF\Rightarrow\\AB=DE,\quad\angle A=\angle D\\BC=EF,\quad\angle B=\angle E\\CA=FD,\quad\angle C=\angle F\end{gathered}
    conditions: 对应顶点的字母写在对应的位置上。
    variables: { 'D,E,F': 依次是顶点 $A$，$B$，$C$ 的对应顶点 }
    figure: *congruent-pair
    check:
      let: { A B C: triangle(), O: point(), t: 'real(0, 360)', D: 'rotate(A, O, t)', E: 'rotate(B, O, t)', F: 'rotate(C, O, t)' }
      means: { \angle A: 'angle(B, A, C)', \angle B: 'angle(A, B, C)', \angle C: 'angle(A, C, B)', \angle D: 'angle(E, D, F)', \angle E: 'angle(D, E, F)', \angle F: 'angle(D, F, E)' }
  - id: sas-criterion
    category: geometry
    name: 边角边（SAS）
    english: Side–angle–side
    aliases: [三角形全等的判定, 两边夹角]
    statement: 两边和它们的夹角分别相等的两个三角形全等。
    latex: \begin{gathered}AB=DE,\quad BC=EF\\\angle B=\angle E\\\Rightarrow\triangle ABC\cong\triangle DEF\end{gathered}
    conditions: 相等的角必须是两组相等的边的夹角。
    variables: { \angle B: 边 $AB$ 与 $BC$ 的夹角, \angle E: 边 $DE$ 与 $EF$ 的夹角 }
    figure: *sas
    check:
      let: { A B C: triangle(), E: point(), F: 'polar(E, dist(B, C), 0)', D: 'polar(E, dist(A, B), angle(A, B, C))' }
      means: { \angle B: 'angle(A, B, C)', \angle E: 'angle(D, E, F)' }
  - id: asa-criterion
    category: geometry
    name: 角边角（ASA）
    english: Angle–side–angle
    aliases: [三角形全等的判定, 两角夹边]
    statement: 两角和它们的夹边分别相等的两个三角形全等。
    latex: \begin{gathered}\angle B=\angle E,\quad\angle C=\angle F\\BC=EF\\\Rightarrow\triangle ABC\cong\triangle DEF\end{gathered}
    conditions: 相等的边在两个三角形中都是这两个角的夹边。
    variables: { BC: $\angle B$ 与 $\angle C$ 的夹边, EF: $\angle E$ 与 $\angle F$ 的夹边 }
    figure: *asa
    check:
      let: { A B C: triangle(), E: point(), F: 'polar(E, dist(B, C), 0)', D: 'meet(E, polar(E, 1, angle(A, B, C)), F, polar(F, 1, 180 - angle(A, C, B)))' }
      means: &base-angles { \angle B: 'angle(A, B, C)', \angle C: 'angle(A, C, B)', \angle E: 'angle(D, E, F)', \angle F: 'angle(D, F, E)' }
  - id: aas-criterion
    category: geometry
    name: 角角边（AAS）
    english: Angle–angle–side
    aliases: [三角形全等的判定]
    statement: 两角分别相等且其中一组等角的对边相等的两个三角形全等。
    latex: \begin{gathered}\angle B=\angle E,\quad\angle C=\angle F\\AB=DE\\\Rightarrow\triangle ABC\cong\triangle DEF\end{gathered}
    conditions: 相等的两条边所对的是同一组相等的角。
    variables: { AB: $\angle C$ 的对边, DE: $\angle F$ 的对边 }
    figure: *aas
    check:
      let: { A B C: triangle(), E: point(), D: 'polar(E, dist(A, B), angle(A, B, C))', F: 'meet(E, polar(E, 1, 0), D, polar(D, 1, -angle(A, C, B)))' }
      means: *base-angles
  - id: sss-criterion
    category: geometry
    name: 边边边（SSS）
    english: Side–side–side
    aliases: [三角形全等的判定]
    statement: 三边分别相等的两个三角形全等。
    latex: \begin{gathered}AB=DE,\quad BC=EF\\CA=FD\\\Rightarrow\triangle ABC\cong\triangle DEF\end{gathered}
    conditions: 三组边分别相等；只有周长相等是不够的。
    variables: { 'DE,EF,FD': 依次是 $AB$，$BC$，$CA$ 的对应边 }
    figure: *sss
    check:
      let: { A B C: triangle(), E: point(), F: 'polar(E, dist(B, C), real(0, 360))', D: 'apex(E, F, dist(A, B), dist(A, C))' }
  - id: hl-criterion
    category: geometry
    name: 斜边、直角边（HL）
    english: Hypotenuse–leg
    aliases: [直角三角形全等的判定, HL定理]
    statement: 斜边和一条直角边分别相等的两个直角三角形全等。
    latex: \begin{gathered}\angle C=\angle F=90^\circ\\AB=DE,\quad AC=DF\\\Rightarrow\triangle ABC\cong\triangle DEF\end{gathered}
    conditions: 两个三角形都是直角三角形，且斜边与斜边对应。
    variables: { 'AB,DE': 两条斜边, 'AC,DF': 一组直角边 }
    figure: *hl
    check:
      let: { A B P: triangle(), C: 'foot(B, A, P)', F: '[0, 0]', D: '[0, dist(A, C)]', E: 'cut(F, [1, 0], D, dist(A, B))[0]' }
      where: dist(A, C) > 0.1
      means: { \angle C: 'angle(A, C, B)', \angle F: 'angle(D, F, E)' }
  - id: bisector-equal-distances
    category: geometry
    name: 角的平分线的性质定理
    english: Points on a bisector are equidistant from the sides
    aliases: [角平分线的性质]
    statement: 角的平分线上的点到角的两边的距离相等。
    latex: \begin{gathered}PD\perp OA,\quad PE\perp OB\\\angle AOP=\angle BOP\\\Rightarrow PD=PE\end{gathered}
    conditions: 点 $P$ 在 $\angle AOB$ 的内部，$PD\perp OA$ 于点 $D$，$PE\perp OB$ 于点 $E$。
    variables: &distances { PD: 点 $P$ 到 $OA$ 的距离, PE: 点 $P$ 到 $OB$ 的距离 }
    figure: *bisector
    check:
      let: { O: point(), t: 'real(5, 85)', A: 'polar(O, 5, 0)', B: 'polar(O, 4, 2*t)', P: 'polar(O, real(1, 9), t)', D: 'foot(P, O, A)', E: 'foot(P, O, B)' }
  - id: equal-distances-give-bisector
    category: geometry
    name: 角的平分线的判定定理
    english: Equidistant points lie on the bisector
    aliases: [角平分线的判定]
    statement: 角的内部到角的两边距离相等的点在角的平分线上。
    latex: \begin{gathered}PD\perp OA,\quad PE\perp OB\\PD=PE\\\Rightarrow\angle AOP=\angle BOP\end{gathered}
    conditions: 点 $P$ 在 $\angle AOB$ 的内部，$PD\perp OA$ 于点 $D$，$PE\perp OB$ 于点 $E$。
    variables: *distances
    figure: *bisector
    check:
      let:
        O: '[0, 0]'
        t: real(10, 170)
        d: real(1, 5)
        A: '[5, 0]'
        B: polar(O, 4, t)
        P: meet([0, d], [1, d], polar(O, d, t - 90), polar(B, d, t - 90))
        D: foot(P, O, A)
        E: foot(P, O, B)
