id: acute-trigonometry
number: 32
grade: 9
term: 2
title: 锐角三角函数
english: Trigonometric ratios of acute angles
sections:
  '32.1': 正弦、余弦与正切
  '32.2': 解直角三角形及其应用
  专题: 方法与模型
points:
  - id: sine-of-acute-angle
    section: '32.1'
    title: 正弦
    english: Sine of an acute angle
    aliases: [sin, 对边比斜边, 正弦函数, 赛因]
    definition: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，锐角 $A$ 的对边与斜边的比叫作 $\angle A$ 的正弦，记作 $\sin A$，即 $\sin A=\frac{a}{c}$。
    figure: &right-triangle
      about: 直角三角形 ABC，角 C 是直角，角 A 的对边是 a，邻边是 b，斜边是 c
      points: { A: [0, 0], C: [4, 0], B: [4, 2.6] }
      draw: [polygon A B C, right A C B, angle C A B accent, length B C "a", length A C "b", length A B "c"]
    keyPoints:
      - 有一个锐角相等的直角三角形都相似，所以这个比只由角的大小决定，与三角形的大小无关。
      - 正弦是两条线段的比，没有单位。直角边比斜边短，所以 $0<\sin A<1$。
      - 对边、斜边、正弦值三个量，知道两个就能求第三个，如 $a=c\sin A$。
      - 用一个字母或度数表示角时省去“∠”，如 $\sin A$，$\sin40^\circ$；用三个字母或数字编号时不能省，如 $\sin\angle BAC$，$\sin\angle1$。
      - 角不在直角三角形中时，要先作垂线或换成与它相等的角，不能直接拿两条边相除。
    example: |-
      在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，$AC=12$，$BC=5$，求 $\sin A$ 和 $\sin B$。
      由勾股定理，$AB=\sqrt{12^2+5^2}=13$。
      $\angle A$ 的对边是 $BC$，所以 $\sin A=\frac{5}{13}$。
      $\angle B$ 的对边是 $AC$，所以 $\sin B=\frac{12}{13}$。
    formulas: [sine-ratio, acute-trig-ranges]
    graph: { preset: sine, params: {} }
  - id: cosine-of-acute-angle
    section: '32.1'
    title: 余弦
    english: Cosine of an acute angle
    aliases: [cos, 邻边比斜边, 余弦函数]
    definition: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，锐角 $A$ 的邻边与斜边的比叫作 $\angle A$ 的余弦，记作 $\cos A$，即 $\cos A=\frac{b}{c}$。
    figure: *right-triangle
    keyPoints:
      - 夹着 $\angle A$ 的两条边中，一条是斜边，另一条直角边才叫 $\angle A$ 的邻边。
      - 余弦值只由角的大小决定，且 $0<\cos A<1$。
      - 已知条件或所求的量涉及邻边和斜边时用余弦，如 $b=c\cos A$。
      - 斜边不变时，锐角越大，邻边越短，所以余弦值随锐角的增大而减小，与正弦相反。
      - 对边、邻边是针对某个角说的：$\angle A$ 的邻边正是 $\angle B$ 的对边。
    example: |-
      在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，$AC=8$，$\cos A=\frac{4}{5}$，求 $BC$。
      由 $\cos A=\frac{AC}{AB}$，得 $AB=8\div\frac{4}{5}=10$。
      所以 $BC=\sqrt{10^2-8^2}=6$。
    formulas: [cosine-ratio, acute-trig-ranges]
    graph: { preset: cosine, params: {} }
  - id: tangent-of-acute-angle
    section: '32.1'
    title: 正切
    english: Tangent of an acute angle
    aliases: [tan, tg, 对边比邻边, 正切函数]
    definition: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，锐角 $A$ 的对边与邻边的比叫作 $\angle A$ 的正切，记作 $\tan A$，即 $\tan A=\frac{a}{b}$。
    figure: *right-triangle
    keyPoints:
      - 正切只用到两条直角边，它反映斜边的倾斜程度：$\tan A$ 越大，$AB$ 越陡。
      - 锐角的正切可以是任何正数。角小于 $45^\circ$ 时正切小于 $1$，大于 $45^\circ$ 时正切大于 $1$。
      - 已知水平距离求高度，用 $a=b\tan A$。
      - 已知 $\tan A=\frac{3}{4}$，只能说明两条直角边的比是 $3:4$，应设为 $3k$，$4k$，不能认定它们就是 $3$ 和 $4$。
    example: |-
      在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，$\tan A=\frac{3}{4}$，$AB=20$，求 $BC$。
      设 $BC=3k$，$AC=4k$（$k>0$），由勾股定理得 $AB=5k$。
      由 $5k=20$ 得 $k=4$，所以 $BC=12$。
    formulas: [tangent-ratio, acute-trig-ranges]
    graph: { preset: tangent, params: {} }
  - id: acute-trig-functions
    section: '32.1'
    title: 锐角三角函数及其增减性
    english: Trigonometric functions of an acute angle
    aliases: [三角函数, 三角比, 三角函数比大小, 等角转化, 网格求三角函数]
    definition: 锐角 $A$ 每取一个确定的值，$\sin A$，$\cos A$，$\tan A$ 都有唯一确定的值与它对应，所以它们都是 $A$ 的函数，统称为 $\angle A$ 的锐角三角函数。
    keyPoints:
      - 锐角增大时，正弦值和正切值增大，余弦值减小。
      - 相等的角的同名三角函数值相等。一个角不好求时，可以借助平行线、同角的余角、圆周角等把它换成相等的角。
      - 在网格中求三角函数值，先找到或作出含这个角的直角三角形，再用勾股定理求边长。
      - 三角函数值与角度不成正比例：角扩大到 $2$ 倍，正弦值并不扩大到 $2$ 倍。
    example: |-
      如图，$\angle ACB=90^\circ$，$CD\perp AB$ 于点 $D$，$AC=4$，$BC=3$，求 $\sin\angle BCD$。
      $\angle BCD$ 和 $\angle A$ 都与 $\angle B$ 互余，所以 $\angle BCD=\angle A$。
      $AB=\sqrt{4^2+3^2}=5$，所以 $\sin\angle BCD=\sin A=\frac{3}{5}$。
    exampleFigure:
      about: 直角三角形 ABC，CD 是斜边 AB 上的高，角 A 与角 BCD 相等
      points: { A: [0, 0], B: [5, 0], C: 'apex(A, B, 4, 3)', D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D, right A D C, angle B A C accent, angle D C B accent, length A C "4", length B C "3"]
    formulas: [acute-trig-monotonicity, acute-trig-ranges]
  - id: trig-of-special-angles
    section: '32.1'
    title: 特殊角的锐角三角函数值
    english: Trigonometric values of special angles
    aliases: [特殊角, 三角函数表, sin30°, sin45°, sin60°, cos30°, cos45°, cos60°, tan30°, tan45°, tan60°, 一二三三二一, 特殊三角函数值, 特殊角三角函数值]
    definition: $30^\circ$，$45^\circ$，$60^\circ$ 角的锐角三角函数值可以从两种三角尺的边长之比得到：含 $30^\circ$ 角的直角三角形三边之比为 $1:\sqrt{3}:2$，等腰直角三角形三边之比为 $1:1:\sqrt{2}$。
    figure: &set-squares
      about: 两个直角三角形，一个含 30 度角，三边为 1、根号 3、2，另一个含 45 度角，三边为 1、1、根号 2
      points: { _A: [0, 0], _C: '[sqrt(3), 0]', _B: '[sqrt(3), 1]', _D: [2.3, 0], _F: [3.3, 0], _E: [3.3, 1] }
      draw:
        - polygon _A _B _C
        - polygon _D _E _F
        - right _A _C _B
        - right _D _F _E
        - angle _C _A _B "30^\circ"
        - angle _F _D _E "45^\circ"
        - label (1.85,0.5) "1"
        - length _A _C "\sqrt{3}"
        - length _A _B "2"
        - length _D _F "1"
        - length _E _F "1"
        - label (2.64,0.64) "\sqrt{2}"
    keyPoints:
      - $\sin30^\circ=\frac{1}{2}$，$\sin45^\circ=\frac{\sqrt{2}}{2}$，$\sin60^\circ=\frac{\sqrt{3}}{2}$：分母都是 $2$，分子的被开方数依次是 $1$，$2$，$3$。
      - $\cos30^\circ=\frac{\sqrt{3}}{2}$，$\cos45^\circ=\frac{\sqrt{2}}{2}$，$\cos60^\circ=\frac{1}{2}$：顺序与正弦相反。
      - $\tan30^\circ=\frac{\sqrt{3}}{3}$，$\tan45^\circ=1$，$\tan60^\circ=\sqrt{3}$。
      - 也可以由值求角：锐角 $\alpha$ 满足 $\tan\alpha=\sqrt{3}$，则 $\alpha=60^\circ$。
      - $\sin^2A$ 表示 $(\sin A)^2$。$30^\circ$ 与 $60^\circ$ 的值容易记反，拿不准就画出三角形再读。
    example: |-
      计算 $2\sin30^\circ+\cos^2 45^\circ-\tan45^\circ$。
      原式 $=2\times\frac{1}{2}+\left(\frac{\sqrt{2}}{2}\right)^2-1$
      $=1+\frac{1}{2}-1=\frac{1}{2}$。
    examExample: |-
      （1）计算 $4\sin60^\circ\cdot\cos30^\circ-\sqrt{2}\sin45^\circ+\tan^230^\circ$；
      （2）$\triangle ABC$ 的内角 $A$，$B$ 都是锐角，且 $|2\sin A-\sqrt{3}|+(\tan B-1)^2=0$，求 $\angle C$。
      解：（1）原式 $=4\times\frac{\sqrt{3}}{2}\times\frac{\sqrt{3}}{2}-\sqrt{2}\times\frac{\sqrt{2}}{2}+\frac{1}{3}$
      $=3-1+\frac{1}{3}=\frac{7}{3}$。
      （2）$\because$ 绝对值和平方都不是负数，而它们的和是 $0$，
      $\therefore\sin A=\frac{\sqrt{3}}{2}$，$\tan B=1$。
      $\because$ 两个角都是锐角，
      $\therefore\angle A=60^\circ$，$\angle B=45^\circ$。
      $\therefore\angle C=180^\circ-60^\circ-45^\circ=75^\circ$。
    formulas: [special-angle-table]
  - id: trig-with-calculator
    section: '32.1'
    title: 用计算器求三角函数值和锐角
    english: Trigonometry with a calculator
    aliases: [已知三角函数值求角, 非特殊角, DEG]
    definition: 一般锐角的三角函数值可以用科学计算器的 sin、cos、tan 键求出近似值；已知三角函数值，可以用这些键的第二功能求出相应的锐角。
    keyPoints:
      - 先确认角的单位是“度”（屏幕显示 D 或 DEG）。可以试算 $\sin30^\circ$，结果应是 $0.5$。
      - 角中含有分、秒时，用度分秒键输入，或先化成度，如 $25^\circ30'$ 是 $25.5^\circ$。
      - 由值求角通常先按 SHIFT 或 2ndF 键，不同型号的按键顺序以说明书为准。
      - 中间结果要多保留几位，最后再按要求取近似值；题目给了参考数据的，就用题目的数据。
    example: |-
      锐角 $A$ 满足 $\tan A=0.75$，求 $\angle A$（精确到 $1^\circ$）。
      用 tan 键的第二功能输入 $0.75$，屏幕显示 36.869…。
      所以 $\angle A\approx37^\circ$。
  - id: relations-between-trig-ratios
    section: '32.1'
    title: 同角与互余两角的三角函数关系
    english: Relations between trigonometric ratios
    aliases: [平方关系, 商数关系, 互余关系, 知一求二]
    tag: extension
    definition: 对任意锐角 $A$，有 $\sin^2A+\cos^2A=1$，$\tan A=\frac{\sin A}{\cos A}$；一个锐角的正弦等于它的余角的余弦。
    figure: *right-triangle
    keyPoints:
      - 把 $a^2+b^2=c^2$ 两边同除以 $c^2$，就得到 $\sin^2A+\cos^2A=1$。
      - $\angle C=90^\circ$ 时，$\angle A$ 与 $\angle B$ 互余，$\angle A$ 的对边是 $\angle B$ 的邻边，所以 $\sin A=\cos B$，$\tan A\cdot\tan B=1$。
      - 知道一个锐角的一个三角函数值，就能求出另外两个；开平方时只取正值。
      - 比较正弦值与余弦值的大小，先利用余角化成同名的函数，如 $\cos50^\circ=\sin40^\circ$。
      - 平方关系中必须是同一个角：锐角 $\alpha\ne\beta$ 时，$\sin^2\alpha+\cos^2\beta\ne1$。
    example: |-
      锐角 $A$ 满足 $\sin A=\frac{1}{3}$，求 $\cos A$ 和 $\tan A$。
      $\cos A=\sqrt{1-\frac{1}{9}}=\frac{2\sqrt{2}}{3}$。
      $\tan A=\frac{1}{3}\div\frac{2\sqrt{2}}{3}=\frac{\sqrt{2}}{4}$。
    formulas: [sine-cosine-squares, tangent-as-quotient, complementary-sine-cosine, complementary-tangents]
  - id: solving-right-triangles
    section: '32.2'
    title: 解直角三角形
    english: Solving right triangles
    aliases: [有斜用弦无斜用切, 边角关系, 知二求三]
    definition: 直角三角形中，除直角外还有三条边和两个锐角共五个元素。由已知元素求出其余所有未知元素的过程，叫作解直角三角形。
    figure: *right-triangle
    keyPoints:
      - 依据有三类：三边满足 $a^2+b^2=c^2$，两锐角满足 $\angle A+\angle B=90^\circ$，边与角之间用锐角三角函数联系。
      - 五个元素中知道两个，并且至少有一个是边，就能求出其余三个。
      - 已知两边，先用三角函数求一个锐角；已知一边一锐角，先求另一个锐角，再求边。
      - 涉及斜边时选正弦或余弦，不涉及斜边时选正切；尽量用原始数据，避免误差累积。
      - 只知道两个锐角，只能确定形状，求不出边长。
    example: |-
      在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$，$a=3$，$b=3\sqrt{3}$，解这个直角三角形。
      $\tan A=\frac{3}{3\sqrt{3}}=\frac{\sqrt{3}}{3}$，所以 $\angle A=30^\circ$。
      $\angle B=90^\circ-30^\circ=60^\circ$。
      $c=2a=6$。
    examExample: |-
      在 $\triangle ABC$ 中，$\angle C=90^\circ$，$\sin B=\frac{3}{5}$。点 $D$ 在边 $BC$ 上，$\angle ADC=45^\circ$，$BD=2$。
      （1）求 $AC$ 的长；
      （2）求 $\tan\angle BAD$。
      解：（1）如图，设 $AC=3k$，则 $AB=5k$，$BC=4k$。
      $\because\angle ADC=45^\circ$，$\therefore DC=AC=3k$。
      由 $4k-3k=2$，得 $k=2$。
      $\therefore AC=6$，$AB=10$，$BC=8$。
      （2）作 $DE\perp AB$ 于点 $E$。
      在 $\text{Rt}\triangle BDE$ 中，$DE=BD\cdot\sin B=\frac{6}{5}$，
      $BE=BD\cdot\cos B=2\times\frac{4}{5}=\frac{8}{5}$。
      $\therefore AE=10-\frac{8}{5}=\frac{42}{5}$。
      $\therefore\tan\angle BAD=\frac{DE}{AE}=\frac{1}{7}$。
    examFigure:
      about: 直角三角形 ABC 中，D 在 BC 上，角 ADC 是 45 度，辅助线 DE 垂直于 AB
      points: { B: [0, 0], C: [8, 0], A: [8, 6], D: [2, 0], E: 'foot(D, A, B)' }
      draw: [polygon A B C, segment A D accent, segment D E dashed, right A C B, right D E B, angle A D C "45^\circ"]
    formulas: [legs-from-hypotenuse, sides-from-one-leg]
  - id: solving-triangles-by-altitude
    section: '32.2'
    title: 作高解非直角三角形
    english: Solving other triangles with an altitude
    aliases: [化斜为直, 解斜三角形, 背靠背型]
    definition: 在不含直角的三角形中求边或角，可以作一条高，得到两个有公共直角边的直角三角形，再分别求解。
    keyPoints:
      - 作高时把已知的角完整地留在直角三角形中，不要把它分开。
      - 高是两个直角三角形的公共边：能求就先求它，不能求就设它为未知数列方程。
      - 遇到 $120^\circ$，$135^\circ$，$150^\circ$ 的角，把高作在三角形外，利用它的邻补角。
      - 题目没有图，且已知的是两边和其中一边的对角时，垂足可能在边上，也可能在延长线上，要分类讨论。
    example: |-
      如图，$\angle B=45^\circ$，$\angle C=30^\circ$，$AC=4$，求 $BC$。
      作 $AD\perp BC$ 于点 $D$。
      $AD=4\sin30^\circ=2$，$CD=4\cos30^\circ=2\sqrt{3}$。
      由 $\angle B=45^\circ$ 得 $BD=AD=2$。
      所以 $BC=2+2\sqrt{3}$。
    exampleFigure:
      about: 三角形 ABC，角 B 为 45 度，角 C 为 30 度，AD 是高
      points: { B: [0, 0], D: [2, 0], A: [2, 2], C: '[2 + 2*sqrt(3), 0]' }
      draw: [polygon A B C, segment A D dashed, right A D C, angle C B A "45^\circ", angle A C B "30^\circ", length A C "4"]
    examExample: |-
      在 $\triangle ABC$ 中，$\angle BAC=120^\circ$，$AB=4$，$AC=6$。
      （1）求 $\triangle ABC$ 的面积；
      （2）求 $BC$ 的长和 $\tan B$。
      解：（1）如图，作 $CD\perp BA$，交 $BA$ 的延长线于点 $D$。
      则 $\angle CAD=180^\circ-120^\circ=60^\circ$。
      $\therefore CD=6\sin60^\circ=3\sqrt{3}$，$AD=6\cos60^\circ=3$。
      $\therefore S_{\triangle ABC}=\frac{1}{2}\times4\times3\sqrt{3}=6\sqrt{3}$。
      （2）$BD=AB+AD=7$。
      在 $\text{Rt}\triangle BCD$ 中，$BC=\sqrt{7^2+(3\sqrt{3})^2}=2\sqrt{19}$，
      $\tan B=\frac{CD}{BD}=\frac{3\sqrt{3}}{7}$。
    examFigure:
      about: 三角形 ABC 中，角 BAC 是 120 度，辅助线 CD 垂直于 BA 的延长线
      points: { B: [0, 0], A: [4, 0], C: 'polar(A, 6, 60)', D: 'foot(C, B, A)' }
      draw: [polygon A B C, segment A D C dashed, right A D C, angle B A C "120^\circ", length A B "4", length A C "6"]
    formulas: [triangle-area-by-sine]
  - id: elevation-and-depression
    section: '32.2'
    title: 仰角与俯角
    english: Angles of elevation and depression
    aliases: [测高, 测角仪, 母子型, 解直角三角形的应用, 应用举例]
    definition: 在同一竖直平面内，视线与水平线所成的锐角中，视线在水平线上方的叫作仰角，视线在水平线下方的叫作俯角。
    figure:
      about: 从点 O 出发的水平线和两条视线，向上的视线与水平线成仰角，向下的成俯角
      points: { O: [0, 0], _H: [5, 0], _U: 'polar(O, 5, 28)', _D: 'polar(O, 5, -24)' }
      draw:
        - segment O _H dashed
        - arrow O _U
        - arrow O _D
        - angle _H O _U accent
        - angle _D O _H 2
        - label (2.3,0.5) "\text{仰角}"
        - label (2.3,-0.5) "\text{俯角}"
        - label (4.4,0.35) "\text{水平线}"
    keyPoints:
      - 先过观测点画水平线，再与竖直的物体围成直角三角形。
      - 从甲看乙的俯角等于从乙看甲的仰角，因为两条水平线平行，内错角相等。
      - 物体底部不能到达时，在同一直线上的两处各测一次仰角，设高为未知数，用两段水平距离的差列方程。
      - 算出的常常只是高出观测点的部分，要加上测角仪或眼睛离地面的高度。
      - 仰角和俯角都从水平线量起，不是视线与竖直线的夹角。
    example: |-
      在离塔底 $30\,\text{m}$ 的平地上，用高 $1.5\,\text{m}$ 的测角仪测得塔顶的仰角为 $30^\circ$，求塔高（精确到 $0.1\,\text{m}$）。
      塔顶高出测角仪 $30\tan30^\circ=10\sqrt{3}$（m）。
      塔高为 $10\sqrt{3}+1.5\approx18.8$（m）。
    examExample: |-
      如图，楼 $AB$ 和塔 $CD$ 立在同一水平地面上，楼高 $20\,\text{m}$。从楼顶 $A$ 测得塔顶 $C$ 的仰角为 $37^\circ$，塔底 $D$ 的俯角为 $30^\circ$。（参考数据：$\tan37^\circ\approx0.75$，$\sqrt{3}\approx1.73$）
      （1）求楼与塔的距离 $BD$（保留根号）；
      （2）求塔高 $CD$（精确到 $1\,\text{m}$）。
      解：（1）作 $AE\perp CD$ 于点 $E$，则四边形 $ABDE$ 是矩形。
      $\therefore DE=AB=20$，$BD=AE$。
      在 $\text{Rt}\triangle ADE$ 中，$AE=\frac{DE}{\tan30^\circ}=20\sqrt{3}$。
      $\therefore BD=20\sqrt{3}$。
      答：楼与塔相距 $20\sqrt{3}\,\text{m}$。
      （2）在 $\text{Rt}\triangle ACE$ 中，$CE=AE\cdot\tan37^\circ$。
      代入参考数据，$20\times1.73\times0.75=25.95$。
      $\therefore CD=CE+DE\approx46$。
      答：塔高约 $46\,\text{m}$。
    examFigure:
      about: 楼 AB 在左，塔 CD 在右，AE 水平，仰角 CAE 是 37 度，俯角 DAE 是 30 度
      points: { B: [0, 0], A: [0, 20], D: '[20*sqrt(3), 0]', E: '[D[0], 20]', C: '[D[0], 20+D[0]*tan(37)]' }
      draw: [segment B D thin, segment A B accent, segment C D accent, segment C A D, segment A E dashed, right A E C, angle C A E "37^\circ", angle D A E "30^\circ"]
    formulas: [height-from-elevation, height-from-two-elevations]
  - id: gradient-of-a-slope
    section: '32.2'
    title: 坡度与坡角
    english: Gradient and angle of a slope
    aliases: [坡比, 斜坡, 大坝问题]
    definition: 坡面的铅直高度 $h$ 与水平宽度 $l$ 的比叫作坡度（或坡比），记作 $i$；坡面与水平面的夹角 $\alpha$ 叫作坡角。
    figure: &slope
      about: 斜坡的截面，铅直高度为 h，水平宽度为 l，坡角为 α
      points: { _A: [0, 0], _C: [5, 0], _B: [5, 2.4] }
      draw: [polygon _A _B _C shaded, right _A _C _B, angle _C _A _B "\alpha", length _B _C "h", length _A _C "l"]
    keyPoints:
      - 坡度就是坡角的正切：$i=\frac{h}{l}=\tan\alpha$。坡度越大，坡越陡。
      - 坡度常写成 $1:m$，表示水平方向每前进 $m$ 个单位，就升高 $1$ 个单位。
      - 堤坝的横断面是梯形时，从上底两端作高，分成一个矩形和两个直角三角形。
      - 坡度是比值，不是角度；比的后项是水平宽度，不是沿坡面走过的长度。
    example: |-
      沿坡度为 $1:2.4$ 的斜坡向上走 $26\,\text{m}$，升高了多少？
      设升高 $x\,\text{m}$，则水平前进 $2.4x\,\text{m}$。
      $x^2+(2.4x)^2=26^2$，即 $2.6x=26$。
      解得 $x=10$，升高了 $10\,\text{m}$。
    examExample: |-
      如图，堤坝的横断面是梯形 $ABCD$，坝顶 $AD=4\,\text{m}$，坝高 $6\,\text{m}$，斜坡 $AB$ 的坡度为 $1:1$，斜坡 $DC$ 的坡角为 $30^\circ$。
      （1）求坝底 $BC$ 的长（保留根号）；
      （2）把斜坡 $AB$ 填土改成坡度为 $1:1.5$ 的斜坡 $AG$，堤坝长 $100\,\text{m}$，需要多少立方米土？
      解：（1）作 $AE\perp BC$ 于点 $E$，$DF\perp BC$ 于点 $F$。
      则 $EF=AD=4$，$AE=DF=6$。
      $\because AB$ 的坡度为 $1:1$，$\therefore BE=AE=6$。
      在 $\text{Rt}\triangle DFC$ 中，$FC=\frac{DF}{\tan30^\circ}=6\sqrt{3}$。
      $\therefore BC=6+4+6\sqrt{3}=10+6\sqrt{3}$。
      答：坝底长 $(10+6\sqrt{3})\,\text{m}$。
      （2）$GE=1.5AE=9$，$\therefore GB=9-6=3$。
      $\therefore S_{\triangle ABG}=\frac{1}{2}\times3\times6=9$。
      $9\times100=900$（立方米）。
      答：需要 $900$ 立方米土。
    examFigure:
      about: 梯形 ABCD 是堤坝的横断面，G 在 CB 的延长线上，三角形 ABG 是填土部分，AE、DF 是高
      points: { B: [0, 0], A: [6, 6], D: [10, 6], C: '[10+6*sqrt(3), 0]', G: [-3, 0], E: [6, 0], F: [10, 0] }
      draw: [polygon A G B shaded, polygon A B C D, segment A E dashed, segment D F dashed, right A E B, right D F C, angle D C B "30^\circ"]
    formulas: [slope-gradient-formula]
  - id: navigation-with-trigonometry
    section: '32.2'
    title: 方位角与航行问题
    english: Bearings and navigation problems
    aliases: [方向角, 航海问题, 触礁问题]
    definition: 航行问题用方位角给出目标的方向。从目标向航线作垂线，就能把方位角转化为直角三角形的内角，进而求出距离。
    keyPoints:
      - 在每个观测点都画出南北方向线，这些线互相平行。
      - 从目标向航线作垂线，只要船会经过垂足，垂线段的长就是航行中离目标的最近距离。
      - 判断会不会触礁，要比较最近距离与暗礁区的半径，最近距离大于半径才安全。
      - 方位角从正北或正南量起。向正东航行时，“北偏东 $60^\circ$”的方向与航线的夹角是 $30^\circ$。
    example: |-
      如图，船向正东航行，在 $A$ 处测得小岛 $P$ 在北偏东 $60^\circ$ 方向，行驶 $10$ 海里到 $B$ 处，测得它在北偏东 $30^\circ$ 方向。求船继续航行时离小岛的最近距离。
      作 $PC\perp AB$ 于点 $C$，则 $\angle PAB=30^\circ$，$\angle PBC=60^\circ$。
      所以 $\angle APB=30^\circ$，$PB=AB=10$。
      $PC=10\sin60^\circ=5\sqrt{3}$，最近距离是 $5\sqrt{3}$ 海里。
    exampleFigure:
      about: 船从 A 向东到 B，小岛 P 在 A 的北偏东 60 度、B 的北偏东 30 度方向，PC 垂直于航线
      points: { A: [0, 0], B: [10, 0], C: [15, 0], P: '[15, 5*sqrt(3)]', _M: [0, 6], _N: [10, 4.8] }
      draw:
        - segment C A P B
        - segment P C dashed
        - arrow A _M thin
        - arrow B _N thin
        - right P C A
        - angle P A _M "60^\circ"
        - angle P B _N "30^\circ"
        - length A B "10"
        - label (0,7) "\text{北}"
    examExample: |-
      如图，船向正北航行，在 $A$ 处测得灯塔 $P$ 在北偏东 $30^\circ$ 方向；航行 $20$ 海里到达 $B$ 处，测得灯塔在北偏东 $75^\circ$ 方向。
      （1）求 $BP$ 的长（保留根号）；
      （2）灯塔周围 $13$ 海里内有暗礁，船不改变航向，有没有触礁的危险？（$\sqrt{3}\approx1.73$）
      解：（1）作 $BH\perp AP$ 于点 $H$。
      在 $\text{Rt}\triangle ABH$ 中，$BH=20\sin30^\circ=10$，
      $AH=20\cos30^\circ=10\sqrt{3}$。
      由外角的性质，$\angle APB=75^\circ-30^\circ=45^\circ$。
      $\therefore PH=BH=10$，$BP=10\sqrt{2}$。
      答：$BP$ 长 $10\sqrt{2}$ 海里。
      （2）作 $PC\perp AB$，交 $AB$ 的延长线于点 $C$。
      $\because AP=AH+PH=10\sqrt{3}+10$，
      $\therefore PC=AP\cdot\sin30^\circ=5\sqrt{3}+5\approx13.7$。
      $\because13.7>13$，
      $\therefore$ 船没有触礁的危险。
    examFigure:
      about: 船从 A 向北到 B，灯塔 P 在 A 的北偏东 30 度、B 的北偏东 75 度方向，辅助线是 BH 和 PC
      points: { A: [0, 0], B: [0, 20], P: 'meet(A, polar(A, 1, 60), B, polar(B, 1, 15))', H: 'foot(B, A, P)', C: 'foot(P, A, B)', _N: [0, 28] }
      draw: [arrow A _N, segment A P B accent, segment B H dashed, segment P C dashed, right B H A, angle B A P "30^\circ", 'label (-2.4,28) "\text{北}"']
      facts: [\angle CBP=75^\circ]
    formulas: [legs-from-hypotenuse]
  - id: method-two-right-triangles
    section: 专题
    title: 专题：解直角三角形的模型
    english: Two right triangles with a common side
    aliases: [背靠背型, 母子型, 双直角三角形, 解直角三角形的应用, 测高模型]
    definition: 测量问题的图形大多是两个有公共直角边的直角三角形。设公共边为未知数，用正切表示另外两条直角边，再由它们的和或差列方程。
    figure:
      about: 左图是背靠背型，两个直角三角形在高的两侧；右图是母子型，两个直角三角形在高的同侧
      points: { _A: [0, 0], _B: [5, 0], _P: [3.2, 2.8], _H: [3.2, 0], _C: [6, 0], _D: [8.6, 0], _Q: [10.6, 2.8], _K: [10.6, 0] }
      draw:
        - polygon _A _B _P
        - segment _P _H accent
        - segment _Q _C _K
        - segment _D _Q
        - segment _Q _K accent
        - right _P _H _B
        - right _Q _K _C
        - angle _P _A _B "\alpha"
        - angle _P _B _A "\beta"
        - angle _Q _C _K "\alpha"
        - angle _Q _D _K "\beta"
        - label (2.9,1.3) "h"
        - label (11,1.3) "h"
        - label (2.5,-0.7) "\text{背靠背型}"
        - label (8.3,-0.7) "\text{母子型}"
    keyPoints:
      - 怎样识别：从两个地点观测同一个目标，已知两个角和两地的距离 $d$，而每个直角三角形里都没有已知的边。
      - 为什么可行：两个三角形共用高 $h$，它们的水平直角边是 $\frac{h}{\tan\alpha}$ 和 $\frac{h}{\tan\beta}$，只含一个未知数。
      - 背靠背型：两地在高的两侧，两条水平边的和是 $d$。
      - 母子型：两地在高的同侧，两条水平边的差是 $d$。图形是梯形时，先作垂线分出矩形。
      - 易错：$d$ 不是任何一个直角三角形的边，不能直接乘正切；最后要加上测角仪的高，并按要求取近似值。
    example: |-
      如图，为测量塔高 $AB$，在水平地面上的 $C$ 处用高 $1.5\,\text{m}$ 的测角仪 $CE$ 测得塔顶的仰角为 $31^\circ$；向塔前进 $12\,\text{m}$ 到 $D$ 处，用同一测角仪 $DF$ 测得仰角为 $45^\circ$。求塔高（取 $\tan31^\circ\approx0.60$ 计算）。
      解：延长 $EF$ 交 $AB$ 于点 $G$。
      则 $GB=CE=1.5$，$EF=CD=12$。
      设 $AG=x$ 米。
      在 $\text{Rt}\triangle AFG$ 中，$FG=\frac{x}{\tan45^\circ}=x$。
      在 $\text{Rt}\triangle AEG$ 中，$EG=\frac{x}{\tan31^\circ}$。
      $\because EG-FG=EF$，
      $\therefore\frac{x}{0.60}-x\approx12$，解得 $x\approx18$。
      $18+1.5=19.5$。
      答：塔高约 $19.5\,\text{m}$。
    exampleFigure:
      about: 塔 AB 在右，测角仪 CE、DF 在左，仰角分别是 31 度和 45 度，水平线 EF 交 AB 于 G
      points: { C: [0, 0], E: [0, 1.5], D: [12, 0], F: [12, 1.5], A: 'meet(E, polar(E, 1, 31), F, polar(F, 1, 45))', B: 'foot(A, C, D)', G: 'foot(A, E, F)' }
      draw: [segment C B thin, segment A B accent, segment C E A F D, segment E G dashed, angle A E G "31^\circ", angle A F G "45^\circ"]
    formulas: [height-from-two-elevations, sides-from-one-leg]
  - id: method-trigonometry-on-a-grid
    section: 专题
    title: 专题：网格中的三角函数
    english: Trigonometric ratios on a grid
    aliases: [网格求三角函数, 格点角, 网格求正切, 平移求角]
    definition: 求网格中一个角的三角函数值，要把它放进边长可以算出的直角三角形：顶点是格点就作垂线，顶点不是格点就平移一条边，换成相等的角。
    figure:
      about: 方格中的三角形 ABC，CD 是 AB 边上的高
      points: { A: [0, 0], B: [4, 2], C: [1, 2], D: 'foot(C, A, B)' }
      draw:
        - polygon (0,0) (4,0) (4,3) (0,3) thin
        - segment (1,0) (1,3) thin
        - segment (2,0) (2,3) thin
        - segment (3,0) (3,3) thin
        - segment (0,1) (4,1) thin
        - segment (0,2) (4,2) thin
        - polygon A B C accent
        - segment C D dashed
        - right C D B
    keyPoints:
      - 怎样识别：角画在方格纸上，没有给出任何长度，也没有现成的直角。
      - 为什么可行：两个格点间的距离都能用勾股定理求出，而三角函数值只与角的大小有关。
      - 垂足不是格点时用面积求高。图中 $S_{\triangle ABC}=3$，$AB=2\sqrt{5}$，所以 $CD=\frac{3\sqrt{5}}{5}$，$\sin A=\frac{CD}{AC}=\frac{3}{5}$。
      - 两条线段的交点不是格点时，把其中一条平移到经过另一条的端点，同位角或内错角相等。
      - 易错：看起来像直角的角，要用勾股定理的逆定理验证；小正方形对角线的长是 $\sqrt{2}$，不是 $1$。
    example: |-
      如图，每个小正方形的边长都是 $1$，$A$，$B$，$C$，$D$ 都是格点，$AB$ 与 $CD$ 相交于点 $P$。求 $\tan\angle APC$ 和 $\cos\angle APC$。
      解：取格点 $E$，连接 $BE$，$AE$。
      $\because BE$，$CD$ 都沿着小正方形的同一方向的对角线，
      $\therefore BE\parallel CD$，$\therefore\angle APC=\angle ABE$。
      由勾股定理，$BE=\sqrt{2}$，$AE=3\sqrt{2}$，$AB=2\sqrt{5}$。
      $\because BE^2+AE^2=2+18=AB^2$，
      $\therefore\angle AEB=90^\circ$（勾股定理的逆定理）。
      $\therefore\tan\angle APC=\frac{AE}{BE}=3$，
      $\cos\angle APC=\frac{BE}{AB}=\frac{\sqrt{10}}{10}$。
    exampleFigure:
      about: 四列三行的方格，以左下角 A 为起点，B 向右 4 格向上 2 格，C 向右 1 格向上 3 格，D 向右 4 格，E 向右 3 格向上 3 格
      points: { A: [0, 0], B: [4, 2], C: [1, 3], D: [4, 0], E: [3, 3], P: 'meet(A, B, C, D)' }
      draw:
        - polygon (0,0) (4,0) (4,3) (0,3) thin
        - segment (1,0) (1,3) thin
        - segment (2,0) (2,3) thin
        - segment (3,0) (3,3) thin
        - segment (0,1) (4,1) thin
        - segment (0,2) (4,2) thin
        - segment A B accent
        - segment C D accent
        - segment A E B dashed
    formulas: [tangent-ratio, sine-ratio]
  - id: method-weighted-shortest-path
    section: 专题
    title: 专题：带系数的线段和（胡不归）
    english: The least sum with a weighted segment
    aliases: [胡不归, 胡不归模型, 加权线段和, PA+kPB]
    tag: extension
    definition: 点 $P$ 在从 $A$ 出发的射线上运动，求 $PB+k\cdot PA$（$0<k<1$）的最小值时，作一个正弦值为 $k$ 的角，把 $k\cdot PA$ 换成一条垂线段，再用“垂线段最短”。
    figure:
      about: P 在水平的射线上，B 在上方，射线下方作角 α，PQ 和 BH 都垂直于这个角的另一边
      points: { A: [0, 0], B: [4, 3], P: [4.6, 0], _L: 'polar(A, 5.4, -28)', Q: 'foot(P, A, _L)', H: 'foot(B, A, _L)' }
      draw: ['segment A (6,0)', segment A _L dashed, segment B P Q accent, segment B H dashed, right P Q A, right B H A, angle P A _L "\alpha", dot B]
    keyPoints:
      - 怎样识别：两条线段的和中，有一条带着小于 $1$ 的系数，并且这一条就在动点所走的直线上。
      - 在射线的另一侧（与点 $B$ 不同侧）作角 $\alpha$，使 $\sin\alpha=k$，再作 $PQ$ 垂直于这个角的另一边。
      - 为什么可行：$PQ=PA\cdot\sin\alpha$，所以 $PB+k\cdot PA=PB+PQ\ge BH$，点 $P$ 在垂线段 $BH$ 上时取等号。
      - 系数大于 $1$ 时先把它提出来，如 $2PB+PA=2(PB+\frac{1}{2}PA)$。
      - 易错：角要作在带系数的那条线段的定点处；还要检查垂线段 $BH$ 确实经过动点的活动范围。
    example: |-
      在 $\triangle ABC$ 中，$\angle C=90^\circ$，$\angle BAC=30^\circ$，$AB=8$，$P$ 是边 $AC$ 上的动点。求 $PB+\frac{1}{2}PA$ 的最小值，以及这时 $PA$ 的长。
      解：如图，在 $AC$ 的下方作 $\angle CAD=30^\circ$，作 $PQ\perp AD$ 于点 $Q$，$BH\perp AD$ 于点 $H$。
      则 $PQ=PA\cdot\sin30^\circ=\frac{1}{2}PA$。
      $\therefore PB+\frac{1}{2}PA=PB+PQ\ge BH$（垂线段最短），
      当 $P$ 是 $BH$ 与 $AC$ 的交点时取等号。
      在 $\text{Rt}\triangle ABH$ 中，$\angle BAH=60^\circ$，
      $\therefore BH=8\sin60^\circ=4\sqrt{3}$，$AH=8\cos60^\circ=4$。
      取等号时，$PA$ 的长为 $4\div\cos30^\circ=\frac{8\sqrt{3}}{3}$。
      它小于 $AC$ 的长 $4\sqrt{3}$，点 $P$ 在边 $AC$ 上。
      $\therefore$ 最小值是 $4\sqrt{3}$，这时 $PA$ 的长是 $\frac{8\sqrt{3}}{3}$。
    exampleFigure:
      about: 直角三角形 ABC 中，P 在 AC 上，AC 下方的辅助线 AD 与它成 30 度角，PQ、BH 垂直于 AD
      points: { A: [0, 0], B: 'polar(A, 8, 30)', C: '[B[0], 0]', P: [3, 0], D: 'polar(A, 5.6, -30)', Q: 'foot(P, A, D)', H: 'foot(B, A, D)' }
      draw: [polygon A B C, segment B P accent, segment A D dashed, segment P Q dashed, segment B H dashed, right A C B, right P Q A, right B H D]
    formulas: [sine-ratio, perpendicular-is-shortest]
