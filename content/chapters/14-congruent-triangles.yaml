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
      在 $\triangle AOB$ 和 $\triangle COD$ 中，$OA=OC$，$\angle AOB=\angle COD$（对顶角相等），$OB=OD$。
      所以 $\triangle AOB\cong\triangle COD$（SAS），$AB=CD$。
    exampleFigure:
      about: 线段 AC、BD 相交于点 O，并且都被 O 平分
      points: { O: [0, 0], A: [-2, 1.5], B: [-3, -1.3], C: [2, -1.5], D: [3, 1.3] }
      draw: [polygon A B D C, ticks O A 1, ticks O C 1, ticks O B 2, ticks O D 2]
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
      连接 $AC$。由平行得 $\angle BAC=\angle DCA$，$\angle BCA=\angle DAC$。
      又 $AC=CA$，所以 $\triangle ABC\cong\triangle CDA$（ASA）。
      所以 $AB=CD$。
    exampleFigure:
      about: 四边形 ABCD 的两组对边分别平行，连接 AC
      points: { A: [1.2, 2.5], B: [0, 0], C: [4.5, 0], D: [5.7, 2.5] }
      draw: [polygon A B C D, segment A C dashed]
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
      - 两角分别相等，由内角和定理知第三个角也相等，于是可以转化为“角边角”。
      - 已知两组角相等时，再找任意一组对应边：是夹边就用 ASA，是对边就用 AAS。
      - 图中有多个直角时，常用同角的余角相等得到第二组角。
      - 相等的边必须对应。它在一个三角形中是夹边、在另一个中是对边时，不能判定全等。
    example: |-
      如图，点 $C$ 在 $DE$ 上，$\angle D=\angle E=\angle ACB=90^\circ$，$AC=CB$。求证：$AD=CE$。
      $\angle DAC$ 和 $\angle ECB$ 都与 $\angle ACD$ 互余，所以 $\angle DAC=\angle ECB$。
      又 $\angle D=\angle E$，$AC=CB$，所以 $\triangle ADC\cong\triangle CEB$（AAS）。
      所以 $AD=CE$。
    exampleFigure:
      about: 点 C 在 DE 上，AD、BE 都垂直于 DE，AC 与 CB 垂直且相等
      points: { D: [0, 0], C: [2, 0], E: [5.2, 0], A: [0, 3.2], B: [5.2, 2] }
      draw: [segment A D E B C A, right A D C, right C E B, right A C B, ticks A C 1, ticks C B 1]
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
      连接 $AC$。在 $\triangle ABC$ 和 $\triangle ADC$ 中，$AB=AD$，$CB=CD$，$AC=AC$。
      所以 $\triangle ABC\cong\triangle ADC$（SSS），$\angle B=\angle D$。
    exampleFigure:
      about: 四边形 ABCD，AB 等于 AD，CB 等于 CD，连接 AC
      points: { A: [0, 0], B: [1.8, -1.6], C: [6, 0], D: [1.8, 1.6] }
      draw: [polygon A B C D, segment A C dashed, ticks A B 1, ticks A D 1, ticks C B 2, ticks C D 2]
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
      说明上面作出的角为什么等于已知角。
      由作法，$O'C'=OC$，$O'D'=OD$，$C'D'=CD$。
      所以 $\triangle C'O'D'\cong\triangle COD$（SSS），对应角相等。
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
      在 $\text{Rt}\triangle ABC$ 和 $\text{Rt}\triangle ABD$ 中，$AB=AB$，$AC=AD$。
      所以两个三角形全等（HL），$BC=BD$。
    exampleFigure:
      about: 直角三角形 ABC 和 ABD 有公共的斜边 AB，AC 等于 AD
      points: { A: [0, 0], B: [5, 0], C: 'apex(A, B, 4.5, sqrt(4.75))', D: 'reflect(C, A, B)' }
      draw: [polygon A C B D, segment A B, right A C B, right A D B, ticks A C 1, ticks A D 1]
    formulas: [hl-criterion]
  - id: choosing-a-congruence-test
    section: '14.2'
    title: 全等判定的选择与辅助线
    english: Choosing a test and building congruent triangles
    aliases: [倍长中线, 截长补短, 添加条件, 证全等的思路]
    definition: 证明线段或角相等时，先找出它们所在的两个三角形，根据已有的条件选择判定方法；图中没有现成的全等三角形时，添加辅助线构造。
    keyPoints:
      - 已知两边，找夹角或第三边，是直角三角形的还可以考虑 HL；已知两角，找任意一组对应边。
      - 已知一边一角，可以再找一个角；若这条边是角的一边，也可以找角的另一边。
      - 遇到中线，可以把它延长一倍，用 SAS 把一条边移到新的位置（“倍长中线”）。
      - 要证一条线段等于另两条的和，可以在长线段上截取一段，或把短线段延长（“截长补短”）。
      - 添加条件时，要排除凑成 SSA 或三个角的情形。
    example: |-
      如图，$AD$ 是 $\triangle ABC$ 的中线，$AB=5$，$AC=3$，求 $AD$ 的取值范围。
      延长 $AD$ 到点 $E$，使 $DE=AD$，连接 $BE$。
      又 $\angle EDB=\angle ADC$，$DB=DC$，所以 $\triangle EDB\cong\triangle ADC$（SAS），$BE=AC=3$。
      在 $\triangle ABE$ 中，$5-3<2AD<5+3$，所以 $1<AD<4$。
    exampleFigure:
      about: 三角形 ABC 的中线 AD 延长到 E，使 DE 等于 AD，连接 BE
      points: { B: [0, 0], C: [6.4, 0], A: 'apex(B, C, 5, 3)', D: 'mid(B, C)', E: 'along(A, D, 2)' }
      draw: [polygon A B C, segment A D, segment D E B dashed, ticks B D 1, ticks D C 1, length A B "5", length A C "3"]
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
      连接 $MC$，$NC$。由作法，$OM=ON$，$MC=NC$，又 $OC=OC$。
      所以 $\triangle OMC\cong\triangle ONC$（SSS），$\angle MOC=\angle NOC$。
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
      - 图中 $\triangle OPD\cong\triangle OPE$（AAS），所以 $PD=PE$。以后可以直接使用这个结论，不必再证全等。
      - 使用时要写全三个条件：平分、$PD\perp OA$、$PE\perp OB$。
      - 已知角的平分线，常从线上的点向两边作垂线，把一条高换成另一条高来求面积。
      - 距离指垂线段的长。从点 $P$ 随意连到两边的线段不一定相等。
    example: |-
      如图，$\angle C=90^\circ$，$AD$ 平分 $\angle BAC$，$CD=3$，$AB=10$，求 $\triangle ABD$ 的面积。
      作 $DE\perp AB$ 于点 $E$。
      因为 $AD$ 平分 $\angle BAC$，$DC\perp AC$，所以 $DE=DC=3$。
      面积为 $\frac{1}{2}\times10\times3=15$。
    exampleFigure:
      about: 直角三角形 ABC，AD 平分角 BAC，DE 垂直于 AB
      points: { C: [0, 0], A: [0, 6], B: [8, 0], D: [3, 0], E: 'foot(D, A, B)' }
      draw: [polygon A B C, segment A D, segment D E dashed, right A C B, right D E B, length C D "3"]
      facts: [\angle CAD=\angle BAD]
    formulas: [bisector-equal-distances]
  - id: angle-bisector-converse
    section: '14.3'
    title: 角的平分线的判定
    english: Test for an angle bisector
    aliases: [角平分线的判定, 角平分线的逆定理, 到三边距离相等的点, 角平分线判定]
    definition: 角的内部到角的两边距离相等的点在角的平分线上。
    figure: *bisector
    keyPoints:
      - 由 $PD=PE$ 和公共的斜边 $OP$，用 HL 可证两个直角三角形全等，从而 $OP$ 平分 $\angle AOB$。
      - 性质由“平分”得“距离相等”，判定由“距离相等”得“平分”，两者的题设和结论相反。
      - 三角形的三条角平分线交于一点，这一点到三边的距离相等。
      - “角的内部”不能省略。到三角形三边所在直线距离相等的点，内部有 $1$ 个，外部还有 $3$ 个。
    example: |-
      如图，$PD\perp OA$，$PE\perp OB$，$PD=PE$，$\angle OPD=62^\circ$，求 $\angle AOB$。
      $\angle POD=90^\circ-62^\circ=28^\circ$。
      点 $P$ 在角的内部，到两边的距离相等，所以 $OP$ 平分 $\angle AOB$。
      $\angle AOB=2\times28^\circ=56^\circ$。
    exampleFigure: *bisector
    formulas: [equal-distances-give-bisector]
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
