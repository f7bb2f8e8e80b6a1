id: inverse-proportion-functions
number: 27
grade: 9
term: 1
title: 反比例函数
english: Inverse proportion functions
sections:
  '27.1': 反比例函数的概念
  '27.2': 反比例函数的图象和性质
  '27.3': 实际问题与反比例函数
  专题: 方法与模型
points:
  - id: inverse-proportion-function
    section: '27.1'
    title: 反比例函数
    english: Inverse proportion function
    aliases: [y=k/x, 反比函数, 反比例函数的定义, xy=k]
    definition: 形如 $y=\frac{k}{x}$（$k$ 是常数，$k\ne0$）的函数叫作反比例函数，自变量 $x$ 可以取不等于 $0$ 的一切实数。
    keyPoints:
      - 两个变量成反比例关系，乘积总等于 $k$（常称为比例系数），所以解析式也可以写成 $xy=k$ 或 $y=kx^{-1}$。
      - 因为 $k\ne0$，所以 $x$ 和 $y$ 都不可能等于 $0$。
      - 分母带系数时，系数要算进 $k$ 里：$y=\frac{1}{3x}$ 中 $k=\frac{1}{3}$。
      - $y=\frac{x}{3}$ 和 $y=\frac{3}{x+1}$ 中，$x$ 与 $y$ 的乘积都不是定值，所以 $y$ 都不是 $x$ 的反比例函数。
    example: |-
      $y=(m+1)x^{|m|-2}$ 是反比例函数，求 $m$。
      由 $|m|-2=-1$，得 $m=\pm1$。
      又 $m+1\ne0$，所以 $m=1$。
    formulas: [inverse-proportion-form]
    graph: { preset: inverse, params: { k: '2' } }

  - id: finding-inverse-expression
    section: '27.1'
    title: 求反比例函数的解析式
    english: Finding an inverse proportion
    aliases: [反比例函数求k, 反比例函数表达式, 横纵坐标之积]
    definition: 反比例函数只有一个待定系数 $k$，知道一组 $x$，$y$ 的对应值，就能由 $k=xy$ 确定它的解析式。
    keyPoints:
      - 设 $y=\frac{k}{x}$，代入一组对应值求出 $k$，再写出解析式。
      - 同一个反比例函数的任意两组对应值乘积相等，可以直接据此列方程。
      - 判断一个点是否在图象上，只要看它的横、纵坐标之积是否等于 $k$。
      - 求 $k$ 用乘法，不要与正比例函数的 $k=\frac{y}{x}$ 混淆。
    example: |-
      $y$ 是 $x$ 的反比例函数，$x=-2$ 时 $y=3$。求 $x=4$ 时 $y$ 的值。
      $k=-2\times3=-6$，所以 $y=-\frac{6}{x}$。
      $x=4$ 时，$y=-\frac{3}{2}$。
    formulas: [inverse-constant-product]
    graph: { entries: 'y=k/x;k=-1;A(-2,3);x=4' }

  - id: inverse-proportion-graph
    section: '27.2'
    title: 反比例函数的图象和性质
    english: Graph of an inverse proportion
    aliases: [双曲线, 反比例函数图象, 反比例函数的增减性, 反比例函数图象与性质, hyperbola]
    definition: 反比例函数 $y=\frac{k}{x}$（$k\ne0$）的图象由两支曲线组成，叫作双曲线。
    keyPoints:
      - $k>0$ 时，两支分别在第一、三象限，在每一个象限内，$y$ 随 $x$ 的增大而减小。
      - $k<0$ 时，两支分别在第二、四象限，在每一个象限内，$y$ 随 $x$ 的增大而增大。
      - 两支都无限靠近坐标轴，但不与坐标轴相交；$|k|$ 越大，图象离原点越远。
      - 两支是断开的，画图时不能连在一起，说增减性时不能省去“在每一个象限内”。
    figure:
      about: k 大于 0 的双曲线在第一、三象限，用虚线画的 k 小于 0 的双曲线在第二、四象限
      draw:
        - axes -5 5 -5 5
        - plot "3/x" 0.67 4.5 accent
        - plot "3/x" -4.5 -0.67 accent
        - plot "-3/x" 0.67 4.5 dashed
        - plot "-3/x" -4.5 -0.67 dashed
        - label (3,2.8) "k>0"
        - label (-3,2.8) "k<0"
    example: |-
      在 $y=\frac{m-2}{x}$ 图象的每一支上，$y$ 都随 $x$ 的增大而增大。求 $m$ 的范围和图象所在的象限。
      由增减性得 $m-2<0$，所以 $m<2$。
      图象在第二、四象限。
    examExample: |-
      如图，反比例函数 $y=\frac{k}{x}$ 的图象经过点 $A(-2,4)$。
      （1）求它的解析式；
      （2）当 $1\le x\le4$ 时，求 $y$ 的取值范围；
      （3）当 $y<4$ 时，求 $x$ 的取值范围。
      解：（1）$k=-2\times4=-8$。
      $\therefore$ 解析式是 $y=-\frac8x$。
      （2）当 $x=1$ 时，$y=-8$；当 $x=4$ 时，$y=-2$。
      $\because$ 在第四象限内，$y$ 随 $x$ 的增大而增大，
      $\therefore-8\le y\le-2$。
      （3）在第二象限内，比点 $A$ 低的点在它的左侧，即 $x<-2$。
      在第四象限内，函数值都是负数，都符合要求。
      $\therefore x<-2$ 或 $x>0$。
    examFigure:
      about: 第二、四象限的双曲线经过点 A
      points: { A: [-2, 4] }
      draw: ['axes -8 8 -7.5 8', 'plot "-8/x" -7.3 -1.15 accent', 'plot "-8/x" 1.15 7.3 accent', dot A]
    formulas: [inverse-proportion-form, inverse-proportion-monotonicity]
    graph: { entries: 'y=(m-2)/x;m=-1' }
    examGraph: { entries: 'y=-8/x;y=4;x=1;x=4;A(-2,4)' }

  - id: comparing-inverse-values
    section: '27.2'
    title: 比较反比例函数值的大小
    english: Comparing values of an inverse proportion
    aliases: [反比例函数比大小, 同支异支]
    definition: 比较双曲线上两点的纵坐标，先看它们是否在同一支上：在同一支上用增减性，在不同的两支上看正负。
    keyPoints:
      - 横坐标同号的点在同一支上，异号的点分别在两支上。
      - 有三个或更多的点时，先把函数值分成正、负两组，再在组内比较。
      - $k$ 含字母时先判断符号，如 $k=m^2+1$ 一定是正数，再画草图描点。
      - 只知道 $x_1<x_2$ 而不知道它们的符号时，不能确定 $y_1$，$y_2$ 的大小。
    example: |-
      点 $(-3,y_1)$，$(-1,y_2)$，$(2,y_3)$ 在 $y=\frac{k}{x}$（$k<0$）的图象上，比较三个函数值。
      前两点在第二象限，且 $-3<-1$，所以 $0<y_1<y_2$。
      第三点在第四象限，$y_3<0$。
      所以 $y_3<y_1<y_2$。
    examExample: |-
      点 $A(m-1,y_1)$，$B(m+2,y_2)$ 都在反比例函数 $y=\frac{k}{x}$（$k>0$）的图象上。若 $y_1<y_2$，则 $m$ 的取值范围是（　　）
      A．$m<-2$
      B．$m>1$
      C．$-2<m<1$
      D．$m<-2$ 或 $m>1$
      解：$\because m-1<m+2$，$\therefore$ 点 $A$ 在点 $B$ 左侧。
      ①若两点在同一支上，因为 $y$ 随 $x$ 的增大而减小，点 $A$ 较高，不合题意。
      ②若两点不在同一支上，则点 $A$ 在第三象限，点 $B$ 在第一象限，符合 $y_1<y_2$。
      $\therefore\begin{cases}m-1<0\\m+2>0\end{cases}$
      解得 $-2<m<1$，选 C。
    formulas: [inverse-proportion-monotonicity]
    graph: { entries: 'y=k/x;k=-3;x=-3;x=-1;x=2' }
    examGraph: { entries: 'y=k/x;k=2;x=-1;x=2' }

  - id: hyperbola-symmetry
    section: '27.2'
    title: 双曲线的对称性
    english: Symmetry of a hyperbola
    aliases: [反比例函数的对称性, 正比例函数与反比例函数的交点, 双曲线关于原点对称, 双曲线中心对称]
    definition: 如果点 $(a,b)$ 在双曲线 $y=\frac{k}{x}$ 上，那么点 $(-a,-b)$，$(b,a)$，$(-b,-a)$ 也在这条双曲线上。
    keyPoints:
      - 这四个点的横、纵坐标之积都等于 $k$。画好一支，把坐标都变成相反数就得到另一支，我们说两支关于原点对称。
      - 双曲线是轴对称图形，对称轴是直线 $y=x$ 和直线 $y=-x$。
      - 过原点的直线与双曲线相交时，两个交点的横、纵坐标分别互为相反数，原点是它们连线的中点。
      - 双曲线不关于坐标轴对称；沿坐标轴翻折，得到的是 $y=-\frac{k}{x}$ 的图象。
    example: |-
      如图，直线 $y=mx$ 与双曲线 $y=\frac{k}{x}$ 交于 $A$，$B$，已知 $A(3,2)$，求点 $B$ 的坐标。
      直线过原点，两个交点的坐标分别互为相反数。
      所以 $B(-3,-2)$。
    exampleFigure:
      about: 过原点的直线与双曲线交于第一象限的点 A 和第三象限的点 B
      points: { A: [3, 2], B: [-3, -2] }
      draw:
        - axes -6 6 -5 5.5
        - plot "6/x" 1.25 5.5 accent
        - plot "6/x" -5.5 -1.25 accent
        - line A B
        - dot A B
    examExample: |-
      如图，直线 $y=2x$ 与双曲线 $y=\frac{k}{x}$ 交于点 $A(m,4)$ 和点 $B$，点 $C$ 在 $x$ 轴的正半轴上，$\angle ACB=90^\circ$。
      （1）求 $k$ 和点 $B$ 的坐标；
      （2）求 $\triangle ABC$ 的面积。
      解：（1）由 $2m=4$，得 $m=2$，$\therefore A(2,4)$。
      $\therefore k=2\times4=8$。
      $\because$ 点 $A$，$B$ 关于原点对称，$\therefore B(-2,-4)$。
      （2）$\because OA=OB$，$\angle ACB=90^\circ$，
      $\therefore OC=\frac12AB=OA$（直角三角形斜边上的中线等于斜边的一半）。
      $\therefore OC=\sqrt{2^2+4^2}=2\sqrt5$。
      $\therefore S_{\triangle ABC}=S_{\triangle AOC}+S_{\triangle BOC}=2\times\frac12\times2\sqrt5\times4=8\sqrt5$。
    examFigure:
      about: 过原点的直线与双曲线交于 A、B，点 C 在 x 轴正半轴上，角 ACB 是直角
      points: { A: [2, 4], B: [-2, -4], C: '[2*sqrt(5), 0]' }
      draw: ['axes -7 7.5 -6.5 7', 'plot "8/x" 1.3 6.6 accent', 'plot "8/x" -6.6 -1.3 accent', 'plot "2*x" -2.9 2.9', segment A C B, right A C B]
    graph: { entries: 'y=6/x;y=2/3x;A(3,2);B(-3,-2)' }
    examGraph: { entries: 'y=8/x;y=2x;A(2,4);B(-2,-4);C(2√5,0);△ABC' }

  - id: geometric-meaning-of-k
    section: '27.2'
    title: 反比例函数中 k 的几何意义
    english: Geometric meaning of k
    aliases: [k的几何意义, 反比例函数面积问题, 面积不变性]
    definition: 过双曲线 $y=\frac{k}{x}$ 上任意一点向两条坐标轴作垂线，两条垂线与坐标轴围成的矩形的面积都等于 $|k|$。
    keyPoints:
      - 矩形的两条邻边长是 $|x|$ 和 $|y|$，面积是 $|xy|$，与点在双曲线上的位置无关。
      - 以这个点、一个垂足和原点为顶点的直角三角形，面积是 $\frac{1}{2}|k|$。
      - 遇到别的图形，常通过割补或“同底等高”转化成这样的矩形或三角形。
      - 由面积只能求出 $|k|$，符号还要看图象所在的象限。
    example: |-
      如图，点 $P$ 在 $y=\frac{k}{x}$ 位于第一象限的图象上，矩形 $OAPB$ 的面积是 $6$，求 $k$。
      由面积得 $|k|=6$。
      图象在第一象限，$k>0$，所以 $k=6$。
    exampleFigure: &rectangle
      about: 双曲线上的点 P 向 x 轴、y 轴作垂线，垂足是 A 和 B，矩形 OAPB 涂有阴影
      points: { P: [3, 2], A: [3, 0], B: [0, 2] }
      draw:
        - polygon (0,0) A P B shaded
        - axes -1 6 -1 5.2
        - plot "6/x" 1.3 5.5 accent
        - dot P
    examExample: |-
      点 $A$ 在 $y=\frac{k}{x}$（$k<0$，$x<0$）的图象上，点 $B$ 在 $y=\frac8x$（$x>0$）的图象上，$AB\parallel x$ 轴，交 $y$ 轴于点 $D$。点 $C$ 在 $x$ 轴上，$\triangle ABC$ 的面积是 $5$。
      （1）求 $k$；
      （2）若 $OA\perp OB$，求点 $B$ 的坐标。
      解：（1）如图，连接 $OA$，$OB$。$\because AB\parallel x$ 轴，
      $\therefore S_{\triangle AOB}=S_{\triangle ABC}=5$（同底等高）。
      $\because S_{\triangle BOD}=\frac12\times8=4$，$\therefore S_{\triangle AOD}=5-4=1$。
      $\therefore\frac12|k|=1$。又 $k<0$，$\therefore k=-2$。
      （2）设 $OD=h$，则 $AD=\frac2h$，$BD=\frac8h$，$AB=\frac{10}{h}$。
      $\because OA^2+OB^2=AB^2$，
      $\therefore\frac{4}{h^2}+h^2+\frac{64}{h^2}+h^2=\frac{100}{h^2}$。
      整理，得 $h^4=16$。$\because h>0$，$\therefore h=2$。
      $\therefore B(4,2)$。
    examFigure:
      about: 水平线段 AB 的两端分别在第二、第一象限的两支曲线上，交 y 轴于 D，点 C 在 x 轴上
      points: { A: [-1, 2], B: [4, 2], C: [2.6, 0], D: [0, 2] }
      draw: [polygon A B C shaded, 'axes -4 7 -1 5.5', 'plot "-2/x" -3.7 -0.42 accent', 'plot "8/x" 1.65 6.5 accent', 'segment A (0,0) B dashed']
    formulas: [hyperbola-rectangle-area, hyperbola-triangle-area]
    graph: { entries: 'y=6/x(x>0);P(3,2);A(3,0);B(0,2);PA;PB' }
    examGraph: { entries: 'y=-2/x(x<0);y=8/x(x>0);A(-1,2);B(4,2);C(3,0);△ABC' }

  - id: hyperbola-and-line
    section: '27.2'
    title: 反比例函数与一次函数的图象
    english: A hyperbola and a line
    aliases: [反比例函数与一次函数综合, 直线与双曲线的交点, 三线四区]
    definition: 直线与双曲线的交点坐标同时满足两个解析式，把两个解析式联立，就能求出交点。
    keyPoints:
      - 已知一个交点和另一个交点的一个坐标时，先求反比例函数的 $k$，再补全另一个交点，最后用两点确定直线。
      - 直线是一次函数的图象时，联立后去分母得到一元二次方程，由判别式可知公共点有两个、一个还是没有。
      - 比较函数值时，用交点的横坐标和 $0$ 把 $x$ 轴分段，逐段看哪个图象在上方。
      - 求两个交点与原点围成的三角形的面积，常沿坐标轴把它分成（或补成）两个三角形。
      - 不等式即使带等号，解集也不能包含 $x=0$。
    example: |-
      如图，求直线 $y=x-1$ 与双曲线 $y=\frac{2}{x}$ 的交点 $A$，$B$。
      由 $x-1=\frac{2}{x}$，得 $x^2-x-2=0$。
      解得 $x_1=2$，$x_2=-1$，都不使分母为 $0$。
      交点是 $A(2,1)$，$B(-1,-2)$。
    exampleFigure:
      about: 直线与双曲线交于第一象限的点 A 和第三象限的点 B
      points: { A: [2, 1], B: [-1, -2] }
      draw:
        - axes -4.5 4.5 -4 4.2
        - plot "2/x" 0.55 4 accent
        - plot "2/x" -4 -0.55 accent
        - plot "x-1" -2.6 3.8
        - dot A B
    examExample: |-
      如图，直线 $y=kx+b$ 与双曲线 $y=\frac{m}{x}$ 交于点 $A(-1,4)$，$B(n,-2)$，与 $y$ 轴交于点 $C$。
      （1）求两个函数的解析式；
      （2）求 $\triangle AOB$ 的面积；
      （3）写出不等式 $kx+b\ge\frac{m}{x}$ 的解集。
      解：（1）$m=-1\times4=-4$，$\therefore$ 双曲线是 $y=-\frac4x$。
      由 $-2n=-4$，得 $n=2$，$\therefore B(2,-2)$。
      把点 $A$，$B$ 的坐标代入，得 $\begin{cases}-k+b=4\\2k+b=-2\end{cases}$
      解得 $k=-2$，$b=2$，$\therefore$ 直线是 $y=-2x+2$。
      （2）$\because C(0,2)$，$\therefore OC=2$。
      $\therefore S_{\triangle AOB}=S_{\triangle AOC}+S_{\triangle BOC}=\frac12\times2\times1+\frac12\times2\times2=3$。
      （3）用 $-1$，$0$，$2$ 把 $x$ 轴分成四段，取直线不低于双曲线的部分，
      得 $x\le-1$ 或 $0<x\le2$。
    examFigure:
      about: 下降的直线与双曲线交于第二象限的点 A 和第四象限的点 B，与 y 轴交于 C
      points: { A: [-1, 4], B: [2, -2], C: [0, 2] }
      draw: ['polygon A (0,0) B shaded thin', 'axes -5 5.5 -4.8 6', 'plot "-4/x" -4.7 -0.72 accent', 'plot "-4/x" 0.9 5 accent', 'plot "-2*x+2" -1.7 3.1', dot A B]
    graph: { entries: 'y=2/x;y=x-1;A(2,1);B(-1,-2)' }
    examGraph: { entries: 'y=-4/x;y=-2x+2;A(-1,4);B(2,-2);C(0,2);O(0,0);△AOB' }

  - id: inverse-proportion-applications
    section: '27.3'
    title: 用反比例函数解决实际问题
    english: Applying inverse proportion
    aliases: [反比例函数应用题, 乘积一定]
    definition: 实际问题中，两个变量的乘积是一个不为 $0$ 的定值时，其中一个变量就是另一个的反比例函数。
    keyPoints:
      - 路程一定时的速度与时间，体积一定时柱体的底面积与高，工作总量一定时的效率与时间，都是这样的关系。
      - 先找出不变的乘积作为 $k$，再写解析式和自变量的范围。
      - 遇到“至少”“不超过”，先算恰好相等时的值，再用增减性确定范围。
      - 这些量通常都是正数，图象只取第一象限的一支或其中一段。
    example: |-
      一批货物每天运 $2$ 吨，$6$ 天运完。要在 $4$ 天内运完，每天至少运多少吨？
      总量是 $12$ 吨，每天运量 $v$ 与天数 $t$ 满足 $v=\frac{12}{t}$。
      $t=4$ 时 $v=3$；$t$ 越小，$v$ 越大。
      所以每天至少运 $3$ 吨。
    examExample: |-
      给教室喷药消毒，空气中药物的浓度 $y$（毫克/立方米）与时间 $x$（分）的关系如图：喷药的 $4$ 分钟内 $y$ 与 $x$ 成正比例，喷完时浓度是 $8$，此后 $y$ 与 $x$ 成反比例。
      （1）分别求两段的解析式；
      （2）浓度不低于 $4$ 的时间持续 $5$ 分钟以上才有效，这次消毒有效吗？
      （3）喷完后，浓度降到 $1.6$ 才能进教室。从喷完算起，至少要等多久？
      解：（1）当 $0\le x\le4$ 时，设 $y=ax$，
      由 $4a=8$，得 $a=2$，$\therefore y=2x$。
      当 $x>4$ 时，设 $y=\frac{k}{x}$，
      则 $k=4\times8=32$，$\therefore y=\frac{32}{x}$。
      （2）①上升时，由 $2x=4$，得 $x=2$。
      ②下降时，由 $\frac{32}{x}=4$，得 $x=8$。
      持续了 $8-2=6$（分），$6>5$。
      答：这次消毒有效。
      （3）由 $\frac{32}{x}=1.6$，得 $x=20$。
      从喷完算起是 $20-4=16$（分）。
      答：至少要等 $16$ 分钟。
    examFigure:
      about: 图象从原点沿直线上升到 (4, 8)，再沿曲线下降
      stretch: true
      draw: ['axes -2.5 24 -1.3 10', 'plot "2*x" 0 4 accent', 'plot "32/x" 4 22 accent', 'segment (0,8) (4,8) (4,0) dashed thin', 'label (4,-0.75) "4"', 'label (-1.1,8) "8"']
    formulas: [inverse-constant-product]
    graph: { entries: 'v=12/t(t>0);A(6,2);B(4,3)' }
    examGraph: { entries: 'y=2x(0≤x≤4)，32/x(x>4);y=4;y=1.6' }

  - id: inverse-proportion-in-physics
    section: '27.3'
    title: 物理中的反比例关系
    english: Inverse proportion in physics
    aliases: [杠杆原理, 欧姆定律, 压强与受力面积, 电流与电阻]
    definition: 许多物理公式含有三个量，其中一个量是另外两个量的乘积。这个乘积一定（且不为 $0$）时，另外两个量成反比例关系。
    keyPoints:
      - 电压 $U$ 一定时，电流 $I=\frac{U}{R}$ 是电阻 $R$ 的反比例函数。
      - 压力 $F$ 一定时，压强 $p=\frac{F}{S}$ 是受力面积 $S$ 的反比例函数。
      - 杠杆平衡且阻力与阻力臂一定时，动力与动力臂的乘积不变，动力臂越长越省力。
      - 一个量有上限，另一个量就有下限，不等号的方向不能照抄。
    example: |-
      电压恒为 $6\,\text{V}$，要使电流不超过 $2\,\text{A}$，电阻应在什么范围内？
      $I=\frac{6}{R}$，$I=2$ 时 $R=3$。
      $R>0$ 时 $I$ 随 $R$ 的增大而减小，所以电阻不能小于 $3$ 欧。
    graph: { entries: 'y=6/x(x>0);y=2' }

  - id: method-hyperbola-and-geometry
    section: 专题
    title: 专题：反比例函数与几何综合
    english: Hyperbolas and geometry together
    aliases: [设而不求, 反比例函数与矩形, 由面积求k, 反比例函数面积模型]
    definition: 双曲线经过几何图形的顶点或边上的点时，设出其中一点的坐标，用几何条件表示其他点，再利用“横、纵坐标之积都等于 $k$”或 $k$ 的几何意义列方程。
    figure:
      about: 双曲线上两点 A、B 向 x 轴作垂线，垂足是 C、D，三角形 OAB 与梯形 ACDB 面积相等
      points: { A: [1.5, 4], B: [4.5, 1.3333333333333333], C: [1.5, 0], D: [4.5, 0] }
      draw: ['polygon (0,0) A B shaded', 'axes -1 6.5 -1 5.6', 'plot "6/x" 1.17 6 accent', segment A C dashed, segment B D dashed, dot A B]
    keyPoints:
      - 怎样识别：图中有双曲线和矩形、三角形等，只给面积或线段的比，不给点的坐标，却要求 $k$。
      - 为什么可行：设双曲线上一点为 $\left(a,\frac{k}{a}\right)$，水平的长都是 $a$ 的倍数，竖直的长都是 $\frac{k}{a}$ 的倍数，算面积时 $a$ 就约掉了，不必求出它。
      - 图中 $S_{\triangle OAC}=S_{\triangle OBD}$。从四边形 $OABD$ 中分别去掉这两个三角形，可知梯形 $ACDB$ 与 $\triangle OAB$ 的面积相等。
      - 有两个点在同一条双曲线上时，把它们的坐标都表示出来，令两个乘积相等，就得到方程。
      - 易错：只有双曲线上的点，坐标之积才等于 $k$；图象不在第一象限时，长度要取绝对值，$k$ 的符号由象限决定。
    example: |-
      如图，矩形 $OABC$ 的顶点 $A$，$C$ 分别在 $x$ 轴、$y$ 轴的正半轴上，双曲线 $y=\frac{k}{x}$（$x>0$）交 $AB$ 于点 $D$，交 $BC$ 于点 $E$。$BD=2AD$，四边形 $ODBE$ 的面积是 $8$。
      （1）求 $k$；
      （2）求证：$BE=2CE$；
      （3）求 $\triangle ODE$ 的面积。
      解：（1）设 $D\left(a,\frac{k}{a}\right)$。
      $\because BD=2AD$，$\therefore B\left(a,\frac{3k}{a}\right)$。
      $\therefore$ 矩形的面积是 $a\cdot\frac{3k}{a}=3k$。
      $\because$ 点 $D$，$E$ 都在双曲线上，
      $\therefore S_{\triangle OAD}=S_{\triangle OCE}=\frac12k$。
      $\therefore3k-\frac12k-\frac12k=8$，解得 $k=4$。
      （2）$\because OC=\frac{12}{a}$，$CE\cdot OC=4$，$\therefore CE=\frac{a}{3}$。
      $\therefore BE=a-\frac{a}{3}=\frac{2a}{3}$，$\therefore BE=2CE$。
      （3）$\because BD=\frac{8}{a}$，
      $\therefore S_{\triangle BDE}=\frac12\cdot\frac{2a}{3}\cdot\frac8a=\frac83$。
      $\therefore S_{\triangle ODE}=8-\frac83=\frac{16}{3}$。
    exampleFigure:
      about: 第一象限的双曲线与矩形 OABC 的边 AB、BC 分别交于 D、E，四边形 ODBE 涂有阴影
      points: { A: [4, 0], B: [4, 3], C: [0, 3], D: [4, 1], E: '[4/3, 3]' }
      draw: ['polygon (0,0) D B E shaded', 'axes -0.8 5.6 -0.8 4.5', segment A B C, segment D E thin, 'plot "4/x" 0.98 5.2 accent']
    formulas: [hyperbola-rectangle-area, hyperbola-triangle-area, inverse-constant-product]
    graph: { entries: 'y=4/x(x>0);O(0,0);A(4,0);B(4,3);C(0,3);D(4,1);E(4/3,3);AB;BC;△ODE' }

