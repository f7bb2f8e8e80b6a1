id: similarity
number: 31
grade: 9
term: 2
title: 相似
english: Similarity
sections:
  '31.1': 图形的相似
  '31.2': 相似三角形
  '31.3': 相似三角形的应用
  '31.4': 位似
  专题: 方法与模型
points:
  - id: proportional-segments
    section: '31.1'
    title: 成比例线段与比例的性质
    english: Proportional segments
    aliases: [比例线段, 线段的比, 比例中项, 比例尺, 交叉相乘, 合比性质, 等比性质, 设k法]
    definition: 两条线段的比是它们在同一单位下长度的比。四条线段 $a$，$b$，$c$，$d$ 满足 $\frac{a}{b}=\frac{c}{d}$ 时，就说这四条线段成比例。
    keyPoints:
      - 比例式与等积式可以互化：$\frac{a}{b}=\frac{c}{d}$ 就是 $ad=bc$，即两外项的积等于两内项的积。
      - 若 $\frac{a}{b}=\frac{b}{c}$，即 $b^2=ac$，则 $b$ 叫作 $a$，$c$ 的比例中项；线段的比例中项只取正值。
      - 已知几个量的比，可以设一份为 $k$，把各个量都用 $k$ 表示再代入。
      - 求比之前要统一单位，比例尺就是图上距离与实际距离的比。说“$a$，$b$，$c$，$d$ 成比例”时，顺序不能随意调换。
    example: |-
      已知 $\frac{a}{b}=\frac{3}{5}$，求 $\frac{a+b}{b-a}$。
      设 $a=3k$，$b=5k$（$k\ne0$）。
      $\frac{a+b}{b-a}=\frac{8k}{2k}=4$。
    formulas: [proportion-cross-products, proportion-adding-denominators, equal-ratios-sum]
  - id: golden-section
    section: '31.1'
    title: 黄金分割
    english: The golden section
    aliases: [黄金比, 黄金分割点, 黄金矩形, '0.618', 黄金比例]
    definition: 点 $C$ 把线段 $AB$ 分成两段（$AC>CB$），如果 $\frac{AC}{AB}=\frac{CB}{AC}$，就说点 $C$ 把线段 $AB$ 黄金分割，点 $C$ 叫作黄金分割点，这个比值叫作黄金比。
    figure: &golden
      about: 点 C 是线段 AB 的黄金分割点，AC 是较长的一段
      points: { A: [0, 0], B: [6, 0], C: '[3*(sqrt(5) - 1), 0]' }
      draw: [segment A C accent, segment C B, dot A C B]
    keyPoints:
      - 设 $AB=1$，$AC=x$，则 $x^2=1-x$，取正根得 $x=\frac{\sqrt{5}-1}{2}\approx0.618$。
      - 较长的一段是全长与较短一段的比例中项；较短的一段占全长的 $\frac{3-\sqrt{5}}{2}$。
      - 宽与长的比等于黄金比的矩形叫作黄金矩形。
      - 一条线段有两个黄金分割点。题目没有说哪一段较长时，要分两种情况。
    example: |-
      $C$ 是线段 $AB$ 的黄金分割点，$AC>CB$，$AB=4$，求 $AC$ 和 $CB$。
      $AC=4\times\frac{\sqrt{5}-1}{2}=2\sqrt{5}-2$。
      $CB=4-(2\sqrt{5}-2)=6-2\sqrt{5}$。
    formulas: [golden-ratio-value]
  - id: similar-polygons
    section: '31.1'
    title: 相似图形与相似多边形
    english: Similar figures and polygons
    aliases: [相似形, 相似比, 形状相同, 放大缩小]
    definition: 形状相同的图形叫作相似图形。两个边数相同的多边形，如果角分别相等，边成比例，就叫作相似多边形；对应边的比叫作相似比。
    figure:
      about: 两个形状相同、大小不同的四边形 ABCD 和 EFGH
      points: { A: [0.4, 1.6], B: [0, 0], C: [2.4, 0], D: [1.8, 2], E: [4.4, 2.4], F: [3.8, 0], G: [7.4, 0], H: [6.5, 3] }
      draw: [polygon A B C D, polygon E F G H accent]
    keyPoints:
      - 两个相似图形中，一个可以看作由另一个放大或缩小得到；全等是相似比为 $1$ 的相似。
      - 相似多边形的对应角相等，对应边成比例，可以用来求未知的边和角。
      - 所有的圆都相似，边数相同的正多边形都相似。
      - 角和边两个条件缺一不可：两个矩形的角相等，两个菱形的边成比例，但都不一定相似。
    example: |-
      长 $30$、宽 $20$ 的矩形照片，四周镶上宽为 $5$ 的边框，内外两个矩形相似吗？
      外面的矩形长 $40$、宽 $30$。
      $\frac{30}{40}\ne\frac{20}{30}$，边不成比例，所以不相似。
  - id: parallels-cut-proportionally
    section: '31.2'
    title: 平行线分线段成比例
    english: Parallel lines cut proportional segments
    aliases: [上比下等于上比下, 平行线等分线段, 平行截割, 平行线等分线段定理]
    definition: 基本事实：两条直线被一组平行线所截，所得的对应线段成比例。
    figure: &three-parallels
      about: 三条平行线截两条直线，交点分别是 A、B、C 和 D、E、F
      points: { A: [1, 4], B: [0.6, 2.4], C: [0, 0], D: [3, 4], E: [3.8, 2.4], F: [5, 0] }
      draw: ['segment (-1,4) (6,4) thin', 'segment (-1,2.4) (6,2.4) thin', 'segment (-1,0) (6,0) thin', line A C accent, line D F accent]
    keyPoints:
      - 夹在同样两条平行线之间的线段是对应线段，可以按“上比下”“上比全”“下比全”列比例式。
      - 推论：平行于三角形一边的直线截其他两边（或两边的延长线），所得的对应线段成比例。
      - 已知一条线段上的比而要求另一条上的比时，常过分点作平行线，把比转移过去。
      - 成比例的是被截的两条直线上的线段，不包括平行线上的 $AD$，$BE$，$CF$。
    example: |-
      如图，$AD\parallel BE\parallel CF$，$AB:BC=2:3$，$DF=15$，求 $DE$。
      $\frac{DE}{DF}=\frac{AB}{AC}=\frac{2}{5}$。
      $DE=15\times\frac{2}{5}=6$。
    exampleFigure: *three-parallels
    examExample: |-
      $AD$ 是 $\triangle ABC$ 的中线，点 $E$ 在 $AD$ 上，$AE:ED=2:3$，$BE$ 的延长线交 $AC$ 于点 $F$。$AF:FC$ 等于（　　）
      A．$2:3$
      B．$1:2$
      C．$1:3$
      D．$1:4$
      解：如图，过点 $D$ 作 $DG\parallel BF$，交 $AC$ 于点 $G$。
      由平行线分线段成比例，
      $\frac{AF}{FG}=\frac{AE}{ED}=\frac{2}{3}$，$\frac{FG}{GC}=\frac{BD}{DC}=1$。
      $\therefore FC=2FG$。
      $\therefore\frac{AF}{FC}=\frac{AF}{2FG}=\frac{1}{3}$，选 C。
    examFigure:
      about: AD 是三角形 ABC 的中线，BE 的延长线交 AC 于 F，辅助线 DG 平行于 BF
      points: { B: [0, 0], C: [7, 0], A: [2.4, 4.6], D: 'mid(B, C)', E: 'along(A, D, 0.4)', F: 'meet(B, E, A, C)', G: 'mid(F, C)' }
      draw: [polygon A B C, segment A D, segment B F accent, segment D G dashed, ticks B D 1, ticks D C 1]
    formulas: [intercept-theorem, triangle-side-splitter]
  - id: similar-triangles-concept
    section: '31.2'
    title: 相似三角形
    english: Similar triangles
    aliases: [∽, 相似于, 相似符号, 相似三角形的定义]
    definition: 三个角分别相等、三条边成比例的两个三角形叫作相似三角形。$\triangle ABC$ 与 $\triangle DEF$ 相似，记作 $\triangle ABC\backsim\triangle DEF$。
    figure: &similar-pair
      about: 相似的三角形 ABC 和 DEF，A 与 D、B 与 E、C 与 F 对应
      points: &pair { A: [1.2, 3], B: [0, 0], C: [4.2, 0], D: [6.4, 2], E: [5.6, 0], F: [8.4, 0] }
      draw: [polygon A B C, polygon D E F]
    keyPoints:
      - 用“∽”连接时，对应顶点写在对应的位置上，按字母顺序就能写出比例式。
      - 相似比有顺序：$\triangle ABC$ 与 $\triangle DEF$ 的相似比是 $k$，反过来就是 $\frac{1}{k}$。
      - 与同一个三角形相似的两个三角形也相似。
      - 题目只说“两个三角形相似”而没有用“∽”时，对应关系不确定，要分类讨论。
    example: |-
      $\triangle ABC\backsim\triangle DEF$，$AB=30$，$DE=20$，$BC=39$，求相似比和 $EF$。
      相似比 $k=\frac{AB}{DE}=\frac{3}{2}$。
      由 $\frac{BC}{EF}=\frac{3}{2}$ 得 $EF=26$。
  - id: similarity-by-parallel-line
    section: '31.2'
    title: 相似三角形的判定：平行线法
    english: Similarity from a parallel line
    aliases: [A字型, 8字型, X型, 预备定理, 三角形相似的判定, 相似三角形判定]
    definition: 平行于三角形一边的直线和其他两边相交，所构成的三角形与原三角形相似。
    figure:
      about: 左图是 A 字型，D、E 在边 AB、AC 上；右图是 8 字型，D、E 在两边的反向延长线上；DE 都平行于 BC
      points: { A: [1.4, 3.6], B: [0, 0], C: [3.6, 0], D: 'along(A, B, 0.5)', E: 'along(A, C, 0.5)', _A: [7, 2.4], _B: [5.6, 0], _C: [9, 0], _D: 'along(_A, _B, -0.5)', _E: 'along(_A, _C, -0.5)' }
      draw:
        - polygon A B C
        - segment D E accent
        - segment _D _B _C _E
        - segment _D _E accent
        - label (7.55,2.45) "A"
        - label (5.25,-0.1) "B"
        - label (9.35,-0.1) "C"
        - label (8.05,3.8) "D"
        - label (5.65,3.8) "E"
        - label (1.8,-0.8) "\text{A 字型}"
        - label (7.3,-0.8) "\text{8 字型}"
      facts: [DE \parallel BC]
    keyPoints:
      - 由 $DE\parallel BC$ 可以直接得到 $\triangle ADE\backsim\triangle ABC$，这种图形称为“A 字型”。
      - 平行线与两边的反向延长线相交时结论也成立，图形称为“8 字型”。
      - 平行四边形和梯形中有现成的平行线，常藏着这两种图形。
      - $\frac{DE}{BC}$ 等于 $\frac{AD}{AB}$，不等于 $\frac{AD}{DB}$，因为 $DB$ 不是这两个三角形的边。
      - |-
        定理的证明（左图）：$\because DE\parallel BC$，$\therefore$ 三组角分别相等，且 $\frac{AD}{AB}=\frac{AE}{AC}$。
        过点 $E$ 作 $AB$ 的平行线，交 $BC$ 于点 $F$，则 $\frac{BF}{BC}=\frac{AE}{AC}$。
        $\because$ 四边形 $DBFE$ 是平行四边形，$\therefore DE=BF$。
        $\therefore$ 三边成比例，$\triangle ADE\backsim\triangle ABC$。
    example: |-
      如图，$DE\parallel BC$，$AD=2$，$DB=3$，$BC=6$，求 $DE$。
      解：$\because DE\parallel BC$，
      $\therefore\triangle ADE\backsim\triangle ABC$。
      $\therefore\frac{DE}{BC}=\frac{AD}{AB}=\frac{2}{5}$（相似三角形的对应边成比例）。
      $\therefore DE=6\times\frac{2}{5}=2.4$。
    exampleFigure: &a-shape
      about: 三角形 ABC，点 D、E 分别在 AB、AC 上，DE 平行于 BC
      points: { A: [3, 4], B: [0, 0], C: [6, 0], D: 'along(A, B, 0.4)', E: 'along(A, C, 0.4)' }
      draw: [polygon A B C, segment D E accent]
    formulas: [parallel-gives-similar-triangle]
  - id: similarity-by-three-sides
    section: '31.2'
    title: 相似三角形的判定：三边成比例
    english: Similarity from three sides
    aliases: [三边对应成比例, 网格中的相似, 三角形相似的判定, 相似三角形判定]
    definition: 三边成比例的两个三角形相似。
    figure: *similar-pair
    keyPoints:
      - 它与全等的“边边边”类似，只是把三边相等换成了三边的比相等。
      - 把两个三角形的边各自从小到大排列，再依次求比。
      - 网格中的三角形，可以先用勾股定理求出三边再比较。
      - 三个比都相等才行，并且每个比的分子要取自同一个三角形。
      - |-
        定理的证明：在射线 $AB$ 上截取一段等于 $DE$，过截得的点作 $BC$ 的平行线，得到一个与 $\triangle ABC$ 相似的三角形。
        $\because$ 它与 $\triangle ABC$ 的三边之比都等于 $\frac{DE}{AB}$，
        $\therefore$ 它的三边与 $\triangle DEF$ 的三边分别相等，两者全等（SSS）。
        $\therefore\triangle ABC\backsim\triangle DEF$。
    example: |-
      三边长为 $4$，$8$，$6$ 的三角形与三边长为 $9$，$6$，$12$ 的三角形相似吗？
      从小到大对应：$\frac{4}{6}=\frac{6}{9}=\frac{8}{12}$。
      三边成比例，所以相似。
    formulas: [sss-similarity]
  - id: similarity-by-two-sides-and-angle
    section: '31.2'
    title: 相似三角形的判定：两边成比例且夹角相等
    english: Similarity from two sides and the included angle
    aliases: [两边夹角证相似, 反A型, 斜A型, 三角形相似的判定, 相似三角形判定]
    definition: 两边成比例且夹角相等的两个三角形相似。
    figure: &included-angle
      about: 相似的三角形 ABC 和 DEF，角 B 等于角 E
      points: *pair
      draw: [polygon A B C, polygon D E F, segment A B C accent, segment D E F accent, angle C B A, angle F E D]
    keyPoints:
      - 夹角常常是公共角或对顶角，找到它以后，只需比较夹这个角的两组边。
      - 条件是等积式时，先化成比例式，再看四条线段属于哪两个三角形。
      - 有公共角的两个三角形，夹这个角的边有两种对应方式，第三边不一定平行。
      - 相等的角如果不是夹角，两个三角形不一定相似。
      - |-
        定理的证明：在射线 $BA$ 上截取一段等于 $ED$，过截得的点作 $AC$ 的平行线，得到一个与 $\triangle ABC$ 相似的三角形。
        $\because$ 两边成比例，$\therefore$ 它在射线 $BC$ 上的边等于 $EF$。
        又 $\angle B=\angle E$，$\therefore$ 它与 $\triangle DEF$ 全等（SAS），$\triangle ABC\backsim\triangle DEF$。
    example: |-
      如图，$AD=3$，$AB=8$，$AE=4$，$AC=6$。求证：$\triangle ADE\backsim\triangle ACB$。
      证明：$\because\frac{AD}{AC}=\frac{3}{6}=\frac{1}{2}$，$\frac{AE}{AB}=\frac{4}{8}=\frac{1}{2}$，
      $\therefore\frac{AD}{AC}=\frac{AE}{AB}$。
      又 $\angle DAE=\angle CAB$（公共角），
      $\therefore\triangle ADE\backsim\triangle ACB$（两边成比例且夹角相等）。
    exampleFigure:
      about: 三角形 ABC，点 D 在 AB 上，点 E 在 AC 上，DE 不平行于 BC
      points: { B: [0, 0], C: [8, 0], A: 'apex(B, C, 8, 6)', D: 'along(A, B, 3/8)', E: 'along(A, C, 4/6)' }
      draw: [polygon A B C, segment D E accent, length A D "3", length A E "4"]
    examExample: |-
      如图，点 $D$ 在 $\triangle ABC$ 的边 $BC$ 上，$AB=6$，$BD=4$，$DC=5$。
      （1）求证：$\angle BAD=\angle C$；
      （2）若 $AC$ 比 $AD$ 长 $2.5$，求 $AD$ 的长。
      解：（1）$\because BC=4+5=9$，
      $\therefore\frac{BD}{BA}=\frac{4}{6}=\frac{2}{3}$，$\frac{BA}{BC}=\frac{6}{9}=\frac{2}{3}$。
      $\therefore\frac{BD}{BA}=\frac{BA}{BC}$。又 $\angle B$ 是公共角，
      $\therefore\triangle BAD\backsim\triangle BCA$（两边成比例且夹角相等）。
      $\therefore\angle BAD=\angle C$。
      （2）由（1），$\frac{AD}{CA}=\frac{BD}{BA}=\frac{2}{3}$。
      设 $AD=x$，则 $3x=2(x+2.5)$。
      解得 $x=5$，即 $AD=5$。
    examFigure:
      about: 三角形 ABC 中，点 D 在 BC 上，AB 为 6，BD 为 4，DC 为 5
      points: { B: [0, 0], C: [9, 0], A: 'apex(B, C, 6, 7.5)', D: [4, 0] }
      draw: [polygon A B C, segment A D accent, length A B "6", length B D "4", length D C "5"]
    formulas: [sas-similarity]
  - id: similarity-by-two-angles
    section: '31.2'
    title: 相似三角形的判定：两角分别相等
    english: Similarity from two angles
    aliases: [AA, 母子相似, 子母型, 一线三等角, 三角形相似的判定, 相似三角形判定]
    definition: 两角分别相等的两个三角形相似。
    figure: &two-angles
      about: 三角形 ABC 和 DEF，角 B 等于角 E，角 C 等于角 F
      points: *pair
      draw: [polygon A B C, polygon D E F, angle C B A accent, angle F E D accent, angle A C B 2, angle D F E 2]
    keyPoints:
      - |-
        两角相等，三角形的形状就确定了。证明：在射线 $BA$ 上截取一段等于 $ED$，过截得的点作 $AC$ 的平行线。
        截出的三角形与 $\triangle ABC$ 相似，又与 $\triangle DEF$ 全等（AAS），$\therefore\triangle ABC\backsim\triangle DEF$。
      - 相等的角常来自公共角、对顶角、平行线、同角的余角和同弧所对的圆周角。
      - 要证等积式，先化成比例式，找出四条线段所在的两个三角形，再证它们相似。
      - 三个相等的角的顶点在同一条直线上（“一线三等角”）时，常用外角的性质找到第二组相等的角。
      - 写相似时让相等的角的顶点对齐；公共边在两个三角形中往往对应不同的边。
    example: |-
      如图，点 $D$ 在 $AB$ 上，$\angle ACD=\angle B$，$AD=4$，$AB=9$，求 $AC$。
      解：$\because\angle ACD=\angle B$，$\angle A$ 是公共角，
      $\therefore\triangle ACD\backsim\triangle ABC$（两角分别相等）。
      $\therefore\frac{AC}{AB}=\frac{AD}{AC}$，即 $AC^2=4\times9=36$。
      $\therefore AC=6$。
    exampleFigure:
      about: 三角形 ABC，点 D 在 AB 上，角 ACD 等于角 B
      points: { A: [0, 0], B: [9, 0], D: [4, 0], C: 'polar(A, 6, 55)' }
      draw: [polygon A B C, segment C D, angle A C D accent, angle C B A accent]
      facts: [\angle ACD=\angle ABC]
    examExample: |-
      如图，在矩形 $ABCD$ 中，点 $E$ 在边 $BC$ 上，$DF\perp AE$ 于点 $F$。
      （1）求证：$AB\cdot AD=AE\cdot DF$；
      （2）若 $AB=4$，$AD=6$，$E$ 是 $BC$ 的中点，求 $EF$ 的长。
      解：（1）$\because$ 四边形 $ABCD$ 是矩形，
      $\therefore\angle B=90^\circ$，$AD\parallel BC$。
      $\therefore\angle AEB=\angle DAF$。
      $\because DF\perp AE$，$\therefore\angle B=\angle DFA$。
      $\therefore\triangle ABE\backsim\triangle DFA$（两角分别相等）。
      $\therefore\frac{AB}{DF}=\frac{AE}{DA}$，即 $AB\cdot AD=AE\cdot DF$。
      （2）$BE=3$，$AE=\sqrt{4^2+3^2}=5$。
      由（1）中的相似，$\frac{AF}{EB}=\frac{DA}{AE}$。
      $\therefore AF=\frac{3\times6}{5}=\frac{18}{5}$。
      $\therefore EF=5-\frac{18}{5}=\frac{7}{5}$。
    examFigure:
      about: 矩形 ABCD 中，E 在 BC 上，DF 垂直于 AE
      points: { B: [0, 0], C: [6, 0], A: [0, 4], D: [6, 4], E: [3, 0], F: 'foot(D, A, E)' }
      draw: [polygon A B C D, segment A E, segment D F accent, right D F E]
    formulas: [aa-similarity]
  - id: similar-right-triangles
    section: '31.2'
    title: 直角三角形相似的判定
    english: Similar right triangles
    aliases: [斜边直角边成比例]
    definition: 两个直角三角形，如果有一个锐角相等，或两组直角边成比例，或斜边和一条直角边成比例，那么它们相似。
    figure: &right-pair
      about: 相似的直角三角形 ABC 和 DEF，角 C 和角 F 是直角
      points: { A: [4.2, 3], B: [0, 0], C: [4.2, 0], D: [8.4, 2], E: [5.6, 0], F: [8.4, 0] }
      draw: [polygon A B C, polygon D E F, right A C B, right D F E]
    keyPoints:
      - 直角已经是一组相等的角，所以前两种方法就是一般判定的特例。
      - 斜边和一条直角边成比例时，由勾股定理可知另一条直角边也成同样的比例。
      - 所有的等腰直角三角形都相似，所有含 $30^\circ$ 角的直角三角形都相似。
      - 斜边只能与斜边对应，不能拿一个三角形的斜边去比另一个的直角边。
    example: |-
      一个直角三角形的斜边为 $10$，一条直角边为 $6$；另一个的斜边为 $15$，一条直角边为 $12$。它们相似吗？
      第一个三角形的另一条直角边是 $\sqrt{10^2-6^2}=8$。
      $\frac{10}{15}=\frac{8}{12}$，斜边和一条直角边成比例，所以相似。
    formulas: [hl-similarity]
  - id: right-triangle-projection-theorem
    section: '31.2'
    title: 射影定理
    english: Geometric mean theorems in a right triangle
    aliases: [双垂直模型, 母子型相似, 欧几里得定理]
    tag: extension
    definition: 直角三角形中，斜边上的高是两条直角边在斜边上的射影的比例中项；每条直角边是它在斜边上的射影与斜边的比例中项。
    figure: &altitude
      about: 直角三角形 ABC，CD 是斜边 AB 上的高
      points: { A: [0, 0], D: [9, 0], B: [13, 0], C: [9, 6] }
      draw: [polygon A B C, segment C D accent, right A C B, right C D A]
    keyPoints:
      - 图中 $AD$，$BD$ 分别叫作直角边 $AC$，$BC$ 在斜边上的射影。
      - 斜边上的高分出的两个小三角形都与原三角形相似，三个等积式都由对应边成比例得到。
      - 每个等积式中的三条线段有同一个端点，如 $AC^2=AD\cdot AB$ 中都有点 $A$。
      - 必须同时有直角和斜边上的高。解答题中应先证相似，再写出等积式。
    example: |-
      如图，$\angle ACB=90^\circ$，$CD\perp AB$，$AD=9$，$BD=4$，求 $CD$。
      解：$\because\angle A$ 和 $\angle BCD$ 都与 $\angle B$ 互余，
      $\therefore\angle A=\angle BCD$。
      又 $\angle ADC=\angle CDB=90^\circ$，
      $\therefore\triangle ACD\backsim\triangle CBD$（两角分别相等）。
      $\therefore\frac{AD}{CD}=\frac{CD}{BD}$，即 $CD^2=9\times4=36$。
      $\therefore CD=6$。
    exampleFigure: *altitude
    formulas: [geometric-mean-relations]
  - id: similar-triangle-length-ratios
    section: '31.2'
    title: 相似三角形的性质：对应线段与周长
    english: Lengths and perimeters of similar triangles
    aliases: [对应高的比, 周长比, 内接正方形, 相似三角形性质]
    definition: 相似三角形对应高的比、对应中线的比、对应角平分线的比都等于相似比；周长的比也等于相似比。
    figure: &corresponding-altitudes
      about: 相似的三角形 ABC 和 DEF，AG 和 DH 是对应边上的高
      points: { A: [1.2, 3], B: [0, 0], C: [4.2, 0], D: [6.4, 2], E: [5.6, 0], F: [8.4, 0], G: [1.2, 0], H: [6.4, 0] }
      draw: [polygon A B C, polygon D E F, segment A G accent, segment D H accent, right A G C, right D H F]
    keyPoints:
      - |-
        对应高的比的证明：$\because\angle B=\angle E$，$\angle AGB=\angle DHE=90^\circ$，
        $\therefore\triangle ABG\backsim\triangle DEH$，$\therefore\frac{AG}{DH}=\frac{AB}{DE}$。
        一般地，任何一组对应线段的比都等于相似比。
      - 每条边都变为原来的 $k$ 倍，三边的和也变为 $k$ 倍，而角的大小不变。
      - 三角形中有内接矩形时，用“小三角形与大三角形底的比等于高的比”列方程。
      - 必须是对应边上的高或中线；小三角形的高要从它自己的底量起。
    example: |-
      如图，$BC=12$，$BC$ 边上的高为 $6$，正方形 $DEFG$ 的边 $GF$ 在 $BC$ 上，$D$，$E$ 在另两边上。求正方形的边长 $x$。
      由 $DE\parallel BC$ 得 $\triangle ADE\backsim\triangle ABC$，$DE$ 边上的高是 $6-x$。
      $\frac{x}{12}=\frac{6-x}{6}$，解得 $x=4$。
    exampleFigure:
      about: 三角形 ABC 中有内接正方形 DEFG，边 GF 在 BC 上
      points: { A: [4.5, 6], B: [0, 0], C: [12, 0], D: [3, 4], E: [7, 4], F: [7, 0], G: [3, 0] }
      draw: [polygon D E F G shaded, polygon A B C]
    examExample: |-
      如图，在锐角 $\triangle ABC$ 中，$BC=12$，高 $AH=8$。矩形 $DEFG$ 的边 $GF$ 在 $BC$ 上，顶点 $D$，$E$ 分别在 $AB$，$AC$ 上，$AH$ 交 $DE$ 于点 $K$。设 $DG=x$。
      （1）用 $x$ 表示 $DE$ 的长；
      （2）求矩形 $DEFG$ 面积的最大值。
      解：（1）$\because DE\parallel BC$，
      $\therefore\triangle ADE\backsim\triangle ABC$，$AK\perp DE$。
      $\therefore\frac{DE}{BC}=\frac{AK}{AH}$（对应高的比等于相似比）。
      $\because KH=DG=x$，$\therefore\frac{DE}{12}=\frac{8-x}{8}$。
      $\therefore DE=12-\frac{3}{2}x$（$0<x<8$）。
      （2）矩形的面积为
      $x(12-\frac{3}{2}x)=-\frac{3}{2}(x-4)^2+24$。
      $\because$ 二次项系数是负数，且 $0<4<8$，
      $\therefore$ 当 $x=4$ 时，面积最大，最大值是 $24$。
    examFigure:
      about: 三角形 ABC 中有内接矩形 DEFG，高 AH 交 DE 于 K
      points: { B: [0, 0], C: [12, 0], A: [5, 8], H: [5, 0], D: 'mid(A, B)', E: 'mid(A, C)', F: 'foot(E, B, C)', G: 'foot(D, B, C)', K: 'mid(A, H)' }
      draw: [polygon D E F G shaded, polygon A B C, segment A H, right A H C]
    formulas: [similar-altitude-ratio, similar-perimeter-ratio]
  - id: similar-triangle-area-ratios
    section: '31.2'
    title: 相似三角形的性质：面积
    english: Areas of similar triangles
    aliases: [面积比, 相似比的平方, 相似三角形性质]
    definition: 相似三角形面积的比等于相似比的平方。
    keyPoints:
      - 底和高都变为原来的 $k$ 倍，所以面积变为 $k^2$ 倍。相似多边形也有同样的性质。
      - 由面积比求相似比，要取算术平方根。
      - 平行线截出的梯形与原三角形不相似，它的面积用大三角形减小三角形来求。
      - 只有相似时才平方；等高的两个三角形，面积比就等于底的比。
    example: |-
      两个相似三角形的周长之比是 $2:3$，面积之差是 $20$，求它们的面积。
      面积之比是 $4:9$，设面积为 $4x$ 和 $9x$。
      $9x-4x=20$，$x=4$，面积分别是 $16$ 和 $36$。
    examExample: |-
      如图，点 $D$，$E$，$F$ 分别在 $\triangle ABC$ 的三边上，$DE\parallel BC$，$EF\parallel AB$，$AD:DB=2:3$。
      （1）求证：$\triangle ADE\backsim\triangle EFC$；
      （2）若 $\triangle ADE$ 的面积是 $8$，求四边形 $DBFE$ 的面积。
      解：（1）$\because DE\parallel BC$，$EF\parallel AB$，
      $\therefore\angle AED=\angle C$，$\angle A=\angle FEC$。
      $\therefore\triangle ADE\backsim\triangle EFC$（两角分别相等）。
      （2）$\because$ 四边形 $DBFE$ 是平行四边形，$\therefore EF=DB$。
      $\therefore\frac{S_{\triangle ADE}}{S_{\triangle EFC}}=$$\left(\frac{AD}{EF}\right)^2=\frac{4}{9}$（面积的比等于相似比的平方）。
      $\therefore S_{\triangle EFC}=18$。
      $\because DE\parallel BC$，$\therefore\triangle ADE\backsim\triangle ABC$，相似比是 $\frac{2}{5}$。
      $\therefore S_{\triangle ABC}=8\div\frac{4}{25}=50$。
      $\therefore$ 四边形 $DBFE$ 的面积为 $50-8-18=24$。
    examFigure:
      about: 三角形 ABC 中，DE 平行于 BC，EF 平行于 AB，四边形 DBFE 涂有阴影
      points: { B: [0, 0], C: [12.5, 0], A: [4, 8], D: 'along(A, B, 0.4)', E: 'along(A, C, 0.4)', F: 'along(B, C, 0.4)' }
      draw: [polygon D B F E shaded, polygon A B C]
    formulas: [similar-area-ratio]
  - id: measuring-height-by-similarity
    section: '31.3'
    title: 利用相似测量高度
    english: Measuring heights with similar triangles
    aliases: [影子测高, 标杆测高, 镜子测高, 测旗杆, 影长]
    definition: 不能直接测量的高度，可以把它作为一个三角形的边，再构造一个与它相似且各边容易测量的三角形，用对应边成比例求出。
    figure: &shadows
      about: 竖直的物体 AB 和标杆 DE 在平行的阳光下，影子分别是 BC 和 EF
      points: { A: [0, 4], B: [0, 0], C: [5, 0], D: [6.5, 1.6], E: [6.5, 0], F: [8.5, 0] }
      draw: [segment B F thin, segment A B C accent, segment D E F accent, segment A C dashed, segment D F dashed, right A B C, right D E F]
    keyPoints:
      - 影子法：太阳光线可以看作平行线，同一时刻、同一地点，竖直物体的高与它在水平地面上的影长成比例。
      - 镜面法：反射角等于入射角，所以人和物体与地面、光线围成的两个直角三角形相似。
      - 标杆法：眼睛、标杆顶端、物体顶端在一条直线上，过眼睛作水平线得到“A 字型”，最后要加上眼睛的高度。
      - 影子有一部分落在墙上时，不能把墙上的影高直接加到地面的影长里。
    example: |-
      同一时刻，高 $1.6\,\text{m}$ 的标杆影长 $2\,\text{m}$，旗杆影长 $15\,\text{m}$，求旗杆的高。
      设旗杆高 $h\,\text{m}$，则 $\frac{h}{15}=\frac{1.6}{2}$。
      解得 $h=12$，旗杆高 $12\,\text{m}$。
    examExample: |-
      如图，观测者 $AB$、标杆 $CD$ 和树 $EF$ 都竖直立在水平地面上，眼睛 $A$、杆顶 $C$、树顶 $E$ 在同一条直线上。测得 $AB=1.5\,\text{m}$，$CD=3\,\text{m}$，$BD=2\,\text{m}$，$DF=10\,\text{m}$。求树高 $EF$。
      解：作 $AH\perp EF$ 于点 $H$，交 $CD$ 于点 $G$。
      则 $GD=HF=AB=1.5$，$AG=BD=2$，$AH=BF=12$。
      $\therefore CG=3-1.5=1.5$。
      $\because CG\parallel EH$，$\therefore\triangle ACG\backsim\triangle AEH$。
      $\therefore\frac{CG}{EH}=\frac{AG}{AH}$，即 $\frac{1.5}{EH}=\frac{2}{12}$。
      解得 $EH=9$。
      $\therefore EF=EH+HF=9+1.5=10.5$。
      答：树高 $10.5\,\text{m}$。
    examFigure:
      about: 观测者 AB、标杆 CD、树 EF 从左到右竖立，A、C、E 共线，水平的辅助线 AH 交 CD 于 G
      points: { B: [0, 0], A: [0, 1.5], D: [2, 0], C: [2, 3], F: [12, 0], E: [12, 10.5], G: [2, 1.5], H: [12, 1.5] }
      draw: [segment B F thin, segment A B accent, segment C D accent, segment E F accent, segment A E thin, segment A H dashed, right A H E]
    formulas: [height-shadow-proportion]
  - id: measuring-width-by-similarity
    section: '31.3'
    title: 利用相似测量距离
    english: Measuring distances with similar triangles
    aliases: [测河宽, 小孔成像, 卡钳测内径]
    definition: 测量河宽等不能到达的两点间的距离时，在可以到达的一侧构造“A 字型”或“8 字型”的相似三角形，量出三条线段，再由比例式求出第四条。
    keyPoints:
      - 常用两条垂直于同一直线的线段得到平行，再由视线确定交点。
      - 先写明哪两个三角形相似及其理由，再列比例式，最后带单位作答。
      - 小孔成像也是“8 字型”：物高与像高的比，等于它们到小孔的距离的比。
      - 在“A 字型”中，大三角形的边是河宽加上岸上的一段，不能只用岸上那一段。
    example: |-
      如图，$AB\perp BC$，$CD\perp BC$，$AD$ 交 $BC$ 于点 $E$。测得 $BE=40\,\text{m}$，$EC=16\,\text{m}$，$CD=12\,\text{m}$，求河宽 $AB$。
      解：$\because\angle B=\angle C=90^\circ$，$\angle AEB=\angle DEC$（对顶角相等），
      $\therefore\triangle ABE\backsim\triangle DCE$（两角分别相等）。
      $\therefore\frac{AB}{DC}=\frac{BE}{CE}$，即 $\frac{AB}{12}=\frac{40}{16}$。
      解得 $AB=30$。
      答：河宽 $30\,\text{m}$。
    exampleFigure:
      about: 河宽 AB 和线段 CD 都垂直于河岸 BC，AD 与 BC 相交于 E
      points: { A: [0, 30], B: [0, 0], E: [40, 0], C: [56, 0], D: [56, -12] }
      draw: [segment A B accent, segment B C D, segment A D dashed, right A B C, right B C D, length B E "40", length C D "12"]
    formulas: [aa-similarity]
  - id: homothetic-figures
    section: '31.4'
    title: 位似图形
    english: Homothetic figures
    aliases: [位似中心, 位似比, 位似变换, 画位似图形]
    definition: 两个相似图形，如果对应点的连线都经过同一点，并且这一点到各组对应点的距离成比例，对应边互相平行或在同一条直线上，就叫作位似图形，这一点叫作位似中心。
    figure: &homothety
      about: 三角形 DEF 与三角形 ABC 位似，对应点的连线都经过点 O
      points: { O: [0, 0], A: [2.4, 1.8], B: [2.2, -0.4], C: [3.6, 0.5], D: 'along(O, A, 2)', E: 'along(O, B, 2)', F: 'along(O, C, 2)' }
      draw: [polygon A B C, polygon D E F accent, segment D O E dashed thin, segment O F dashed thin]
    keyPoints:
      - 一组对应点到位似中心的距离之比等于相似比。过两组对应点画出两条不同的直线，交点就是位似中心。
      - 画位似图形：过位似中心和各顶点画直线，按相似比截取对应点，再顺次连接。
      - 给定位似中心和相似比，一般可以画出两个图形，对应点分别在位似中心的同侧和异侧。
      - 位似图形一定相似，相似图形却不一定位似，位似还要求特殊的位置。
    example: |-
      如图，两个三角形位似，$OA=AD$，$\triangle ABC$ 的面积是 $3$，求 $\triangle DEF$ 的面积。
      $OD=2OA$，所以 $\triangle DEF$ 与 $\triangle ABC$ 的相似比是 $2$。
      面积是 $3\times2^2=12$。
    exampleFigure: *homothety
    formulas: [homothety-distance-ratio]
  - id: homothety-in-coordinates
    section: '31.4'
    title: 平面直角坐标系中的位似
    english: Homothety in the coordinate plane
    aliases: [位似坐标, 以原点为位似中心]
    definition: 以原点为位似中心，画一个与原图形的相似比为 $k$ 的位似图形，原图形上的点 $(x,y)$ 的对应点是 $(kx,ky)$ 或 $(-kx,-ky)$。
    figure: &about-origin
      about: 以原点为位似中心把线段 AB 放大到 2 倍，得到同侧的线段 A₁B₁ 和异侧的线段 A₂B₂
      points: { A: [1, 2], B: [3, 1], A1: [2, 4], B1: [6, 2], A2: [-2, -4], B2: [-6, -2] }
      draw: [axes -7 7 -5 5, segment A B, segment A1 B1 accent, segment A2 B2 accent, segment A1 A2 dashed thin, segment B1 B2 dashed thin]
    keyPoints:
      - $k>1$ 时图形被放大，$0<k<1$ 时图形被缩小；这里的 $k$ 是新图形与原图形的比。
      - 坐标同乘 $k$，每组对应点在原点的同侧；同乘 $-k$，在原点的异侧。
      - 题目没有限定象限或位置时，两种结果都要写出。
      - 位似中心不是原点时，不能直接把坐标乘 $k$，要从位似中心量起。
    example: |-
      以原点为位似中心，把一个图形缩小到原来的 $\frac{1}{3}$，求点 $(6,-3)$ 的对应点。
      坐标同乘 $\frac{1}{3}$，得 $(2,-1)$。
      坐标同乘 $-\frac{1}{3}$，得 $(-2,1)$。
      所以对应点是 $(2,-1)$ 或 $(-2,1)$。
    formulas: [homothety-coordinates]
  - id: method-a-and-x-shapes
    section: 专题
    title: 专题：A 字型与 8 字型
    english: The A shape and the X shape
    aliases: [A字型, 8字型, X型相似, 反A型, 平行线型相似, 中间比]
    definition: 两个三角形有一个公共角（“A 字型”）或一对对顶角（“8 字型”）时，再有一组平行边或一组相等的角就相似。求线段的比，先在图中找这两种形状。
    figure:
      about: 从左到右：第三边平行的 A 字型，第三边不平行的反 A 字型，第三边平行的 8 字型
      points: { _A: [1.2, 3.2], _B: [0, 0], _C: [3, 0], _D: 'mid(_A, _B)', _E: 'mid(_A, _C)', _F: [4.4, 3.2], _G: [4, 0], _H: [7.4, 0], _K: 'along(_F, _G, 0.5*dist(_F, _H)/dist(_F, _G))', _L: 'along(_F, _H, 0.5*dist(_F, _G)/dist(_F, _H))', _O: [9.6, 2], _P: [8.4, 0], _Q: [11.2, 0], _R: 'along(_O, _P, -0.6)', _S: 'along(_O, _Q, -0.6)' }
      draw:
        - polygon _A _B _C
        - segment _D _E accent
        - polygon _F _G _H
        - segment _K _L accent
        - segment _R _P _Q _S
        - segment _R _S accent
        - angle _A _D _E
        - angle _A _B _C
        - angle _F _L _K
        - angle _F _G _H
        - angle _O _R _S
        - angle _O _P _Q
        - label (1.5,-0.7) "\text{A 字型}"
        - label (5.7,-0.7) "\text{反 A 字型}"
        - label (9.8,-0.7) "\text{8 字型}"
    keyPoints:
      - 怎样识别：有平行线，就看它们截出的三角形；平行四边形的一组对边加两条相交线，就是“8 字型”。
      - 为什么可行：公共角或对顶角是一组相等的角，平行线再给出一组，两角分别相等就相似。
      - 没有平行线而另有一组角相等时，是“反 A 字型”，两条边交叉对应。
      - 要证的四条线段在同一条直线上时，找两对相似三角形，用它们共有的比作“中间比”。
      - 只有分点而没有平行线时，过分点作平行线，造出这两种形状。
      - 易错：“A 字型”中，两条平行边的比等于“上比全”，不等于“上比下”。
    example: |-
      如图，在 $\parallelogram ABCD$ 中，点 $E$ 在边 $BC$ 上，$AE$ 交 $BD$ 于点 $F$，交 $DC$ 的延长线于点 $G$。
      （1）求证：$AF^2=EF\cdot FG$；
      （2）若 $BE=2EC$，$EF=4$，求 $EG$ 的长。
      解：（1）$\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore AD\parallel BE$，$AB\parallel DG$。
      $\therefore\triangle ADF\backsim\triangle EBF$，$\triangle GDF\backsim\triangle ABF$。
      $\therefore\frac{AF}{EF}=\frac{DF}{BF}$，$\frac{FG}{AF}=\frac{DF}{BF}$。
      $\therefore\frac{AF}{EF}=\frac{FG}{AF}$，即 $AF^2=EF\cdot FG$。
      （2）$\because BE=2EC$，$AD=BC$，
      $\therefore\frac{AF}{EF}=\frac{AD}{BE}=\frac{3}{2}$。
      $\therefore AF=\frac{3}{2}\times4=6$。
      由（1），$FG=6^2\div4=9$。
      $\therefore EG=FG-EF=5$。
    exampleFigure:
      about: 平行四边形 ABCD 中，直线 AE 依次交 BD 于 F、BC 于 E、DC 的延长线于 G
      points: { B: [0, 0], E: [10, 0], C: [15, 0], A: 'apex(B, E, 7, 10)', D: 'shift(A, B, C)', F: 'meet(A, E, B, D)', G: 'meet(A, E, D, C)' }
      draw: [polygon A B C D, segment B D, segment C G, segment A G accent]
    formulas: [parallel-gives-similar-triangle]
  - id: method-three-equal-angles-similar
    section: 专题
    title: 专题：一线三等角与相似
    english: Three equal angles on a line, with similarity
    aliases: [一线三等角, K型相似, K字型相似, 三垂直相似]
    definition: 三个相等的角的顶点在同一条直线上，角都在直线的同一侧，外侧两个角各有一条边沿直线指向中间，这时两侧的两个三角形相似。与全等的情形相比，它不需要边相等。
    figure:
      about: B、P、C 在一条直线上，角 B、角 APD、角 C 相等
      points: { B: [0, 0], P: [2.6, 0], C: [7, 0], A: 'polar(B, 4, 65)', D: 'polar(C, 2.6*4.4/4, 115)' }
      draw: [segment A B C D, segment A P D accent, angle A B P, angle A P D, angle P C D]
      facts: [\triangle ABP\backsim\triangle PCD]
    keyPoints:
      - 怎样识别：一个角的顶点在等腰三角形的底边上，并且它等于底角；或者一个直角的顶点落在矩形的边上。
      - 为什么可行：图中 $\angle B=\angle APD=\angle C$。外角 $\angle APC=\angle B+\angle A=\angle APD+\angle DPC$，所以 $\angle A=\angle DPC$，$\triangle ABP\backsim\triangle PCD$。
      - 结论可以记成 $AB\cdot CD=BP\cdot PC$：两条侧边的积，等于直线上两段的积。
      - 中间的顶点是动点时，设 $BP=x$，就能把 $CD$ 写成 $x$ 的二次函数。
      - 易错：$AB$ 的对应边是 $PC$，不是 $CD$；解答题中不能只写“一线三等角”，要写出角相等的推导。
    example: |-
      如图，在 $\triangle ABC$ 中，$AB=AC=8$，$BC=12$。点 $D$ 在边 $BC$ 上（不与端点重合），点 $E$ 在边 $AC$ 上，$\angle ADE=\angle B$。
      （1）求证：$\triangle ABD\backsim\triangle DCE$；
      （2）求 $CE$ 的最大值。
      解：（1）$\because AB=AC$，$\therefore\angle B=\angle C$。
      $\because\angle ADC$ 是 $\triangle ABD$ 的外角，
      $\therefore\angle ADE+\angle CDE=\angle B+\angle BAD$。
      又 $\angle ADE=\angle B$，$\therefore\angle BAD=\angle CDE$。
      $\therefore\triangle ABD\backsim\triangle DCE$（两角分别相等）。
      （2）设 $BD=x$（$0<x<12$），则 $DC=12-x$。
      由（1），$\frac{AB}{DC}=\frac{BD}{CE}$。
      $\therefore CE=\frac{x(12-x)}{8}=-\frac{1}{8}(x-6)^2+\frac{9}{2}$。
      $\therefore$ 当 $x=6$ 时，$CE$ 最大，最大值是 $\frac{9}{2}$。
    exampleFigure:
      about: 等腰三角形 ABC 中，D 在底边上，E 在 AC 上，角 ADE 等于角 B
      points: { B: [0, 0], C: [12, 0], A: 'apex(B, C, 8, 8)', D: [4.6, 0], E: 'meet(D, rotate(A, D, -angle(A, B, C)), A, C)' }
      draw: [polygon A B C, segment A D E accent, angle A B C, angle A D E]
    formulas: [aa-similarity]
  - id: method-spiral-similarity
    section: 专题
    title: 专题：旋转相似
    english: Similar triangles sharing a vertex
    aliases: [手拉手相似, 旋转型相似, 共顶点相似, 一转成双]
    definition: 两个相似三角形共用一个对应顶点，并且顶点的转向相同时，连接另外两对对应顶点，会得到第二对相似三角形。它是“手拉手模型”的推广。
    figure:
      about: 相似的三角形 ABC 和 ADE 共用顶点 A，连接 BD 和 CE
      points: { A: [0, 0], B: 'polar(A, 5, 205)', C: 'polar(A, 3.6, 262)', D: 'polar(A, 3.6, 312)', E: 'polar(A, 3.6*3.6/5, 9)' }
      draw: [polygon A B C, polygon A D E, segment B D accent, segment C E accent, angle B A C, angle D A E]
      facts: [\triangle ABD\backsim\triangle ACE]
    keyPoints:
      - 怎样识别：一个三角形绕顶点旋转，同时放大或缩小；常见的是两个共顶点的直角三角形或矩形。
      - 为什么可行：由 $\triangle ABC\backsim\triangle ADE$ 得 $\frac{AB}{AD}=\frac{AC}{AE}$，交换内项得 $\frac{AB}{AC}=\frac{AD}{AE}$；又 $\angle BAD=\angle CAE$，所以 $\triangle ABD\backsim\triangle ACE$。
      - 于是 $\frac{BD}{CE}=\frac{AB}{AC}$，$\angle ABD=\angle ACE$。当 $AB=AC$ 时，相似就成为全等。
      - 易错：第二对三角形的相似比是 $\frac{AB}{AC}$，不是第一对的相似比 $\frac{AB}{AD}$。
    example: |-
      如图，$\angle BAC=\angle DAE=90^\circ$，$\angle B=\angle ADE$，点 $D$ 在边 $BC$ 上，点 $E$ 与点 $B$ 在直线 $AC$ 的两侧。
      （1）求证：$\triangle ABD\backsim\triangle ACE$；
      （2）若 $AB=8$，$AC=6$，$BD=4$，求 $DE$ 的长。
      解：（1）$\because\angle BAC=\angle DAE$，$\angle B=\angle ADE$，
      $\therefore\triangle ABC\backsim\triangle ADE$（两角分别相等）。
      $\therefore\frac{AB}{AD}=\frac{AC}{AE}$，即 $\frac{AB}{AC}=\frac{AD}{AE}$。
      $\because\angle BAD$ 和 $\angle CAE$ 都与 $\angle DAC$ 互余，
      $\therefore\angle BAD=\angle CAE$。
      $\therefore\triangle ABD\backsim\triangle ACE$（两边成比例且夹角相等）。
      （2）由（1），$\frac{CE}{BD}=\frac{AC}{AB}$，$\angle ACE=\angle B$。
      $\therefore CE=4\times\frac{6}{8}=3$，
      $\angle DCE=\angle ACB+\angle B=90^\circ$。
      $\because BC=\sqrt{8^2+6^2}=10$，$\therefore DC=6$。
      $\therefore DE=\sqrt{6^2+3^2}=3\sqrt{5}$。
    exampleFigure:
      about: 直角三角形 ABC 和 ADE 共用直角顶点 A，D 在 BC 上，连接 CE
      points: { B: [0, 0], C: [10, 0], A: 'apex(B, C, 8, 6)', D: [4, 0], E: 'along(A, rotate(D, A, 90), 0.75)' }
      draw: [polygon A B C, polygon A D E accent, segment C E, angle A B C, angle A D E]
    formulas: [sas-similarity]
  - id: method-moving-points-and-similarity
    section: 专题
    title: 专题：动点与相似的分类讨论
    english: When moving points make similar triangles
    aliases: [相似三角形存在性, 动点相似, 相似分类讨论, 动点问题]
    definition: 问“何时两个三角形相似”而没有用“$\backsim$”指明对应关系时，先找出一组始终相等的角，再让夹这个角的两边按两种顺序成比例，分别列方程。
    figure:
      about: 三角形 ABC 中，D 在 AB 上，AC 上有两个点 E₁、E₂ 能使截出的三角形与原三角形相似
      points: { B: [0, 0], C: [8, 0], A: 'apex(B, C, 8, 6)', D: 'along(A, B, 0.45)', E1: 'along(A, C, 0.45)', E2: 'along(A, C, 0.8)' }
      draw: [polygon A B C, segment D E1 accent, segment D E2 dashed]
      facts: [\triangle ADE_1\backsim\triangle ABC]
    keyPoints:
      - 怎样识别：题目说“以某三点为顶点的三角形与已知三角形相似”，其中有动点。
      - 第一步找定角：公共角、对顶角或直角。第二步用时间 $t$ 表示夹这个角的边。
      - 为什么是两种：定角的顶点互相对应以后，另外两个顶点只有两种对应方式，图中分别是“A 字型”和“反 A 字型”。
      - 已知三角形是直角三角形时，也可以按“哪个角是直角”分类，结果相同。
      - 易错：只考虑平行的那一种；解出的 $t$ 超出运动的范围却没有舍去。
    example: |-
      如图，在 $\triangle ABC$ 中，$\angle C=90^\circ$，$AC=9$，$BC=12$。点 $P$ 从 $B$ 沿 $BA$、点 $Q$ 从 $C$ 沿 $CB$ 同时出发，速度都是每秒 $1$ 个单位，$Q$ 到达 $B$ 时都停止。经过几秒，以 $B$，$P$，$Q$ 为顶点的三角形与 $\triangle ABC$ 相似？
      解：$AB=\sqrt{9^2+12^2}=15$。
      设经过 $t$ 秒（$0<t<12$），则 $BP=t$，$BQ=12-t$。
      $\angle B$ 是公共角，分两种情况。
      ①点 $P$ 与 $A$ 对应，$\frac{t}{15}=\frac{12-t}{12}$，
      解得 $t=\frac{20}{3}$。
      ②点 $P$ 与 $C$ 对应，$\frac{t}{12}=\frac{12-t}{15}$，
      解得 $t=\frac{16}{3}$。
      两个值都在 $t$ 的范围内。
      答：经过 $\frac{20}{3}$ 秒或 $\frac{16}{3}$ 秒。
    exampleFigure:
      about: 直角三角形 ABC 中，P 从 B 向 A 运动，Q 从 C 向 B 运动
      points: { C: [0, 0], B: [12, 0], A: [0, 9], P: 'along(B, A, 4/15)', Q: [4, 0] }
      draw: [polygon A B C, segment P Q, arrow B P accent, arrow C Q accent, right A C B]
    formulas: [sas-similarity]
  - id: method-tangents-with-similarity
    section: 专题
    title: 专题：圆的切线与相似
    english: Tangents with similar triangles
    aliases: [圆的综合题, 圆与相似, 切割线, 弦切角, 圆综合]
    definition: 圆的综合题通常先证切线，再求线段的长。切线和直径各给出一个直角，由此得到相等的角，找出相似三角形，就能列比例式。
    figure:
      about: PC 切圆 O 于 C，直线 PB 经过圆心，交圆于 B、A，角 PCB 等于角 A
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], P: [6, 0], C: 'polar(O, 3, 60)' }
      draw: [circle O 3, segment A P C A, segment B C, segment O C dashed, right O C P, angle C A B accent, angle B C P accent, dot O]
      facts: [\angle PCB=\angle CAB]
    keyPoints:
      - 怎样识别：圆中同时有切线和直径，要求线段的长，或要证等积式。
      - 两条必想的辅助线：见切点，连半径，得垂直；见直径，连出它所对的圆周角，得直角。
      - 为什么可行：图中 $PC$ 是切线，$AB$ 是直径，$\angle PCB$ 和 $\angle OCA$ 都与 $\angle OCB$ 互余，而 $\angle OCA=\angle A$，所以 $\angle PCB=\angle A$。又 $\angle P$ 是公共角，得 $\triangle PCB\backsim\triangle PAC$。
      - 相似比还给出 $\text{Rt}\triangle ABC$ 两条直角边的比，再用勾股定理就能求出弦长。
      - 易错：得到的是 $PC^2=PB\cdot PA$，其中 $PA$ 不是直径 $AB$；这个结论和“弦切角”都不是课本上的定理，要先证明。
    example: |-
      如图，$AB$ 是 $\odot O$ 的直径，点 $C$ 在圆上，点 $D$ 在 $AB$ 的延长线上，$\angle DCB=\angle A$。
      （1）求证：$CD$ 是 $\odot O$ 的切线；
      （2）若 $CD=10$，$BD=5$，求 $\odot O$ 的半径和 $BC$ 的长。
      解：（1）连接 $OC$。
      $\because AB$ 是直径，$\therefore\angle ACB=90^\circ$。
      $\therefore\angle A+\angle ABC=90^\circ$。
      $\because OB=OC$，$\therefore\angle OCB=\angle ABC$。
      又 $\angle DCB=\angle A$，
      $\therefore\angle OCD=\angle OCB+\angle DCB=90^\circ$。
      $\because OC$ 是半径，且 $OC\perp CD$，
      $\therefore CD$ 是 $\odot O$ 的切线（切线的判定定理）。
      （2）$\because\angle DCB=\angle A$，$\angle D$ 是公共角，
      $\therefore\triangle DCB\backsim\triangle DAC$（两角分别相等）。
      $\therefore\frac{DC}{DA}=\frac{CB}{AC}=\frac{DB}{DC}=\frac{1}{2}$。
      $\therefore DA=20$，$AB=20-5=15$，半径是 $7.5$。
      设 $BC=x$，则 $AC=2x$。
      在 $\text{Rt}\triangle ABC$ 中，$x^2+(2x)^2=15^2$。
      取正值，得 $x=3\sqrt{5}$，即 $BC=3\sqrt{5}$。
    exampleFigure:
      about: AB 是圆 O 的直径，D 在 AB 的延长线上，C 在圆上，辅助线是 OC
      points: { O: [0, 0], A: [-7.5, 0], B: [7.5, 0], D: [12.5, 0], C: 'apex(O, D, 7.5, 10)' }
      draw: [circle O A, segment A D C A, segment B C, segment O C dashed, dot O]
    formulas: [tangent-test-theorem, angle-in-semicircle, aa-similarity]
