id: triangle-basics
number: 13
grade: 8
term: 1
title: 三角形
english: Triangles
sections:
  '13.1': 三角形的概念
  '13.2': 与三角形有关的线段
  '13.3': 三角形的内角与外角
  专题: 方法与模型
points:
  - id: concept-of-triangle
    section: '13.1'
    title: 三角形及其边、角、顶点
    english: Triangles and their parts
    aliases: [三角形的定义, 对边, 对角, 内角, △]
    definition: 由不在同一条直线上的三条线段首尾顺次相接所组成的图形叫作三角形。这三条线段是它的边，相邻两边的公共端点是顶点，相邻两边组成的角是内角。
    figure: &triangle
      about: 三角形 ABC，顶点 A、B、C 所对的边分别是 a、b、c
      points: { A: [1.8, 3], B: [0, 0], C: [5.5, 0] }
      draw: [polygon A B C, length B C "a", length A C "b", length A B "c"]
    keyPoints:
      - 顶点是 $A$，$B$，$C$ 的三角形记作 $\triangle ABC$，它有三条边和三个内角。
      - 顶点 $A$ 所对的边 $BC$ 常用 $a$ 表示，同样，$AC$ 用 $b$ 表示，$AB$ 用 $c$ 表示。
      - $\angle A$ 是边 $BC$ 的对角，也是边 $AB$ 与 $AC$ 的夹角。
      - 数三角形时要按顺序，不要漏掉由几个小三角形拼成的大三角形。
    example: |-
      如图，点 $D$ 在边 $BC$ 上。图中有几个三角形？在 $\triangle ABD$ 中，$\angle B$ 的对边是哪一条？
      有 $\triangle ABD$，$\triangle ADC$，$\triangle ABC$，共 $3$ 个。
      在 $\triangle ABD$ 中，$\angle B$ 的对边是 $AD$。同一个角放在 $\triangle ABC$ 中，对边就是 $AC$，所以要先说清是哪个三角形。
    exampleFigure:
      about: 三角形 ABC，点 D 在 BC 上，连接 AD
      points: { A: [1.8, 3], B: [0, 0], C: [5.5, 0], D: [3.2, 0] }
      draw: [polygon A B C, segment A D]
  - id: classifying-triangles
    section: '13.1'
    title: 三角形的分类
    english: Classifying triangles
    aliases: [锐角三角形, 钝角三角形, 不等边三角形, 等腰直角三角形, 腰, 底边, 顶角, 底角]
    definition: 按角分，三角形有锐角三角形、直角三角形和钝角三角形；按边分，有三边都不相等的三角形和等腰三角形。有两边相等的三角形叫作等腰三角形，三边都相等的叫作等边三角形。
    figure:
      about: 等腰三角形，两条相等的边是腰，另一条边是底边
      points: { A: [1.5, 4], B: [0, 0], C: [3, 0] }
      draw: [polygon A B C, 'length A B "\text{腰}"', 'length A C "\text{腰}"', 'length B C "\text{底边}"']
    keyPoints:
      - 三个角都是锐角的是锐角三角形，有一个直角的是直角三角形，有一个钝角的是钝角三角形，所以只需看最大的内角。
      - 等腰三角形中，相等的两边叫作腰，另一边叫作底边；两腰的夹角叫作顶角，腰与底边的夹角叫作底角。
      - 两种分类互相独立，既是等腰三角形又是直角三角形的，叫作等腰直角三角形。
      - 等边三角形是底边和腰相等的等腰三角形，不能与等腰三角形并列为两类。
    example: |-
      三角形的三边长 $a$，$b$，$c$ 满足 $(a-b)(b-c)=0$，它一定是等边三角形吗？
      积为 $0$，只能得到 $a=b$ 或 $b=c$。
      所以它一定是等腰三角形，但不一定是等边三角形。
  - id: triangle-side-relations
    section: '13.2'
    title: 三角形的三边关系
    english: The triangle inequality
    aliases: [两边之和大于第三边, 两边之差小于第三边, 第三边的取值范围, 能否组成三角形, 三角形三边关系]
    definition: 三角形两边的和大于第三边，两边的差小于第三边。
    figure: *triangle
    keyPoints:
      - 依据是“两点之间，线段最短”：从 $B$ 经过 $A$ 到 $C$，比直接走 $BC$ 远。
      - 判断三条线段能否组成三角形，只需看较短两条的和是否大于最长的一条。
      - 已知两边 $a$，$b$，第三边 $c$ 的范围是 $|a-b|<c<a+b$。
      - 两条的和恰好等于第三条时，不能组成三角形。求出等腰三角形的边长后，要用三边关系检验。
    example: |-
      三角形两边长为 $3$ 和 $8$，第三边的长 $x$ 是偶数，求 $x$。
      $8-3<x<8+3$，即 $5<x<11$。
      所以 $x$ 是 $6$，$8$ 或 $10$。
    examExample: |-
      已知 $a$，$b$，$c$ 是 $\triangle ABC$ 的三边长。
      （1）化简 $|a-b-c|+|a+b-c|$；
      （2）若 $a=7$，$b=4$，周长是小于 $18$ 的奇数，求 $c$。
      解：（1）$\because$ 三角形两边的和大于第三边，
      $\therefore a-b-c<0$，$a+b-c>0$。
      $\therefore$ 原式 $=(b+c-a)+(a+b-c)=2b$。
      （2）由三边关系，$7-4<c<7+4$，即 $3<c<11$。
      $\because$ 周长 $11+c$ 是小于 $18$ 的奇数，
      $\therefore c$ 是小于 $7$ 的偶数。
      $\therefore c=4$ 或 $c=6$。
    formulas: [triangle-inequality]
  - id: triangle-rigidity
    section: '13.2'
    title: 三角形的稳定性
    english: Rigidity of triangles
    aliases: [四边形的不稳定性, 钉木条]
    definition: 三角形三边的长度确定后，它的形状和大小就不会改变，这个性质叫作三角形的稳定性。
    figure:
      about: 四边形木架上斜钉一根木条，分成两个三角形
      points: { _A: [0, 0], _B: [4, 0], _C: [4.6, 2.4], _D: [0.6, 2.4] }
      draw: [polygon _A _B _C _D, segment _A _C accent, dot _A _B _C _D]
    keyPoints:
      - 屋顶钢架、自行车车架、起重机吊臂做成三角形，是为了不变形。
      - 四边形的四条边长确定后，角还可以改变，所以没有稳定性；伸缩门利用的正是这一点。
      - 在四边形木架的一对相对顶点间钉一根木条，把它分成两个三角形，木架就固定了。
      - 这里的“稳定”指形状不变，不是指物体放得稳、不会倒。
    example: |-
      要使五边形木架不变形，至少要在顶点之间再钉几根木条？
      从一个顶点向与它不相邻的两个顶点各钉一根，五边形被分成三个三角形。
      只钉一根还会留下一个四边形，所以至少要钉 $2$ 根。
  - id: triangle-median
    section: '13.2'
    title: 三角形的中线
    english: Medians of a triangle
    aliases: [中线平分面积, 等底同高]
    definition: 连接三角形的一个顶点和它所对的边的中点，所得的线段叫作三角形这条边上的中线。
    figure: &median
      about: 三角形 ABC，AD 是 BC 边上的中线
      points: { A: [1.6, 3], B: [0, 0], C: [6, 0], D: 'mid(B, C)' }
      draw: [polygon A B C, segment A D accent, ticks B D 1, ticks D C 1]
    keyPoints:
      - 每个三角形有三条中线，都在三角形的内部。
      - 中线分成的两个三角形等底同高，所以面积相等。
      - 这两个三角形有一条公共边和一组相等的边，周长之差就等于原三角形另外两边之差。
      - 中线平分对边，但一般不垂直于对边，也不平分内角。
    example: |-
      $AD$ 是 $\triangle ABC$ 的中线，$AB=5$，$\triangle ACD$ 的周长比 $\triangle ABD$ 的周长大 $3$，求 $AC$。
      因为 $BD=CD$，$AD$ 是公共边，所以 $AC-AB=3$。
      $AC=5+3=8$。
    examExample: |-
      如图，$AD$ 是 $\triangle ABC$ 的中线，$E$ 是 $AD$ 的中点，$F$ 是 $CE$ 的中点，$\triangle ABC$ 的面积是 $24$。
      （1）求 $\triangle BEF$ 的面积；
      （2）若 $BC=8$，求点 $E$ 到 $BC$ 的距离 $h$。
      解：（1）$\because E$ 是 $AD$ 的中点，中线平分三角形的面积，
      $\therefore S_{\triangle BDE}=\frac{1}{2}S_{\triangle ABD}$，$S_{\triangle CDE}=\frac{1}{2}S_{\triangle ACD}$。
      $\therefore S_{\triangle BCE}=\frac{1}{2}S_{\triangle ABC}=12$。
      $\because F$ 是 $CE$ 的中点，
      $\therefore S_{\triangle BEF}=\frac{1}{2}S_{\triangle BCE}=6$。
      （2）由 $\triangle BCE$ 的面积，得 $\frac{1}{2}\times8h=12$。
      $\therefore h=3$。
    examFigure:
      about: 三角形 ABC 中，D、E、F 分别是 BC、AD、CE 的中点，三角形 BEF 涂有阴影
      points: { B: [0, 0], C: [8, 0], A: [2.4, 6], D: 'mid(B, C)', E: 'mid(A, D)', F: 'mid(C, E)' }
      draw: [polygon B E F shaded, polygon A B C, segment A D, segment E C]
    formulas: [median-halves-area]
  - id: triangle-centroid
    section: '13.2'
    title: 三角形的重心
    english: Centroid of a triangle
    aliases: [三条中线的交点, 悬挂法, 匀质薄板的重心]
    definition: 三角形的三条中线相交于一点，这个交点叫作三角形的重心。
    figure: &centroid
      about: 三角形 ABC 的三条中线 AD、BE、CF 相交于重心 G
      points: { A: [2, 4], B: [0, 0], C: [6, 0], D: 'mid(B, C)', E: 'mid(A, C)', F: 'mid(A, B)', G: 'meet(A, D, B, E)' }
      draw: [polygon A B C, segment A D accent, segment B E thin, segment C F thin, dot G]
    keyPoints:
      - 画出两条中线就能找到重心，它总在三角形的内部。
      - 质地均匀、厚薄一致的三角形薄板，顶住它的重心就能保持平衡。
      - 三条中线把三角形分成六个面积相等的小三角形。
      - 比较面积可知，重心到顶点的距离是它到对边中点距离的 $2$ 倍（拓展）；重心不是中线的中点。
    example: |-
      如图，$G$ 是重心，$\triangle ABC$ 的面积是 $24$，求 $\triangle BGC$ 的面积。
      六个小三角形的面积都是 $24\div6=4$。
      $\triangle BGC$ 由其中两个组成，面积是 $8$。
    exampleFigure: *centroid
    formulas: [centroid-divides-median]
  - id: triangle-angle-bisector
    section: '13.2'
    title: 三角形的角平分线
    english: Angle bisectors of a triangle
    aliases: [内角平分线]
    definition: 三角形一个内角的平分线与它的对边相交，这个角的顶点与交点之间的线段叫作三角形的角平分线。
    figure:
      about: 三角形 ABC，AD 是角平分线，角 1 等于角 2
      points: { A: [1.4, 3.4], B: [0, 0], C: [6, 0], D: 'meet(A, incentre(A, B, C), B, C)' }
      draw: [polygon A B C, segment A D accent, angle B A D "1", angle D A C "2"]
    keyPoints:
      - $AD$ 是 $\triangle ABC$ 的角平分线，则 $\angle1=\angle2=\frac{1}{2}\angle BAC$。
      - 三角形有三条角平分线，它们相交于三角形内部的一点。
      - 角平分线与平行线同时出现时，常能通过内错角得到第三个相等的角。
      - 三角形的角平分线是线段，角的平分线是射线；它一般不经过对边的中点。
    example: |-
      如图，$AD$ 是 $\triangle ABC$ 的角平分线，$DE\parallel AB$ 交 $AC$ 于点 $E$，$\angle BAC=76^\circ$，求 $\angle ADE$。
      $\angle BAD=\frac{1}{2}\times76^\circ=38^\circ$。
      因为 $DE\parallel AB$，所以 $\angle ADE=\angle BAD=38^\circ$。
    exampleFigure:
      about: 三角形 ABC，AD 是角平分线，DE 平行于 AB
      points: { B: [0, 0], C: [6, 0], A: 'meet(B, polar(B, 1, 64), C, polar(C, 1, 140))', D: 'meet(A, incentre(A, B, C), B, C)', E: 'meet(D, shift(D, B, A), A, C)' }
      draw: [polygon A B C, segment A D E]
      facts: [DE \parallel AB, \angle BAC=76^\circ]
  - id: triangle-altitude
    section: '13.2'
    title: 三角形的高
    english: Altitudes of a triangle
    aliases: [高线, 垂心, 钝角三角形的高, 等面积法]
    definition: 从三角形的一个顶点向它所对的边所在的直线画垂线，顶点与垂足之间的线段叫作三角形这条边上的高。
    figure:
      about: 钝角三角形 ABC，BC 边上的高 AD 在三角形外，垂足 D 在 CB 的延长线上
      points: { A: [-1.6, 3], B: [0, 0], C: [4, 0], D: 'foot(A, B, C)' }
      draw: [polygon A B C, segment A D accent, segment D B dashed, right A D B]
    keyPoints:
      - 锐角三角形的三条高都在内部；直角三角形有两条高就是直角边；钝角三角形有两条高在外部。
      - 三条高所在的直线交于一点（垂心），上述三类三角形的这个点依次在内部、直角顶点和外部。
      - 任何一边与这边上的高的积都等于面积的 $2$ 倍，由此可以从一条高求另一条高。
      - 题目只说“高”而没有图时，要考虑垂足落在边的延长线上的情形。
    example: |-
      三角形的两边长为 $6$ 和 $8$，长为 $6$ 的边上的高是 $4$，求长为 $8$ 的边上的高 $h$。
      $\frac{1}{2}\times8h=\frac{1}{2}\times6\times4$。
      解得 $h=3$。
    formulas: [triangle-area-base-height]
  - id: triangle-interior-angle-sum
    section: '13.3'
    title: 三角形的内角和定理
    english: Angle sum of a triangle
    aliases: [内角和180度, 三角形内角和, 8字模型]
    definition: 三角形三个内角的和等于 $180^\circ$。
    figure:
      about: 过三角形 ABC 的顶点 A 作 BC 的平行线，角 1 等于角 B，角 2 等于角 C
      points: { A: [2, 3], B: [0, 0], C: [5.5, 0], _L: [-0.3, 3], _R: [5, 3] }
      draw: [polygon A B C, segment _L _R dashed, angle _L A B "1" accent, angle C A _R "2", angle C B A accent, angle A C B]
    keyPoints:
      - |-
        定理的证明：如图，过点 $A$ 作 $BC$ 的平行线。
        $\therefore\angle1=\angle B$，$\angle2=\angle C$（两直线平行，内错角相等）。
        $\because\angle1+\angle BAC+\angle2=180^\circ$（平角的定义），
        $\therefore\angle B+\angle BAC+\angle C=180^\circ$（等量代换）。
      - 已知两个角可以求第三个角；已知三个角的比或倍数关系，可以设未知数列方程。
      - 有时只需把两个角的和看作整体。如“8 字形”中的两个三角形有一对对顶角，它们另外两个内角的和就相等。
      - 一个三角形至多有一个直角或钝角，至少有两个锐角；内角和不随三角形的大小改变。
    example: |-
      三角形三个内角的度数之比是 $2:3:7$，它是哪一类三角形？
      设一份为 $x^\circ$，则 $2x+3x+7x=180$，$x=15$。
      最大的角是 $7\times15^\circ=105^\circ$，所以它是钝角三角形。
    examExample: |-
      如图，在锐角 $\triangle ABC$ 中，$\angle B>\angle C$，$AD$ 是高，$AE$ 是角平分线。
      （1）若 $\angle B=68^\circ$，$\angle C=32^\circ$，求 $\angle DAE$；
      （2）不给出度数，求证：$\angle DAE=\frac{1}{2}(\angle B-\angle C)$。
      解：（1）$\angle BAC=180^\circ-68^\circ-32^\circ=80^\circ$（三角形内角和定理）。
      $\because AE$ 平分 $\angle BAC$，
      $\therefore\angle BAE=\frac{1}{2}\angle BAC=40^\circ$。
      $\because AD\perp BC$，
      $\therefore\angle BAD=90^\circ-\angle B=22^\circ$。
      $\therefore\angle DAE=\angle BAE-\angle BAD=18^\circ$。
      （2）同理，$\angle BAD=90^\circ-\angle B$，
      $\angle BAE=90^\circ-\frac{1}{2}(\angle B+\angle C)$。
      $\therefore\angle DAE=\angle BAE-\angle BAD=\frac{1}{2}(\angle B-\angle C)$。
    examFigure:
      about: 三角形 ABC 中，AD 是高，AE 是角平分线，点 D 在 B、E 之间
      points: { B: [0, 0], C: [7, 0], A: 'meet(B, polar(B, 1, 68), C, polar(C, 1, 148))', D: 'foot(A, B, C)', E: 'meet(A, incentre(A, B, C), B, C)' }
      draw: [polygon A B C, segment A D, segment A E accent, right A D B]
    formulas: [triangle-angle-sum-theorem, angle-between-two-bisectors]
  - id: right-triangle-acute-angles
    section: '13.3'
    title: 直角三角形的两个锐角互余
    english: Acute angles of a right triangle
    aliases: [Rt△, 直角三角形的判定, 直角三角形的性质, 斜边, 直角边]
    definition: 直角三角形的两个锐角互余；反过来，有两个角互余的三角形是直角三角形。直角三角形 $ABC$ 记作 $\text{Rt}\triangle ABC$。
    figure: &right-triangle-acute-angles
      about: 直角三角形 ABC，角 ACB 是直角，CD 是斜边上的高
      points: { A: [0, 0], B: [6, 0], C: 'foot(B, A, polar(A, 1, 35))', D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D, right A C B, right C D A]
    keyPoints:
      - 夹直角的两条边叫作直角边，直角所对的边叫作斜边。内角和减去直角，剩下的两个角的和就是 $90^\circ$。
      - 图中有几个直角时，常用“同角的余角相等”找出相等的角。
      - 如果一个内角等于另外两个内角的和，那么这个内角是直角。
      - 互余的两个角必须是同一个三角形的内角，才能用来判定直角三角形。
    example: |-
      如图，$\angle ACB=90^\circ$，$CD\perp AB$，$\angle A=35^\circ$，求 $\angle BCD$。
      在 $\text{Rt}\triangle ABC$ 中，$\angle B=90^\circ-35^\circ=55^\circ$。
      在 $\text{Rt}\triangle BCD$ 中，$\angle BCD=90^\circ-55^\circ=35^\circ$。
    exampleFigure: *right-triangle-acute-angles
    formulas: [right-triangle-complementary-angles]
  - id: triangle-exterior-angle
    section: '13.3'
    title: 三角形的外角
    english: Exterior angles of a triangle
    aliases: [外角定理, 外角的性质, 三角形的外角和, 推论, 飞镖模型]
    definition: 三角形的一边与另一边的延长线组成的角，叫作三角形的外角。三角形的外角等于与它不相邻的两个内角的和。
    figure: &exterior
      about: 三角形 ABC，延长 BC 到 D，角 ACD 是一个外角
      points: { B: [0, 0], C: [4, 0], A: 'meet(B, polar(B, 1, 50), C, polar(C, 1, 115))', D: [6.2, 0] }
      draw: [polygon A B C, segment C D, angle D C A accent, angle B A C, angle C B A 2]
    keyPoints:
      - |-
        这个性质由内角和定理直接推出，这样的结论叫作推论，它也可以作为推理的依据。
        $\because\angle A+\angle B+\angle ACB=180^\circ$，$\angle ACD+\angle ACB=180^\circ$，
        $\therefore\angle ACD=\angle A+\angle B$。
      - 外角与相邻的内角互补，并且大于任何一个与它不相邻的内角。
      - 每个顶点处有两个相等的外角；每个顶点各取一个，三个外角的和是 $360^\circ$。
      - 在“飞镖形”中延长凹口的一条边，用两次这个性质，可得凹口处的角等于三个尖角的和。
      - “不相邻”不能漏掉：钝角的邻补角是锐角，这个外角就比相邻的内角小。
    example: |-
      如图，$\angle ACD=115^\circ$，$\angle B=50^\circ$，求 $\angle A$。
      $\angle ACD=\angle A+\angle B$。
      $\angle A=115^\circ-50^\circ=65^\circ$。
    exampleFigure: *exterior
    examExample: |-
      如图，点 $D$ 在 $\triangle ABC$ 的边 $BC$ 上，$\angle B=\angle BAD$，$\angle C=\angle ADC$。
      （1）求证：$\angle C=2\angle B$；
      （2）若 $\angle BAC=69^\circ$，求 $\angle DAC$。
      解：（1）$\because\angle ADC$ 是 $\triangle ABD$ 的外角，
      $\therefore\angle ADC=\angle B+\angle BAD=2\angle B$。
      $\because\angle C=\angle ADC$，
      $\therefore\angle C=2\angle B$。
      （2）设 $\angle B=x^\circ$，则 $\angle C=2x^\circ$。
      由三角形内角和定理，$x+2x+69=180$。
      解得 $x=37$。
      $\therefore\angle BAD=\angle B=37^\circ$。
      $\therefore\angle DAC=69^\circ-37^\circ=32^\circ$。
    examFigure:
      about: 三角形 ABC 中，点 D 在 BC 上，角 B 等于角 BAD，角 C 等于角 ADC
      points: { B: [0, 0], C: [6, 0], A: 'meet(B, polar(B, 1, 37), C, polar(C, 1, 106))', D: 'reflect(C, A, foot(A, B, C))' }
      draw: [polygon A B C, segment A D, angle C B A accent, angle B A D accent, angle A D C 2, angle A C D 2]
    formulas: [triangle-exterior-angle-theorem, triangle-exterior-angle-sum]
  - id: method-figure-eight-and-dart
    section: 专题
    title: 专题：8 字形与飞镖形
    english: The figure eight and the dart
    aliases: [8字模型, 八字模型, 飞镖模型, 燕尾模型, 导角]
    definition: 两条线段相交，连接端点得到“8 字形”；有一个凹口的四边形叫“飞镖形”。在复杂的图中认出它们，就能很快写出几个角之间的等式。
    figure:
      about: 左图是 8 字形，AD 与 BC 交于 O；右图是飞镖形 EFHG，延长 FH 交 EG 于 K
      points: { A: [0, 3.4], B: [2.4, 3.8], C: [-0.4, 0], D: [3.2, 0], O: 'meet(A, D, B, C)', E: [6.6, 3.8], F: [4.6, 0], G: [8.8, 0], H: [6.6, 1.3], K: 'meet(F, H, E, G)' }
      draw: [polygon A B C D, polygon E F H G, segment H K dashed]
    keyPoints:
      - 怎样识别：两个三角形有一对对顶角，就是“8 字形”；四条线段围出一个凹口，就是“飞镖形”。
      - 左图中 $\angle AOC$ 同时是两个三角形的外角，所以 $\angle A+\angle B=\angle C+\angle D$。
      - 右图中延长 $FH$ 交 $EG$ 于点 $K$，则 $\angle HKG=\angle E+\angle F$，所以 $\angle FHG=\angle E+\angle F+\angle G$。
      - 图中有角平分线时，把相等的角设成同一个字母，列出两个等式，再相加或相减消去字母。
      - 易错：这两个结论不是课本上的定理，解答题中要用外角的性质或内角和定理写出推导。
    example: |-
      如图，$AD$ 与 $BC$ 相交于点 $O$，$\angle BAD$ 与 $\angle BCD$ 的平分线相交于点 $P$，$AP$ 交 $BC$ 于点 $M$，$CP$ 交 $AD$ 于点 $N$。$\angle B=44^\circ$，$\angle D=32^\circ$，求 $\angle P$。
      解：设 $\angle BAP=\angle PAD=\alpha$，$\angle BCP=\angle PCD=\beta$。
      $\because\angle AMC$ 是 $\triangle ABM$ 和 $\triangle CPM$ 的外角，
      $\therefore\angle B+\alpha=\angle P+\beta$。①
      $\because\angle ANC$ 是 $\triangle CDN$ 和 $\triangle APN$ 的外角，
      $\therefore\angle D+\beta=\angle P+\alpha$。②
      ①②相加，得 $\angle B+\angle D=2\angle P$。
      $\therefore\angle P=\frac{1}{2}\times(44^\circ+32^\circ)=38^\circ$。
    exampleFigure:
      about: AD 与 BC 交于 O，角 BAD 与角 BCD 的平分线交于 P，分别交 BC、AD 于 M、N
      points: { O: [0, 0], A: 'polar(O, 4*sin(44), 145)', B: 'polar(O, 4*sin(66), 215)', C: 'polar(O, 4.6*sin(32), 35)', D: 'polar(O, 4.6*sin(78), -35)', P: 'meet(A, incentre(A, O, B), C, incentre(C, O, D))', M: 'meet(A, P, B, C)', N: 'meet(C, P, A, D)' }
      draw: [polygon A B C D, segment A P C accent]
    formulas: [triangle-exterior-angle-theorem]
  - id: method-two-bisectors
    section: 专题
    title: 专题：两条角平分线的夹角
    english: The angle between two bisectors
    aliases: [双角平分线模型, 内外角平分线, 两外角平分线]
    definition: 三角形两个顶点处的内角或外角的平分线相交，所成的角只由第三个内角决定。求它的办法是设出两个半角，再整体代入。
    figure:
      about: 三角形 ABC 中，角 B、角 C 的平分线交于 P，这两个顶点处外角的平分线交于 R
      points: { B: [0, 0], C: [5, 0], A: [1.8, 3], P: 'incentre(A, B, C)', R: 'meet(B, rotate(P, B, 90), C, rotate(P, C, 90))', _E: 'along(A, B, 1.6)', _F: 'along(A, C, 1.6)' }
      draw: [segment _E A _F, segment B C, segment B P C accent, segment B R C accent]
    keyPoints:
      - 怎样识别：已知两条角平分线和第三个角，却求不出被平分的两个角各是多少。
      - 两条内角平分线交于点 $P$：$\angle PBC+\angle PCB=\frac{1}{2}(180^\circ-\angle A)$，所以 $\angle BPC=90^\circ+\frac{1}{2}\angle A$。
      - 两条外角平分线交于点 $R$：两个外角的和是 $180^\circ+\angle A$，所以 $\angle BRC=90^\circ-\frac{1}{2}\angle A$。
      - 一条内角平分线和一条外角平分线：所成的锐角是 $\angle A$ 的一半，证明见例题。
      - 易错：三个结论容易记混，先看清平分的是内角还是外角；解答题中要写出推导。
    example: |-
      如图，点 $D$ 在 $BC$ 的延长线上，$\angle ABC$ 与 $\angle ACD$ 的平分线相交于点 $Q$，$\angle ACB$ 的平分线交 $BQ$ 于点 $P$。
      （1）求证：$\angle Q=\frac{1}{2}\angle A$；
      （2）若 $\angle BPC=122^\circ$，求 $\angle A$。
      解：（1）$\because BQ$，$CQ$ 是角平分线，
      $\therefore\angle QBC=\frac{1}{2}\angle ABC$，$\angle QCD=\frac{1}{2}\angle ACD$。
      由三角形外角的性质，
      $\angle Q=\angle QCD-\angle QBC$，$\angle A=\angle ACD-\angle ABC$。
      $\therefore\angle Q=\frac{1}{2}(\angle ACD-\angle ABC)=\frac{1}{2}\angle A$。
      （2）$\because CP$，$CQ$ 分别平分 $\angle ACB$，$\angle ACD$，
      $\therefore\angle PCQ=\frac{1}{2}\times180^\circ=90^\circ$。
      $\because\angle BPC$ 是 $\triangle PCQ$ 的外角，
      $\therefore\angle Q=122^\circ-90^\circ=32^\circ$。
      $\therefore\angle A=2\angle Q=64^\circ$。
    exampleFigure:
      about: 三角形 ABC 中，角 ABC 的平分线与角 ACB 的平分线交于 P，与外角 ACD 的平分线交于 Q
      points: { B: [0, 0], C: [4.5, 0], D: [7.2, 0], A: 'meet(B, polar(B, 1, 62), C, polar(C, 1, 126))', P: 'incentre(A, B, C)', Q: 'meet(B, P, C, rotate(P, C, 90))' }
      draw: [polygon A B C, segment C D, segment B Q C P accent]
    formulas: [angle-between-two-bisectors]