formulas:
  - id: inverse-proportion-form
    category: function
    name: 反比例函数的解析式
    english: Equation of an inverse proportion
    aliases: [y=k/x, 反比例函数三种形式, 双曲线解析式]
    latex: y=\frac{k}{x}=kx^{-1}
    conditions: $k$ 是常数，$k\ne0$，且 $x\ne0$。
    variables:
      k: 比例系数，等于每一组 $x$，$y$ 的乘积
    check:
      let: { x: 'nonzero(-9, 9)', y: 'nonzero(-9, 9)', k: x*y }

  - id: inverse-constant-product
    category: function
    name: 双曲线上点的坐标之积
    english: Constant product on a hyperbola
    aliases: [xy=k, 乘积相等]
    statement: 同一个反比例函数的图象上，每个点的横、纵坐标之积都相等。
    latex: x_1y_1=x_2y_2=k
    conditions: 两点都在 $y=\frac{k}{x}$（$k\ne0$）的图象上，可以不在同一支上。
    variables:
      x_1, y_1: 第一个点的横、纵坐标
      x_2, y_2: 第二个点的横、纵坐标
    check:
      let: { k: 'nonzero(-9, 9)', x1: 'nonzero(-9, 9)', x2: 'nonzero(-9, 9)', y1: k / x1, y2: k / x2 }

  - id: inverse-proportion-monotonicity
    category: function
    name: 反比例函数的增减性
    english: How an inverse proportion changes
    aliases: [反比例函数单调性, 在每个象限内]
    statement: 在每一个象限内，$k>0$ 时 $y$ 随 $x$ 的增大而减小，$k<0$ 时 $y$ 随 $x$ 的增大而增大。
    latex: \begin{gathered}k>0\Leftrightarrow y_1>y_2\\k<0\Leftrightarrow y_1<y_2\end{gathered}
    conditions: 点 $(x_1,y_1)$，$(x_2,y_2)$ 在 $y=\frac{k}{x}$ 图象的同一支上，且 $x_1<x_2$。
    variables:
      k: 比例系数
      y_1, y_2: 左、右两点的纵坐标
    check:
      let: { k: 'pick(-1, 1) * pick(real(0.05, 0.95), real(1, 9))', x1: 'real(-9, 9)', x2: 'real(-9, 9)', y1: k / x1, y2: k / x2 }
      where: x1 < x2 && x1*x2 > 0

  - id: hyperbola-rectangle-area
    category: function
    name: k 的几何意义（矩形）
    english: Rectangle under a hyperbola
    aliases: [反比例函数矩形面积]
    statement: 过双曲线上一点向两条坐标轴作垂线，与坐标轴围成的矩形的面积等于比例系数的绝对值。
    latex: S=PA\cdot PB=|k|
    conditions: 点 $P$ 在 $y=\frac{k}{x}$（$k\ne0$）的图象上，$PA\perp x$ 轴，$PB\perp y$ 轴。
    variables:
      S: 矩形 $OAPB$ 的面积
      A, B: 垂足
    figure: *rectangle
    check:
      let:
        k: nonzero(-9, 9)
        t: nonzero(-9, 9)
        O: '[0, 0]'
        P: '[t, k / t]'
        A: foot(P, O, [1, 0])
        B: foot(P, O, [0, 1])
        S: area(O, A, P, B)

  - id: hyperbola-triangle-area
    category: function
    name: k 的几何意义（三角形）
    english: Triangle under a hyperbola
    aliases: [反比例函数三角形面积, 二分之k]
    statement: 以双曲线上一点、它到一条坐标轴的垂足和原点为顶点的三角形，面积等于比例系数绝对值的一半。
    latex: S_{\triangle OAP}=\frac{1}{2}|k|
    conditions: 点 $P$ 在 $y=\frac{k}{x}$（$k\ne0$）的图象上，$PA$ 垂直于一条坐标轴。
    variables:
      A: 垂足
      O: 原点
    figure:
      about: 双曲线上的点 P 向 x 轴作垂线，垂足是 A，三角形 OAP 涂有阴影
      points: { P: [3, 2], A: [3, 0], _O: [0, 0] }
      draw:
        - polygon _O A P shaded
        - axes -1 6 -1 5.2
        - plot "6/x" 1.3 5.5 accent
        - right P A _O
        - dot P
    check:
      let:
        k: nonzero(-9, 9)
        t: nonzero(-9, 9)
        O: '[0, 0]'
        P: '[t, k / t]'
        A: foot(P, O, pick([1, 0], [0, 1]))