formulas:
  - id: sine-ratio
    category: trig
    name: 正弦的定义
    english: Sine ratio
    aliases: [sinA, 对边比斜边]
    statement: 直角三角形中，锐角的正弦等于它的对边与斜边的比。
    latex: \sin A=\frac{a}{c}
    conditions: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$。
    variables:
      A: 直角三角形的一个锐角
      a: $\angle A$ 的对边
      c: 斜边
    figure: *right-triangle
    check: &random-right-triangle
      let: { a: 'real(0.5, 9)', b: 'real(0.5, 9)', c: 'dist([0, 0], [b, a])', A: 'angle([b, 0], [0, 0], [b, a])', B: 'angle([0, 0], [b, a], [b, 0])' }
  - id: cosine-ratio
    category: trig
    name: 余弦的定义
    english: Cosine ratio
    aliases: [cosA, 邻边比斜边]
    statement: 直角三角形中，锐角的余弦等于它的邻边与斜边的比。
    latex: \cos A=\frac{b}{c}
    conditions: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$。
    variables:
      A: 直角三角形的一个锐角
      b: $\angle A$ 的邻边
      c: 斜边
    figure: *right-triangle
    check: *random-right-triangle
  - id: tangent-ratio
    category: trig
    name: 正切的定义
    english: Tangent ratio
    aliases: [tanA, 对边比邻边]
    statement: 直角三角形中，锐角的正切等于它的对边与邻边的比。
    latex: \tan A=\frac{a}{b}
    conditions: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$。
    variables:
      A: 直角三角形的一个锐角
      a: $\angle A$ 的对边
      b: $\angle A$ 的邻边
    figure: *right-triangle
    check: *random-right-triangle
  - id: special-angle-table
    category: trig
    name: 特殊角的锐角三角函数值表
    english: Table of special angles
    aliases: [三角函数表, sin30°, sin45°, sin60°, cos30°, cos45°, cos60°, tan30°, tan45°, tan60°]
    statement: 从 $30^\circ$ 到 $60^\circ$，正弦值和正切值依次增大，余弦值依次减小。
    latex: \begin{array}{c|ccc}\alpha&30^\circ&45^\circ&60^\circ\\\hline\sin\alpha&\frac{1}{2}&\frac{\sqrt{2}}{2}&\frac{\sqrt{3}}{2}\\\cos\alpha&\frac{\sqrt{3}}{2}&\frac{\sqrt{2}}{2}&\frac{1}{2}\\\tan\alpha&\frac{\sqrt{3}}{3}&1&\sqrt{3}\end{array}
    conditions: 表中都是准确值；由函数值反过来求角时，要已知这个角是锐角。
    variables:
      \alpha: 锐角的度数
    figure: *set-squares
    check: { let: {} }
  - id: acute-trig-ranges
    category: trig
    name: 锐角三角函数的取值范围
    english: Ranges of the trigonometric ratios
    statement: 锐角的正弦值和余弦值都在 $0$ 与 $1$ 之间，正切值可以是任何正数。
    latex: \begin{gathered}0<\sin A<1\\0<\cos A<1\\\tan A>0\end{gathered}
    conditions: $\angle A$ 是锐角，所以各式都取不到等号。
    variables:
      A: 任意锐角
    check: &random-acute-angle
      let: { A: 'real(0.5, 89.5)' }
  - id: acute-trig-monotonicity
    category: trig
    name: 锐角三角函数的增减性
    english: How the ratios change with the angle
    aliases: [三角函数比大小]
    statement: 锐角越大，正弦值越大，余弦值越小，正切值越大。
    latex: \begin{gathered}\sin A<\sin B\\\cos A>\cos B\\\tan A<\tan B\end{gathered}\;(0^\circ<A<B<90^\circ)
    conditions: 两个角都是锐角，比较的是同名的三角函数。
    variables:
      A: 较小的锐角
      B: 较大的锐角
    check:
      let:
        A: real(0.1, 89)
        B: pick(real(A + 0.1, 89.9), real(90.1, 90.9), real(0.1, 179))
  - id: sine-cosine-squares
    category: trig
    name: 同角的平方关系
    english: Pythagorean identity
    aliases: [sin²+cos²=1, 正弦余弦平方和]
    tag: extension
    statement: 同一个锐角的正弦与余弦的平方和等于 $1$。
    latex: \sin^2A+\cos^2A=1
    conditions: 两项中是同一个锐角。
    variables:
      A: 任意锐角
    check: *random-acute-angle
  - id: tangent-as-quotient
    category: trig
    name: 同角的商数关系
    english: Quotient identity
    aliases: [tan=sin/cos]
    tag: extension
    statement: 一个锐角的正切等于它的正弦除以它的余弦。
    latex: \tan A=\frac{\sin A}{\cos A}
    conditions: $\angle A$ 是锐角，这时 $\cos A\ne0$。
    variables:
      A: 任意锐角
    check: *random-acute-angle
  - id: complementary-sine-cosine
    category: trig
    name: 互余两角的正弦与余弦
    english: Sine and cosine of complementary angles
    aliases: [余角公式, sinA=cosB]
    tag: extension
    statement: 一个锐角的正弦等于它的余角的余弦，它的余弦等于它的余角的正弦。
    latex: \begin{gathered}\sin A=\cos(90^\circ-A)\\\cos A=\sin(90^\circ-A)\end{gathered}
    conditions: $\angle A$ 是锐角。
    variables:
      A: 任意锐角
    check: *random-acute-angle
  - id: complementary-tangents
    category: trig
    name: 互余两角的正切
    english: Tangents of complementary angles
    statement: 互余的两个锐角的正切值互为倒数。
    latex: \tan A\cdot\tan B=1
    conditions: $\angle A$，$\angle B$ 都是锐角，且 $\angle A+\angle B=90^\circ$。
    variables:
      A: 一个锐角
      B: $\angle A$ 的余角
    figure: *right-triangle
    check: *random-right-triangle
  - id: legs-from-hypotenuse
    category: trig
    name: 已知斜边和锐角求直角边
    english: Legs from the hypotenuse and an angle
    aliases: [有斜用弦]
    statement: 对边等于斜边乘正弦，邻边等于斜边乘余弦。
    latex: a=c\sin A,\quad b=c\cos A
    conditions: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$。
    variables:
      A: 已知的锐角
      a: $\angle A$ 的对边
      b: $\angle A$ 的邻边
      c: 斜边
    figure: *right-triangle
    check: *random-right-triangle
  - id: sides-from-one-leg
    category: trig
    name: 已知直角边和锐角求其余两边
    english: Sides from one leg and an angle
    aliases: [无斜用切]
    statement: 对边等于邻边乘正切，斜边等于邻边除以余弦；邻边等于对边除以正切，斜边等于对边除以正弦。
    latex: \begin{gathered}a=b\tan A,\quad c=\frac{b}{\cos A}\\b=\frac{a}{\tan A},\quad c=\frac{a}{\sin A}\end{gathered}
    conditions: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$。
    variables:
      A: 已知的锐角
      a: $\angle A$ 的对边
      b: $\angle A$ 的邻边
      c: 斜边
    figure: *right-triangle
    check: *random-right-triangle
  - id: triangle-area-by-sine
    category: trig
    name: 用两边及夹角求三角形面积
    english: Area from two sides and the included angle
    aliases: [正弦面积公式]
    statement: 三角形的面积等于两边与它们所夹锐角的正弦之积的一半。
    latex: S=\frac{1}{2}ab\sin C
    conditions: $\angle C$ 是边 $a$，$b$ 的夹角，且是锐角。解答题中应先作高，写出 $h=b\sin C$。
    variables:
      S: $\triangle ABC$ 的面积
      a: 边 $BC$ 的长
      b: 边 $AC$ 的长
      C: 这两边的夹角
    figure:
      about: 三角形 ABC，BC 长为 a，AC 长为 b，BC 边上的高为 h
      points: { C: [0, 0], B: [6, 0], A: [3.8, 3], _D: [3.8, 0] }
      draw: [polygon A B C, segment A _D dashed, right A _D B, angle B C A accent, length C A "b", length A _D "h", 'arrow (2.7,-0.55) (0,-0.55) thin', 'arrow (3.3,-0.55) (6,-0.55) thin', 'label (3,-0.55) "a"']
    check:
      let: { P Q R: triangle(), a: 'dist(Q, R)', b: 'dist(P, R)', C: 'angle(P, R, Q)', S: 'area(P, Q, R)' }
      where: C < 90
  - id: height-from-elevation
    category: trig
    name: 测量底部可到达的物体的高度
    english: Height from one angle of elevation
    aliases: [仰角测高]
    statement: 物体的高度等于水平距离乘仰角的正切，再加上测角仪的高度。
    latex: H=d\tan\alpha+h
    conditions: 物体竖直，它的底部与测角仪的底部在同一水平面上。
    variables:
      H: 物体的高度
      d: 测角仪到物体的水平距离
      \alpha: 物体顶端的仰角
      h: 测角仪的高度
    figure:
      about: 高为 h 的测角仪离物体的水平距离为 d，测得顶端的仰角为 α，物体高为 H
      points: { _A: [0, 0], _E: [0, 1], _B: [5, 0], _F: [5, 1], _T: [5, 4] }
      draw: [segment _A _B _T _E _A, segment _E _F dashed, right _E _F _T, angle _F _E _T "\alpha", length _A _B "d", length _A _E "h", 'arrow (5.5,2.35) (5.5,4) thin', 'arrow (5.5,1.65) (5.5,0) thin', 'label (5.5,2) "H"']
    check:
      let: { h: 'real(1, 2)', H: 'real(3, 80)', d: 'real(5, 80)' }
      means: { \alpha: 'angle([d, h], [0, h], [d, H])' }
  - id: height-from-two-elevations
    category: trig
    name: 测量底部不可到达的物体的高度
    english: Height from two angles of elevation
    aliases: [两次测角, 母子型]
    statement: 两个观测点到物体的水平距离之差等于两个观测点之间的距离，由此可以解出高度。
    latex: \frac{h}{\tan\alpha}-\frac{h}{\tan\beta}=d
    conditions: 两个观测点在物体的同侧，与垂足在同一条水平直线上，且 $0^\circ<\alpha<\beta<90^\circ$。
    variables:
      h: 物体顶端高出观测点的高度
      \alpha: 较远处的仰角
      \beta: 较近处的仰角
      d: 两个观测点之间的距离
    figure:
      about: 在相距 d 的 A、B 两点测得顶端 P 的仰角为 α 和 β，PC 的高为 h
      points: { A: [0, 0], B: [3.4, 0], C: [6, 0], P: [6, 3.6] }
      draw: [polygon A C P, segment B P, right A C P, angle C A P "\alpha", angle C B P "\beta", length A B "d", length C P "h"]
    check:
      let: { h: 'real(3, 80)', d: 'real(2, 50)', u: 'real(2, 50)' }
      means: { \alpha: 'angle([0, 0], [u + d, 0], [0, h])', \beta: 'angle([0, 0], [u, 0], [0, h])' }
  - id: slope-gradient-formula
    category: trig
    name: 坡度公式
    english: Gradient of a slope
    aliases: [坡比, 坡角]
    statement: 坡度等于铅直高度与水平宽度的比，也等于坡角的正切。
    latex: i=\frac{h}{l}=\tan\alpha
    conditions: $h$ 与 $l$ 的单位相同；$l$ 是水平宽度，不是坡面的长。
    variables:
      i: 坡度
      h: 铅直高度
      l: 水平宽度
      \alpha: 坡角
    figure: *slope
    check:
      let: { t: 'real(2, 80)', P: 'polar([0, 0], real(1, 50), t)', l: 'P[0]', h: 'P[1]', i: 'meet([0, 0], P, [1, 0], [1, 1])[1]' }
      means: { \alpha: t }
