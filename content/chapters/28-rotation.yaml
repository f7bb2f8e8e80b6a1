id: rotation
number: 28
grade: 9
term: 1
title: 旋转
english: Rotation
sections:
  '28.1': 图形的旋转
  '28.2': 中心对称
  专题: 方法与模型
points:
  - id: rotation-concept
    section: '28.1'
    title: 旋转的概念
    english: What a rotation is
    aliases: [旋转中心, 旋转角, 旋转方向, 旋转三要素, 顺时针, 逆时针]
    definition: 把一个平面图形绕平面内某一点转动一个角度，叫作图形的旋转。这个点叫作旋转中心，转动的角叫作旋转角；一个点与它旋转后到达的点叫作对应点。
    figure:
      about: 点 P 绕点 O 逆时针旋转 60 度到达 P′
      points: { O: [0, 0], P: [4, 0], Pp: 'rotate(P, O, 60)' }
      draw: [segment P O Pp, arc O P Pp dashed, angle P O Pp "60^\circ", dot O P Pp]
    keyPoints:
      - 旋转由旋转中心、旋转方向和旋转角三个要素确定，方向分顺时针和逆时针。
      - 旋转中心不动，它可以在图形的内部、边上或外部；其余各点都沿圆弧运动。
      - 找旋转角，要把一对对应点分别与旋转中心连起来，如图中的 $\angle POP'$。
      - 图形中现成的角不一定是旋转角，先认准谁转到了谁。
    example: |-
      从 $3$ 时到 $3$ 时 $20$ 分，钟表的分针和时针各旋转了多少度？
      分针每分钟转 $6^\circ$，顺时针转了 $6^\circ\times20=120^\circ$。
      时针每分钟转 $0.5^\circ$，顺时针转了 $0.5^\circ\times20=10^\circ$。
  - id: rotation-properties
    section: '28.1'
    title: 旋转的性质
    english: Properties of rotation
    aliases: [旋转全等, 手拉手模型, 旋转不变性]
    definition: 旋转前后的图形全等；对应点到旋转中心的距离相等；每对对应点与旋转中心所连线段的夹角都等于旋转角。
    figure: &rotated-segment
      about: 三角形 OAB 绕点 O 逆时针旋转 70 度得到三角形 OA′B′
      points: { O: [0, 0], A: [5, 0], B: 'polar(O, 3.6, 30)', Ap: 'rotate(A, O, 70)', Bp: 'rotate(B, O, 70)' }
      draw: [polygon O A B, polygon O Ap Bp accent, arc O A Ap dashed]
    keyPoints:
      - 旋转不改变形状和大小，对应线段相等，对应角相等。
      - 连接一对对应点，它们与旋转中心组成等腰三角形（三点共线时除外）。
      - 旋转角是 $60^\circ$ 时，这个三角形是等边三角形；是 $90^\circ$ 时，它是等腰直角三角形。
      - 有公共端点的两条相等线段，提示可以用旋转把分散的条件集中起来。
      - 到旋转中心距离相等的是一对对应点，不是图形上任意两个点。
    example: |-
      如图，$\triangle OAB$ 绕点 $O$ 逆时针旋转 $70^\circ$，$\angle AOB=30^\circ$，求 $\angle BOA'$。
      $A$ 与 $A'$ 是对应点，所以 $\angle AOA'=70^\circ$。
      $\angle BOA'=70^\circ-30^\circ=40^\circ$。
    exampleFigure: *rotated-segment
    examExample: |-
      如图，在 $\triangle ABC$ 中，$\angle C=90^\circ$。把 $\triangle ABC$ 绕点 $A$ 逆时针旋转得到 $\triangle ADE$，点 $C$ 的对应点 $E$ 落在边 $AB$ 上，连接 $BD$。
      （1）求证：$\angle BDE=\frac{1}{2}\angle BAC$；
      （2）若 $AC=8$，$BC=6$，求 $BD$ 的长。
      解：（1）由旋转的性质，$AD=AB$，
      $\angle DAB=\angle BAC$，$\angle AED=\angle C=90^\circ$。
      $\therefore\angle ABD=\frac{1}{2}(180^\circ-\angle DAB)=90^\circ-\frac{1}{2}\angle BAC$。
      在 $\text{Rt}\triangle BDE$ 中，$\angle BDE=90^\circ-\angle ABD=\frac{1}{2}\angle BAC$。
      （2）$AB=\sqrt{8^2+6^2}=10$。
      由旋转的性质，$AE=AC=8$，$DE=BC=6$。
      $\therefore BE=AB-AE=2$。
      $\therefore BD=\sqrt{2^2+6^2}=2\sqrt{10}$。
    examFigure:
      about: 直角三角形 ABC 绕 A 旋转到三角形 ADE，E 落在 AB 上，连接 BD
      points: { A: [0, 0], C: [8, 0], B: [8, 6], E: 'rotate(C, A, angle(C, A, B))', D: 'rotate(B, A, angle(C, A, B))' }
      draw: [polygon A B C, polygon A D E accent, segment B D, right A C B]
    formulas: [rotation-invariants]
  - id: drawing-rotations
    section: '28.1'
    title: 旋转作图与找旋转中心
    english: Drawing a rotation and finding its centre
    aliases: [画旋转后的图形, 确定旋转中心, 网格旋转, 绕原点旋转90度]
    definition: 把图形的每个关键点与旋转中心连接，按指定的方向作出旋转角，在角的另一边上截取相等的长度得到对应点，再顺次连接，就画出了旋转后的图形。
    figure: &quarter-turn
      about: 点 P 绕原点逆时针旋转 90 度得到点 P′
      points: { _O: [0, 0], P: [3, 1], Pp: [-1, 3], _H: [3, 0], _K: [0, 3] }
      draw: [axes -3 4 -1 4, segment P _O Pp accent, segment P _H dashed, segment Pp _K dashed, right P _O Pp, dot P Pp]
    keyPoints:
      - 所有的点都要绕同一个中心、按同一个方向、转同样的角度。
      - 在方格纸或坐标系中旋转 $90^\circ$，可以把点所在的直角三角形整个转过去，横、竖两段的长度互换。
      - 旋转中心到一对对应点的距离相等，所以它在每对对应点连线的垂直平分线上，取两条不同的垂直平分线求交点即可。
      - 题目没有指明方向时，顺时针和逆时针都要考虑。
    example: |-
      如图，把点 $P(3,1)$ 绕原点逆时针旋转 $90^\circ$，求对应点的坐标。
      “向右 $3$、向上 $1$”转过去后，变成“向上 $3$、向左 $1$”。
      所以对应点是 $P'(-1,3)$。
    exampleFigure: *quarter-turn
    examExample: |-
      已知点 $A(1,0)$，$B(4,2)$。把线段 $AB$ 绕点 $A$ 逆时针旋转 $90^\circ$，得到线段 $AC$。
      （1）求点 $C$ 的坐标；
      （2）连接 $BC$，求 $\triangle ABC$ 的面积。
      解：（1）如图，过 $B$，$C$ 作 $x$ 轴的垂线，垂足分别为 $D$，$E$，则 $AD=3$，$BD=2$。
      由旋转的性质，$CA=AB$，$\angle BAC=90^\circ$。
      $\therefore\angle ACE$ 和 $\angle BAD$ 都与 $\angle CAE$ 互余，它们相等。
      在 $\triangle CEA$ 和 $\triangle ADB$ 中，
      $\begin{cases}\angle CEA=\angle ADB\\\angle ACE=\angle BAD\\CA=AB\end{cases}$
      $\therefore\triangle CEA\cong\triangle ADB$（AAS）。
      $\therefore CE=AD=3$，$AE=BD=2$。
      $\therefore$ 点 $C$ 的横坐标是 $1-2=-1$，即 $C(-1,3)$。
      （2）$AB^2=3^2+2^2=13$。
      $\therefore S_{\triangle ABC}=\frac{1}{2}AB\cdot AC=\frac{1}{2}AB^2=6.5$。
    examFigure:
      about: 坐标系中线段 AB 绕 A 逆时针旋转 90 度得到 AC，辅助线 BD、CE 垂直于 x 轴
      points: { A: [1, 0], B: [4, 2], C: 'rotate(B, A, 90)', D: [4, 0], E: [-1, 0] }
      draw: [axes -2 5 -1 4, polygon B A C accent, segment B D dashed, segment C E dashed, right B A C]
    formulas: [quarter-turn-coordinates]
  - id: central-symmetry
    section: '28.2'
    title: 中心对称及其性质
    english: Central symmetry
    aliases: [对称中心, 关于某点对称, 成中心对称, 旋转180度]
    definition: 把一个图形绕某一点旋转 $180^\circ$，如果能与另一个图形重合，就说这两个图形关于这个点成中心对称，这个点叫作对称中心，重合的点叫作对称点。
    figure: &half-turn
      about: 三角形 ABC 与三角形 A′B′C′ 关于点 O 成中心对称
      points: { O: [0, 0], A: [-2.4, 2.6], B: [-5, 0.6], C: [-2, -1.2], Ap: 'rotate(A, O, 180)', Bp: 'rotate(B, O, 180)', Cp: 'rotate(C, O, 180)' }
      draw: [polygon A B C, polygon Ap Bp Cp accent, segment A Ap dashed, segment B Bp dashed, segment C Cp dashed, dot O]
    keyPoints:
      - 对称点所连的线段都经过对称中心，并且被对称中心平分。
      - 成中心对称的两个图形全等，对应线段相等，并且平行或在同一条直线上。
      - 画一个点的对称点：连接它和对称中心，再延长一倍。找对称中心：取一对对称点连线的中点。
      - 中心对称是绕一个点转半圈，轴对称是沿一条直线翻折，不要混淆。
    example: |-
      如图，两个三角形关于点 $O$ 对称。求证：四边形 $ABA'B'$ 是平行四边形。
      证明：$\because A$ 与 $A'$、$B$ 与 $B'$ 分别关于点 $O$ 对称，
      $\therefore AA'$，$BB'$ 都经过点 $O$，且 $OA=OA'$，$OB=OB'$（中心对称的性质）。
      $\therefore$ 四边形 $ABA'B'$ 是平行四边形（对角线互相平分）。
    exampleFigure: *half-turn
    formulas: [central-symmetry-invariants]
  - id: centrally-symmetric-figures
    section: '28.2'
    title: 中心对称图形
    english: Centrally symmetric figures
    aliases: [既是轴对称又是中心对称, 旋转对称图形, 倒过来一样, 轴对称和中心对称的区别]
    definition: 把一个图形绕某一点旋转 $180^\circ$，如果旋转后的图形能与原来的图形重合，这个图形就叫作中心对称图形，这个点就是它的对称中心。
    figure:
      about: 平行四边形绕对角线的交点 O 旋转 180 度后与自身重合
      points: { _B: [0, 0], _C: [5.5, 0], _A: [1.8, 3], _D: [7.3, 3], O: 'mid(_A, _C)' }
      draw: [polygon _A _B _C _D shaded, segment _A _C dashed, segment _B _D dashed, dot O]
    keyPoints:
      - 中心对称图形说的是一个图形，成中心对称说的是两个图形。把纸倒过来看，和原来一样的就是中心对称图形。
      - 线段、矩形、菱形、正方形和圆既是轴对称图形，又是中心对称图形；一般的平行四边形只是中心对称图形。
      - 经过对称中心的任何一条直线，都把图形的面积平分。
      - 旋转某个角度能重合，不等于旋转 $180^\circ$ 能重合。正多边形只有边数是偶数时才是中心对称图形。
    example: |-
      等边三角形、正五边形、正六边形中，哪个是中心对称图形？
      它们绕中心至少旋转 $120^\circ$，$72^\circ$，$60^\circ$ 才与自身重合。
      $180^\circ$ 是 $60^\circ$ 的整数倍，却不是 $120^\circ$ 或 $72^\circ$ 的整数倍，所以只有正六边形是中心对称图形。
  - id: symmetry-about-origin
    section: '28.2'
    title: 关于原点对称的点的坐标
    english: Symmetry about the origin
    aliases: [原点对称, 横纵坐标都变号]
    definition: 两个点关于原点对称时，它们的横坐标互为相反数，纵坐标也互为相反数，即点 $P(x,y)$ 关于原点的对称点是 $P'(-x,-y)$。
    figure: &origin-symmetry
      about: 点 P 与点 P′ 关于原点对称
      points: { P: [-3, 2], Pp: [3, -2] }
      draw: [axes -4 4 -3 3, segment P Pp dashed, dot P Pp]
    keyPoints:
      - 关于原点对称，相当于先关于 $x$ 轴对称，再关于 $y$ 轴对称。
      - 画一个图形关于原点对称的图形，先把各顶点的两个坐标都变号，再描点连线。
      - 对称中心不是原点时不能直接变号，要用“对称中心是对称点连线的中点”来求。
    example: |-
      点 $(a-1,2)$ 与点 $(3,b)$ 关于原点对称，求 $a+b$。
      $a-1=-3$，得 $a=-2$；又 $b=-2$。
      所以 $a+b=-4$。
    examExample: |-
      已知点 $P(a+2,2a-6)$，点 $Q$ 与它关于原点对称。
      （1）若点 $Q$ 在第二象限，求 $a$ 的取值范围；
      （2）若点 $Q$ 的坐标是 $(-3,b)$，求 $b$ 的值和 $PQ$ 的长。
      解：（1）$\because$ 点 $Q$ 在第二象限，$\therefore$ 点 $P$ 在第四象限。
      $\begin{cases}a+2>0\\2a-6<0\end{cases}$
      解得 $-2<a<3$。
      （2）$\because$ 横坐标互为相反数，
      $\therefore a+2=3$，$a=1$。
      $\therefore$ 点 $P$ 的坐标是 $(3,-4)$，$b=4$。
      $\because$ 原点 $O$ 是 $PQ$ 的中点，$OP=\sqrt{3^2+4^2}=5$，
      $\therefore PQ=2OP=10$。
    formulas: [origin-symmetry-coordinates]
  - id: designing-with-transformations
    section: '28.2'
    title: 图形的变化与图案设计
    english: Patterns from transformations
    aliases: [平移旋转轴对称的区别, 全等变换, 基本图案]
    definition: 从一个基本图形出发，经过平移、轴对称、旋转或它们的组合，可以得到各种图案。这三种变化都不改变图形的形状和大小。
    figure: &designing-with-transformations-figure
      about: 一个三角形绕一个顶点连续旋转 90 度，组成四叶风车
      points: { _O: [0, 0], _A: [3, 0], _B: [1.5, 1.5], _C: [0, 3], _D: [-1.5, 1.5], _E: [-3, 0], _F: [-1.5, -1.5], _G: [0, -3], _H: [1.5, -1.5] }
      draw: [polygon _O _A _B shaded, polygon _O _C _D, polygon _O _E _F, polygon _O _G _H]
    keyPoints:
      - 分析图案时，先找出重复出现的基本图形，再看它怎样变到其他位置。
      - 平移要说清方向和距离，轴对称要说清对称轴，旋转要说清中心、方向和角度。
      - 平移和旋转不改变顶点排列的顺逆方向，轴对称会把它反过来。
      - 同一个图案可能有几种形成方式，答案不一定唯一。
    example: |-
      如图，风车怎样由涂色的叶片得到？它有哪种对称性？
      把叶片绕风车的中心分别旋转 $90^\circ$，$180^\circ$，$270^\circ$，得到其余三片。
      风车旋转 $180^\circ$ 后与自身重合，是中心对称图形；它没有对称轴。
    exampleFigure: *designing-with-transformations-figure
  - id: method-half-angle
    section: 专题
    title: 专题：半角模型
    english: An angle inside its double
    aliases: [半角, 角含半角, 45度半角模型, 大角夹半角]
    definition: 两条相等的线段有公共端点，从这一点引出的两条射线所夹的角，又是这两条线段夹角的一半。把一侧的三角形旋转到另一侧，剩下的两个小角就拼成又一个半角，得到一对全等三角形。
    figure:
      about: 等腰直角三角形 ABC 中，角 DAE 是 45 度，三角形 ABD 绕 A 旋转到三角形 ACF
      points: { B: [0, 0], C: [12, 0], A: [6, 6], D: [3, 0], E: [8, 0], F: 'rotate(D, A, 90)' }
      draw: [polygon A B C, segment D A E accent, segment A F C dashed, segment E F dashed, angle D A E "45^\circ", right E C F]
      facts: [DE=EF]
    keyPoints:
      - 怎样识别：$90^\circ$ 的角里含 $45^\circ$，或 $120^\circ$ 的角里含 $60^\circ$，并且夹大角的两条线段相等。
      - 为什么可行：图中 $AB=AC$，$\angle BAC=90^\circ$，$\angle DAE=45^\circ$。把 $\triangle ABD$ 绕点 $A$ 旋转 $90^\circ$ 到 $\triangle ACF$，则 $\angle EAF=\angle BAD+\angle CAE=45^\circ$，所以 $\triangle ADE\cong\triangle AFE$（SAS）。
      - 在等腰直角三角形中，旋转后 $\angle ECF=90^\circ$，所以 $DE^2=BD^2+CE^2$。
      - 在正方形中，旋转后两条线段接成一条，得到的是线段的和，见例题。
      - 易错：旋转后的三点共线要证明；半角的一边转到大角外面时，正方形中的结论由和变成差。
    example: |-
      点 $E$，$F$ 分别在正方形 $ABCD$ 的边 $BC$，$CD$ 上，$\angle EAF=45^\circ$。
      （1）求证：$EF=BE+DF$；
      （2）若 $AB=12$，$BE=4$，求 $EF$ 的长。
      解：（1）如图，把 $\triangle ADF$ 绕点 $A$ 顺时针旋转 $90^\circ$，得到 $\triangle ABG$。
      则 $AG=AF$，$BG=DF$，$\angle GAF=90^\circ$，$\angle ABG=\angle D=90^\circ$。
      $\because\angle ABG+\angle ABE=180^\circ$，
      $\therefore G$，$B$，$E$ 三点共线。
      $\because\angle EAF=45^\circ$，$\therefore\angle EAG=90^\circ-45^\circ=45^\circ$。
      在 $\triangle AEG$ 和 $\triangle AEF$ 中，
      $\begin{cases}AG=AF\\\angle EAG=\angle EAF\\AE=AE\end{cases}$
      $\therefore\triangle AEG\cong\triangle AEF$（SAS）。
      $\therefore EF=EG=BE+BG=BE+DF$。
      （2）设 $DF=x$，则 $EF=4+x$，$CF=12-x$。
      在 $\text{Rt}\triangle ECF$ 中，$EC=12-4=8$，
      $8^2+(12-x)^2=(4+x)^2$。
      整理得 $32x=192$，解得 $x=6$。
      $\therefore EF=4+6=10$。
    exampleFigure:
      about: 正方形 ABCD 中，角 EAF 是 45 度，三角形 ADF 旋转到三角形 ABG
      points: { B: [0, 0], C: [12, 0], A: [0, 12], D: [12, 12], E: [4, 0], F: 'meet(A, rotate(E, A, 45), C, D)', G: 'rotate(F, A, -90)' }
      draw: [polygon A B C D, polygon A E F accent, segment A G B dashed, angle E A F "45^\circ"]
    formulas: [rotation-invariants, sas-criterion]
  - id: method-gathering-by-rotation
    section: 专题
    title: 专题：用旋转集中线段
    english: Gathering segments by a rotation
    aliases: [旋转构造, 奔驰模型, 鸡爪模型, 等线段共端点, 费马点]
    definition: 从一点出发的三条线段不能直接组成三角形。借助图中有公共端点的两条相等线段作旋转，可以把它们搬到同一个三角形里。
    figure:
      about: 等边三角形 ABC 内有一点 P，三角形 ABP 绕 A 旋转 60 度到三角形 ACQ
      points: { B: [0, 0], C: [6, 0], A: 'apex(B, C, 6, 6)', P: [2.5, 2.2], Q: 'rotate(P, A, 60)' }
      draw: [polygon P Q C shaded, polygon A B C, segment A P B, segment A Q dashed]
      facts: [PQ=PA, QC=PB]
    keyPoints:
      - 怎样识别：等边三角形、等腰直角三角形或正方形中有一点，已知它到三个顶点的距离，要求角或边长。
      - 怎样转：以两条相等线段的公共端点为中心，把一条转到与另一条重合，带着一个三角形一起转。
      - 为什么可行：图中 $\triangle ABC$ 是等边三角形，把 $\triangle ABP$ 绕点 $A$ 旋转 $60^\circ$ 到 $\triangle ACQ$，则 $\triangle APQ$ 也是等边三角形，$PQ=PA$，$QC=PB$，所以 $\triangle PQC$ 的三边就是 $PA$，$PB$，$PC$ 的长。
      - 旋转 $90^\circ$ 得到等腰直角三角形，新三角形的一边是被旋转线段的 $\sqrt{2}$ 倍。
      - 拓展：求 $PA+PB+PC$ 的最小值（费马点）时，把三角形向外旋转 $60^\circ$，三条线段就接成一条折线，再用“两点之间，线段最短”。
      - 易错：旋转角由相等两边的夹角决定，不能任选；用勾股定理的逆定理之前，先认准最长边。
    example: |-
      在 $\triangle ABC$ 中，$\angle ACB=90^\circ$，$CA=CB$。点 $P$ 在三角形内，$PA=5$，$PB=3$，$PC=2\sqrt{2}$。
      （1）求 $\angle BPC$；
      （2）求 $BC$ 的长。
      解：（1）如图，把 $\triangle CAP$ 绕点 $C$ 顺时针旋转 $90^\circ$，得到 $\triangle CBQ$，连接 $PQ$。
      则 $CQ=CP=2\sqrt{2}$，$QB=PA=5$，$\angle PCQ=90^\circ$。
      $\therefore\angle CPQ=45^\circ$，$PQ=\sqrt{2}\times2\sqrt{2}=4$。
      $\because PB^2+PQ^2=3^2+4^2=QB^2$，
      $\therefore\angle BPQ=90^\circ$（勾股定理的逆定理）。
      $\therefore\angle BPC=90^\circ+45^\circ=135^\circ$。
      （2）作 $CH\perp BP$，交 $BP$ 的延长线于点 $H$。
      则 $\angle CPH=45^\circ$，$\therefore CH=PH=2$。
      $\therefore BH=PB+PH=5$。
      $\therefore BC=\sqrt{5^2+2^2}=\sqrt{29}$。
    exampleFigure:
      about: 等腰直角三角形 ABC 内有一点 P，三角形 CAP 旋转到三角形 CBQ，辅助线 CH 垂直于 BP 的延长线
      points: { C: [0, 0], B: '[sqrt(29), 0]', A: '[0, sqrt(29)]', P: 'apex(C, B, 2*sqrt(2), 3)', Q: 'rotate(P, C, -90)', H: 'foot(C, B, P)' }
      draw: [polygon A B C, segment A P B accent, segment P C accent, segment C Q B dashed, segment Q P H C dashed]
    formulas: [rotation-invariants, pythagorean-converse-formula]
  - id: method-geometry-long-question
    section: 专题
    title: 专题：几何综合题
    english: The long geometry question
    aliases: [几何综合, 几何压轴题, 用等式表示线段的数量关系, 几综]
    definition: 几何综合题把旋转或轴对称、全等和中点放在一个图里，通常先问角，再要求“用等式表示线段之间的数量关系，并证明”。前一问的结论就是后一问的条件。
    figure:
      about: 线段 DA 绕 D 顺时针旋转 90 度得到 DE，从 A、E 向过 D 的直线作垂线，得到两个全等的直角三角形
      points: { D: [2, 0], A: [0, 4], E: 'rotate(A, D, -90)', _C: [0, 0], _F: [6, 0] }
      draw: [polygon A _C D shaded, polygon D _F E shaded, segment A D E accent, line _C _F, right A D E, ticks D A 1, ticks D E 1]
    keyPoints:
      - 怎样识别：题目只给位置关系，不给长度，图中有动点和“绕某点旋转”“关于某直线对称”。
      - 先按题意准确作图，再测量或取特殊位置猜结论。有 $45^\circ$ 常出现 $\sqrt{2}$ 倍，有中点常出现 $2$ 倍，有 $30^\circ$ 常出现 $\sqrt{3}$ 倍。
      - 设一个角为 $\alpha$，把其余的角都用它表示，找出相等的角。
      - 为什么可行：旋转和对称给出一组相等的边，推导角又给出一组相等的角，辅助线只需补出全等的第三个条件。
      - 由结论选辅助线：和差用截长补短，$2$ 倍用中位线或倍长中线，$\sqrt{2}$ 倍构造等腰直角三角形。
      - 易错：先写结论再证明；测量和特殊位置只能用来猜，不能当作理由。
    example: |-
      如图，在 $\triangle ABC$ 中，$\angle ACB=90^\circ$，$CA=CB$，点 $D$ 在边 $BC$ 上（不与端点重合）。把线段 $DA$ 绕点 $D$ 顺时针旋转 $90^\circ$ 得到 $DE$，连接 $AE$，$BE$，$M$ 是 $AE$ 的中点。
      （1）求证：$\angle CAD=\angle BDE$；
      （2）求 $\angle ABE$；
      （3）用等式表示 $AB$，$BE$，$CM$ 之间的数量关系，并证明。
      解：（1）$\because\angle ACD=\angle ADE=90^\circ$，
      $\therefore\angle CAD$ 和 $\angle BDE$ 都与 $\angle ADC$ 互余。
      $\therefore\angle CAD=\angle BDE$。
      （2）作 $EF\perp CB$，交 $CB$ 的延长线于点 $F$。
      在 $\triangle ACD$ 和 $\triangle DFE$ 中，
      $\begin{cases}\angle ACD=\angle DFE\\\angle CAD=\angle FDE\\AD=DE\end{cases}$
      $\therefore\triangle ACD\cong\triangle DFE$（AAS）。
      $\therefore CD=FE$，$DF=AC=CB$。
      $\therefore BF=DF-DB=CB-DB=CD=FE$。
      $\therefore\angle EBF=45^\circ$。又 $\angle ABC=45^\circ$，
      $\therefore\angle ABE=180^\circ-45^\circ-45^\circ=90^\circ$。
      （3）$AB+BE=2CM$。证明如下：
      连接 $MB$，设 $CM$ 交 $AB$ 于点 $N$。
      $\because\angle ABE=90^\circ$，$M$ 是 $AE$ 的中点，
      $\therefore MA=MB$（直角三角形斜边上的中线等于斜边的一半）。
      又 $CA=CB$，$\therefore CM$ 垂直平分 $AB$，$N$ 是 $AB$ 的中点。
      $\therefore CN=\frac{1}{2}AB$，且 $MN$ 是 $\triangle ABE$ 的中位线，$MN=\frac{1}{2}BE$。
      $\therefore CM=CN+MN=\frac{1}{2}(AB+BE)$，
      即 $AB+BE=2CM$。
    exampleFigure:
      about: 等腰直角三角形 ABC，DA 绕 D 旋转 90 度得到 DE，M 是 AE 的中点，CM 交 AB 于 N，辅助线是 EF 和 MB
      points: { C: [0, 0], A: [0, 6], B: [6, 0], D: [2.6, 0], E: 'rotate(A, D, -90)', M: 'mid(A, E)', F: 'foot(E, C, B)', N: 'mid(A, B)' }
      draw: [polygon A B C, polygon A D E, segment B E, segment C M accent, segment B F E dashed, segment M B dashed, right A C B, right E F B]
    formulas: [rotation-invariants, hypotenuse-median-theorem, triangle-midsegment-theorem]
