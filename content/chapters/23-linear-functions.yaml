id: linear-functions
number: 23
grade: 8
term: 2
title: 一次函数
english: Linear functions
sections:
  '23.1': 一次函数的概念
  '23.2': 一次函数的图象和性质
  '23.3': 一次函数与方程（组）、不等式
  '23.4': 实际问题与一次函数
  专题: 方法与模型
points:
  - id: linear-function-concept
    section: '23.1'
    title: 一次函数
    english: Linear function
    aliases: [一次函数的定义, 线性函数, 1次函数, y=kx+b]
    definition: 形如 $y=kx+b$（$k$，$b$ 是常数，$k\ne0$）的函数叫作一次函数。
    keyPoints:
      - 一次函数描述均匀的变化：$x$ 每增加 $1$，$y$ 总是改变 $k$；$b$ 是 $x=0$ 时的函数值。
      - 解析式化简后是关于自变量的一次整式，$y=\frac{2}{x}$ 和 $y=x^2+1$ 都不是一次函数。
      - $b$ 可以等于 $0$，$k$ 不能等于 $0$。系数含字母时，要同时检查次数是 $1$ 和系数不为 $0$。
    example: |-
      水箱里原有 $5\,\text{L}$ 水，每分钟匀速放出 $2\,\text{L}$。写出剩余水量 $y$（升）关于时间 $x$（分）的解析式。
      $y=-2x+5$，它是一次函数，$k=-2$，$b=5$。
      $2.5$ 分钟放完，所以 $0\le x\le2.5$。
    formulas: [linear-function-form]
    graph: { entries: 'y=-2x+5(0≤x≤2.5)' }

  - id: direct-proportion-function
    section: '23.1'
    title: 正比例函数
    english: Direct proportion function
    aliases: [成正比例, 正比函数, 比例系数, y=kx]
    definition: 形如 $y=kx$（$k$ 是常数，$k\ne0$）的函数叫作正比例函数，其中 $k$ 叫作比例系数。
    keyPoints:
      - 正比例函数是 $b=0$ 的一次函数；一次函数不一定是正比例函数。
      - $x\ne0$ 时，$y$ 与 $x$ 的比值总等于 $k$，所以一组非零的对应值就能确定解析式。
      - $k$ 可以是负数，“成正比例”并不表示 $y$ 一定随 $x$ 的增大而增大。
      - “$y$ 与 $x+2$ 成正比例”要设成 $y=k(x+2)$，这时 $y$ 不是 $x$ 的正比例函数。
    example: |-
      $y$ 是 $x$ 的正比例函数，$x=4$ 时 $y=-6$。求解析式。
      设 $y=kx$，则 $4k=-6$，$k=-\frac{3}{2}$。
      所以 $y=-\frac{3}{2}x$。
    formulas: [direct-proportion-form]
    graph: { entries: 'y=kx;k=-1;A(4,-6)' }

  - id: direct-proportion-graph
    section: '23.2'
    title: 正比例函数的图象和性质
    english: Graph of a direct proportion
    aliases: [正比例函数图象, 过原点的直线]
    definition: 正比例函数 $y=kx$（$k\ne0$）的图象是一条经过原点的直线，称为直线 $y=kx$。
    keyPoints:
      - 两点确定一条直线，画图时通常取原点和点 $(1,k)$。
      - $k>0$ 时，直线经过第一、三象限，从左向右上升，$y$ 随 $x$ 的增大而增大。
      - $k<0$ 时，直线经过第二、四象限，从左向右下降，$y$ 随 $x$ 的增大而减小。
      - 直线的陡缓看 $|k|$，不是看 $k$：$y=-3x$ 比 $y=2x$ 更陡。
    figure:
      about: 经过原点的两条直线，y 等于 2x 上升，y 等于负二分之一 x 下降
      draw:
        - axes -4 4.5 -3.5 4
        - plot "2*x" -1.6 1.7 accent
        - plot "-x/2" -3.6 3.6
        - label (2.8,2.9) "y=2x"
        - label (3,-2.9) "y=-\frac{1}{2}x"
    example: |-
      正比例函数 $y=(m-1)x$ 的图象经过第二、四象限，求 $m$ 的取值范围。
      比例系数是负数，即 $m-1<0$。
      所以 $m<1$。
    formulas: [direct-proportion-form]
    graph: { entries: 'y=(m-1)x;m=-1' }

  - id: linear-function-graph
    section: '23.2'
    title: 一次函数的图象和性质
    english: Graph of a linear function
    aliases: [一次函数图象, 一次函数的增减性, 斜率, 截距, 两点法, 一次函数图象与性质]
    definition: 一次函数 $y=kx+b$（$k\ne0$）的图象是一条经过点 $(0,b)$ 的直线，称为直线 $y=kx+b$。
    keyPoints:
      - $k>0$ 时，$y$ 随 $x$ 的增大而增大；$k<0$ 时，$y$ 随 $x$ 的增大而减小。
      - $|k|$ 越大，直线越陡；$b$ 决定直线与 $y$ 轴相交的位置，不影响增减性。有的书把 $k$ 叫作斜率，把 $b$ 叫作截距。
      - 画图只需描两个点，常取直线与两条坐标轴的交点，或坐标是整数的点。
      - 自变量的范围受到限制时，图象可能只是线段、射线或一些孤立的点。
    figure:
      about: 直线 y 等于 2x 加 1 经过 (0, 1)，x 每增加 1，y 增加 2
      points: { _P: [0, 1], _Q: [1, 1], _R: [1, 3] }
      draw:
        - axes -2.5 3.5 -1.5 4.5
        - plot "2*x+1" -1.1 1.6 accent
        - segment _P _Q _R dashed thin
        - dot _P _R
        - label (0.5,0.65) "1"
        - label (1.3,2) "2"
        - label (-0.85,1.15) "(0,1)"
        - label (2.7,3.7) "y=2x+1"
    example: |-
      点 $(-1,y_1)$，$(2,y_2)$ 在直线 $y=-3x+b$ 上，比较 $y_1$ 与 $y_2$。
      $k=-3<0$，$y$ 随 $x$ 的增大而减小。
      因为 $-1<2$，所以 $y_1>y_2$。
    examExample: |-
      已知一次函数 $y=(2m-4)x+m+1$。
      （1）若 $y$ 随 $x$ 的增大而减小，且图象与 $y$ 轴交于正半轴，求 $m$ 的取值范围；
      （2）若 $-1\le x\le2$ 时，$y$ 的最大值是 $8$，求 $m$ 的值。
      解：（1）由题意，$\begin{cases}2m-4<0\\m+1>0\end{cases}$
      解得 $-1<m<2$。
      （2）①当 $m>2$ 时，$y$ 随 $x$ 的增大而增大，最大值在 $x=2$ 处取得，
      $\therefore2(2m-4)+m+1=8$，
      解得 $m=3$，符合 $m>2$。
      ②当 $m<2$ 时，$y$ 随 $x$ 的增大而减小，最大值在 $x=-1$ 处取得，
      $\therefore-(2m-4)+m+1=8$，
      解得 $m=-3$，符合 $m<2$。
      综上，$m$ 的值是 $3$ 或 $-3$。
    formulas: [linear-function-form, linear-function-monotonicity]
    graph: { entries: 'y=-3x+b;b=2;x=-1;x=2' }
    examGraph: { entries: 'y=(2m-4)x+m+1(-1≤x≤2);m=3;y=8' }

  - id: linear-function-quadrants
    section: '23.2'
    title: 直线经过的象限与 k，b 的符号
    english: Quadrants that a line passes through
    aliases: [一次函数过哪几个象限, kb的符号, 不经过第几象限]
    definition: 直线 $y=kx+b$ 经过哪些象限，由 $k$ 和 $b$ 的符号共同决定：$k$ 决定上升还是下降，$b$ 决定它与 $y$ 轴交于原点的上方还是下方，$b=0$ 时直线经过原点。
    keyPoints:
      - $k>0$ 时一定经过第一、三象限；$b>0$ 时还经过第二象限，$b<0$ 时还经过第四象限。
      - $k<0$ 时一定经过第二、四象限；$b>0$ 时还经过第一象限，$b<0$ 时还经过第三象限。
      - 不必死记：先在 $y$ 轴上点出 $(0,b)$，再按 $k$ 的符号画一条草图。
      - “不经过某象限”包括直线过原点的情形，别漏掉 $b=0$。
    figure:
      about: k，b 的符号的四种组合。k 为正时直线上升，为负时下降；b 为正时与 y 轴交于正半轴，为负时交于负半轴
      draw:
        - arrow (-2.2,5.4) (2.4,5.4) thin
        - arrow (0,3.7) (0,7.3) thin
        - segment (-2.3,3.9) (0.7,6.9) accent
        - label (2.4,4.95) "x"
        - label (-0.45,7.3) "y"
        - label (0,3) "k>0,\ b>0"
        - arrow (4.2,5.4) (8.8,5.4) thin
        - arrow (6.4,3.7) (6.4,7.3) thin
        - segment (5.7,3.9) (8.7,6.9) accent
        - label (8.8,4.95) "x"
        - label (6.85,7.3) "y"
        - label (6.4,3) "k>0,\ b<0"
        - arrow (-2.2,0) (2.4,0) thin
        - arrow (0,-1.7) (0,1.9) thin
        - segment (2.3,-1.5) (-0.7,1.5) accent
        - label (2.4,-0.45) "x"
        - label (0.45,1.9) "y"
        - label (0,-2.4) "k<0,\ b>0"
        - arrow (4.2,0) (8.8,0) thin
        - arrow (6.4,-1.7) (6.4,1.9) thin
        - segment (7.1,-1.5) (4.1,1.5) accent
        - label (8.8,-0.45) "x"
        - label (5.95,1.9) "y"
        - label (6.4,-2.4) "k<0,\ b<0"
    example: |-
      直线 $y=kx+b$ 如图，判断 $k$，$b$ 的符号。
      直线从左向右下降，所以 $k<0$。
      它与 $y$ 轴交于正半轴，所以 $b>0$。
    exampleFigure:
      about: 经过第一、二、四象限的一条直线
      draw:
        - axes -2.5 4.5 -2 4
        - plot "-x+2" -1.5 3.5 accent
    examExample: |-
      一次函数 $y=kx+b$ 的图象经过点 $(-2,3)$，且不经过第三象限，则 $k$ 的取值范围是（　　）
      A．$k<0$
      B．$-\frac32<k<0$
      C．$-\frac32\le k<0$
      D．$k\le-\frac32$
      解：把 $(-2,3)$ 代入，得 $-2k+b=3$，
      $\therefore b=2k+3$。
      $\because$ 图象不经过第三象限，
      $\therefore k<0$，且 $b\ge0$（直线可以经过原点）。
      由 $2k+3\ge0$，得 $k\ge-\frac32$。
      $\therefore-\frac32\le k<0$，选 C。
    graph: { preset: linear, params: { k: '-1', b: '2' } }
    examGraph: { entries: 'y=kx+2k+3;k=-1;x=-2' }

  - id: translating-lines
    section: '23.2'
    title: 直线的平移与平行
    english: Translating a line
    aliases: [一次函数平移, 上加下减, 两直线平行k相等]
    definition: 直线 $y=kx+b$ 可以由直线 $y=kx$ 平移 $|b|$ 个单位长度得到：$b>0$ 时向上平移，$b<0$ 时向下平移。
    keyPoints:
      - 平移不改变 $k$。$k$ 相等而 $b$ 不相等的两条直线互相平行。
      - 向上平移 $n$ 个单位长度，常数项加 $n$；向下平移，常数项减 $n$。
      - 向左平移 $m$ 个单位长度，把 $x$ 换成 $x+m$；向右平移，换成 $x-m$。
      - 左右平移时，替换 $x$ 要加括号；拿不准就平移直线上的一个点，再求 $b$。
    figure:
      about: 直线 y 等于 x 向上平移 2 个单位长度，得到与它平行的直线 y 等于 x 加 2
      draw:
        - axes -3.5 4.5 -2 5
        - plot "x" -1.8 3.3 dashed
        - plot "x+2" -3.2 2.4 accent
        - arrow (1.5,1.5) (1.5,3.5) thin
        - label (3.5,2.3) "y=x"
        - label (-2,1.8) "y=x+2"
    example: |-
      一条直线与直线 $y=2x$ 平行，且经过点 $(1,5)$，求它的解析式。
      设 $y=2x+b$，代入得 $2+b=5$，$b=3$。
      所以 $y=2x+3$。
    examExample: |-
      如图，直线 $l$ 与直线 $y=-2x$ 平行，且经过点 $(1,0)$。已知点 $A(1,3)$，$B(4,1)$。
      （1）求 $l$ 的解析式；
      （2）把 $l$ 向右平移 $n$ 个单位长度后，它与线段 $AB$ 有公共点，求 $n$ 的取值范围。
      解：（1）$\because$ 两直线平行，$\therefore$ 设 $l$ 为 $y=-2x+b$。
      代入 $(1,0)$，得 $-2+b=0$，$b=2$。
      $\therefore l$ 的解析式是 $y=-2x+2$。
      （2）平移后的直线是 $y=-2(x-n)+2$。
      当它经过点 $A$ 时，$-2(1-n)+2=3$，$n=\frac32$。
      当它经过点 $B$ 时，$-2(4-n)+2=1$，$n=\frac72$。
      直线在这两个位置之间（含这两个位置）时与线段有公共点，
      $\therefore\frac32\le n\le\frac72$。
    examFigure:
      about: 下降的直线 l 经过 (1, 0)，线段 AB 在它的右侧
      points: { A: [1, 3], B: [4, 1] }
      draw: ['axes -2 5.5 -2 4.5', 'plot "-2*x+2" -1 1.8 accent', segment A B, dot A B, 'label (-1.3,3.6) "l"', 'label (0.75,-0.45) "1"']
    formulas: [line-translation-rule, parallel-lines-equal-k]
    graph: { entries: 'y=2x+b;y=2x;A(1,5)' }
    examGraph: { entries: 'y=-2(x-n)+2;n=2;y=-2x+2;A(1,3);B(4,1);AB' }

  - id: finding-linear-expression
    section: '23.2'
    title: 用待定系数法求一次函数的解析式
    english: Method of undetermined coefficients
    aliases: [待定系数法, 求直线解析式, 求一次函数表达式, 两点求直线, 求一次函数解析式]
    definition: 先设出含未知系数的函数解析式，再根据条件求出这些系数，从而得到解析式的方法，叫作待定系数法。
    keyPoints:
      - 图象经过一个点，就是这个点的坐标满足解析式，由此得到一个方程。
      - 一次函数有 $k$，$b$ 两个未知系数，需要两个条件：先设，再代，解方程组，最后写出解析式。
      - 条件也可能藏在表格、图象或“与某直线平行”中。
      - 横坐标代给 $x$，纵坐标代给 $y$，不要代反。
    example: |-
      一次函数的图象经过 $(1,1)$ 和 $(3,5)$，求解析式。
      设 $y=kx+b$，得 $\begin{cases}k+b=1\\3k+b=5\end{cases}$
      解得 $k=2$，$b=-1$，所以 $y=2x-1$。
    examExample: |-
      已知点 $A(1,1)$，$B(4,2)$。
      （1）求直线 $AB$ 的解析式；
      （2）点 $P$ 在 $x$ 轴上，求 $PA+PB$ 最小时点 $P$ 的坐标。
      解：（1）设直线 $AB$ 为 $y=kx+b$，则
      $\begin{cases}k+b=1\\4k+b=2\end{cases}$
      解得 $k=\frac13$，$b=\frac23$。
      $\therefore$ 直线 $AB$ 的解析式是 $y=\frac13x+\frac23$。
      （2）如图，作点 $A$ 关于 $x$ 轴的对称点 $C(1,-1)$，则 $PA=PC$。
      $\because$ 两点之间，线段最短，
      $\therefore$ 点 $P$ 在线段 $BC$ 上时，$PA+PB$ 最小。
      设直线 $BC$ 为 $y=mx+n$，则
      $\begin{cases}m+n=-1\\4m+n=2\end{cases}$
      解得 $m=1$，$n=-2$，$\therefore y=x-2$。
      令 $y=0$，得 $x=2$，$\therefore P(2,0)$。
    examFigure:
      about: 点 A、B 在 x 轴上方，C 是 A 关于 x 轴的对称点，BC 交 x 轴于 P
      points: { A: [1, 1], B: [4, 2], C: [1, -1], P: [2, 0] }
      draw: ['axes -1 5.5 -1.8 3', line A B accent, segment P A C B dashed, dot A B C P]
    formulas: [linear-k-from-two-points]
    graph: { entries: 'y=kx+b;A(1,1);B(3,5)' }
    examGraph: { entries: 'y=kx+b;A(1,1);B(4,2)' }

  - id: linear-function-intercepts
    section: '23.2'
    title: 直线与坐标轴的交点及围成的面积
    english: Intercepts of a line
    aliases: [一次函数与坐标轴交点, 一次函数面积问题, 坐标三角形]
    definition: 直线 $y=kx+b$（$k\ne0$）与 $x$ 轴交于点 $\left(-\frac{b}{k},0\right)$，与 $y$ 轴交于点 $(0,b)$。
    keyPoints:
      - 求与 $x$ 轴的交点，令 $y=0$；求与 $y$ 轴的交点，令 $x=0$。
      - $b\ne0$ 时，直线与两条坐标轴围成直角三角形，两条直角边都在坐标轴上。
      - 坐标化为长度要取绝对值；反过来由面积求 $k$ 或 $b$，往往有两个答案。
    example: |-
      如图，直线 $y=-\frac{3}{4}x+3$ 与坐标轴交于 $A$，$B$，求 $\triangle AOB$ 的面积。
      令 $y=0$，得 $A(4,0)$；令 $x=0$，得 $B(0,3)$。
      面积为 $\frac{1}{2}\times4\times3=6$。
    exampleFigure:
      about: 直线与 x 轴交于 A，与 y 轴交于 B，三角形 AOB 涂有阴影
      points: { A: [4, 0], B: [0, 3] }
      draw:
        - polygon (0,0) A B shaded thin
        - axes -1.5 6 -1.2 4.5
        - line A B accent
    examExample: |-
      如图，直线 $y=2x+4$ 与 $x$ 轴、$y$ 轴分别交于点 $A$，$B$。
      （1）求点 $A$，$B$ 的坐标；
      （2）点 $P$ 在 $x$ 轴上，且 $\triangle ABP$ 的面积是 $12$，求直线 $BP$ 的解析式。
      解：（1）令 $y=0$，得 $x=-2$，$\therefore A(-2,0)$。
      令 $x=0$，得 $y=4$，$\therefore B(0,4)$。
      （2）$\because\frac12AP\cdot OB=12$，$OB=4$，$\therefore AP=6$。
      设直线 $BP$ 为 $y=kx+4$。
      ①点 $P$ 在点 $A$ 右侧时，$P(4,0)$，
      $\therefore4k+4=0$，$k=-1$。
      ②点 $P$ 在点 $A$ 左侧时，$P(-8,0)$，
      $\therefore-8k+4=0$，$k=\frac12$。
      综上，直线 $BP$ 是 $y=-x+4$ 或 $y=\frac12x+4$。
    examFigure:
      about: 上升的直线与 x 轴负半轴交于 A，与 y 轴正半轴交于 B
      points: { A: [-2, 0], B: [0, 4] }
      draw: ['axes -5 4 -1.5 5.8', 'plot "2*x+4" -2.6 0.7 accent', dot A B]
    formulas: [line-intercept-formula, line-axes-triangle-area]
    graph: { entries: 'y=-3/4x+3;A(4,0);B(0,3);O(0,0);△AOB' }
    examGraph: { entries: 'y=2x+4;y=-x+4;y=1/2x+4;A(-2,0);B(0,4);P(4,0);Q(-8,0);△ABP;△ABQ' }

  - id: linear-function-and-equation
    section: '23.3'
    title: 一次函数与一元一次方程
    english: Linear functions and equations
    aliases: [图象法解方程, kx+b=0的解]
    definition: 解方程 $kx+b=0$（$k\ne0$），就是求一次函数 $y=kx+b$ 的值为 $0$ 时自变量的值，也就是求这条直线与 $x$ 轴交点的横坐标。
    keyPoints:
      - 从数上看是已知函数值求自变量，从图上看是已知纵坐标找横坐标。
      - 方程 $kx+b=m$ 的解，是直线上纵坐标为 $m$ 的点的横坐标。
      - 图象上已标出所需的点时，不必求 $k$，$b$，可以直接读出方程的解。
      - 方程的解是一个数，不能写成点的坐标。
    example: |-
      直线 $y=kx+b$ 经过 $(-2,0)$ 和 $(2,2)$，求方程 $kx+b=0$ 和 $kx+b=2$ 的解。
      纵坐标为 $0$ 的点是 $(-2,0)$，所以第一个方程的解是 $x=-2$。
      纵坐标为 $2$ 的点是 $(2,2)$，所以第二个方程的解是 $x=2$。
    formulas: [line-intercept-formula]
    graph: { entries: 'y=1/2x+1;y=2;A(-2,0);B(2,2)' }

  - id: linear-function-and-inequality
    section: '23.3'
    title: 一次函数与一元一次不等式
    english: Linear functions and inequalities
    aliases: [图象法解不等式, 看图写解集, 谁在上方谁大]
    definition: 不等式 $kx+b>0$（$k\ne0$）的解集，是直线 $y=kx+b$ 在 $x$ 轴上方的部分所对应的 $x$ 的范围；$kx+b<0$ 则对应下方的部分。
    keyPoints:
      - 交点是分界点：先找交点，再看符合要求的图象在它的左边还是右边。
      - 比较两个一次函数的值，对同一个 $x$，图象在上方的函数值较大。
      - 不等式含等号时，解集包含交点的横坐标。
      - “大于”不一定取右边，下降的直线要取交点左边。
    example: |-
      如图，直线 $y=x+1$ 与 $y=-x+3$ 交于点 $P(1,2)$，求 $x+1>-x+3$ 的解集。
      在点 $P$ 右侧，直线 $y=x+1$ 在上方。
      所以解集是 $x>1$。
    exampleFigure:
      about: 直线 y 等于 x 加 1 与 y 等于负 x 加 3 交于点 P，P 的坐标是 (1, 2)
      points: { P: [1, 2] }
      draw:
        - axes -2.5 5.5 -1.5 4.8
        - plot "x+1" -2 3.2 accent
        - plot "-x+3" -1.2 4
        - segment P (1,0) dashed thin
        - dot P
        - label (1,-0.4) "1"
        - label (4.2,3.5) "y=x+1"
        - label (4.2,0.9) "y=-x+3"
    examExample: |-
      如图，直线 $y=kx+4$ 与直线 $y=x+1$ 交于点 $P(1,m)$，与 $x$ 轴交于点 $A$。
      （1）求 $m$，$k$ 的值；
      （2）求不等式组 $0<kx+4\le x+1$ 的解集；
      （3）当 $x<1$ 时，对于 $x$ 的每一个值，函数 $y=x+n$ 的值都小于函数 $y=kx+4$ 的值，求 $n$ 的取值范围。
      解：（1）$m=1+1=2$，$\therefore P(1,2)$。
      代入 $y=kx+4$，得 $k+4=2$，$k=-2$。
      （2）由 $-2x+4=0$，得 $x=2$，$\therefore A(2,0)$。
      直线 $y=-2x+4$ 在 $x$ 轴上方且不高于另一条直线的部分，是线段 $PA$（含点 $P$，不含点 $A$），
      $\therefore$ 解集是 $1\le x<2$。
      （3）由 $x+n<-2x+4$，得 $x<\frac{4-n}{3}$。
      $\because$ 小于 $1$ 的数都要在这个范围内，
      $\therefore\frac{4-n}{3}\ge1$，解得 $n\le1$。
    examFigure:
      about: 下降的直线与上升的直线交于 P，下降的直线与 x 轴交于 A
      points: { P: [1, 2], A: [2, 0] }
      draw: ['axes -2.5 5 -1.5 5.3', 'plot "-2*x+4" -0.5 2.6 accent', 'plot "x+1" -2 3.3', dot P A, 'label (4.2,3.3) "y=x+1"']
    graph: { entries: 'y=x+1;y=-x+3;P(1,2)' }
    examGraph: { entries: 'y=x+n;n=1;y=-2x+4;x=1' }

  - id: linear-function-and-system
    section: '23.3'
    title: 一次函数与二元一次方程组
    english: Linear functions and systems of equations
    aliases: [两直线的交点, 联立求交点, 图象法解方程组]
    definition: 两个一次函数图象的交点坐标，就是由它们的解析式组成的二元一次方程组的解。
    keyPoints:
      - 二元一次方程可以变形为 $y=kx+b$，以它的解为坐标的点组成一条直线。
      - 交点同时在两条直线上，所以求交点就是联立两个解析式解方程组。
      - 两条直线相交，方程组有唯一解；平行，方程组无解；重合，方程组有无数个解。
      - 从图上读出的坐标可能只是近似值，需要准确值时要计算。
    example: |-
      如图，求直线 $y=2x-1$ 与 $y=-x+5$ 的交点 $P$ 的坐标。
      联立，得 $2x-1=-x+5$。
      解得 $x=2$，代入得 $y=3$，所以交点是 $P(2,3)$。
    exampleFigure:
      about: 上升的直线 y 等于 2x 减 1 与下降的直线 y 等于负 x 加 5 交于第一象限的点 P
      points: { P: [2, 3] }
      draw:
        - axes -1.5 7.5 -2 6.2
        - plot "2*x-1" -0.4 3.3 accent
        - plot "-x+5" -0.6 6
        - dot P
        - label (5.2,5) "y=2x-1"
        - label (6,1.5) "y=-x+5"
    examExample: |-
      如图，直线 $y=x+2$ 与直线 $y=-2x+8$ 交于点 $P$，它们分别与 $x$ 轴交于点 $A$，$B$。
      （1）求点 $P$ 的坐标和 $\triangle PAB$ 的面积；
      （2）直线 $x=t$ 与这两条直线分别交于点 $M$，$N$，若 $MN=3$，求 $t$ 的值。
      解：（1）联立 $\begin{cases}y=x+2\\y=-2x+8\end{cases}$
      解得 $x=2$，$y=4$，$\therefore P(2,4)$。
      分别令两个函数值为 $0$，得 $A(-2,0)$，$B(4,0)$，
      $\therefore AB=4-(-2)=6$。
      $\therefore S_{\triangle PAB}=\frac12\times6\times4=12$。
      （2）$\because M(t,t+2)$，$N(t,-2t+8)$，
      $\therefore MN=|(t+2)-(-2t+8)|=|3t-6|$。
      由 $|3t-6|=3$，得 $t=1$ 或 $t=3$。
    examFigure:
      about: 两条直线交于 P，分别与 x 轴交于 A 和 B，围成三角形 PAB
      points: { P: [2, 4], A: [-2, 0], B: [4, 0] }
      draw: [polygon P A B shaded thin, 'axes -3.5 6 -1.5 6', 'plot "x+2" -3 3.5 accent', 'plot "-2*x+8" 1.2 4.6']
    formulas: [two-lines-intersection]
    graph: { entries: 'y=2x-1;y=-x+5;P(2,3)' }
    examGraph: { entries: 'y=x+2;y=-2x+8;x=1;x=3;P(2,4);A(-2,0);B(4,0);△PAB' }

  - id: linear-function-models
    section: '23.4'
    title: 建立一次函数模型
    english: Modelling with linear functions
    aliases: [一次函数应用题, 弹簧问题, 均匀变化]
    definition: 如果一个量随另一个量均匀地变化，就可以用一次函数表示它们的关系，再利用解析式或图象进行计算和预测。
    keyPoints:
      - 表格中 $x$ 每增加相同的量，$y$ 的改变量也相同，或描出的点在一条斜线上，就可考虑一次函数。
      - $k$ 是每单位的变化量，如单价、速度；$b$ 是起始量，如原长、月租。
      - 数量关系清楚时直接列式，只给数据或图象时用待定系数法。
      - 解析式只在一定范围内符合实际，例如弹簧不能无限拉长。
    example: |-
      在弹性限度内，弹簧长 $y$（厘米）是所挂质量 $x$（千克）的一次函数。挂 $2$ 千克时长 $5$ 厘米，挂 $4$ 千克时长 $6$ 厘米，求弹簧的原长。
      设 $y=kx+b$，则 $2k+b=5$，$4k+b=6$。
      解得 $k=0.5$，$b=4$，所以 $y=0.5x+4$。
      $x=0$ 时 $y=4$，原长是 $4$ 厘米。
    examExample: |-
      两地相距 $240$ 千米。货车从甲地匀速开往乙地，$1$ 小时后轿车从乙地沿同一条路匀速开往甲地。两车离甲地的路程 $y$（千米）与货车出发的时间 $x$（时）的关系如图。
      （1）求轿车行驶时 $y$ 关于 $x$ 的解析式；
      （2）两车在离甲地多远处相遇？
      （3）轿车行驶途中，$x$ 为何值时两车相距 $90$ 千米？
      解：（1）设 $y=kx+b$，代入 $(1,240)$，$(3,0)$，得
      $\begin{cases}k+b=240\\3k+b=0\end{cases}$
      解得 $k=-120$，$b=360$。
      $\therefore y=-120x+360$（$1\le x\le3$）。
      （2）货车的速度是 $240\div4=60$（千米/时）。
      由 $60x=-120x+360$，得 $x=2$。
      相遇处离甲地 $60\times2=120$（千米）。
      （3）①相遇前，$-120x+360-60x=90$，$x=1.5$。
      ②相遇后，$60x-(-120x+360)=90$，$x=2.5$。
      两个值都在 $1$ 与 $3$ 之间，符合题意。
      答：$x$ 为 $1.5$ 或 $2.5$ 时，两车相距 $90$ 千米。
    examFigure:
      about: 货车的图象从原点到 (4, 240)，轿车的图象从 (1, 240) 到 (3, 0)
      stretch: true
      draw:
        - axes -0.7 4.8 -35 300
        - plot "60*x" 0 4
        - plot "-120*x+360" 1 3 accent
        - segment (0,240) (4,240) (4,0) dashed thin
        - segment (1,240) (1,0) dashed thin
        - label (1,-22) "1"
        - label (3,-22) "3"
        - label (4,-22) "4"
        - label (-0.45,240) "240"
    formulas: [linear-k-from-two-points]
    graph: { entries: 'y=kx+b(x≥0);A(2,5);B(4,6)' }
    examGraph: { entries: 'y=60x(0≤x≤4);y=-120x+360(1≤x≤3);x=1.5;x=2.5' }

  - id: piecewise-linear-functions
    section: '23.4'
    title: 分段函数
    english: Piecewise linear functions
    aliases: [分段计费, 出租车计费, 阶梯电价, 折线图象]
    definition: 在自变量的不同范围内，用不同的解析式表示的一个函数，通常称为分段函数。
    keyPoints:
      - 先找变化规律改变的分界点，再逐段写解析式，每段都注明自变量的范围。
      - 已知 $x$ 求 $y$，先看它属于哪一段；已知 $y$ 求 $x$，先与分界点的函数值比较。
      - “超过的部分”要用总量减去分界值，不能把全部数量都按后一种标准计算。
    example: |-
      草莓每千克 $20$ 元，一次购买超过 $2$ 千克的部分每千克 $10$ 元。写出付款 $y$（元）关于质量 $x$（千克）的解析式。
      $0\le x\le2$ 时，$y=20x$。
      $x>2$ 时，$y=40+10(x-2)$，即 $y=10x+20$。
    exampleFigure:
      about: 折线从原点上升到 (2, 40)，之后变得平缓，经过 (4, 60)
      stretch: true
      draw:
        - axes -0.7 5.5 -10 80
        - segment (0,0) (2,40) (5,70) accent
        - segment (0,40) (2,40) (2,0) dashed thin
        - segment (0,60) (4,60) (4,0) dashed thin
        - label (2,-6) "2"
        - label (4,-6) "4"
        - label (-0.4,40) "40"
        - label (-0.4,60) "60"
    examExample: |-
      某地按月收水费：不超过 $12$ 吨的部分每吨 $3$ 元，超过 $12$ 吨而不超过 $20$ 吨的部分每吨 $4$ 元，超过 $20$ 吨的部分每吨 $6$ 元。
      （1）求月水费 $y$（元）关于用水量 $x$（吨）的解析式；
      （2）某户四、五两个月共用水 $30$ 吨，共交水费 $104$ 元，四月用水不足 $12$ 吨。两个月各用水多少吨？
      解：（1）当 $0\le x\le12$ 时，$y=3x$；
      当 $12<x\le20$ 时，$y=36+4(x-12)=4x-12$；
      当 $x>20$ 时，$y=68+6(x-20)=6x-52$。
      （2）设四月用水 $a$ 吨，则五月用水 $(30-a)$ 吨，超过 $18$ 吨。
      ①若五月不超过 $20$ 吨，则
      $3a+4(30-a)-12=104$，解得 $a=4$。
      这时五月用水 $26$ 吨，不在这一段，舍去。
      ②若五月超过 $20$ 吨，则
      $3a+6(30-a)-52=104$，解得 $a=8$。
      这时 $30-a=22$，符合题意。
      答：四月用水 $8$ 吨，五月用水 $22$ 吨。
    graph: { entries: 'y=20x(0≤x≤2)，10x+20(x>2);(4,60)' }
    examGraph: { entries: 'y=3x(0≤x≤12)，4x-12(12<x≤20)，6x-52(x>20);A(8,24);B(22,80)' }

  - id: choosing-plans-with-functions
    section: '23.4'
    title: 用一次函数选择方案
    english: Choosing a plan with linear functions
    aliases: [方案选择, 最省钱方案, 调运问题, 一次函数最值]
    definition: 把各方案的费用写成同一个自变量的函数，比较函数值，或者在自变量的范围内利用增减性，就能选出最合适的方案。
    keyPoints:
      - 比较两种方案，先求费用相等时的自变量，再分别讨论它的两侧。
      - 安排数量使总费用最少，先由限制条件列不等式（组），求出自变量的范围。
      - 一次函数只增或只减，范围包含端点时，最值就在端点处取得，取哪一端看 $k$ 的符号。
      - 车辆数、人数只能取整数，端点不是整数时要在范围内取最靠近它的整数。
    example: |-
      买甲、乙两种树苗共 $20$ 棵，单价分别是 $30$ 元和 $20$ 元，甲种不少于 $8$ 棵。最少要花多少元？
      设买甲种 $x$ 棵，$8\le x\le20$，总费用为 $y$ 元。
      $y=30x+20(20-x)=10x+400$。
      $y$ 随 $x$ 的增大而增大，所以 $x=8$ 时最少，是 $480$ 元。
    examExample: |-
      买 $2$ 个篮球和 $1$ 个排球共需 $160$ 元，买 $1$ 个篮球和 $3$ 个排球共需 $180$ 元。
      （1）求两种球的单价；
      （2）学校要买两种球共 $50$ 个，篮球的个数不少于排球的一半，且不超过 $30$ 个。怎样买最省钱？
      （3）在（2）的条件下，若每个篮球降价 $25$ 元，怎样买最省钱？
      解：（1）设篮球每个 $a$ 元，排球每个 $b$ 元，则
      $\begin{cases}2a+b=160\\a+3b=180\end{cases}$
      解得 $a=60$，$b=40$。
      答：篮球每个 $60$ 元，排球每个 $40$ 元。
      （2）设买篮球 $x$ 个，总费用为 $y$ 元。
      由 $x\ge\frac12(50-x)$，得 $x\ge\frac{50}{3}$。
      $\because x$ 是整数且不超过 $30$，$\therefore17\le x\le30$。
      $y=60x+40(50-x)=20x+2000$。
      $\because20>0$，$\therefore y$ 随 $x$ 的增大而增大。
      当 $x=17$ 时，$y$ 最小，$y=20\times17+2000=2340$。
      答：买 $17$ 个篮球、$33$ 个排球最省钱。
      （3）设降价后的总费用为 $w$ 元，则
      $w=35x+40(50-x)=-5x+2000$。
      $\because-5<0$，$\therefore w$ 随 $x$ 的增大而减小。
      当 $x=30$ 时，$w$ 最小，$w=-5\times30+2000=1850$。
      答：买 $30$ 个篮球、$20$ 个排球最省钱。
    formulas: [linear-function-monotonicity]
    graph: { entries: 'y=10x+400(8≤x≤20，x为整数)' }
    examGraph: { entries: 'y=20x+2000(17≤x≤30，x为整数);w=-5x+2000(17≤x≤30，x为整数)' }

  - id: method-lines-through-a-fixed-point
    section: 专题
    title: 专题：过定点的直线
    english: Lines through a fixed point
    aliases: [直线过定点, 含参一次函数, 直线与线段有交点, 临界位置]
    definition: 解析式能写成 $y=k(x-m)+n$ 的直线，无论 $k$ 取何值都经过点 $(m,n)$。$k$ 变化时，直线绕着这个定点转动。
    figure:
      about: k 不同的三条直线都经过同一个点 P
      points: { _P: [3, 2] }
      draw: ['axes -1 7 -1 5.3', 'plot "2*(x-3)+2" 1.7 4.4 accent', 'plot "(x-3)/3+2" -0.6 6.4', 'plot "-(x-3)+2" 0.5 5.6 dashed', dot _P, 'label (5.1,1.75) "P(m,n)"']
    keyPoints:
      - 怎样识别：一次项系数和常数项含同一个字母，题目说“无论取何值”，或问直线与线段何时有公共点。
      - 为什么可行：把含 $k$ 的项合并，令与 $k$ 相乘的式子等于 $0$，函数值就与 $k$ 无关了。
      - 求 $k$ 的范围，先算直线经过线段两个端点时的 $k$，再画图看直线从一个位置转到另一个位置时经过哪里。
      - 如果只有常数项含字母，直线是在平移，没有定点；这时同样先找经过端点的两个位置。
      - 易错：直线转动时若要经过竖直的位置，$k$ 的范围在两个临界值的两侧，而不在它们之间；一次函数还要求 $k\ne0$。
    example: |-
      已知点 $A(-1,4)$，$B(3,4)$，直线 $l$ 的解析式是 $y=kx-2k+1$（$k\ne0$）。
      （1）求证：$l$ 总经过一个定点 $P$；
      （2）若 $l$ 与线段 $AB$ 有公共点，求 $k$ 的取值范围；
      （3）求原点 $O$ 到 $l$ 的距离的最大值。
      解：（1）$y=kx-2k+1=k(x-2)+1$。
      当 $x=2$ 时，无论 $k$ 取何值，都有 $y=1$。
      $\therefore l$ 总经过点 $P(2,1)$。
      （2）如图，当 $l$ 经过点 $A$ 时，$-3k+1=4$，$k=-1$。
      当 $l$ 经过点 $B$ 时，$k+1=4$，$k=3$。
      $\because$ 线段 $AB$ 跨过点 $P$ 的正上方，公共点从两端向那里靠近时，直线越来越陡，
      $\therefore k\le-1$ 或 $k\ge3$。
      （3）$\because$ 点 $P$ 在 $l$ 上，垂线段最短，
      $\therefore$ 点 $O$ 到 $l$ 的距离不超过 $OP$，在 $l$ 与 $OP$ 垂直时取得 $OP$。
      $OP$ 不与坐标轴平行或重合，所以这条垂线既不水平也不竖直，$l$ 能转到这个位置。
      $\therefore$ 最大值是 $OP=\sqrt{2^2+1^2}=\sqrt5$。
    exampleFigure:
      about: 水平的线段 AB，和从点 P 分别经过 A、B 的两条虚线
      points: { A: [-1, 4], B: [3, 4], P: [2, 1] }
      draw: ['axes -2.5 5 -1 5.5', segment A B accent, line P A dashed, line P B dashed, dot A B P]
    graph: { entries: 'y=kx-2k+1;k=-2;A(-1,4);B(3,4);P(2,1);AB' }

  - id: method-lines-and-geometry
    section: 专题
    title: 专题：一次函数与几何综合
    english: Lines and geometry together
    aliases: [一次函数压轴题, 一次函数与全等, 坐标系中的三垂直, 改斜归正]
    definition: 直线与三角形、四边形放在同一个坐标系中时，点的坐标是两者的桥梁：由解析式求坐标，把坐标化为线段的长，用几何性质求出新的点，再求新的解析式。
    figure:
      about: 等腰直角三角形 ABC 的直角顶点 A 在 x 轴上，CD 垂直于 x 轴，两侧涂色的直角三角形全等
      points: { A: [3, 0], B: [0, 2], C: [5, 3], D: [5, 0], _O: [0, 0] }
      draw: [polygon _O A B shaded thin, polygon A D C shaded thin, 'axes -1 6.5 -1 4', polygon A B C accent, right B A C, right A D C, ticks A B 1, ticks A C 1]
    keyPoints:
      - 怎样识别：直线与坐标轴相交，又出现等腰直角三角形、正方形、折叠或面积条件，要求点的坐标或另一条直线。
      - 为什么可行：水平线段的长是横坐标之差的绝对值，竖直线段的长是纵坐标之差的绝对值，所以向坐标轴作垂线，就能把斜的条件化为坐标。
      - 遇到等腰直角三角形或正方形，像图中那样作 $CD\perp x$ 轴，得 $\triangle AOB\cong\triangle CDA$（AAS）；遇到 $45^\circ$ 角，先作垂线补出等腰直角三角形。
      - 遇到折叠，设未知线段，用勾股定理列方程；遇到面积，优先以坐标轴上的线段为底。
      - 易错：由长度写坐标要看象限；“点在直线上”或“在坐标轴上”时，常有两个位置。
    example: |-
      直线 $y=-2x+4$ 与 $x$ 轴、$y$ 轴分别交于点 $A$，$B$，点 $C$ 在第一象限，$\angle BAC=90^\circ$，$AC=AB$。
      （1）求点 $C$ 的坐标；
      （2）求直线 $BC$ 的解析式；
      （3）点 $P$ 在 $x$ 轴上，$\triangle ABP$ 与 $\triangle ABC$ 的面积相等，求点 $P$ 的坐标。
      解：（1）如图，由解析式得 $A(2,0)$，$B(0,4)$。
      作 $CD\perp x$ 轴于点 $D$。
      $\because\angle OBA+\angle OAB=90^\circ$，$\angle DAC+\angle OAB=90^\circ$，
      $\therefore\angle OBA=\angle DAC$（同角的余角相等）。
      在 $\triangle AOB$ 和 $\triangle CDA$ 中，
      $\begin{cases}\angle AOB=\angle CDA\\\angle OBA=\angle DAC\\AB=CA\end{cases}$
      $\therefore\triangle AOB\cong\triangle CDA$（AAS）。
      $\therefore AD=OB=4$，$CD=OA=2$。
      $\therefore OD=2+4=6$，$C(6,2)$。
      （2）设直线 $BC$ 为 $y=kx+4$，
      则 $6k+4=2$，$k=-\frac13$。
      $\therefore$ 直线 $BC$ 的解析式是 $y=-\frac13x+4$。
      （3）$\because AB^2=2^2+4^2=20$，
      $\therefore S_{\triangle ABC}=\frac12AB^2=10$。
      由 $\frac12AP\times4=10$，得 $AP=5$。
      $\because$ 点 $P$ 可以在点 $A$ 的右侧或左侧，
      $\therefore$ 点 $P$ 的坐标是 $(7,0)$ 或 $(-3,0)$。
    exampleFigure:
      about: 直线与坐标轴交于 A、B，等腰直角三角形 ABC 在第一象限，CD 垂直于 x 轴
      points: { A: [2, 0], B: [0, 4], C: [6, 2], D: [6, 0] }
      draw: ['axes -1.5 7.5 -1.3 5.5', 'plot "-2*x+4" -0.5 2.5 accent', segment A C B, segment C D dashed, right B A C]
    formulas: [line-intercept-formula]
    graph: { entries: 'y=-2x+4;y=-1/3x+4;A(2,0);B(0,4);C(6,2);P(7,0);Q(-3,0);△ABC' }

