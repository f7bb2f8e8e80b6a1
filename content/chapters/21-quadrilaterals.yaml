id: quadrilaterals
number: 21
grade: 8
term: 2
title: 四边形
english: Quadrilaterals
sections:
  '21.1': 四边形及多边形
  '21.2': 平行四边形
  '21.3': 特殊的平行四边形
  专题: 方法与模型
points:
  - id: quadrilateral-and-its-angles
    section: '21.1'
    title: 四边形及其内角和
    english: Quadrilaterals and their angles
    aliases: [四边形的内角和, 四边形的外角和, 四边形的不稳定性, 凸四边形]
    definition: 在平面内，由四条线段首尾顺次相接组成的图形叫作四边形（任意三个顶点不共线，不相邻的边不相交）。四边形的内角和等于 $360^\circ$，外角和也等于 $360^\circ$。
    figure: &quadrilateral-and-its-angles-figure
      about: 对角线 AC 把四边形 ABCD 分成两个三角形
      points: { B: [0, 0], C: [6, 0], A: 'polar(B, 3.6, 70)', D: 'meet(A, polar(A, 1, 10), C, polar(C, 1, 100))' }
      draw: [polygon A B C D, segment A C dashed]
    keyPoints:
      - 连接不相邻两个顶点的线段叫作对角线。一条对角线把四边形分成两个三角形，内角和就是两个 $180^\circ$。
      - 一边与邻边的延长线组成的角叫作外角；每个顶点处各取一个外角，它们的和叫作外角和。
      - 画出任何一条边所在的直线，整个图形都在这条直线的同一侧，这样的四边形叫作凸四边形；没有特别说明时都指凸四边形。
      - 四条边的长度确定后，四边形的形状仍能改变，这叫作四边形的不稳定性，伸缩门就利用了它。
      - 表示四边形时，顶点字母要沿着边依次书写，不能跳着写。
    example: |-
      如图，$\angle B=70^\circ$，$\angle BCD=80^\circ$，$\angle D=90^\circ$，求 $\angle BAD$。
      三个已知角的和是 $70^\circ+80^\circ+90^\circ=240^\circ$。
      所以 $\angle BAD=360^\circ-240^\circ=120^\circ$。
    exampleFigure: *quadrilateral-and-its-angles-figure
    formulas: [polygon-interior-sum-formula]
  - id: polygons-and-diagonals
    section: '21.1'
    title: 多边形与对角线
    english: Polygons and their diagonals
    aliases: [n边形, 凸多边形, 正多边形, 对角线条数]
    definition: 在平面内，由 $n$ 条（$n\ge3$）线段首尾顺次相接组成的封闭图形叫作 $n$ 边形，统称多边形。连接多边形不相邻两个顶点的线段叫作它的对角线。
    figure: &hexagon-fan
      about: 从六边形的一个顶点引出三条对角线，把它分成四个三角形
      points: { _A: [0, 2], _B: [1.2, 0], _C: [4.4, 0], _D: [6, 1.8], _E: [4.8, 4], _F: [1.8, 4.2] }
      draw: [polygon _A _B _C _D _E _F, segment _A _C dashed, segment _A _D dashed, segment _A _E dashed]
    keyPoints:
      - 相邻两边组成的角叫作内角，一边与邻边的延长线组成的角叫作外角。
      - 整个图形都在任何一条边所在直线的同一侧的多边形叫作凸多边形；没有特别说明时都指凸多边形。
      - 从一个顶点能引 $n-3$ 条对角线，它们把 $n$ 边形分成 $n-2$ 个三角形。
      - 每条对角线在两个端点各被数了一次，所以总数是 $\frac{n(n-3)}{2}$。
      - 各边都相等、各角也都相等的多边形叫作正多边形。边数大于 $3$ 时，两个条件缺一不可。
    example: |-
      从一个多边形的一个顶点能引 $5$ 条对角线，它共有多少条对角线？
      由 $n-3=5$，得 $n=8$。
      共有 $\frac{8\times5}{2}=20$ 条对角线。
    formulas: [polygon-diagonal-count]
  - id: polygon-interior-angles
    section: '21.1'
    title: 多边形的内角和
    english: Interior angles of a polygon
    aliases: [n边形内角和, 正多边形的内角, 平面镶嵌, 密铺, 多边形及其内角和]
    definition: $n$ 边形的内角和等于 $(n-2)\times180^\circ$。
    figure: *hexagon-fan
    keyPoints:
      - 从一个顶点引对角线，得到 $n-2$ 个三角形，它们的内角合起来正好是多边形的全部内角。
      - 边数每增加 $1$，内角和增加 $180^\circ$；已知内角和，可以列方程求边数。
      - 正 $n$ 边形的每个内角等于内角和除以 $n$。用多边形铺满地面时，拼在同一点的各角之和要等于 $360^\circ$。
      - 内角和一定是 $180^\circ$ 的整数倍，求出的边数必须是不小于 $3$ 的整数。
    example: |-
      一个多边形的内角和是 $1260^\circ$，求它的边数。
      由 $(n-2)\times180=1260$，得 $n-2=7$。
      所以 $n=9$。
    examExample: |-
      如图，在正五边形 $ABCDE$ 的内部作正方形 $ABFG$，连接 $CF$，则 $\angle BCF$ 等于（　　）
      A．$72^\circ$
      B．$75^\circ$
      C．$81^\circ$
      D．$84^\circ$
      解：正五边形的内角 $\angle ABC=\frac{(5-2)\times180^\circ}{5}=108^\circ$。
      $\because\angle ABF=90^\circ$，
      $\therefore\angle CBF=108^\circ-90^\circ=18^\circ$。
      $\because BF=AB=BC$，
      $\therefore\angle BCF=\frac{1}{2}\times(180^\circ-18^\circ)=81^\circ$，选 C。
    examFigure:
      about: 正五边形 ABCDE 内有正方形 ABFG，连接 CF
      points: { A: [0, 0], B: [4, 0], C: 'polar(B, 4, 72)', D: 'polar(C, 4, 144)', E: 'polar(A, 4, 108)', F: [4, 4], G: [0, 4] }
      draw: [polygon A B C D E, segment B F G A accent, segment C F]
    formulas: [polygon-interior-sum-formula, regular-polygon-angles]
  - id: polygon-exterior-angles
    section: '21.1'
    title: 多边形的外角和
    english: Exterior angles of a polygon
    aliases: [外角和360度, 正多边形的外角]
    definition: 在多边形的每个顶点处各取一个外角，这些外角的和叫作多边形的外角和。多边形的外角和等于 $360^\circ$。
    figure: &exterior-angles
      about: 五边形的每个顶点处各取一个外角
      points: { _A: [0, 0], _B: [4, 0], _C: [5.2, 2.8], _D: [2.2, 4.8], _E: [-1, 2.8], _a: 'along(_E, _A, 1.5)', _b: 'along(_A, _B, 1.4)', _c: 'along(_B, _C, 1.5)', _d: 'along(_C, _D, 1.4)', _e: 'along(_D, _E, 1.4)' }
      draw: [polygon _A _B _C _D _E, segment _A _a thin, segment _B _b thin, segment _C _c thin, segment _D _d thin, segment _E _e thin, angle _a _A _B accent, angle _b _B _C accent, angle _c _C _D accent, angle _d _D _E accent, angle _e _E _A accent]
    keyPoints:
      - 沿多边形走一圈回到出发时的方向，转过的角合起来正好是一个周角。
      - 正 $n$ 边形的每个外角都是 $\frac{360^\circ}{n}$，已知内角求边数时，先求外角更快。
      - 外角和与边数无关，不会随边数增加而变大。
      - |-
        定理的证明：$\because$ 每个外角与相邻的内角互补，$\therefore n$ 个外角与 $n$ 个内角的总和是 $n\times180^\circ$。
        $\therefore$ 外角和为 $n\times180^\circ-(n-2)\times180^\circ=360^\circ$。
    example: |-
      正多边形的一个内角是 $150^\circ$，求它的边数。
      每个外角是 $180^\circ-150^\circ=30^\circ$。
      边数为 $360\div30=12$。
    formulas: [polygon-exterior-sum-formula, regular-polygon-angles]
  - id: parallelogram-properties
    section: '21.2'
    title: 平行四边形的性质
    english: Properties of a parallelogram
    aliases: [平行四边形的定义, 对边相等, 对角相等, 对角线互相平分, 平行四边形性质]
    definition: 两组对边分别平行的四边形叫作平行四边形，平行四边形 $ABCD$ 记作 $\parallelogram ABCD$。平行四边形的对边相等，对角相等，对角线互相平分。
    figure: &parallelogram-diagonals
      about: 平行四边形 ABCD 的对角线交于点 O
      points: { B: [0, 0], C: [7, 0], O: 'apex(B, C, 5, 3)', A: 'rotate(C, O, 180)', D: 'rotate(B, O, 180)' }
      draw: [polygon A B C D, segment A C accent, segment B D accent, ticks A O 1, ticks O C 1, ticks B O 2, ticks O D 2]
    keyPoints:
      - |-
        对边、对角相等的证明：$\because AD\parallel BC$，$AB\parallel CD$，$\therefore$ 在 $\triangle ABC$ 和 $\triangle CDA$ 中，
        $\begin{cases}\angle BAC=\angle DCA\\AC=CA\\\angle BCA=\angle DAC\end{cases}$
        $\therefore\triangle ABC\cong\triangle CDA$（ASA）。
        $\therefore AB=CD$，$BC=DA$，$\angle ABC=\angle CDA$。同理 $\angle BAD=\angle DCB$。
      - 邻角互补，所以知道一个角就能求出其余三个角；周长是两邻边之和的 $2$ 倍。
      - 两条对角线把它分成四个面积相等的三角形，过对角线交点的直线平分它的面积。
      - 对角线只是互相平分，不一定相等，不一定垂直，也不一定平分内角。
      - |-
        对角线互相平分的证明：在 $\triangle AOB$ 和 $\triangle COD$ 中，
        $\begin{cases}\angle OAB=\angle OCD\\AB=CD\\\angle OBA=\angle ODC\end{cases}$
        $\therefore\triangle AOB\cong\triangle COD$（ASA），$\therefore OA=OC$，$OB=OD$。
    example: |-
      如图，在 $\parallelogram ABCD$ 中，$AC=6$，$BD=10$，$AD=7$，求 $\triangle BOC$ 的周长。
      对角线互相平分，所以 $OC=3$，$OB=5$。
      对边相等，所以 $BC=7$，周长为 $3+5+7=15$。
    exampleFigure: *parallelogram-diagonals
    examExample: |-
      如图，$\parallelogram ABCD$ 的对角线相交于点 $O$，过点 $O$ 的直线分别交边 $AD$，$BC$ 于点 $E$，$F$。
      （1）求证：$OE=OF$；
      （2）若 $AB=4$，$BC=7$，$OE=2$，求四边形 $ABFE$ 的周长。
      解：（1）$\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore OA=OC$，$AD\parallel BC$。
      $\therefore\angle OAE=\angle OCF$。
      在 $\triangle AOE$ 和 $\triangle COF$ 中，
      $\begin{cases}\angle OAE=\angle OCF\\OA=OC\\\angle AOE=\angle COF\end{cases}$
      $\therefore\triangle AOE\cong\triangle COF$（ASA）。
      $\therefore OE=OF$。
      （2）由（1），$AE=CF$，$EF=2OE=4$。
      $\therefore AE+BF=CF+BF=BC=7$。
      $\therefore$ 四边形 $ABFE$ 的周长为 $4+7+4=15$。
    examFigure:
      about: 平行四边形 ABCD 的对角线交于 O，过 O 的直线交 AD 于 E，交 BC 于 F
      points: { B: [0, 0], C: [7, 0], A: 'polar(B, 4, 60)', D: 'shift(A, B, C)', O: 'mid(A, C)', E: 'cut(A, D, O, 2)[0]', F: 'rotate(E, O, 180)' }
      draw: [polygon A B C D, segment A C, segment B D, segment E F accent]
    formulas: [parallelogram-sides-and-angles, parallelogram-diagonals-bisect]
  - id: distance-between-parallels
    section: '21.2'
    title: 平行线之间的距离
    english: Distance between parallel lines
    aliases: [两条平行线间的距离, 同底等高, 等积变形, 平行四边形的面积]
    definition: 两条平行线中，一条直线上任意一点到另一条直线的距离，叫作这两条平行线之间的距离。
    figure: &distance-between-parallels-figure
      about: 直线 AD 平行于 BC，三角形 ABC 和 DBC 同底等高
      points: { B: [0, 0], C: [5, 0], A: [1.2, 3], D: [6.6, 3], _H: [1.2, 0], _K: [6.6, 0] }
      draw: ['segment (-1,0) (7.8,0)', 'segment (-1,3) (7.8,3)', segment B A C, segment B D C accent, segment A _H dashed, segment D _K dashed, right A _H C, right D _K C]
    keyPoints:
      - 夹在两条平行线之间的平行线段相等，所以平行线之间的距离处处相等。
      - 底边在一条平行线上，顶点沿另一条平行线移动，三角形的面积不变。
      - 平行四边形的高就是一组对边所在直线之间的距离，面积等于底乘这条底上的高。
      - 距离是垂线段的长度，不是斜着连接的线段的长度。
    example: |-
      如图，$AD\parallel BC$，$BC=5$，$\triangle ABC$ 的面积是 $7.5$，求点 $D$ 到 $BC$ 的距离。
      点 $A$ 到 $BC$ 的距离是 $2\times7.5\div5=3$。
      平行线之间的距离处处相等，所以点 $D$ 到 $BC$ 的距离也是 $3$。
    exampleFigure: *distance-between-parallels-figure
    formulas: [parallelogram-area]
  - id: parallelogram-tests
    section: '21.2'
    title: 平行四边形的判定
    english: Recognising a parallelogram
    aliases: [证明平行四边形, 一组对边平行且相等, 平行四边形判定]
    definition: 除了用定义，还可以这样判定平行四边形：两组对边分别相等；一组对边平行且相等；两组对角分别相等；对角线互相平分。四边形满足其中一条即可。
    figure: &parallelogram-tests-figure
      about: 平行四边形 ABCD 中，E、F 分别是 AD、BC 的中点
      points: { B: [0, 0], C: [6, 0], A: [1.4, 3.2], D: [7.4, 3.2], E: 'mid(A, D)', F: 'mid(B, C)' }
      draw: [polygon A B C D, polygon E B F D shaded, ticks A E 1, ticks E D 1, ticks B F 1, ticks F C 1]
    keyPoints:
      - 已知一组对边平行，就再证这组对边相等，或另一组对边平行。
      - 条件集中在对角线上时，优先证对角线互相平分。
      - 判定出平行四边形后，又可以用它的性质证线段平行或相等。
      - “平行且相等”必须是同一组对边。一组对边平行、另一组对边相等的四边形可能是等腰梯形。
      - |-
        “一组对边平行且相等”的证明：设 $AD\parallel BC$，$AD=BC$，连接 $AC$，则 $\angle DAC=\angle BCA$。
        又 $AC=CA$，$\therefore\triangle DAC\cong\triangle BCA$（SAS）。
        $\therefore\angle DCA=\angle BAC$，$\therefore AB\parallel DC$，符合定义。
      - |-
        其余三条也都化为定义来证明。
        两组对边分别相等：连一条对角线，由 SSS 得全等，再由内错角相等得平行。
        两组对角分别相等：内角和是 $360^\circ$，所以邻角互补，对边平行。
        对角线互相平分：相对的两个小三角形全等（SAS），再由内错角相等得平行。
    example: |-
      如图，$E$，$F$ 是 $\parallelogram ABCD$ 的边 $AD$，$BC$ 的中点。求证：四边形 $EBFD$ 是平行四边形。
      证明：$\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore AD\parallel BC$，$AD=BC$。
      $\because E$，$F$ 分别是 $AD$，$BC$ 的中点，
      $\therefore ED=\frac{1}{2}AD$，$BF=\frac{1}{2}BC$。
      $\therefore ED=BF$。又 $ED\parallel BF$，
      $\therefore$ 四边形 $EBFD$ 是平行四边形（一组对边平行且相等）。
    exampleFigure: *parallelogram-tests-figure
    examExample: |-
      如图，在 $\parallelogram ABCD$ 中，$AE\perp BD$ 于点 $E$，$CF\perp BD$ 于点 $F$，点 $E$ 在 $B$，$F$ 之间。
      （1）求证：四边形 $AECF$ 是平行四边形；
      （2）若 $AB=13$，$AD=20$，$AE=12$，求四边形 $AECF$ 的面积。
      解：（1）$\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore AB=CD$，$AB\parallel CD$，$\therefore\angle ABE=\angle CDF$。
      $\because AE\perp BD$，$CF\perp BD$，
      $\therefore\angle AEB=\angle CFD=90^\circ$，$AE\parallel CF$。
      在 $\triangle ABE$ 和 $\triangle CDF$ 中，
      $\begin{cases}\angle AEB=\angle CFD\\\angle ABE=\angle CDF\\AB=CD\end{cases}$
      $\therefore\triangle ABE\cong\triangle CDF$（AAS），$\therefore AE=CF$。
      $\therefore$ 四边形 $AECF$ 是平行四边形（一组对边平行且相等）。
      （2）由勾股定理，$BE=\sqrt{13^2-12^2}=5$，
      $DE=\sqrt{20^2-12^2}=16$。
      由（1），$DF=BE=5$。
      $\therefore EF=DE-DF=11$。
      $\therefore$ 四边形 $AECF$ 的面积为 $AE\cdot EF=12\times11=132$。
    examFigure:
      about: 平行四边形 ABCD 中，AE、CF 都垂直于对角线 BD
      points: { B: [0, 0], C: [20, 0], D: 'apex(B, C, 21, 13)', A: 'shift(D, C, B)', E: 'foot(A, B, D)', F: 'foot(C, B, D)' }
      draw: [polygon A B C D, segment B D, polygon A E C F accent, right A E B, right C F D]
    formulas: [parallelogram-test-one-pair, parallelogram-test-two-pairs, parallelogram-test-diagonals]
  - id: triangle-midsegment
    section: '21.2'
    title: 三角形的中位线
    english: Midsegment of a triangle
    aliases: [中位线定理, 两边中点的连线, 中线和中位线的区别, 三角形中位线]
    definition: 连接三角形两边中点的线段叫作三角形的中位线。中位线平行于第三边，并且等于第三边的一半。
    figure: &midsegment
      about: D、E 分别是 AB、AC 的中点，DE 是三角形 ABC 的中位线
      points: { B: [0, 0], C: [8, 0], A: 'apex(B, C, 6, 7)', D: 'mid(A, B)', E: 'mid(A, C)' }
      draw: [polygon A B C, segment D E accent, ticks A D 1, ticks D B 1, ticks A E 2, ticks E C 2]
    keyPoints:
      - 中位线定理的证明要把中位线延长一倍，构造平行四边形，见例题。
      - 定理同时给出位置关系和数量关系；图中有两个中点时，就考虑中位线。
      - 三条中位线围成的三角形，周长是原来的 $\frac12$，面积是原来的 $\frac14$。
      - 中位线连接两个中点，中线连接顶点和对边中点，两者不同。
    example: |-
      在 $\triangle ABC$ 中，$D$，$E$ 分别是 $AB$，$AC$ 的中点。求证：$DE\parallel BC$，$DE=\frac{1}{2}BC$。
      证明：如图，延长 $DE$ 到点 $F$，使 $EF=DE$，连接 $CF$。
      在 $\triangle ADE$ 和 $\triangle CFE$ 中，
      $\begin{cases}AE=CE\\\angle AED=\angle CEF\\DE=FE\end{cases}$
      $\therefore\triangle ADE\cong\triangle CFE$（SAS）。
      $\therefore AD=CF$，$\angle A=\angle ECF$。
      $\therefore CF\parallel AB$（内错角相等，两直线平行）。
      $\because DB=AD$，$\therefore DB=CF$。
      $\therefore$ 四边形 $DBCF$ 是平行四边形（一组对边平行且相等）。
      $\therefore DF\parallel BC$，$DF=BC$。
      $\therefore DE\parallel BC$，$DE=\frac{1}{2}DF=\frac{1}{2}BC$。
    exampleFigure:
      about: 三角形 ABC 的中位线 DE 延长到 F，使 EF 等于 DE，连接 CF
      points: { B: [0, 0], C: [8, 0], A: 'apex(B, C, 6, 7)', D: 'mid(A, B)', E: 'mid(A, C)', F: 'along(D, E, 2)' }
      draw: [polygon A B C, segment D E accent, segment E F C dashed, ticks A D 1, ticks D B 1, ticks A E 2, ticks E C 2]
    examExample: |-
      在 $\triangle ABC$ 中，$AB=6$，$AC=10$，$AD$ 平分 $\angle BAC$，$BD\perp AD$ 于点 $D$，$E$ 是 $BC$ 的中点。
      （1）求证：$DE\parallel AC$；
      （2）求 $DE$ 的长。
      解：（1）如图，延长 $BD$ 交 $AC$ 于点 $F$。
      $\because AD$ 平分 $\angle BAC$，$BD\perp AD$，
      $\therefore$ 在 $\triangle ABD$ 和 $\triangle AFD$ 中，
      $\begin{cases}\angle BAD=\angle FAD\\AD=AD\\\angle ADB=\angle ADF\end{cases}$
      $\therefore\triangle ABD\cong\triangle AFD$（ASA）。
      $\therefore BD=FD$，$AF=AB=6$。
      又 $BE=EC$，
      $\therefore DE$ 是 $\triangle BCF$ 的中位线。
      $\therefore DE\parallel AC$（三角形中位线定理）。
      （2）$FC=AC-AF=4$。
      $\therefore DE=\frac{1}{2}FC=2$。
    examFigure:
      about: 三角形 ABC 中，BD 垂直于角平分线 AD，E 是 BC 的中点，辅助线把 BD 延长到 AC 上的 F
      points: { B: [0, 0], C: [10, 0], A: 'apex(B, C, 6, 10)', F: 'along(A, C, 0.6)', D: 'mid(B, F)', E: 'mid(B, C)' }
      draw: [polygon A B C, segment A D B, segment D E accent, segment D F dashed, right A D B]
    formulas: [triangle-midsegment-theorem]
  - id: trapezoid
    section: '21.2'
    title: 梯形
    english: Trapezoids
    aliases: [等腰梯形, 直角梯形, 梯形的面积, 上底, 下底, 梯形的中位线, trapezium]
    definition: 一组对边平行而另一组对边不平行的四边形叫作梯形。平行的两边叫作底（较短的是上底，较长的是下底），不平行的两边叫作腰，两底之间的距离叫作高。
    figure: &trapezoid-figure
      about: 等腰梯形 ABCD，AE 和 DF 是两条高
      points: { B: [0, 0], C: [10, 0], A: [3, 4], D: [7, 4], E: [3, 0], F: [7, 0] }
      draw: [polygon A B C D, segment A E dashed, segment D F dashed, right A E B, right D F C, ticks A B 1, ticks D C 1]
    keyPoints:
      - 两腰相等的梯形叫作等腰梯形，有一个角是直角的梯形叫作直角梯形。
      - 等腰梯形是轴对称图形，同一底上的两个角相等，两条对角线相等。
      - 常用的辅助线是作两条高或平移一腰，把梯形化为三角形和平行四边形。
      - 连接两腰中点的线段叫作梯形的中位线，它平行于两底，并且等于两底和的一半（拓展）。
      - 梯形只有一组对边平行，平行四边形不是梯形；腰一般不是高。
    example: |-
      如图，$AD\parallel BC$，$AD=4$，$BC=10$，$AB=DC=5$，求梯形的面积。
      作高 $AE$，$DF$，则 $BE=\frac{10-4}{2}=3$。
      $AE=\sqrt{5^2-3^2}=4$。
      面积为 $\frac12\times(4+10)\times4=28$。
    exampleFigure: *trapezoid-figure
    formulas: [trapezoid-area]
  - id: rectangle-properties
    section: '21.3'
    title: 矩形的性质
    english: Properties of a rectangle
    aliases: [长方形, 矩形的定义, 矩形的对角线, 矩形性质]
    definition: 有一个角是直角的平行四边形叫作矩形，也就是长方形。矩形的四个角都是直角，对角线相等。
    figure: &rectangle
      about: 矩形 ABCD 的对角线交于点 O
      points: { B: [0, 0], C: [3 * sqrt(3), 0], A: [0, 3], D: [3 * sqrt(3), 3], O: 'mid(A, C)' }
      draw: [polygon A B C D, segment A C accent, segment B D accent, right A B C]
    keyPoints:
      - 矩形具有平行四边形的所有性质，两条对角线把它分成四个等腰三角形。
      - 矩形是轴对称图形，过每组对边中点的直线都是对称轴。
      - 对角线的夹角是 $60^\circ$ 时，图中有等边三角形；矩形的折叠问题常用勾股定理列方程。
      - 矩形的对角线不一定垂直，也不一定平分内角。
      - |-
        性质的证明：平行四边形的对角相等、邻角互补，所以一个角是直角，四个角就都是直角。在 $\triangle ABC$ 和 $\triangle DCB$ 中，
        $\begin{cases}AB=DC\\\angle ABC=\angle DCB\\BC=CB\end{cases}$
        $\therefore\triangle ABC\cong\triangle DCB$（SAS），$\therefore AC=DB$。
    example: |-
      如图，在矩形 $ABCD$ 中，$\angle AOB=60^\circ$，$AB=3$，求 $BC$。
      因为 $OA=OB$，所以 $\triangle AOB$ 是等边三角形，$AC=2OA=6$。
      $BC=\sqrt{6^2-3^2}=3\sqrt3$。
    exampleFigure: *rectangle
    examExample: |-
      如图，矩形 $ABCD$ 的对角线相交于点 $O$，$AE\perp BD$ 于点 $E$，$BE:ED=1:3$。
      （1）求证：$\triangle AOB$ 是等边三角形；
      （2）若 $AE=3$，求矩形 $ABCD$ 的面积。
      解：（1）$\because$ 四边形 $ABCD$ 是矩形，
      $\therefore OA=OB=OD$（对角线相等且互相平分）。
      $\because BE:ED=1:3$，
      $\therefore BE=\frac{1}{4}BD=\frac{1}{2}OB$。
      又 $AE\perp BD$，$\therefore AE$ 垂直平分 $OB$。
      $\therefore AB=OA=OB$，$\triangle AOB$ 是等边三角形。
      （2）由（1），$\angle ABD=60^\circ$，
      $\therefore\angle ADB=30^\circ$，$\therefore AD=2AE=6$。
      设 $AB=x$，则 $BD=2x$。
      由勾股定理，$x^2+6^2=(2x)^2$。
      取正值，得 $x=2\sqrt{3}$。
      $\therefore$ 矩形的面积为 $6\times2\sqrt{3}=12\sqrt{3}$。
    examFigure:
      about: 矩形 ABCD 的对角线交于 O，AE 垂直于 BD
      points: { B: [0, 0], C: [6, 0], A: '[0, 2*sqrt(3)]', D: 'shift(A, B, C)', O: 'mid(A, C)', E: 'foot(A, B, D)' }
      draw: [polygon A B C D, segment A C, segment B D, segment A E accent, right A E D]
    formulas: [rectangle-diagonals-equal]
  - id: hypotenuse-median
    section: '21.3'
    title: 直角三角形斜边上的中线
    english: Median to the hypotenuse
    aliases: [斜边中线定理, 斜中半, 斜边中线]
    definition: 直角三角形斜边上的中线等于斜边的一半。
    figure: &hypotenuse-median
      about: 直角三角形 ABC 中，CD 是斜边 AB 上的中线
      points: { C: [0, 0], A: [0, 6], B: [8, 0], D: 'mid(A, B)' }
      draw: [polygon A B C, segment C D accent, right A C B, ticks A D 1, ticks D B 1, ticks C D 1]
    keyPoints:
      - |-
        定理的证明：把中线 $CD$ 延长一倍，所得四边形的对角线互相平分，又有 $\angle ACB=90^\circ$，所以是矩形。
        $\because$ 矩形的对角线相等，$\therefore2CD=AB$。
      - 这条中线把直角三角形分成两个等腰三角形，可以用来转换角。
      - |-
        逆命题也成立，但它不是课本上的定理，用之前要先证明：
        $\because DA=DC=DB$，$\therefore\angle A=\angle ACD$，$\angle B=\angle BCD$。
        $\because$ 这四个角的和是 $180^\circ$，$\therefore\angle ACB=\angle ACD+\angle BCD=90^\circ$。
      - 只有斜边上的中线有这个性质，直角边上的中线和斜边上的高一般都不是斜边的一半。
    example: |-
      如图，$\angle ACB=90^\circ$，$D$ 是 $AB$ 的中点，$CD=5$，$AC=6$，求 $BC$。
      $AB=2CD=10$。
      $BC=\sqrt{10^2-6^2}=8$。
    exampleFigure: *hypotenuse-median
    examExample: |-
      $BD$，$CE$ 是锐角 $\triangle ABC$ 的高，$M$，$N$ 分别是 $BC$，$DE$ 的中点。
      （1）求证：$MN\perp DE$；
      （2）若 $BC=10$，$DE=6$，求 $MN$ 的长。
      解：（1）如图，连接 $MD$，$ME$。
      $\because\angle BDC=\angle BEC=90^\circ$，$M$ 是 $BC$ 的中点，
      $\therefore MD=\frac{1}{2}BC$，$ME=\frac{1}{2}BC$（直角三角形斜边上的中线等于斜边的一半）。
      $\therefore MD=ME$。
      又 $N$ 是 $DE$ 的中点，
      $\therefore MN\perp DE$（三线合一）。
      （2）$MD=\frac{1}{2}BC=5$，$DN=\frac{1}{2}DE=3$。
      在 $\text{Rt}\triangle MND$ 中，$MN=\sqrt{5^2-3^2}=4$。
    examFigure:
      about: 三角形 ABC 的两条高 BD、CE，M 是 BC 的中点，N 是 DE 的中点，辅助线是 MD、ME
      points: { B: [-5, 0], C: [5, 0], M: [0, 0], E: 'polar(M, 5, 135)', D: 'polar(M, 5, 135-2*asin(0.6))', A: 'meet(B, E, C, D)', N: 'mid(D, E)' }
      draw: [polygon A B C, segment B D E C, segment M N accent, segment E M D dashed, right B D C, right B E C]
    formulas: [hypotenuse-median-theorem]
  - id: rectangle-tests
    section: '21.3'
    title: 矩形的判定
    english: Recognising a rectangle
    aliases: [证明矩形, 长方形的判定, 矩形判定]
    definition: 有一个角是直角的平行四边形是矩形；对角线相等的平行四边形是矩形；有三个角是直角的四边形是矩形。
    figure: *rectangle
    keyPoints:
      - 已知是平行四边形，再找一个直角，或证对角线相等。
      - 只知道是四边形，就找三个直角，或证对角线相等且互相平分。
      - 检查门框时，先量两组对边是否分别相等，再量两条对角线是否相等。
      - 对角线相等的四边形不一定是矩形，等腰梯形就是反例。
      - |-
        用对角线判定的证明：在 $\parallelogram ABCD$ 中，$AC=DB$，又 $AB=DC$，$BC=CB$，
        $\therefore\triangle ABC\cong\triangle DCB$（SSS），$\therefore\angle ABC=\angle DCB$。
        $\because$ 这两个角互补，$\therefore\angle ABC=90^\circ$，$\parallelogram ABCD$ 是矩形。
    example: |-
      如图，$\parallelogram ABCD$ 的对角线相交于点 $O$，$\angle OBC=\angle OCB$。求证：它是矩形。
      证明：$\because\angle OBC=\angle OCB$，
      $\therefore OB=OC$（等角对等边）。
      $\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore BD=2OB$，$AC=2OC$。
      $\therefore AC=BD$。
      $\therefore\parallelogram ABCD$ 是矩形（对角线相等的平行四边形是矩形）。
    exampleFigure:
      about: 平行四边形 ABCD 的对角线交于点 O，角 OBC 等于角 OCB
      points: { B: [0, 0], C: [6, 0], A: [0, 3.6], D: [6, 3.6], O: 'mid(A, C)' }
      draw: [polygon A B C D, segment A C, segment B D, angle O B C accent, angle O C B accent]
    examExample: |-
      如图，在 $\parallelogram ABCD$ 中，$AE\perp BC$，垂足 $E$ 在边 $BC$ 上。延长 $BC$ 到点 $F$，使 $CF=BE$，连接 $DF$，$AF$。
      （1）求证：四边形 $AEFD$ 是矩形；
      （2）若 $AB=15$，$AF=20$，$BF=25$，求 $DF$ 的长。
      解：（1）$\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore AD\parallel BC$，$AD=BC$。
      $\because CF=BE$，$\therefore EF=BC=AD$。
      $\therefore$ 四边形 $AEFD$ 是平行四边形（一组对边平行且相等）。
      又 $\angle AEF=90^\circ$，
      $\therefore\parallelogram AEFD$ 是矩形（矩形的定义）。
      （2）$\because15^2+20^2=25^2$，
      $\therefore\angle BAF=90^\circ$（勾股定理的逆定理）。
      由 $\triangle ABF$ 的面积，$\frac{1}{2}BF\cdot AE=\frac{1}{2}AB\cdot AF$。
      $\therefore AE=\frac{15\times20}{25}=12$。
      $\therefore DF=AE=12$（矩形的对边相等）。
    examFigure:
      about: 平行四边形 ABCD 中，AE 垂直于 BC，F 在 BC 的延长线上，连接 DF、AF
      points: { B: [0, 0], F: [25, 0], A: 'apex(B, F, 15, 20)', E: 'foot(A, B, F)', C: 'shift(F, E, B)', D: 'shift(A, B, C)' }
      draw: [polygon A B C D, segment A E, segment C F D, segment A F accent, right A E B]
    formulas: [rectangle-test-diagonals]
  - id: rhombus-properties
    section: '21.3'
    title: 菱形的性质
    english: Properties of a rhombus
    aliases: [菱形的定义, 菱形的面积, 菱形的对角线, 菱形性质]
    definition: 有一组邻边相等的平行四边形叫作菱形。菱形的四条边都相等，两条对角线互相垂直，并且每条对角线平分一组对角。
    figure: &rhombus
      about: 菱形 ABCD 的对角线互相垂直，交于点 O
      points: { A: [0, 3], B: [-4, 0], C: [0, -3], D: [4, 0], O: [0, 0] }
      draw: [polygon A B C D, segment A C accent, segment B D accent, right A O D, ticks A B 1, ticks B C 1, ticks C D 1, ticks D A 1]
    keyPoints:
      - 菱形是轴对称图形，两条对角线所在的直线都是对称轴。
      - 对角线把菱形分成四个全等的直角三角形，直角边是对角线的一半。
      - 面积既等于底乘高，又等于两条对角线乘积的一半，两种算法结合可以求高。
      - 有一个内角是 $60^\circ$ 时，较短的对角线等于边长。
      - 菱形的对角线不一定相等。
      - |-
        对角线性质的证明：$\because AB=AD$，$OB=OD$（平行四边形的对角线互相平分），
        $\therefore AC\perp BD$，$AC$ 平分 $\angle BAD$（三线合一）。其余三个角同理。
    example: |-
      如图，菱形 $ABCD$ 中，$AC=6$，$BD=8$，求边长和面积。
      $OA=3$，$OB=4$，所以 $AB=\sqrt{3^2+4^2}=5$。
      面积为 $\frac12\times6\times8=24$。
    exampleFigure: *rhombus
    examExample: |-
      如图，菱形 $ABCD$ 的对角线相交于点 $O$，$DH\perp AB$ 于点 $H$。若 $OH=2$，菱形的面积是 $16$，则它的边长是（　　）
      A．$4$
      B．$2\sqrt{5}$
      C．$2\sqrt{3}$
      D．$4\sqrt{5}$
      解：$\because$ 四边形 $ABCD$ 是菱形，
      $\therefore OB=OD$，$OA=OC$，$AC\perp BD$。
      在 $\text{Rt}\triangle BDH$ 中，$OH$ 是斜边上的中线，
      $\therefore BD=2OH=4$。
      由 $\frac{1}{2}AC\cdot BD=16$，得 $AC=8$。
      $\therefore AB=\sqrt{4^2+2^2}=2\sqrt{5}$，选 B。
    examFigure:
      about: 菱形 ABCD 的对角线交于 O，DH 垂直于 AB，连接 OH
      points: { O: [0, 0], A: [-4, 0], C: [4, 0], B: [0, -2], D: [0, 2], H: 'foot(D, A, B)' }
      draw: [polygon A B C D, segment A C, segment B D, segment D H O accent, right D H A]
    formulas: [rhombus-diagonals-theorem, rhombus-area]
  - id: rhombus-tests
    section: '21.3'
    title: 菱形的判定
    english: Recognising a rhombus
    aliases: [证明菱形, 菱形判定]
    definition: 有一组邻边相等的平行四边形是菱形；对角线互相垂直的平行四边形是菱形；四条边都相等的四边形是菱形。
    figure: *rhombus
    keyPoints:
      - 已知是平行四边形，再证一组邻边相等，或对角线互相垂直。
      - 只知道是四边形，就证四边相等，或对角线互相垂直且平分。
      - 平行四边形的一条对角线平分一个内角时，可以由等角对等边得到邻边相等。
      - 对角线互相垂直的四边形不一定是菱形，还要看是否互相平分。
      - |-
        用对角线判定的证明：在 $\parallelogram ABCD$ 中，$OB=OD$，又 $AC\perp BD$，
        $\therefore AC$ 垂直平分 $BD$，$\therefore AB=AD$，$\parallelogram ABCD$ 是菱形。
    example: |-
      如图，在 $\parallelogram ABCD$ 中，$BD$ 平分 $\angle ABC$。求证：它是菱形。
      证明：$\because$ 四边形 $ABCD$ 是平行四边形，
      $\therefore AD\parallel BC$，$\therefore\angle ADB=\angle DBC$。
      $\because BD$ 平分 $\angle ABC$，$\therefore\angle ABD=\angle DBC$。
      $\therefore\angle ABD=\angle ADB$。
      $\therefore AB=AD$（等角对等边）。
      $\therefore\parallelogram ABCD$ 是菱形（菱形的定义）。
    exampleFigure:
      about: 平行四边形 ABCD 中，BD 平分角 ABC
      points: { B: [0, 0], C: [5, 0], A: 'polar(B, 5, 64)', D: 'shift(A, B, C)' }
      draw: [polygon A B C D, segment B D accent, angle A B D, angle D B C]
    examExample: |-
      如图，在 $\triangle ABC$ 中，$\angle BAC=90^\circ$，$D$ 是 $BC$ 的中点，$AE\parallel BC$，$CE\parallel AD$。
      （1）求证：四边形 $ADCE$ 是菱形；
      （2）若 $AB=6$，菱形的周长是 $20$，求菱形的面积。
      解：（1）$\because AE\parallel DC$，$CE\parallel AD$，
      $\therefore$ 四边形 $ADCE$ 是平行四边形。
      $\because\angle BAC=90^\circ$，$D$ 是 $BC$ 的中点，
      $\therefore AD=\frac{1}{2}BC=DC$（直角三角形斜边上的中线等于斜边的一半）。
      $\therefore\parallelogram ADCE$ 是菱形（菱形的定义）。
      （2）$DC=20\div4=5$，$\therefore BC=10$。
      $\therefore AC=\sqrt{10^2-6^2}=8$。
      $\because D$ 是 $BC$ 的中点，
      $\therefore S_{\triangle ADC}=\frac{1}{2}S_{\triangle ABC}=\frac{1}{2}\times\frac{1}{2}\times6\times8=12$。
      $\therefore$ 菱形的面积为 $2S_{\triangle ADC}=24$。
    examFigure:
      about: 直角三角形 ABC 中，D 是斜边 BC 的中点，AE 平行于 BC，CE 平行于 AD
      points: { B: [0, 0], C: [10, 0], A: 'apex(B, C, 6, 8)', D: 'mid(B, C)', E: 'shift(A, D, C)' }
      draw: [polygon A B C, segment D A E C accent, right B A C]
    formulas: [rhombus-test-diagonals]
  - id: square-properties-and-tests
    section: '21.3'
    title: 正方形的性质与判定
    english: Squares
    aliases: [正方形的对角线, 证明正方形, 特殊平行四边形的关系, 正方形的判定, 正方形判定, 正方形性质]
    definition: 有一组邻边相等并且有一个角是直角的平行四边形叫作正方形。正方形既是矩形，又是菱形。
    figure: &square
      about: 边长为 a 的正方形 ABCD，对角线交于点 O
      points: { A: [0, 4], B: [0, 0], C: [4, 0], D: [4, 4], O: [2, 2] }
      draw: [polygon A B C D, segment A C accent, segment B D accent, right A O D, length B C "a"]
    keyPoints:
      - 四条边相等，四个角都是直角；对角线相等且互相垂直平分，与边的夹角是 $45^\circ$。
      - 正方形有 $4$ 条对称轴，两条对角线把它分成四个全等的等腰直角三角形。
      - 从矩形出发，再证一组邻边相等或对角线垂直，就是正方形。
      - 从菱形出发，再证一个角是直角或对角线相等，就是正方形。
      - 对角线垂直且相等的四边形不一定是正方形，“互相平分”不能少。
    example: |-
      如图，正方形 $ABCD$ 的对角线 $AC=6$，求面积和边长。
      正方形也是菱形，面积为 $\frac12\times6\times6=18$。
      边长为 $\sqrt{18}=3\sqrt2$。
    exampleFigure: *square
    examExample: |-
      点 $E$ 在正方形 $ABCD$ 的对角线 $BD$ 上，$EF\perp BC$ 于点 $F$，$EG\perp CD$ 于点 $G$。
      （1）求证：$AE=FG$；
      （2）若 $AB=7$，$BF=3$，求 $AE$ 的长。
      解：（1）如图，连接 $CE$。
      $\because$ 四边形 $ABCD$ 是正方形，
      $\therefore AB=CB$，$\angle ABE=\angle CBE=45^\circ$，$\angle BCD=90^\circ$。
      在 $\triangle ABE$ 和 $\triangle CBE$ 中，
      $\begin{cases}AB=CB\\\angle ABE=\angle CBE\\BE=BE\end{cases}$
      $\therefore\triangle ABE\cong\triangle CBE$（SAS），$\therefore AE=CE$。
      $\because\angle EFC=\angle FCG=\angle EGC=90^\circ$，
      $\therefore$ 四边形 $EFCG$ 是矩形，$\therefore CE=FG$。
      $\therefore AE=FG$。
      （2）$\because\angle EBF=45^\circ$，$EF\perp BC$，
      $\therefore EF=BF=3$。
      又 $FC=7-3=4$，
      $\therefore AE=CE=\sqrt{3^2+4^2}=5$。
    examFigure:
      about: 正方形 ABCD 中，E 在对角线 BD 上，EF 垂直于 BC，EG 垂直于 CD，辅助线是 CE
      points: { B: [0, 0], C: [7, 0], A: [0, 7], D: [7, 7], E: [3, 3], F: [3, 0], G: [7, 3] }
      draw: [polygon A B C D, segment B D, segment F E G, segment A E accent, segment F G accent, segment C E dashed, right E F B, right E G D]
    formulas: [square-diagonal-and-area]
  - id: midpoint-quadrilateral
    section: '21.3'
    title: 中点四边形
    english: The midpoint quadrilateral
    aliases: [顺次连接各边中点, 瓦里尼翁平行四边形]
    tag: extension
    definition: 顺次连接一个四边形各边的中点，所得的四边形叫作它的中点四边形。中点四边形一定是平行四边形。
    figure: &midpoint-quadrilateral-figure
      about: E、F、G、H 是四边形 ABCD 各边的中点，它们围成平行四边形
      points: { B: [0, 0], C: [7.2, 0], A: 'polar(C, 8, 143)', D: 'polar(B, 10, 38)', E: 'mid(A, B)', F: 'mid(B, C)', G: 'mid(C, D)', H: 'mid(D, A)' }
      draw: [polygon A B C D, polygon E F G H shaded, segment A C dashed, segment B D dashed]
    keyPoints:
      - 它的每条边都是一个三角形的中位线，平行于原四边形的一条对角线，并且等于它的一半。
      - 原四边形的对角线相等，中点四边形是菱形；对角线垂直，它是矩形；既相等又垂直，它是正方形。
      - 它的形状只由原四边形的对角线决定。中点四边形是菱形，原四边形不一定是矩形。
    example: |-
      如图，$E$，$F$，$G$，$H$ 是各边中点，$AC=8$，$BD=10$，求四边形 $EFGH$ 的周长。
      $EF=HG=\frac12AC=4$。
      $EH=FG=\frac12BD=5$。
      周长为 $2\times(4+5)=18$。
    exampleFigure: *midpoint-quadrilateral-figure
    formulas: [triangle-midsegment-theorem]
  - id: method-folding
    section: 专题
    title: 专题：折叠问题
    english: Folding problems
    aliases: [折叠, 翻折, 矩形的折叠, 折痕, 翻折问题]
    definition: 折叠就是轴对称。先把重合的边和角标成相等，再设一条线段为未知数，在一个直角三角形中用勾股定理列方程。
    figure:
      about: 矩形 ABCD 沿 AE 折叠，点 D 落在 BC 上的 F 处，直角三角形 ECF 涂有阴影
      points: { B: [0, 0], C: [10, 0], A: [0, 6], D: [10, 6], F: [8, 0], E: '[10, 8/3]' }
      draw: [polygon E C F shaded, polygon A B C D, segment A F E accent, segment A E dashed, right A F E, ticks D E 1, ticks E F 1, ticks A D 2, ticks A F 2]
    keyPoints:
      - 怎样识别：题目中有“沿某条直线折叠”“翻折后落在……处”。
      - 为什么可行：折叠前后的图形全等。图中把矩形沿 $AE$ 折叠，点 $D$ 落在 $F$ 处，则 $AF=AD$，$EF=ED$，$\angle AFE=\angle D$；折痕还垂直平分对应点的连线。
      - 选哪个三角形：找一个没有被折叠、三条边都能用未知数表示的直角三角形。图中 $EF+EC=DC$，所以选 $\text{Rt}\triangle ECF$。
      - 折痕是角平分线，遇到矩形的一组平行边，常会出现等腰三角形。
      - 易错：没有画出落点时，它可能在边上、对角线上或延长线上，要分情况；方程中的斜边不要认错。
    example: |-
      如图，在矩形 $ABCD$ 中，$AB=9$，$BC=12$，$E$ 是 $BC$ 的中点。把 $\triangle ABE$ 沿 $AE$ 折叠，点 $B$ 落在矩形内的点 $F$ 处，延长 $AF$ 交 $CD$ 于点 $G$。
      （1）求证：$GF=GC$；
      （2）求 $CG$ 的长。
      解：（1）连接 $EG$。
      由折叠，$EF=EB$，$\angle AFE=\angle B=90^\circ$。
      $\because E$ 是 $BC$ 的中点，$\therefore EF=EC$。
      又 $\angle EFG=\angle C=90^\circ$，
      在 $\text{Rt}\triangle EFG$ 和 $\text{Rt}\triangle ECG$ 中，
      $\begin{cases}EG=EG\\EF=EC\end{cases}$
      $\therefore\text{Rt}\triangle EFG\cong\text{Rt}\triangle ECG$（HL）。
      $\therefore GF=GC$。
      （2）设 $CG=x$。
      $\because AF=AB=9$，
      $\therefore AG=9+x$，$DG=9-x$。
      在 $\text{Rt}\triangle ADG$ 中，由勾股定理，
      $12^2+(9-x)^2=(9+x)^2$。
      整理得 $36x=144$，解得 $x=4$。
      $\therefore CG=4$。
    exampleFigure:
      about: 矩形 ABCD 沿 AE 折叠，B 落在 F 处，AF 的延长线交 CD 于 G，辅助线是 EG
      points: { B: [0, 0], C: [12, 0], A: [0, 9], D: [12, 9], E: 'mid(B, C)', F: 'reflect(B, A, E)', G: 'meet(A, F, C, D)' }
      draw: [polygon A E F shaded, polygon A B C D, segment F G, segment E G dashed]
    formulas: [reflection-axis-bisects, pythagorean-formula]
  - id: method-midpoints
    section: 专题
    title: 专题：中点问题
    english: What to draw when given a midpoint
    aliases: [中点模型, 中点辅助线, 构造中位线, 中点四大模型]
    definition: 见到中点，先看它在什么图形的哪条边上，再从三线合一、斜边上的中线、中位线、倍长中线中选一种辅助线。
    figure:
      about: 从左到右：等腰三角形底边上的中线，直角三角形斜边上的中线，三角形的中位线
      points: { _A: [1.3, 3], _B: [0, 0], _C: [2.6, 0], _D: [3.6, 3], _E: [3.6, 0], _F: [6.4, 0], _G: [8.2, 3], _H: [7.2, 0], _K: [10.2, 0], _M: 'mid(_B, _C)', _N: 'mid(_D, _F)', _P: 'mid(_G, _H)', _Q: 'mid(_G, _K)' }
      draw:
        - polygon _A _B _C
        - polygon _D _E _F
        - polygon _G _H _K
        - segment _A _M accent
        - segment _E _N accent
        - segment _P _Q accent
        - right _A _M _C
        - right _D _E _F
        - dot _M _N _P _Q
        - label (1.3,-0.7) "\text{三线合一}"
        - label (5,-0.7) "\text{斜边中线}"
        - label (8.7,-0.7) "\text{中位线}"
    keyPoints:
      - 怎样识别：中点在等腰三角形的底边上，就连顶角的顶点，得到垂直；在直角三角形的斜边上，就连直角顶点，得到三条相等的线段。
      - 有两个中点时想中位线。它们不在同一个三角形的边上，就连一条对角线，再取它的中点作“桥”。
      - 只有一个中点，又没有特殊三角形时，倍长过中点的线段，或再取一个中点。
      - 为什么可行：中位线把一条线段缩短一半，并且保持方向，所以能把相隔很远的两条线段连同夹角搬到一个三角形中。
      - 易错：四边形一组对边中点的连线不是三角形的中位线，一般也不等于另两边和的一半。
    example: |-
      如图，在四边形 $ABCD$ 中，$AB=6$，$CD=8$，$\angle ABC+\angle C=90^\circ$，$E$，$F$ 分别是 $AD$，$BC$ 的中点，$G$ 是对角线 $BD$ 的中点。
      （1）求证：$GE\perp GF$；
      （2）求 $EF$ 的长。
      解：（1）$\because E$，$G$ 分别是 $AD$，$BD$ 的中点，
      $\therefore GE\parallel AB$，$GE=\frac{1}{2}AB$（三角形中位线定理）。
      同理，$GF\parallel CD$，$GF=\frac{1}{2}CD$。
      $\therefore\angle EGD=\angle ABD$，$\angle GFB=\angle C$。
      $\because\angle DGF$ 是 $\triangle BGF$ 的外角，
      $\therefore\angle DGF=\angle DBC+\angle GFB=\angle DBC+\angle C$。
      $\therefore\angle EGF=\angle EGD+\angle DGF=\angle ABC+\angle C=90^\circ$。
      $\therefore GE\perp GF$。
      （2）由（1），$GE=3$，$GF=4$。
      在 $\text{Rt}\triangle EGF$ 中，$EF=\sqrt{3^2+4^2}=5$。
    exampleFigure:
      about: 四边形 ABCD 中，E、F、G 分别是 AD、BC、BD 的中点
      points: { B: [0, 0], C: [16, 0], A: 'polar(B, 6, 58)', D: 'polar(C, 8, 148)', E: 'mid(A, D)', F: 'mid(B, C)', G: 'mid(B, D)' }
      draw: [polygon A B C D, segment B D, polygon E G F accent]
    formulas: [triangle-midsegment-theorem, hypotenuse-median-theorem, isosceles-three-lines]
  - id: method-cross-in-a-square
    section: 专题
    title: 专题：正方形中的十字架
    english: Perpendicular segments in a square
    aliases: [十字架模型, 十字模型, 正方形内垂直线段]
    definition: 两条线段分别连接正方形的两组对边，如果它们互相垂直，那么它们相等。这个图形叫作“十字架模型”。
    figure:
      about: 正方形 ABCD 中，E 在 BC 上，F 在 CD 上，AE 垂直于 BF
      points: { B: [0, 0], C: [5, 0], A: [0, 5], D: [5, 5], E: [2.6, 0], F: [5, 2.6], _P: 'meet(A, E, B, F)' }
      draw: [polygon A B C D, segment A E accent, segment B F accent, right A _P F]
      facts: [AE=BF]
    keyPoints:
      - 怎样识别：正方形内有两条互相垂直的线段；或者把正方形折叠，折痕垂直于对应点的连线。
      - 为什么可行：图中 $AE\perp BF$，$\angle BAE$ 和 $\angle CBF$ 都与 $\angle AEB$ 互余，所以相等；又 $AB=BC$，$\angle ABE=\angle C$，得 $\triangle ABE\cong\triangle BCF$（ASA），$AE=BF$。
      - 线段不经过顶点时，从它的端点向对边作垂线，补出同样的一对全等三角形。
      - 易错：垂直能推出相等，相等却不一定垂直；换成邻边不相等的矩形，两条线段就不再相等。
    example: |-
      正方形 $ABCD$ 的边长为 $8$，$E$ 是 $BC$ 的中点，$AE$ 的垂直平分线分别交 $AB$，$CD$ 于点 $M$，$N$。
      （1）求证：$MN=AE$；
      （2）求 $DN$ 的长。
      解：（1）如图，作 $NH\perp AB$ 于点 $H$，则四边形 $AHND$ 是矩形。
      $\therefore NH=AD=AB$，$AH=DN$。
      $\because MN\perp AE$，
      $\therefore\angle HNM$ 和 $\angle BAE$ 都与 $\angle AMN$ 互余，它们相等。
      在 $\triangle NHM$ 和 $\triangle ABE$ 中，
      $\begin{cases}\angle HNM=\angle BAE\\NH=AB\\\angle NHM=\angle B\end{cases}$
      $\therefore\triangle NHM\cong\triangle ABE$（ASA）。
      $\therefore MN=AE$。
      （2）连接 $ME$。$\because MN$ 垂直平分 $AE$，$\therefore ME=MA$。
      设 $MA=x$，则 $BM=8-x$。
      在 $\text{Rt}\triangle MBE$ 中，$(8-x)^2+4^2=x^2$。
      解得 $x=5$。
      由（1），$HM=BE=4$。
      $\therefore DN=AH=5-4=1$。
    exampleFigure:
      about: 正方形 ABCD 中，MN 垂直平分 AE，辅助线 NH 垂直于 AB，并连接 ME
      points: { B: [0, 0], C: [8, 0], A: [0, 8], D: [8, 8], E: 'mid(B, C)', _P: 'mid(A, E)', M: 'meet(_P, rotate(A, _P, 90), A, B)', N: 'meet(M, _P, C, D)', H: 'foot(N, A, B)' }
      draw: [polygon A B C D, segment A E accent, segment M N accent, segment N H dashed, segment M E dashed, right E _P N]
    formulas: [aas-criterion]
  - id: method-moving-points-in-quadrilaterals
    section: 专题
    title: 专题：四边形中的动点
    english: Points moving on a quadrilateral
    aliases: [动点问题, 几何动点, 双动点, t为何值, 化动为静]
    definition: 点沿图形的边匀速运动时，用时间 $t$ 表示各条线段，再把“成为某种图形”翻译成线段之间的等式，就得到关于 $t$ 的方程。
    figure:
      about: 矩形 ABCD 中，P 从 A 向 D 运动，走过的路程是 t；Q 从 C 向 B 运动，走过的路程是 2t
      points: { B: [0, 0], C: [9, 0], A: [0, 4], D: [9, 4], P: [2, 4], Q: [5, 0] }
      draw: [polygon A B C D, arrow A P accent, arrow C Q accent, segment P Q dashed, length A P "t", length C Q "2t"]
    keyPoints:
      - 怎样识别：题目给出动点的起点、方向和速度，问“$t$ 为何值时”是平行四边形、菱形，或某条线段等于定值。
      - 先写出 $t$ 的范围；走过的线段等于速度乘时间，剩下的线段用边长去减。
      - 为什么可行：已经有一组对边平行，再让它们相等就是平行四边形；再加一个直角是矩形，再加邻边相等是菱形。每个判定都对应一个方程。
      - 斜放的线段，作垂线后用勾股定理表示。
      - 易错：两个动点相互错过、动点拐弯或折返以后，线段的表达式会改变；解出的 $t$ 要检验是否在范围内。
    example: |-
      如图，在矩形 $ABCD$ 中，$AB=4$，$BC=8$。点 $P$ 从 $A$ 向 $D$、点 $Q$ 从 $C$ 向 $B$ 同时出发，速度都是每秒 $1$ 个单位，到达终点时停止。设时间为 $t$ 秒。
      （1）何时四边形 $ABQP$ 是矩形？
      （2）何时四边形 $AQCP$ 是菱形？
      （3）何时 $P$，$Q$ 两点相距 $5$ 个单位？
      解：$t$ 秒时（$0\le t\le8$），$AP=CQ=t$，$BQ=8-t$。
      （1）$\because AP\parallel BQ$，$\angle B=90^\circ$，
      $\therefore AP$ 与 $BQ$ 相等时，四边形 $ABQP$ 是矩形。
      由 $t=8-t$，得 $t=4$。
      （2）$\because AP\parallel CQ$，$AP=CQ$，
      $\therefore$ 四边形 $AQCP$ 是平行四边形，$AQ=CQ$ 时它是菱形。
      在 $\text{Rt}\triangle ABQ$ 中，$4^2+(8-t)^2=t^2$。
      解得 $t=5$。
      （3）作 $PH\perp BC$ 于点 $H$，则 $PH=4$，$BH=t$。
      两点相距 $5$ 个单位时，$H$，$Q$ 相距 $\sqrt{5^2-4^2}=3$ 个单位。
      ①点 $H$ 在 $Q$ 的左侧，$(8-t)-t=3$，得 $t=2.5$。
      ②点 $H$ 在 $Q$ 的右侧，$t-(8-t)=3$，得 $t=5.5$。
      以上各值都在 $t$ 的范围内。
      答：（1）$4$ 秒时；（2）$5$ 秒时；（3）$2.5$ 秒或 $5.5$ 秒时。
    exampleFigure:
      about: 矩形 ABCD 中，P 在 AD 上，Q 在 BC 上，连接 AQ、PC、PQ，辅助线 PH 垂直于 BC
      points: { B: [0, 0], C: [8, 0], A: [0, 4], D: [8, 4], P: [5, 4], Q: [3, 0], H: 'foot(P, B, C)' }
      draw: [polygon A B C D, segment A Q P C accent, segment P H dashed, right P H C]
    formulas: [parallelogram-test-one-pair, pythagorean-formula]