formulas:
  - id: rotation-invariants
    category: geometry
    name: 旋转的性质
    english: Properties of rotation
    aliases: [旋转角相等, 旋转全等]
    statement: 对应点到旋转中心的距离相等，各对对应点与旋转中心连线的夹角相等，对应线段相等。
    latex: \begin{gathered}OA=OA',\quad OB=OB'\\\angle AOA'=\angle BOB'\\AB=A'B'\end{gathered}
    conditions: 点 $A$，$B$ 不与 $O$ 重合，绕点 $O$ 按同一方向旋转同一个角度。
    variables: { O: 旋转中心, "A',B'": 点 $A$，$B$ 的对应点, '\angle AOA''': 旋转角 }
    figure: *rotated-segment
    check:
      let: { O A B: triangle(), t: 'real(10, 170)', Ap: 'rotate(A, O, t)', Bp: 'rotate(B, O, t)' }
  - id: quarter-turn-coordinates
    category: geometry
    name: 绕原点旋转 90° 的坐标
    english: Coordinates after a quarter turn
    aliases: [逆时针旋转90度, 顺时针旋转90度]
    statement: 点 $(x,y)$ 绕原点逆时针旋转 $90^\circ$，得到点 $(-y,x)$。
    latex: x_1=-y,\quad y_1=x
    conditions: 旋转中心是原点，方向是逆时针；顺时针旋转 $90^\circ$ 得到的是 $(y,-x)$。
    variables: { '(x,y)': 点 $P$ 的坐标, '(x_1,y_1)': 对应点 $P'$ 的坐标 }
    figure: *quarter-turn
    check:
      let: { x y: point(), x1 y1: 'rotate([x, y], [0, 0], 90)' }
  - id: central-symmetry-invariants
    category: geometry
    name: 中心对称的性质
    english: Properties of central symmetry
    aliases: [对称中心平分对称点连线]
    statement: 成中心对称的两个图形全等，对称点所连的线段经过对称中心并被它平分。
    latex: \begin{gathered}OA=OA'=\frac{1}{2}AA'\\\triangle ABC\cong\triangle A'B'C'\end{gathered}
    conditions: 两个三角形关于点 $O$ 成中心对称。
    variables: { O: 对称中心, "A',B',C'": 三个顶点的对称点 }
    figure: *half-turn
    check:
      let: { A B C: triangle(), O: point(), Ap: 'rotate(A, O, 180)', Bp: 'rotate(B, O, 180)', Cp: 'rotate(C, O, 180)' }
  - id: origin-symmetry-coordinates
    category: geometry
    name: 关于原点对称的点的坐标
    english: Coordinates of a point symmetric about the origin
    aliases: [原点对称]
    statement: 点 $(x,y)$ 关于原点的对称点是 $(-x,-y)$。
    latex: x_1=-x,\quad y_1=-y
    conditions: 对称中心是原点。
    variables: { '(x,y)': 点 $P$ 的坐标, '(x_1,y_1)': 对称点 $P'$ 的坐标 }
    figure: *origin-symmetry
    check:
      let: { x y: point(), x1 y1: 'rotate([x, y], [0, 0], 180)' }