formulas:
  - id: linear-function-form
    category: function
    name: 一次函数的解析式
    english: Equation of a linear function
    aliases: [一次函数表达式, 斜截式, 直线解析式]
    latex: y=kx+b
    conditions: $k$，$b$ 是常数，且 $k\ne0$。
    variables:
      k: 一次项系数，$x$ 每增加 $1$ 时 $y$ 的改变量
      b: 常数项，直线与 $y$ 轴交点的纵坐标
    check:
      let:
        P: '[real(-9, -1), real(-9, 9)]'
        Q: '[real(2, 9), real(-9, 9)]'
        b: meet(P, Q, [0, 0], [0, 1])[1]
        k: meet(P, Q, [1, 0], [1, 1])[1] - b
        x y: along(P, Q, real(-2, 2))

  - id: direct-proportion-form
    category: function
    name: 正比例函数的解析式
    english: Equation of a direct proportion
    aliases: [正比例函数表达式]
    latex: y=kx
    conditions: $k$ 是常数，且 $k\ne0$。
    variables:
      k: 比例系数，图象经过原点和点 $(1,k)$
    check:
      let: { k: 'nonzero(-9, 9)', x y: 'along([0, 0], [1, k], real(-9, 9))' }

  - id: linear-function-monotonicity
    category: function
    name: 一次函数的增减性
    english: When a linear function increases
    aliases: [一次函数单调性, y随x的增大而增大]
    statement: $k>0$ 时，$y$ 随 $x$ 的增大而增大；$k<0$ 时，$y$ 随 $x$ 的增大而减小。
    latex: \begin{gathered}k>0\Leftrightarrow y_1<y_2\\k<0\Leftrightarrow y_1>y_2\end{gathered}
    conditions: 点 $(x_1,y_1)$，$(x_2,y_2)$ 在直线 $y=kx+b$ 上，且 $x_1<x_2$。
    variables:
      k: 一次项系数
      y_1, y_2: 左、右两点的纵坐标
    check:
      let:
        k: pick(-1, 1) * pick(real(0.05, 0.95), real(1, 5))
        b: real(-9, 9)
        x1: real(-9, 9)
        x2: x1 + real(0.1, 9)
        y1: k*x1 + b
        y2: k*x2 + b

  - id: line-translation-rule
    category: function
    name: 直线的平移规律
    english: Translation rule for lines
    aliases: [一次函数平移公式, 上加下减]
    statement: 把直线 $y=kx+b$ 向左平移 $m$ 个单位长度，再向上平移 $n$ 个单位长度，得到下面的直线。
    latex: y=k(x+m)+b+n
    conditions: 直线 $y=kx+b$（$k\ne0$）向左平移 $m$ 个、向上平移 $n$ 个单位长度（$m>0$，$n>0$）。向右平移时把 $+m$ 改为 $-m$，向下平移时把 $+n$ 改为 $-n$。
    variables:
      m: 向左平移的距离
      n: 向上平移的距离
    check:
      let:
        k: nonzero(-5, 5)
        b: real(-9, 9)
        m: real(0.1, 9)
        n: real(0.1, 9)
        t: real(-9, 9)
        x y: shift([t, k*t + b], [0, 0], [-m, n])

  - id: parallel-lines-equal-k
    category: function
    name: 两个一次函数的图象平行的条件
    english: Condition for parallel graphs
    aliases: [平行k相等, 斜率相等]
    statement: 两条不重合的直线，一次项系数相等时互相平行；反过来，互相平行时一次项系数相等。
    latex: l_1\parallel l_2\Leftrightarrow k_1=k_2
    conditions: 两条直线是 $y=k_1x+b_1$ 和 $y=k_2x+b_2$，$k_1$，$k_2$ 都不为 $0$，且 $b_1\ne b_2$。若 $k$，$b$ 都分别相等，两条直线重合。
    variables:
      l_1: 直线 $y=k_1x+b_1$
      l_2: 直线 $y=k_2x+b_2$
    check:
      let:
        k1: nonzero(-2, 2)
        k2: pick(k1, nonzero(-3, 3))
        b1: real(-9, 9)
        b2: b1 + nonzero(-5, 5)
      means:
        l_1\parallel l_2: parallel([0, b1], [1, k1 + b1], [0, b2], [1, k2 + b2])

  - id: linear-k-from-two-points
    category: function
    name: 由两点求一次函数的 k
    english: Slope from two points
    aliases: [斜率公式, 两点求k]
    statement: 一次项系数等于纵坐标的改变量除以横坐标的改变量。
    latex: k=\frac{y_2-y_1}{x_2-x_1}
    conditions: 两点都在直线 $y=kx+b$ 上，且 $x_1\ne x_2$；分子、分母相减的顺序要一致。
    variables:
      x_1, y_1: 第一个点的横、纵坐标
      x_2, y_2: 第二个点的横、纵坐标
    check:
      let:
        k: nonzero(-5, 5)
        b: real(-9, 9)
        x1: real(-9, 9)
        x2: x1 + nonzero(-9, 9)
        y1: k*x1 + b
        y2: k*x2 + b

  - id: line-intercept-formula
    category: function
    name: 直线与坐标轴的交点
    english: Intercepts of a line
    aliases: [横截距, 纵截距]
    statement: 直线 $y=kx+b$ 与 $x$ 轴交于 $(x_0,0)$，与 $y$ 轴交于 $(0,y_0)$。
    latex: x_0=-\frac{b}{k},\quad y_0=b
    conditions: 直线是 $y=kx+b$，$k\ne0$。$b=0$ 时两个交点都是原点。
    variables:
      x_0: 与 $x$ 轴交点的横坐标，也是方程 $kx+b=0$ 的解
      y_0: 与 $y$ 轴交点的纵坐标
    check:
      let:
        k: nonzero(-5, 5)
        b: real(-9, 9)
        x0: meet([1, k + b], [2, 2*k + b], [0, 0], [1, 0])[0]
        y0: meet([1, k + b], [2, 2*k + b], [0, 0], [0, 1])[1]

  - id: line-axes-triangle-area
    category: function
    name: 直线与坐标轴围成的三角形面积
    english: Area between a line and the axes
    aliases: [坐标三角形面积]
    latex: S_{\triangle AOB}=\frac{b^2}{2|k|}
    conditions: 直线是 $y=kx+b$，$k\ne0$，$b\ne0$。
    variables:
      A, B: 直线与 $x$ 轴、$y$ 轴的交点
      O: 原点
    figure:
      about: 直线与 x 轴交于 A，与 y 轴交于 B，围成直角三角形 AOB
      points: { A: [-4, 0], B: [0, 2.5] }
      draw:
        - polygon (0,0) A B shaded thin
        - axes -5.5 2 -1.2 4
        - line A B accent
    check:
      let:
        k: nonzero(-5, 5)
        b: nonzero(-9, 9)
        O: '[0, 0]'
        A: meet([1, k + b], [2, 2*k + b], O, [1, 0])
        B: meet([1, k + b], [2, 2*k + b], O, [0, 1])

  - id: two-lines-intersection
    category: function
    name: 两条直线的交点坐标
    english: Intersection of two lines
    aliases: [联立解析式, 交点公式]
    statement: 令 $k_1x+b_1=k_2x+b_2$ 求出交点的横坐标，再代入任意一个解析式求纵坐标。
    latex: \begin{gathered}x_0=\frac{b_2-b_1}{k_1-k_2}\\y_0=k_1x_0+b_1\end{gathered}
    conditions: 两条直线是 $y=k_1x+b_1$ 和 $y=k_2x+b_2$，且 $k_1\ne k_2$。
    variables:
      x_0, y_0: 交点的横、纵坐标
    check:
      let:
        k1: nonzero(-5, 5)
        k2: nonzero(-5, 5)
        b1: real(-9, 9)
        b2: real(-9, 9)
        x0 y0: meet([0, b1], [1, k1 + b1], [0, b2], [1, k2 + b2])
      where: abs(k1 - k2) > 0.1
