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
    graph: { preset: inverse, params: { k: '-6' } }

  - id: inverse-proportion-graph
    section: '27.2'
    title: 反比例函数的图象和性质
    english: Graph of an inverse proportion
    aliases: [双曲线, 反比例函数图像, 反比例函数的增减性, 反比例函数图象与性质, 反比例函数图像与性质, 反比例函数的图像和性质, hyperbola]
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
    formulas: [inverse-proportion-form, inverse-proportion-monotonicity]
    graph: { preset: inverse, params: { k: '3' } }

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
    formulas: [inverse-proportion-monotonicity]
    graph: { preset: inverse, params: { k: '-3' } }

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
    graph: { preset: inverse, params: { k: '6' } }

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
    formulas: [hyperbola-rectangle-area, hyperbola-triangle-area]
    graph: { preset: inverse, params: { k: '6' } }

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
    graph: { preset: inverse, params: { k: '2' } }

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
    formulas: [inverse-constant-product]
    graph: { preset: inverse, params: { k: '12' } }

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
    graph: { preset: inverse, params: { k: '6' } }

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