formulas:
  - id: proportion-cross-products
    category: algebra
    name: 比例的基本性质
    english: Cross products of a proportion
    aliases: [交叉相乘, 内项积等于外项积]
    statement: 比例式中，两个外项的积等于两个内项的积；反过来也成立。
    latex: \frac{a}{b}=\frac{c}{d}\Leftrightarrow ad=bc
    conditions: $b\ne0$，$d\ne0$。
    variables: { 'a,d': 比例的外项, 'b,c': 比例的内项 }
    check:
      let: { a: 'nonzero(-9, 9)', b: 'nonzero(-9, 9)', t: 'nonzero(-5, 5)', c: 'a*t + pick(0, 1)', d: 'b*t' }
  - id: proportion-adding-denominators
    category: algebra
    name: 合比性质
    english: Adding denominators in a proportion
    statement: 在比例式的两边同时加上 $1$，等式仍成立；同时减去 $1$ 也一样。
    latex: \frac{a}{b}=\frac{c}{d}\Rightarrow\frac{a+b}{b}=\frac{c+d}{d}
    conditions: $b\ne0$，$d\ne0$。
    variables: { 'a,c': 两个比的前项, 'b,d': 两个比的后项 }
    check:
      let: { k: 'real(-5, 5)', b: 'nonzero(-9, 9)', d: 'nonzero(-9, 9)', a: 'k*b', c: 'k*d' }
  - id: equal-ratios-sum
    category: algebra
    name: 等比性质
    english: Sum of equal ratios
    statement: 几个比相等，且后项的和不为 $0$ 时，前项的和与后项的和的比仍等于原来的比。
    latex: \frac{a}{b}=\frac{c}{d}\Rightarrow\frac{a+c}{b+d}=\frac{a}{b}
    conditions: $b\ne0$，$d\ne0$，且 $b+d\ne0$。
    variables: { 'a,c': 两个比的前项, 'b,d': 两个比的后项 }
    check:
      let: { k: 'real(-5, 5)', b: 'nonzero(-9, 9)', d: 'nonzero(-9, 9)', a: 'k*b', c: 'k*d' }
      where: abs(b + d) > 0.1
  - id: golden-ratio-value
    category: geometry
    name: 黄金比
    english: Golden ratio
    aliases: [黄金分割, '0.618']
    statement: 黄金分割中，较长一段与全长的比等于较短一段与较长一段的比，约为 $0.618$。
    latex: \frac{AC}{AB}=\frac{CB}{AC}=\frac{\sqrt{5}-1}{2}
    conditions: 点 $C$ 是线段 $AB$ 的黄金分割点，且 $AC>CB$。
    variables: { AB: 全长, AC: 较长的一段, CB: 较短的一段 }
    figure: *golden
    check:
      let: { w: 'real(1, 9)', A: '[0, 0]', B: '[w, 0]', C: '[roots(x => x*x - w*(w - x), 0, w)[0], 0]' }
  - id: intercept-theorem
    category: geometry
    name: 平行线分线段成比例
    english: Intercept theorem
    statement: 两条直线被一组平行线所截，所得的对应线段成比例。
    latex: \frac{AB}{BC}=\frac{DE}{EF},\quad\frac{AB}{AC}=\frac{DE}{DF}
    conditions: $AD\parallel BE\parallel CF$，点 $A$，$B$，$C$ 在一条直线上，点 $D$，$E$，$F$ 在另一条直线上。
    variables: { 'AB,DE': 夹在第一、二条平行线之间的线段, 'BC,EF': 夹在第二、三条平行线之间的线段 }
    figure: *three-parallels
    check:
      let: { A C D: triangle(), B: 'along(A, C, real(0.1, 0.9))', F: 'along(C, shift(C, A, D), real(0.2, 3))', E: 'meet(B, shift(B, A, D), D, F)' }
  - id: triangle-side-splitter
    category: geometry
    name: 平行线分线段成比例的推论
    english: A parallel divides two sides proportionally
    statement: 平行于三角形一边的直线截其他两边（或两边的延长线），所得的对应线段成比例。
    latex: DE\parallel BC\Rightarrow\frac{AD}{DB}=\frac{AE}{EC}
    conditions: &on-two-sides 点 $D$，$E$ 分别在直线 $AB$，$AC$ 上，且不与三角形的顶点重合。
    variables: { 'D,E': 平行线与两边所在直线的交点 }
    figure: *a-shape
    check: &random-a-shape
      let: { A B C: triangle(), D: 'along(A, B, pick(real(0.1, 0.9), real(1.1, 2), real(-2, -0.1)))', E: 'meet(D, shift(D, B, C), A, C)' }
  - id: parallel-gives-similar-triangle
    category: geometry
    name: 由平行线得相似三角形
    english: A parallel cuts off a similar triangle
    aliases: [A字型, 8字型, 预备定理]
    statement: 平行于三角形一边的直线和其他两边（或两边的延长线）相交，所构成的三角形与原三角形相似。
    latex: DE\parallel BC\Rightarrow\triangle ADE\backsim\triangle ABC
    conditions: *on-two-sides
    variables: { D: 点 $B$ 的对应顶点, E: 点 $C$ 的对应顶点 }
    figure: *a-shape
    check: *random-a-shape
  - id: sss-similarity
    category: geometry
    name: 三边成比例的两个三角形相似
    english: SSS similarity
    aliases: [相似三角形的判定]
    statement: 一个三角形的三边与另一个三角形的三边成比例，则这两个三角形相似。
    latex: \begin{gathered}\frac{AB}{DE}=\frac{BC}{EF}=\frac{CA}{FD}\\\Rightarrow\triangle ABC\backsim\triangle DEF\end{gathered}
    conditions: 三个比都相等，且分子取自同一个三角形。
    variables: { 'DE,EF,FD': 依次是 $AB$，$BC$，$CA$ 的对应边 }
    figure: *similar-pair
    check:
      let: { A B C: triangle(), k: 'real(0.3, 3)', E: point(), F: 'polar(E, k*dist(B, C), real(0, 360))', D: 'apex(E, F, k*dist(A, B), k*dist(A, C))' }
  - id: sas-similarity
    category: geometry
    name: 两边成比例且夹角相等的两个三角形相似
    english: SAS similarity
    aliases: [相似三角形的判定]
    statement: 两个三角形有两组边成比例，并且这两组边的夹角相等，则它们相似。
    latex: \begin{gathered}\frac{AB}{DE}=\frac{BC}{EF},\quad\angle B=\angle E\\\Rightarrow\triangle ABC\backsim\triangle DEF\end{gathered}
    conditions: 相等的角必须是成比例的两边的夹角。
    variables: { \angle B: 边 $AB$ 与 $BC$ 的夹角, \angle E: 边 $DE$ 与 $EF$ 的夹角 }
    figure: *included-angle
    check:
      let: { A B C: triangle(), k: 'real(0.3, 3)', E: point(), F: 'polar(E, k*dist(B, C), 0)', D: 'polar(E, k*dist(A, B), angle(A, B, C))' }
      means: { \angle B: 'angle(A, B, C)', \angle E: 'angle(D, E, F)' }
  - id: aa-similarity
    category: geometry
    name: 两角分别相等的两个三角形相似
    english: AA similarity
    aliases: [相似三角形的判定, AA]
    statement: 一个三角形的两个角与另一个三角形的两个角分别相等，则这两个三角形相似。
    latex: \begin{gathered}\angle B=\angle E,\quad\angle C=\angle F\\\Rightarrow\triangle ABC\backsim\triangle DEF\end{gathered}
    conditions: 任意两组内角分别相等即可，不需要边的条件。
    variables: { '\angle B,\angle E': 一组对应角, '\angle C,\angle F': 另一组对应角 }
    figure: *two-angles
    check:
      let: { A B C: triangle(), E: point(), F: 'polar(E, real(1, 9), 0)', D: 'meet(E, polar(E, 1, angle(A, B, C)), F, polar(F, 1, 180 - angle(A, C, B)))' }
      means: { \angle B: 'angle(A, B, C)', \angle C: 'angle(A, C, B)', \angle E: 'angle(D, E, F)', \angle F: 'angle(D, F, E)' }
  - id: hl-similarity
    category: geometry
    name: 斜边和一条直角边成比例的两个直角三角形相似
    english: Hypotenuse–leg similarity
    statement: 两个直角三角形的斜边之比等于一组直角边之比，则它们相似。
    latex: \begin{gathered}\angle C=\angle F=90^\circ,\quad\frac{AB}{DE}=\frac{AC}{DF}\\\Rightarrow\triangle ABC\backsim\triangle DEF\end{gathered}
    conditions: 两个三角形都是直角三角形，且斜边与斜边对应。
    variables: { 'AB,DE': 两条斜边, 'AC,DF': 一组直角边 }
    figure: *right-pair
    check:
      let: { A B P: triangle(), C: 'foot(B, A, P)', k: 'real(0.3, 3)', F: '[0, 0]', D: '[0, k*dist(A, C)]', E: 'cut(F, [1, 0], D, k*dist(A, B))[0]' }
      where: dist(A, C) > 0.1
      means: { \angle C: 'angle(A, C, B)', \angle F: 'angle(D, F, E)' }
  - id: geometric-mean-relations
    category: geometry
    name: 射影定理
    english: Geometric mean theorems
    aliases: [双垂直模型]
    tag: extension
    statement: 斜边上的高的平方等于两条射影的积；直角边的平方等于它的射影与斜边的积。
    latex: \begin{gathered}CD^2=AD\cdot BD\\AC^2=AD\cdot AB\\BC^2=BD\cdot AB\end{gathered}
    conditions: $\angle ACB=90^\circ$，$CD\perp AB$ 于点 $D$。属于拓展内容，解答题中应先证相似。
    variables: { CD: 斜边上的高, AD: $AC$ 在斜边上的射影, BD: $BC$ 在斜边上的射影 }
    figure: *altitude
    check:
      let: { A B P: triangle(), C: 'foot(B, A, P)', D: 'foot(C, A, B)' }
  - id: similar-altitude-ratio
    category: geometry
    name: 相似三角形对应线段的比
    english: Ratio of corresponding segments
    aliases: [对应高的比]
    statement: 相似三角形对应高的比等于相似比；对应中线、对应角平分线也是如此。
    latex: \frac{AG}{DH}=\frac{AB}{DE}=k
    conditions: $\triangle ABC\backsim\triangle DEF$，$AG$，$DH$ 是对应边上的高。
    variables: { 'AG,DH': 一组对应高, k: $\triangle ABC$ 与 $\triangle DEF$ 的相似比 }
    figure: *corresponding-altitudes
    check: &random-similar-pair
      let: { D E F: triangle(), k: 'real(0.3, 3)', B: point(), C: 'polar(B, k*dist(E, F), real(0, 360))', A: 'apex(B, C, k*dist(D, E), k*dist(D, F))', G: 'foot(A, B, C)', H: 'foot(D, E, F)' }
  - id: similar-perimeter-ratio
    category: geometry
    name: 相似三角形周长的比
    english: Ratio of perimeters
    aliases: [周长比]
    statement: 相似三角形周长的比等于相似比。
    latex: \frac{AB+BC+CA}{DE+EF+FD}=k
    conditions: $\triangle ABC\backsim\triangle DEF$；对相似多边形同样成立。
    variables: &ratio { k: $\triangle ABC$ 与 $\triangle DEF$ 的相似比 }
    figure: *similar-pair
    check: *random-similar-pair
  - id: similar-area-ratio
    category: geometry
    name: 相似三角形面积的比
    english: Ratio of areas
    aliases: [面积比, 相似比的平方]
    statement: 相似三角形面积的比等于相似比的平方。
    latex: \frac{S_{\triangle ABC}}{S_{\triangle DEF}}=k^2
    conditions: $\triangle ABC\backsim\triangle DEF$；不相似的三角形不能用。
    variables: *ratio
    figure: *similar-pair
    check: *random-similar-pair
  - id: height-shadow-proportion
    category: geometry
    name: 物高与影长成比例
    english: Heights and shadows
    aliases: [影子测高]
    statement: 在阳光下，同一时刻、同一地点的物体的高与影长的比相等。
    latex: \frac{AB}{BC}=\frac{DE}{EF}
    conditions: 物体都竖直，影子全部落在水平地面上；灯光下的影子不适用。
    variables: { 'AB,DE': 两个物体的高, 'BC,EF': 它们的影长 }
    figure: *shadows
    check:
      let: { t: 'real(15, 75)', B: '[0, 0]', E: '[9, 0]', A: '[0, real(3, 30)]', D: '[9, real(1, 2)]', C: 'meet(A, polar(A, 1, -t), B, E)', F: 'meet(D, polar(D, 1, -t), B, E)' }
  - id: homothety-distance-ratio
    category: geometry
    name: 位似图形的性质
    english: Distances from the centre of homothety
    aliases: [位似比]
    statement: 位似图形的对应点到位似中心的距离之比等于相似比。
    latex: \frac{OD}{OA}=\frac{OE}{OB}=\frac{OF}{OC}=\frac{DE}{AB}
    conditions: $\triangle DEF$ 与 $\triangle ABC$ 以点 $O$ 为位似中心位似，点 $O$ 不与顶点重合。
    variables: { O: 位似中心, 'D,E,F': 依次是点 $A$，$B$，$C$ 的对应点 }
    figure: *homothety
    check:
      let: { A B C: triangle(), O: point(), D: 'along(O, A, pick(-1, 1)*real(0.3, 3))', E: 'meet(O, B, D, shift(D, A, B))', F: 'meet(O, C, D, shift(D, A, C))' }
      where: area(O, A, B) > 0.5 && area(O, A, C) > 0.5
  - id: homothety-coordinates
    category: geometry
    name: 以原点为位似中心的坐标变化
    english: Coordinates under a homothety about the origin
    aliases: [位似坐标]
    statement: 对应点在原点同侧时，横、纵坐标都乘 $k$；在原点异侧时，都乘 $-k$。
    latex: \begin{gathered}x_1=kx,\quad y_1=ky\\x_2=-kx,\quad y_2=-ky\end{gathered}
    conditions: 位似中心是原点，$k>0$。
    variables: { '(x,y)': 原图形上一点的坐标, '(x_1,y_1)': 同侧的对应点的坐标, '(x_2,y_2)': 异侧的对应点的坐标, k: 新图形与原图形的相似比 }
    figure: *about-origin
    check:
      let: { O: '[0, 0]', P: point(), x y: P, k: 'real(0.2, 4)', x1 y1: 'cut(O, P, O, k*dist(O, P))[1]', x2 y2: 'cut(O, P, O, k*dist(O, P))[0]' }
      where: dist(O, P) > 0.5