formulas:
  - id: polygon-diagonal-count
    category: geometry
    name: 多边形对角线的条数
    english: Number of diagonals of a polygon
    aliases: [对角线公式]
    latex: m=\frac{n(n-3)}{2}
    conditions: $n$ 是不小于 $3$ 的整数。
    variables: { m: 对角线的总条数, n: 多边形的边数 }
    figure:
      about: 五边形和它的五条对角线
      points: { _O: [0, 0], _A: 'polar(_O, 3, 90)', _B: 'polar(_O, 3, 162)', _C: 'polar(_O, 3, 234)', _D: 'polar(_O, 3, 306)', _E: 'polar(_O, 3, 18)' }
      draw: [polygon _A _B _C _D _E, polygon _A _C _E _B _D accent thin]
    check:
      let: { n: 'int(3, 15)', m: 'pairs(range(1, n), range(1, n)).filter(([i, j]) => j - i > 1 && j - i < n - 1).length' }
  - id: polygon-interior-sum-formula
    category: geometry
    name: 多边形内角和公式
    english: Sum of the interior angles of a polygon
    aliases: [n边形内角和, 内角和定理]
    statement: $n$ 边形的内角和等于 $(n-2)\times180^\circ$，也就是 $n-2$ 个三角形的内角和。
    latex: \text{内角和}=(n-2)\times180^\circ
    conditions: $n$ 是不小于 $3$ 的整数。
    variables: { n: 多边形的边数 }
    figure: *hexagon-fan
    check:
      let: { n: 'int(3, 12)', corners: 'range(1, n).map(i => polar([0, 0], 5, (i + real(0, 0.4)) * 360 / n))' }
      means: { '\text{内角和}': 'sum(corners.map((p, i) => angle(corners[(i + n - 1) % n], p, corners[(i + 1) % n])))' }
  - id: polygon-exterior-sum-formula
    category: geometry
    name: 多边形的外角和
    english: Sum of the exterior angles of a polygon
    aliases: [外角和定理]
    statement: 多边形的外角和等于 $360^\circ$，与边数无关。
    latex: \alpha_1+\alpha_2+\cdots+\alpha_n=360^\circ
    conditions: 多边形是凸多边形，每个顶点处只取一个外角。
    variables: { '\alpha_1,\dots,\alpha_n': 各顶点处的外角, n: 多边形的边数 }
    figure: *exterior-angles
    check:
      let: { n: 'int(3, 12)', corners: 'range(1, n).map(i => polar([0, 0], 5, (i + real(0, 0.4)) * 360 / n))' }
      means: { '\alpha_1+\alpha_2+\cdots+\alpha_n': 'sum(corners.map((p, i) => angle(along(corners[(i + n - 1) % n], p, 2), p, corners[(i + 1) % n])))' }
  - id: regular-polygon-angles
    category: geometry
    name: 正多边形的内角与外角
    english: Angles of a regular polygon
    aliases: [正n边形每个内角, 正n边形每个外角]
    latex: \begin{gathered}\alpha=\frac{(n-2)\times180^\circ}{n}\\\beta=\frac{360^\circ}{n}\end{gathered}
    conditions: 多边形是正 $n$ 边形，$n\ge3$。
    variables: { '\alpha': 每个内角, '\beta': 每个外角, n: 边数 }
    figure:
      about: 正五边形的一个内角 α 和与它相邻的外角 β
      points: { _O: [0, 0], _A: 'polar(_O, 3, 90)', _B: 'polar(_O, 3, 162)', _C: 'polar(_O, 3, 234)', _D: 'polar(_O, 3, 306)', _E: 'polar(_O, 3, 18)', _F: 'along(_C, _D, 1.7)' }
      draw: [polygon _A _B _C _D _E, segment _D _F thin, angle _C _D _E "\alpha", angle _E _D _F "\beta" accent]
    check:
      let: { n: 'int(3, 20)', A: '[5, 0]', B: 'rotate(A, [0, 0], 360 / n)', C: 'rotate(B, [0, 0], 360 / n)' }
      means: { '\alpha': 'angle(A, B, C)', '\beta': 'angle(along(A, B, 2), B, C)' }
  - id: parallelogram-sides-and-angles
    category: geometry
    name: 平行四边形的对边与对角
    english: Sides and angles of a parallelogram
    aliases: [平行四边形的性质, 对边相等, 对角相等]
    statement: 平行四边形的对边相等，对角相等。
    latex: \begin{gathered}AB=CD,\quad AD=BC\\\angle BAD=\angle BCD\\\angle ABC=\angle ADC\end{gathered}
    conditions: 四边形 $ABCD$ 是平行四边形。
    variables: { 'AB,CD': 一组对边, 'AD,BC': 另一组对边 }
    figure: &parallelogram
      about: 平行四边形 ABCD 的两组对边分别相等
      points: { B: [0, 0], C: [6, 0], A: [1.6, 3.2], D: [7.6, 3.2] }
      draw: [polygon A B C D, ticks A B 1, ticks D C 1, ticks A D 2, ticks B C 2]
    check:
      let: { A B C: triangle(), D: 'meet(A, shift(A, B, C), C, shift(C, B, A))' }
  - id: parallelogram-diagonals-bisect
    category: geometry
    name: 平行四边形的对角线
    english: Diagonals of a parallelogram
    aliases: [对角线互相平分]
    statement: 平行四边形的对角线互相平分。
    latex: OA=OC,\quad OB=OD
    conditions: 四边形 $ABCD$ 是平行四边形。
    variables: { O: 对角线 $AC$ 与 $BD$ 的交点 }
    figure: *parallelogram-diagonals
    check:
      let: { A B C: triangle(), D: 'shift(A, B, C)', O: 'meet(A, C, B, D)' }
  - id: parallelogram-area
    category: geometry
    name: 平行四边形的面积
    english: Area of a parallelogram
    aliases: [底乘高, 平行四边形面积公式]
    latex: S=ah
    conditions: 高必须与所选的底对应，是这条底与它的对边之间的距离。
    variables: { S: 面积, a: 底边的长, h: 这条底上的高 }
    figure:
      about: 底为 a、高为 h 的平行四边形
      points: { _B: [0, 0], _C: [6, 0], _A: [1.8, 3.2], _D: [7.8, 3.2], _H: [1.8, 0] }
      draw: [polygon _A _B _C _D, segment _A _H dashed, right _A _H _C, length _B _C "a", 'label (2.2,1.6) "h"']
    check:
      let: { A B C: triangle(), D: 'shift(A, B, C)', S: 'area(A, B, C, D)', a: 'dist(B, C)', h: 'dist(A, foot(A, B, C))' }
  - id: parallelogram-test-one-pair
    category: geometry
    name: 平行四边形的判定（一组对边）
    english: One pair of equal parallel sides
    aliases: [一组对边平行且相等]
    statement: 一组对边平行且相等的四边形是平行四边形。
    latex: \begin{gathered}AD\parallel BC,\quad AD=BC\\\Rightarrow ABCD\text{ 是平行四边形}\end{gathered}
    conditions: 平行和相等的必须是四边形 $ABCD$ 的同一组对边。
    variables: { 'AD,BC': 四边形的一组对边 }
    figure: *parallelogram
    check:
      let: { A B C: triangle(), D: 'shift(A, B, C)' }
      means: { 'ABCD\text{ 是平行四边形}': 'parallel(A, B, C, D) && parallel(A, D, B, C)' }
  - id: parallelogram-test-two-pairs
    category: geometry
    name: 平行四边形的判定（两组对边）
    english: Two pairs of equal opposite sides
    aliases: [两组对边分别相等]
    statement: 两组对边分别相等的四边形是平行四边形。
    latex: \begin{gathered}AB=CD,\quad AD=BC\\\Rightarrow ABCD\text{ 是平行四边形}\end{gathered}
    conditions: 相等的是四边形 $ABCD$ 的对边；两组邻边分别相等不能判定。
    variables: { 'AB,CD': 一组对边, 'AD,BC': 另一组对边 }
    figure: *parallelogram
    check:
      let: { B: '[0, 0]', C: '[real(1, 9), 0]', A: 'polar(B, real(1, 9), real(15, 165))', D: 'apex(A, C, dist(B, C), dist(A, B))' }
      means: { 'ABCD\text{ 是平行四边形}': 'parallel(A, B, C, D) && parallel(A, D, B, C)' }
  - id: parallelogram-test-diagonals
    category: geometry
    name: 平行四边形的判定（对角线）
    english: Diagonals that bisect each other
    aliases: [对角线互相平分的四边形]
    statement: 对角线互相平分的四边形是平行四边形。
    latex: \begin{gathered}OA=OC,\quad OB=OD\\\Rightarrow ABCD\text{ 是平行四边形}\end{gathered}
    conditions: 两条对角线都被交点平分，只平分一条不够。
    variables: { O: 对角线 $AC$ 与 $BD$ 的交点 }
    figure: *parallelogram-diagonals
    check:
      let: { A B O: triangle(), C: 'along(A, O, 2)', D: 'along(B, O, 2)' }
      means: { 'ABCD\text{ 是平行四边形}': 'parallel(A, B, C, D) && parallel(A, D, B, C)' }
  - id: triangle-midsegment-theorem
    category: geometry
    name: 三角形中位线定理
    english: Midsegment theorem
    aliases: [中位线]
    statement: 三角形的中位线平行于第三边，并且等于第三边的一半。
    latex: DE\parallel BC,\quad DE=\frac{1}{2}BC
    conditions: $D$，$E$ 分别是 $\triangle ABC$ 的边 $AB$，$AC$ 的中点。
    variables: { DE: 中位线, BC: 第三边 }
    figure: *midsegment
    check:
      let: { A B C: triangle(), D: 'mid(A, B)', E: 'mid(A, C)' }
  - id: trapezoid-area
    category: geometry
    name: 梯形的面积
    english: Area of a trapezoid
    aliases: [上底加下底乘高除以2, 梯形面积公式]
    latex: S=\frac{1}{2}(a+b)h
    conditions: $a$，$b$ 是互相平行的两边，$h$ 是它们之间的距离。
    variables: { S: 面积, 'a,b': 上底和下底的长, h: 高 }
    figure:
      about: 上底为 a、下底为 b、高为 h 的梯形
      points: { _B: [0, 0], _C: [7.5, 0], _A: [1.6, 3.4], _D: [5, 3.4], _H: [1.6, 0] }
      draw: [polygon _A _B _C _D, segment _A _H dashed, right _A _H _C, length _B _C "b", length _A _D "a", 'label (2,1.7) "h"']
    check:
      let: { a: 'real(1, 4)', b: 'real(5, 9)', h: 'real(1, 9)', t: 'real(-3, 6)', S: 'area([0, 0], [b, 0], [t + a, h], [t, h])' }
  - id: rectangle-diagonals-equal
    category: geometry
    name: 矩形的性质
    english: Diagonals of a rectangle
    aliases: [矩形对角线相等, 长方形的对角线]
    statement: 矩形的四个角都是直角，对角线相等且互相平分。
    latex: \begin{gathered}AC=BD\\OA=OB=OC=OD\end{gathered}
    conditions: 四边形 $ABCD$ 是矩形。
    variables: { 'AC,BD': 对角线, O: 对角线的交点 }
    figure: *rectangle
    check:
      let: { B: '[0, 0]', A: '[0, real(1, 9)]', C: '[real(1, 9), 0]', D: 'shift(A, B, C)', O: 'meet(A, C, B, D)' }
  - id: hypotenuse-median-theorem
    category: geometry
    name: 直角三角形斜边中线定理
    english: Median to the hypotenuse
    aliases: [斜中半, 斜边上的中线]
    statement: 直角三角形斜边上的中线等于斜边的一半。
    latex: \angle ACB=90^\circ\Rightarrow CD=\frac{1}{2}AB
    conditions: $D$ 是斜边 $AB$ 的中点。
    variables: { CD: 斜边上的中线, AB: 斜边 }
    figure: *hypotenuse-median
    check:
      let: { C: '[0, 0]', A: '[0, real(1, 9)]', B: '[real(1, 9), 0]', D: 'mid(A, B)' }
  - id: rectangle-test-diagonals
    category: geometry
    name: 矩形的判定
    english: Recognising a rectangle
    aliases: [对角线相等的平行四边形]
    statement: 对角线相等的平行四边形是矩形。
    latex: \begin{gathered}\parallelogram ABCD,\quad AC=BD\\\Rightarrow ABCD\text{ 是矩形}\end{gathered}
    conditions: 必须先知道四边形 $ABCD$ 是平行四边形。
    variables: { 'AC,BD': 平行四边形的对角线 }
    figure: *rectangle
    check:
      let: { O: point(), A: 'polar(O, real(1, 9), real(0, 360))', B: 'rotate(A, O, real(10, 170))', C: 'along(A, O, 2)', D: 'along(B, O, 2)' }
      means: { '\parallelogram ABCD': 'parallel(A, B, C, D) && parallel(A, D, B, C)', 'ABCD\text{ 是矩形}': 'perpendicular(A, B, B, C)' }
  - id: rhombus-diagonals-theorem
    category: geometry
    name: 菱形的性质
    english: Diagonals of a rhombus
    aliases: [菱形对角线互相垂直]
    statement: 菱形的四条边都相等，两条对角线互相垂直，每条对角线平分一组对角。
    latex: \begin{gathered}AB=BC=CD=DA\\AC\perp BD,\quad\angle ABD=\angle CBD\end{gathered}
    conditions: 四边形 $ABCD$ 是菱形。
    variables: { 'AC,BD': 对角线 }
    figure: *rhombus
    check:
      let: { B: point(), C: 'polar(B, real(1, 9), real(0, 360))', A: 'rotate(C, B, real(10, 170))', D: 'shift(A, B, C)' }
  - id: rhombus-area
    category: geometry
    name: 菱形的面积
    english: Area of a rhombus
    aliases: [对角线乘积的一半, 菱形面积公式]
    statement: 菱形的面积等于两条对角线乘积的一半。
    latex: S=\frac{1}{2}AC\cdot BD
    conditions: 对角线互相垂直的四边形都适用，包括菱形和正方形。
    variables: { S: 面积, 'AC,BD': 两条对角线的长 }
    figure: *rhombus
    check:
      let: { B: point(), C: 'polar(B, real(1, 9), real(0, 360))', A: 'rotate(C, B, real(10, 170))', D: 'shift(A, B, C)', S: 'area(A, B, C, D)' }
  - id: rhombus-test-diagonals
    category: geometry
    name: 菱形的判定
    english: Recognising a rhombus
    aliases: [对角线互相垂直的平行四边形]
    statement: 对角线互相垂直的平行四边形是菱形。
    latex: \begin{gathered}\parallelogram ABCD,\quad AC\perp BD\\\Rightarrow ABCD\text{ 是菱形}\end{gathered}
    conditions: 必须先知道四边形 $ABCD$ 是平行四边形。
    variables: { 'AC,BD': 平行四边形的对角线 }
    figure: *rhombus
    check:
      let: { O: point(), t: 'real(0, 360)', A: 'polar(O, real(1, 9), t)', B: 'polar(O, real(1, 9), t + 90)', C: 'along(A, O, 2)', D: 'along(B, O, 2)' }
      means: { '\parallelogram ABCD': 'parallel(A, B, C, D) && parallel(A, D, B, C)', 'ABCD\text{ 是菱形}': 'near(dist(A, B), dist(B, C))' }
  - id: square-diagonal-and-area
    category: geometry
    name: 正方形的对角线与面积
    english: Diagonal and area of a square
    aliases: [正方形对角线公式, 根号2倍边长, 正方形面积公式]
    statement: 正方形的对角线长是边长的 $\sqrt2$ 倍，面积等于对角线平方的一半。
    latex: d=\sqrt{2}a,\quad S=a^2=\frac{1}{2}d^2
    conditions: 四边形是正方形，$a>0$。
    variables: { a: 边长, d: 对角线的长, S: 面积 }
    figure: *square
    check:
      let: { a: 'real(1, 9)', d: 'dist([0, 0], [a, a])', S: 'area([0, 0], [a, 0], [a, a], [0, a])' }