formulas:
  - id: triangle-inequality
    category: geometry
    name: 三角形的三边关系
    english: Triangle inequality
    aliases: [两边之和大于第三边, 两边之差小于第三边]
    statement: 三角形的任意一边大于另外两边的差，小于另外两边的和。
    latex: '|a-b|<c<a+b'
    conditions: $a$，$b$，$c$ 是同一个三角形的三边长；两端都不能取等号。
    variables: { 'a,b': 任意两边的长, c: 第三边的长 }
    figure: *triangle
    check:
      let: { A B C: triangle(), a: 'dist(B, C)', b: 'dist(A, C)', c: 'dist(A, B)' }
  - id: triangle-area-base-height
    category: geometry
    name: 三角形的面积
    english: Area of a triangle
    aliases: [底乘高除以二, 三角形面积公式]
    statement: 三角形的面积等于一边与这边上的高的积的一半。
    latex: S=\frac{1}{2}ah
    conditions: 底和高必须对应；高在三角形外部时公式同样成立。
    variables: { S: 面积, a: 一边的长, h: 这条边上的高 }
    figure:
      about: 三角形 ABC，底边 BC 长为 a，高 AD 为 h
      points: { A: [1.8, 3], B: [0, 0], C: [5.5, 0], D: 'foot(A, B, C)' }
      draw: [polygon A B C, segment A D dashed, right A D C, length A D "h", 'arrow (2.5,-0.75) (0,-0.75) thin', 'arrow (3,-0.75) (5.5,-0.75) thin', 'label (2.75,-0.75) "a"']
    check:
      let: { A B C: triangle(), S: 'area(A, B, C)', a: 'dist(B, C)', h: 'dist(A, foot(A, B, C))' }
  - id: median-halves-area
    category: geometry
    name: 中线平分三角形的面积
    english: A median halves the area
    statement: 三角形的一条中线把它分成面积相等的两个三角形。
    latex: S_{\triangle ABD}=S_{\triangle ACD}=\frac{1}{2}S_{\triangle ABC}
    conditions: $AD$ 是 $\triangle ABC$ 的中线。
    variables: { D: 边 $BC$ 的中点, S: 三角形的面积 }
    figure: *median
    check:
      let: { A B C: triangle(), D: 'mid(B, C)' }
  - id: centroid-divides-median
    category: geometry
    name: 重心的性质
    english: The centroid divides a median
    aliases: [重心定理, 重心二比一]
    tag: extension
    statement: 三角形的重心到一个顶点的距离，等于它到对边中点距离的 $2$ 倍。
    latex: AG=2GD=\frac{2}{3}AD
    conditions: $AD$ 是 $\triangle ABC$ 的中线，$G$ 是重心；对另两条中线也有同样的结论。
    variables: { G: 三条中线的交点, D: 边 $BC$ 的中点 }
    figure: *centroid
    check:
      let: { A B C: triangle(), D: 'mid(B, C)', G: 'meet(B, mid(A, C), C, mid(A, B))' }
  - id: triangle-angle-sum-theorem
    category: geometry
    name: 三角形内角和定理
    english: Triangle angle sum theorem
    aliases: [内角和180度]
    statement: 三角形三个内角的和等于 $180^\circ$。
    latex: \angle A+\angle B+\angle C=180^\circ
    conditions: 对任意三角形都成立。
    variables: { '\angle A,\angle B,\angle C': $\triangle ABC$ 的三个内角 }
    figure:
      about: 三角形 ABC 和它的三个内角
      points: { A: [2, 3], B: [0, 0], C: [5.5, 0] }
      draw: [polygon A B C, angle B A C accent, angle C B A, angle A C B 2]
    check:
      let: { P Q R: triangle() }
      means: { \angle A: 'angle(Q, P, R)', \angle B: 'angle(P, Q, R)', \angle C: 'angle(P, R, Q)' }
  - id: angle-between-two-bisectors
    category: geometry
    name: 两条内角平分线的夹角
    english: Angle between two angle bisectors
    aliases: [双角平分线模型, 内心角公式, 三角形的内心]
    statement: 三角形两个内角的平分线相交所成的钝角，等于 $90^\circ$ 加上第三个内角的一半。
    latex: \angle BIC=90^\circ+\frac{1}{2}\angle BAC
    conditions: $BI$，$CI$ 分别平分内角 $\angle ABC$，$\angle ACB$；换成外角的平分线时结论不同。
    variables: { I: 两条内角平分线的交点 }
    figure:
      about: 三角形 ABC，角 B 和角 C 的平分线相交于点 I
      points: { A: [2, 4], B: [0, 0], C: [6, 0], I: 'incentre(A, B, C)' }
      draw: [polygon A B C, segment B I C accent, angle B I C accent, angle B A C]
    check:
      let: { A B C: triangle(), I: 'incentre(A, B, C)' }
  - id: right-triangle-complementary-angles
    category: geometry
    name: 直角三角形的两个锐角互余
    english: Acute angles of a right triangle are complementary
    statement: 直角三角形的两个锐角互余；有两个角互余的三角形是直角三角形。
    latex: \angle C=90^\circ\Leftrightarrow\angle A+\angle B=90^\circ
    conditions: 三个角是同一个三角形的内角。
    variables: { \angle C: 直角, '\angle A,\angle B': 两个锐角 }
    figure:
      about: 直角三角形 ABC，角 C 是直角
      points: { A: [0, 0], C: [4, 0], B: [4, 2.6] }
      draw: [polygon A B C, right A C B, angle C A B, angle A B C 2]
    check:
      let: { P Q T: triangle(), R: 'pick(T, foot(Q, P, T))' }
      where: dist(P, R) > 0.1
      means: { \angle A: 'angle(Q, P, R)', \angle B: 'angle(P, Q, R)', \angle C: 'angle(P, R, Q)' }
  - id: triangle-exterior-angle-theorem
    category: geometry
    name: 三角形外角的性质
    english: Exterior angle theorem
    aliases: [外角定理]
    statement: 三角形的外角等于与它不相邻的两个内角的和。
    latex: \angle ACD=\angle A+\angle B
    conditions: 点 $D$ 在 $\triangle ABC$ 的边 $BC$ 的延长线上。
    variables: { \angle ACD: 顶点 $C$ 处的外角, '\angle A,\angle B': 与它不相邻的两个内角 }
    figure: *exterior
    check:
      let: { P Q R: triangle(), T: 'along(Q, R, 2)' }
      means: { \angle ACD: 'angle(P, R, T)', \angle A: 'angle(Q, P, R)', \angle B: 'angle(P, Q, R)' }
  - id: triangle-exterior-angle-sum
    category: geometry
    name: 三角形的外角和
    english: Sum of the exterior angles of a triangle
    statement: 三角形的外角和等于 $360^\circ$。
    latex: \angle1+\angle2+\angle3=360^\circ
    conditions: 每个顶点处只取一个外角。
    variables: { '\angle1,\angle2,\angle3': 三个顶点处的外角 }
    figure:
      about: 依次延长三角形 ABC 的三边，得到外角 1、2、3
      points: { A: [1.6, 2.8], B: [0, 0], C: [4, 0], _D: 'along(B, C, 1.45)', _E: 'along(C, A, 1.4)', _F: 'along(A, B, 1.45)' }
      draw: [segment B _D, segment C _E, segment A _F, angle _E A B "1", angle _F B C "2", angle _D C A "3"]
    check:
      let: { A B C: triangle() }
      means: { \angle1: 'angle(along(C, A, 2), A, B)', \angle2: 'angle(along(A, B, 2), B, C)', \angle3: 'angle(along(B, C, 2), C, A)' }
