id: quadratic-functions
number: 26
grade: 9
term: 1
title: 二次函数
english: Quadratic functions
sections:
  '26.1': 二次函数的概念
  '26.2': 二次函数的图象和性质
  '26.3': 二次函数与一元二次方程
  '26.4': 实际问题与二次函数
points:
  - id: quadratic-function-concept
    section: '26.1'
    title: 二次函数
    english: Quadratic function
    aliases: [二次函数的定义, 二次函数一般式, 2次函数]
    definition: 形如 $y=ax^2+bx+c$（$a$，$b$，$c$ 是常数，$a\ne0$）的函数叫作二次函数。其中 $x$ 是自变量，$a$，$b$，$c$ 分别是二次项系数、一次项系数和常数项。
    keyPoints:
      - 二次函数的解析式是关于自变量的整式，化简后最高次数是 $2$。
      - $b$，$c$ 都可以是 $0$，只有 $a$ 不能是 $0$，所以 $y=3x^2$ 也是二次函数。
      - 自变量一般可取全体实数；在实际问题中，还要使长度、件数等有意义。
      - 先化简再判断：$y=(x+1)^2-x^2$ 化简后是 $y=2x+1$，它是一次函数。
    example: |-
      用 $20\,\text{m}$ 长的绳子围成一个矩形，写出面积 $S$ 关于一边长 $x$ 的函数解析式。
      另一边长为 $(10-x)\,\text{m}$。
      $S=x(10-x)=-x^2+10x$，这是二次函数。
      两边长都是正数，所以 $0<x<10$。
    formulas: [quadratic-function-general-form]
    graph: { preset: quadratic-general, params: { a: '1', b: '-2', c: '-3' } }

  - id: basic-parabola
    section: '26.2'
    title: 二次函数 y=ax² 的图象和性质
    english: The parabola y = ax²
    aliases: [抛物线, 开口方向, 开口大小, 抛物线的顶点, 抛物线的对称轴, 二次函数图像]
    definition: 二次函数的图象是一条轴对称的曲线，叫作抛物线；抛物线与它的对称轴的交点叫作顶点。抛物线 $y=ax^2$（$a\ne0$）的对称轴是 $y$ 轴，顶点是原点。
    keyPoints:
      - $a>0$ 时开口向上，顶点是最低点；$a<0$ 时开口向下，顶点是最高点。
      - $|a|$ 越大，开口越小；$|a|$ 相等的两条抛物线形状相同。
      - $a>0$ 时，在 $y$ 轴左侧 $y$ 随 $x$ 的增大而减小，在右侧 $y$ 随 $x$ 的增大而增大；$a<0$ 时正好相反。
      - 画图时在顶点两侧对称地取点，用平滑的曲线连接，顶点处不能画成尖角。
    figure:
      about: 开口向上的抛物线 y 等于 x 的平方，和开口向下、开口更大的抛物线 y 等于负二分之一 x 的平方
      draw:
        - axes -4 4.5 -3.5 4.5
        - plot "x*x" -2 2 accent
        - plot "-x*x/2" -2.5 2.5
        - label (3.2,3.4) "y=x^2"
        - label (4.4,-1.9) "y=-\frac{1}{2}x^2"
    example: |-
      抛物线 $y=ax^2$ 经过点 $(2,-2)$，求 $a$，并说出开口方向。
      代入得 $4a=-2$，所以 $a=-\frac{1}{2}$。
      因为 $a<0$，所以开口向下。
    graph: { preset: quadratic-vertex, params: { a: '-1/2', h: '0', k: '0' } }

  - id: parabola-shifted-vertically
    section: '26.2'
    title: 二次函数 y=ax²+k 的图象和性质
    english: The parabola y = ax² + k
    aliases: [抛物线上下平移, y=ax²+c]
    definition: 抛物线 $y=ax^2+k$（$a\ne0$）可由 $y=ax^2$ 向上（$k>0$）或向下（$k<0$）平移 $|k|$ 个单位长度得到，对称轴是 $y$ 轴，顶点是 $(0,k)$。
    keyPoints:
      - 对同一个 $x$，函数值都等于 $y=ax^2$ 的函数值加上 $k$，所以图象只改变高低，不改变形状。
      - $x=0$ 时函数取得最值 $k$：$a>0$ 时是最小值，$a<0$ 时是最大值。
      - 二次函数的图象关于 $y$ 轴对称，就是解析式中没有一次项。
      - 顶点在 $y$ 轴上，是 $(0,k)$，不要写成 $(k,0)$。
    figure:
      about: 抛物线 y 等于 x 的平方向下平移 2 个单位长度，顶点从原点移到 (0, -2)
      draw:
        - axes -3.5 4.5 -3 4.5
        - plot "x*x" -2 2 dashed
        - plot "x*x-2" -2.4 2.4 accent
        - dot (0,-2)
        - label (-0.7,-2.4) "-2"
        - label (3,-1.3) "y=x^2-2"
    example: |-
      说出抛物线 $y=-2x^2+3$ 的顶点和函数的最值。
      它由 $y=-2x^2$ 向上平移 $3$ 个单位长度得到，顶点是 $(0,3)$。
      开口向下，所以 $x=0$ 时 $y$ 有最大值 $3$。
    graph: { preset: quadratic-vertex, params: { a: '-2', h: '0', k: '3' } }

  - id: parabola-shifted-horizontally
    section: '26.2'
    title: 二次函数 y=a(x−h)² 的图象和性质
    english: The parabola y = a(x − h)²
    aliases: [抛物线左右平移, 顶点在x轴上]
    definition: 抛物线 $y=a(x-h)^2$（$a\ne0$）可由 $y=ax^2$ 向右（$h>0$）或向左（$h<0$）平移 $|h|$ 个单位长度得到，对称轴是直线 $x=h$，顶点是 $(h,0)$。
    keyPoints:
      - 令括号里的式子等于 $0$，解出的 $x$ 就是顶点的横坐标。
      - 顶点在 $x$ 轴上，抛物线与 $x$ 轴只有这一个公共点。
      - 增减性以直线 $x=h$ 为界，不再以 $y$ 轴为界。
      - $y=(x+2)^2$ 中 $h=-2$，图象是向左平移得到的，不是向右。
    figure:
      about: 抛物线 y 等于 x 的平方向右平移 3 个单位长度，对称轴变为直线 x 等于 3
      draw:
        - axes -2.5 6 -1.5 5
        - plot "x*x" -2 2 dashed
        - plot "(x-3)*(x-3)" 1 5 accent
        - dot (3,0)
        - label (3,-0.5) "3"
        - label (4.6,4.6) "y=(x-3)^2"
    example: |-
      对于 $y=2(x+1)^2$，$x$ 在什么范围内时，$y$ 随 $x$ 的增大而减小？
      由 $x+1=0$，得对称轴是直线 $x=-1$。
      开口向上，所以 $x<-1$ 时，$y$ 随 $x$ 的增大而减小。
    graph: { preset: quadratic-vertex, params: { a: '2', h: '-1', k: '0' } }

  - id: vertex-form
    section: '26.2'
    title: 顶点式 y=a(x−h)²+k
    english: Vertex form
    aliases: [顶点式, 配方式, 顶点坐标, 二次函数的图像和性质, y=a(x-h)2+k]
    definition: $y=a(x-h)^2+k$（$a\ne0$）叫作二次函数的顶点式。它的图象是以直线 $x=h$ 为对称轴、以 $(h,k)$ 为顶点的抛物线。
    keyPoints:
      - $a$ 决定开口方向和大小，$h$ 决定左右位置，$k$ 决定上下位置。
      - 因为 $(x-h)^2\ge0$，所以 $x=h$ 时函数取得最值 $k$：$a>0$ 时最小，$a<0$ 时最大。
      - $a>0$ 时，图象在对称轴左侧下降、右侧上升；$a<0$ 时，左侧上升、右侧下降。
      - 括号里是“减 $h$”，括号外是“加 $k$”：$y=(x+3)^2-1$ 的顶点是 $(-3,-1)$。
      - $k$ 不一定是抛物线与 $y$ 轴交点的纵坐标，求这个交点要令 $x=0$。
    figure:
      about: 开口向上的抛物线，顶点是 (h, k)，对称轴是直线 x 等于 h
      draw:
        - axes -2 6 -3.5 4
        - plot "0.6*(x-2)*(x-2)-2" -1 5 accent
        - segment (2,-3.3) (2,3.4) dashed thin
        - dot (2,-2)
        - label (3.1,-2.5) "(h,k)"
        - label (3,3) "x=h"
    example: |-
      说出抛物线 $y=-\frac{1}{2}(x+1)^2+3$ 的开口方向、对称轴和顶点。
      $a=-\frac{1}{2}<0$，开口向下。
      $h=-1$，$k=3$，所以对称轴是直线 $x=-1$，顶点是 $(-1,3)$。
    formulas: [quadratic-function-vertex-form]
    graph: { preset: quadratic-vertex, params: { a: '-1/2', h: '-1', k: '3' } }

  - id: translating-parabolas
    section: '26.2'
    title: 抛物线的平移
    english: Translating a parabola
    aliases: [左加右减, 上加下减, 二次函数平移, 平移口诀, 左加右减上加下减]
    definition: 平移抛物线时，形状和开口方向不变，即 $a$ 不变，只有顶点的位置改变。因此，二次函数的图象和性质都可以从 $y=ax^2$ 出发，通过平移来认识。
    keyPoints:
      - 最稳妥的做法：化成顶点式，平移顶点，再用新顶点写出解析式。
      - 左加右减：向左平移 $m$ 个单位长度，把每个 $x$ 换成 $x+m$；向右则换成 $x-m$。
      - 上加下减：向上平移 $n$ 个单位长度，在整个式子后面加 $n$；向下则减 $n$。
      - “左加右减”说的是解析式中的 $x$；点的横坐标仍是向右加、向左减，二者不要混用。
    figure:
      about: 抛物线先向右平移 3 个单位长度，再向上平移 1 个单位长度，形状不变
      draw:
        - axes -2.5 6 -1.5 5.5
        - plot "x*x" -2 2 dashed
        - plot "(x-3)*(x-3)+1" 1 5 accent
        - arrow (0,0) (3,1) thin
        - dot (3,1)
        - label (4.2,0.6) "(3,1)"
    example: |-
      把 $y=2(x-1)^2+3$ 的图象向左平移 $3$ 个单位长度，再向下平移 $4$ 个单位长度，求新的解析式。
      顶点由 $(1,3)$ 移到 $(-2,-1)$，$a$ 仍是 $2$。
      所以 $y=2(x+2)^2-1$。
    formulas: [parabola-translation-rule]
    graph: { preset: quadratic-vertex, params: { a: '2', h: '1', k: '3' } }

  - id: quadratic-general-graph
    section: '26.2'
    title: 二次函数 y=ax²+bx+c 的图象和性质
    english: Graph of y = ax² + bx + c
    aliases: [二次函数的图象和性质, 二次函数图像, 一般式化顶点式, 对称轴公式, 顶点公式, 五点法, 二次函数图象与性质, 二次函数图像与性质]
    definition: 二次函数 $y=ax^2+bx+c$（$a\ne0$）的图象是抛物线，对称轴是直线 $x=-\frac{b}{2a}$，顶点是 $\left(-\frac{b}{2a},\frac{4ac-b^2}{4a}\right)$。
    keyPoints:
      - 通过配方，一般式总能化成顶点式，所以它的图象可由 $y=ax^2$ 平移得到。
      - $a>0$ 时，在对称轴左侧 $y$ 随 $x$ 的增大而减小，在右侧 $y$ 随 $x$ 的增大而增大；$a<0$ 时正好相反。
      - 求出对称轴后，把横坐标代回解析式求顶点的纵坐标，常比套公式简便。
      - 画草图先定开口、对称轴和顶点，再描出点 $(0,c)$ 和它关于对称轴的对称点。
      - 给函数配方时只能把 $a$ 提到括号外，不能像解方程那样把 $a$ 除掉。
    figure:
      about: 抛物线 y 等于 x 的平方减 2x 减 3，顶点是 (1, -4)，与 y 轴交于 (0, -3)
      draw:
        - axes -3 5 -5 3
        - plot "x*x-2*x-3" -1.5 3.5 accent
        - segment (1,-5) (1,2.5) dashed thin
        - dot (1,-4) (0,-3)
        - label (2.5,-4.4) "(1,-4)"
        - label (-0.8,-3.1) "-3"
        - label (2,2.2) "x=1"
    example: |-
      求抛物线 $y=x^2-2x-3$ 的对称轴和顶点。
      配方，得 $y=(x^2-2x+1)-1-3$，即 $y=(x-1)^2-4$。
      所以对称轴是直线 $x=1$，顶点是 $(1,-4)$。
    formulas: [quadratic-general-to-vertex, parabola-axis-formula, parabola-vertex-formula]
    graph: { preset: quadratic-general, params: { a: '1', b: '-2', c: '-3' } }

  - id: parabola-symmetry
    section: '26.2'
    title: 抛物线的对称性与函数值的比较
    english: Symmetry of a parabola
    aliases: [二次函数比较大小, 二次函数的增减性, 对称点, 等高点]
    definition: 抛物线上纵坐标相等的两个不同的点关于对称轴对称，它们横坐标的平均数就是对称轴与 $x$ 轴交点的横坐标。
    keyPoints:
      - 已知两个纵坐标相等的点，不求解析式也能求出对称轴。
      - 已知对称轴和抛物线与 $x$ 轴的一个交点，可以由对称性找到另一个交点（已知的交点是顶点时除外）。
      - 开口向上时，点离对称轴越远，函数值越大；开口向下时，越远函数值越小。
      - 几个点分布在对称轴两侧时，不能只按横坐标的大小来比较函数值。
    example: |-
      点 $(-2,y_1)$，$(3,y_2)$ 在抛物线 $y=(x-1)^2+m$ 上，比较 $y_1$ 与 $y_2$。
      对称轴是直线 $x=1$，两点到它的距离分别是 $3$ 和 $2$。
      开口向上，离对称轴远的函数值大，所以 $y_1>y_2$。
    formulas: [parabola-axis-from-two-points, parabola-distance-comparison]
    graph: { preset: quadratic-vertex, params: { a: '1', h: '1', k: '-4' } }

  - id: parabola-coefficient-signs
    section: '26.2'
    title: 抛物线与系数 a，b，c 的关系
    english: Reading coefficients from a parabola
    aliases: [左同右异, abc的符号, 图象与系数的关系, a+b+c]
    definition: 在抛物线 $y=ax^2+bx+c$ 中，$a$ 的符号决定开口方向，$a$ 与 $b$ 共同决定对称轴的位置，$c$ 是抛物线与 $y$ 轴交点的纵坐标。
    keyPoints:
      - 左同右异：对称轴在 $y$ 轴左侧时 $a$，$b$ 同号，在右侧时异号；对称轴是 $y$ 轴时 $b=0$。
      - 与 $y$ 轴交于正半轴时 $c>0$，交于负半轴时 $c<0$，过原点时 $c=0$。
      - $a+b+c$，$a-b+c$，$4a+2b+c$ 分别是 $x=1$，$x=-1$，$x=2$ 时的函数值，看对应的点在 $x$ 轴上方还是下方。
      - 对称轴是直线 $x=1$ 时，$2a+b=0$；是直线 $x=-1$ 时，$2a-b=0$。
      - 只看对称轴定不了 $b$ 的符号，必须先确定 $a$ 的符号。
    example: |-
      抛物线 $y=ax^2+bx+c$ 如图，判断 $abc$ 的符号。
      开口向下，$a<0$；对称轴在 $y$ 轴右侧，$a$，$b$ 异号，$b>0$。
      与 $y$ 轴交于正半轴，$c>0$。
      所以 $abc<0$。
    exampleFigure:
      about: 开口向下的抛物线，对称轴在 y 轴右侧，与 y 轴交于正半轴
      draw:
        - axes -2.5 4.5 -2 5
        - plot "-x*x+2*x+3" -1.35 3.35 accent
        - segment (1,-1.8) (1,4.7) dashed thin
    formulas: [quadratic-special-values]
    graph: { preset: quadratic-general, params: { a: '-1', b: '2', c: '3' } }

  - id: finding-quadratic-expression
    section: '26.2'
    title: 用待定系数法求二次函数的解析式
    english: Finding the equation of a parabola
    aliases: [二次函数三种形式, 交点式, 两根式, 求抛物线表达式]
    definition: 根据已知条件设出含待定系数的二次函数解析式，代入图象上点的坐标，解方程（组）求出系数，就确定了这个二次函数。
    keyPoints:
      - 已知顶点（或对称轴与最值）和另一个点，设顶点式 $y=a(x-h)^2+k$，只需求 $a$。
      - 已知横坐标互不相同且不在同一直线上的三个点，设一般式 $y=ax^2+bx+c$。
      - 已知与 $x$ 轴的两个交点和另一个点，可设交点式 $y=a(x-x_1)(x-x_2)$。
      - 无论设哪种形式都不能漏掉 $a$；求出后用已知点代入验算。
    example: |-
      抛物线的顶点是 $(2,-1)$，且经过点 $(0,3)$，求解析式。
      设 $y=a(x-2)^2-1$。
      代入 $(0,3)$，得 $4a-1=3$，$a=1$。
      所以 $y=(x-2)^2-1$，即 $y=x^2-4x+3$。
    formulas: [quadratic-function-general-form, quadratic-function-vertex-form, quadratic-function-intercept-form]
    graph: { preset: quadratic-vertex, params: { a: '1', h: '2', k: '-1' } }

  - id: parabola-and-x-axis
    section: '26.3'
    title: 抛物线与 x 轴的公共点
    english: Where a parabola meets the x-axis
    aliases: [二次函数与一元二次方程, 抛物线与x轴交点, 交点个数, 零点]
    definition: 抛物线 $y=ax^2+bx+c$ 与 $x$ 轴的公共点的横坐标，就是一元二次方程 $ax^2+bx+c=0$ 的实数根。
    keyPoints:
      - 判别式 $\Delta>0$ 时有两个公共点；$\Delta=0$ 时只有一个，就是顶点；$\Delta<0$ 时没有公共点。
      - 方程 $ax^2+bx+c=m$ 的实数根，是抛物线与直线 $y=m$ 的公共点的横坐标。
      - 求抛物线与直线 $y=kx+n$ 的公共点，令两个解析式的右边相等，解所得的方程。
      - 抛物线与 $y$ 轴总有一个公共点。问“与坐标轴”的公共点时要算上它，还要看它是不是原点。
    figure:
      about: 三条开口向上的抛物线，与 x 轴分别有两个、一个和零个公共点
      draw:
        - arrow (-2,0) (10,0) thin
        - label (10,-0.5) "x"
        - plot "x*x-1" -1.7 1.7 accent
        - plot "(x-4)*(x-4)" 2.5 5.5 accent
        - plot "(x-8)*(x-8)+0.7" 6.7 9.3 accent
        - dot (-1,0) (1,0) (4,0)
        - label (0,-1.8) "\Delta>0"
        - label (4,-1.8) "\Delta=0"
        - label (8,-1.8) "\Delta<0"
    example: |-
      求抛物线 $y=x^2-x-2$ 与 $x$ 轴的公共点。
      令 $y=0$，得 $(x+1)(x-2)=0$，$x_1=-1$，$x_2=2$。
      公共点是 $(-1,0)$ 和 $(2,0)$。
    formulas: [parabola-intercept-count, parabola-intercept-distance, quadratic-function-intercept-form]
    graph: { preset: quadratic-general, params: { a: '1', b: '-1', c: '-2' } }

  - id: approximating-roots-by-graph
    section: '26.3'
    title: 利用图象求一元二次方程的近似根
    english: Approximating roots from a graph
    aliases: [图象法解一元二次方程, 近似解, 估算方程的根]
    definition: 画出二次函数的图象，读出它与 $x$ 轴公共点的横坐标，就得到相应一元二次方程的根的近似值。
    keyPoints:
      - 抛物线是连续不断的：两个 $x$ 值对应的函数值一正一负，它们之间就有方程的一个根。
      - 在这个范围内再取值计算，每次保留函数值异号的一段，可以不断缩小根的范围。
      - 求出一个根的近似值后，另一个可以利用对称轴得到。
      - 两端的函数值同号，不能断定中间没有根，中间也可能有两个根。
    example: |-
      估计方程 $x^2-2x-1=0$ 的正根在哪两个相邻的一位小数之间。
      画出 $y=x^2-2x-1$ 的图象，可见正根在 $2$ 和 $3$ 之间。
      $x=2.4$ 时，$y=-0.04$；$x=2.5$ 时，$y=0.25$。
      函数值由负变正，所以正根在 $2.4$ 和 $2.5$ 之间。
    graph: { preset: quadratic-general, params: { a: '1', b: '-2', c: '-1' } }

  - id: sign-of-quadratic-function
    section: '26.3'
    title: 由抛物线判断函数值的正负
    english: Where a quadratic is positive or negative
    aliases: [二次函数与不等式, 一元二次不等式, 大于取两边小于取中间]
    definition: 抛物线在 $x$ 轴上方的部分，对应使 $y>0$ 的 $x$ 的范围；在 $x$ 轴下方的部分，对应使 $y<0$ 的 $x$ 的范围。
    keyPoints:
      - 先求出抛物线与 $x$ 轴的公共点，再按开口方向画草图，最后在 $x$ 轴上读范围。
      - 开口向上且有两个公共点时，两点之间 $y<0$，两点之外 $y>0$；开口向下时正好相反。
      - $a>0$ 且 $\Delta<0$ 时，函数值总是正的；$a<0$ 且 $\Delta<0$ 时，总是负的。
      - 两侧的两段范围要用“或”连接，不能写成一个连写的不等式。
    example: |-
      如图，对于 $y=x^2-2x-3$，$x$ 取何值时 $y<0$？
      令 $y=0$，得 $x_1=-1$，$x_2=3$。
      两个公共点之间的图象在 $x$ 轴下方，所以 $-1<x<3$。
    exampleFigure:
      about: 开口向上的抛物线与 x 轴交于 -1 和 3，两点之间的部分在 x 轴下方
      draw:
        - axes -3 5 -4.5 3
        - plot "x*x-2*x-3" -1.5 -1
        - plot "x*x-2*x-3" -1 3 accent
        - plot "x*x-2*x-3" 3 3.5
        - dot (-1,0) (3,0) hollow
        - label (-1.7,-0.5) "-1"
        - label (3.4,-0.5) "3"
    graph: { preset: quadratic-general, params: { a: '1', b: '-2', c: '-3' } }

  - id: quadratic-extreme-values
    section: '26.4'
    title: 二次函数的最大值与最小值
    english: Maximum and minimum of a quadratic
    aliases: [二次函数最值, 区间最值, 最大面积, 围篱笆]
    definition: 自变量可取全体实数时，二次函数在顶点处取得最值，$a>0$ 时是最小值，$a<0$ 时是最大值。自变量有范围限制时，最值要在这个范围内寻找。
    keyPoints:
      - 求最大面积时，设一条线段的长为 $x$，把面积写成 $x$ 的二次函数，并写出 $x$ 的范围。
      - 顶点的横坐标在范围内，顶点处就取得一个最值；范围含两个端点时，另一个最值在离对称轴较远的端点处。
      - 顶点的横坐标不在范围内，函数在这一段上只增或只减，最值到端点处找；范围不含某个端点，就取不到那一端的值。
      - 墙长等条件常把顶点排除在范围之外，不能见到最值就套顶点公式。
    example: |-
      用 $6\,\text{m}$ 长的篱笆靠一面足够长的墙围成矩形花圃（靠墙一边不用篱笆），求最大面积。
      设垂直于墙的边长为 $x\,\text{m}$，$0<x<3$。
      $S=x(6-2x)=-2(x-1.5)^2+4.5$。
      $x=1.5$ 在范围内，所以最大面积是 $4.5\,\text{m}^2$。
    exampleFigure:
      about: 靠墙的矩形花圃，垂直于墙的两边长为 x，平行于墙的一边长为 6 减 2x
      points: { _A: [0, 6], _B: [0, 0], _C: [12, 0], _D: [12, 6] }
      draw:
        - polygon (-2,6) (14,6) (14,6.6) (-2,6.6) shaded thin
        - segment _A _B _C _D accent
        - length _A _B "x"
        - length _B _C "6-2x"
        - length _C _D "x"
    formulas: [quadratic-extreme-value-formula]
    graph: { preset: quadratic-vertex, params: { a: '-2', h: '3/2', k: '9/2' } }

  - id: maximum-profit
    section: '26.4'
    title: 最大利润问题
    english: Maximum profit problems
    aliases: [二次函数应用题, 涨价降价, 销售最值, 定价问题]
    definition: 当销量是售价的一次函数、每件成本不变时，总利润等于每件利润乘销量，它是售价的二次函数，可以用二次函数的性质求最大利润。
    keyPoints:
      - 先说清 $x$ 是售价还是涨（降）的钱数，再分别表示每件利润和销量。
      - 由销量不为负、售价不低于成本以及题中的限价，确定 $x$ 的范围。
      - $x$ 只能取整数而顶点的横坐标不是整数时，取范围内离对称轴最近的整数。
      - 看清问的是涨价多少、定价多少，还是最大利润是多少。
    example: |-
      一种书签每枚成本 $1$ 元，售价为 $x$ 元（$1\le x\le5$）时每月卖出 $(5-x)$ 万枚。怎样定价，每月的利润 $y$（万元）最大？
      $y=(x-1)(5-x)=-x^2+6x-5$。
      配方，得 $y=-(x-3)^2+4$。
      $x=3$ 在范围内，所以定价 $3$ 元时利润最大，是 $4$ 万元。
    formulas: [quadratic-extreme-value-formula]
    graph: { preset: quadratic-general, params: { a: '-1', b: '6', c: '-5' } }

  - id: parabolic-shapes-and-paths
    section: '26.4'
    title: 拱桥与抛物线形运动问题
    english: Arches and projectile paths
    aliases: [拱桥问题, 隧道问题, 喷泉问题, 投篮问题, 实心球, 建系]
    definition: 对于抛物线形的拱桥、水柱或球的路线，建立平面直角坐标系，把已知的长度化为点的坐标，求出解析式，再用它计算高度或宽度。
    keyPoints:
      - 以对称轴为 $y$ 轴，解析式就没有一次项，计算最简单。
      - 最大高度看顶点；地面在 $x$ 轴上时，求落地点就令 $y=0$。
      - 判断车辆能否从正中通过，把车的边缘的横坐标代入，比较那里的拱高与车高。
      - 长度总是正的，坐标却可能是负的；对称轴为 $y$ 轴时，水面宽是端点横坐标绝对值的 $2$ 倍。
    example: |-
      如图，抛物线形桥洞的水面宽 $8\,\text{m}$，拱顶高出水面 $4\,\text{m}$。水面上升 $3\,\text{m}$ 后宽多少？
      以原水面为 $x$ 轴、对称轴为 $y$ 轴建立坐标系，顶点是 $(0,4)$。
      设 $y=ax^2+4$，代入 $(4,0)$，得 $a=-\frac{1}{4}$。
      令 $y=3$，得 $x^2=4$，$x=\pm2$。
      水面宽 $4\,\text{m}$。
    exampleFigure:
      about: 以原水面为 x 轴、对称轴为 y 轴的桥洞，虚线是上升 3 米后的水面
      draw:
        - axes -5 5.5 -1 5.5
        - plot "4-x*x/4" -4 4 accent
        - segment (-2,3) (2,3) dashed
        - label (-4,-0.5) "-4"
        - label (4,-0.5) "4"
        - label (-0.4,4.45) "4"
        - label (-0.4,2.5) "3"
    graph: { preset: quadratic-vertex, params: { a: '-1/4', h: '0', k: '4' } }

formulas:
  - id: quadratic-function-general-form
    category: function
    name: 二次函数的一般式
    english: General form of a quadratic function
    aliases: [二次函数解析式, 二次函数表达式, 抛物线公式, y=ax2+bx+c]
    latex: y=ax^2+bx+c
    conditions: $a$，$b$，$c$ 是常数，且 $a\ne0$。
    variables:
      a: 二次项系数，决定开口方向和大小
      b: 一次项系数
      c: 常数项，图象与 $y$ 轴交于 $(0,c)$
      x: 自变量

  - id: quadratic-function-vertex-form
    category: function
    name: 二次函数的顶点式
    english: Vertex form of a quadratic function
    aliases: [顶点式, 配方式]
    statement: 顶点是 $(h,k)$ 的抛物线，对称轴是直线 $x=h$，解析式可以写成顶点式。
    latex: y=a(x-h)^2+k
    conditions: $a\ne0$。
    variables:
      a: 二次项系数
      h: 顶点的横坐标
      k: 顶点的纵坐标，也是函数的最值
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        f: t => a*t*t + b*t + c
        h: roots(t => f(t + 1) - f(t - 1), -50, 50)[0]
        k: f(h)
        x: real(-9, 9)
        y: f(x)

  - id: quadratic-function-intercept-form
    category: function
    name: 二次函数的交点式
    english: Intercept form of a quadratic function
    aliases: [两根式, 双根式, 零点式]
    statement: 与 $x$ 轴交于 $(x_1,0)$，$(x_2,0)$ 的抛物线，解析式可以写成交点式。
    latex: y=a(x-x_1)(x-x_2)
    conditions: $a\ne0$，且抛物线与 $x$ 轴有公共点；只有一个公共点时 $x_1=x_2$。
    variables:
      a: 二次项系数
      x_1, x_2: 抛物线与 $x$ 轴公共点的横坐标
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        f: t => a*t*t + b*t + c
        x1 x2: roots(f, -20, 20)
        x: real(-9, 9)
        y: f(x)
      where: b*b - 4*a*c > 1

  - id: parabola-translation-rule
    category: function
    name: 抛物线的平移规律
    english: Translation rule for parabolas
    aliases: [左加右减, 上加下减]
    statement: 把抛物线 $y=a(x-h)^2+k$ 向左平移 $m$ 个单位长度，再向上平移 $n$ 个单位长度，得到下面的抛物线。
    latex: y=a(x+m-h)^2+k+n
    conditions: 抛物线 $y=a(x-h)^2+k$（$a\ne0$）向左平移 $m$ 个、向上平移 $n$ 个单位长度（$m>0$，$n>0$）。向右平移时把 $+m$ 改为 $-m$，向下平移时把 $+n$ 改为 $-n$。
    variables:
      h, k: 原抛物线顶点的横、纵坐标
      m: 向左平移的距离
      n: 向上平移的距离
    check:
      let:
        a: nonzero(-5, 5)
        h: real(-9, 9)
        k: real(-9, 9)
        m: real(0.1, 9)
        n: real(0.1, 9)
        t: real(-9, 9)
        x y: shift([t, a*(t - h)**2 + k], [0, 0], [-m, n])

  - id: quadratic-general-to-vertex
    category: function
    name: 一般式配方成顶点式
    english: From general form to vertex form
    aliases: [二次函数配方, 一般式化顶点式]
    latex: \begin{aligned}&ax^2+bx+c\\&=a\left(x+\frac{b}{2a}\right)^2+\frac{4ac-b^2}{4a}\end{aligned}
    conditions: $a\ne0$。
    variables:
      a: 二次项系数
      b: 一次项系数
      c: 常数项
    check:
      let: { a: 'nonzero(-5, 5)', b: 'real(-9, 9)', c: 'real(-9, 9)', x: 'real(-9, 9)' }

  - id: parabola-axis-formula
    category: function
    name: 抛物线的对称轴公式
    english: Axis of symmetry of a parabola
    aliases: [对称轴公式, 负2a分之b, -b/2a, 二次函数对称轴公式]
    statement: 抛物线 $y=ax^2+bx+c$ 的对称轴是过顶点且垂直于 $x$ 轴的直线。
    latex: x=-\frac{b}{2a}
    conditions: 解析式已化为一般式，$a\ne0$；代入时 $a$，$b$ 要带上符号。
    variables:
      a: 二次项系数
      b: 一次项系数
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        f: t => a*t*t + b*t
        x: roots(t => f(t + 1) - f(t - 1), -50, 50)[0]

  - id: parabola-vertex-formula
    category: function
    name: 抛物线的顶点坐标公式
    english: Vertex of a parabola
    aliases: [顶点公式, 4a分之4ac减b方, 二次函数顶点坐标公式]
    statement: 抛物线 $y=ax^2+bx+c$ 的顶点 $(h,k)$ 由三个系数确定。
    latex: h=-\frac{b}{2a},\quad k=\frac{4ac-b^2}{4a}
    conditions: 抛物线是 $y=ax^2+bx+c$，$a\ne0$。纵坐标的分子是 $4ac-b^2$，与判别式互为相反数。
    variables:
      h, k: 顶点的横、纵坐标
      a, b, c: 二次项系数、一次项系数和常数项
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        f: t => a*t*t + b*t + c
        h: roots(t => f(t + 1) - f(t - 1), -50, 50)[0]
        k: f(h)

  - id: parabola-axis-from-two-points
    category: function
    name: 由对称点求抛物线的对称轴
    english: Axis from two points of equal height
    aliases: [等高点求对称轴, 两交点求对称轴]
    statement: 抛物线上两个点的纵坐标相等，对称轴就经过连接这两点的线段的中点。
    latex: x=\frac{x_1+x_2}{2}
    conditions: $(x_1,m)$，$(x_2,m)$ 是同一个二次函数图象上的两点，且 $x_1\ne x_2$。
    variables:
      x_1, x_2: 纵坐标相等的两个点的横坐标
    check:
      let:
        a: nonzero(-5, 5)
        x: real(-5, 5)
        k: real(-9, 9)
        m: real(-9, 9)
        x1 x2: roots(t => a*(t - x)**2 + k - m, -20, 20)
      where: (m - k) / a > 0.2

  - id: parabola-distance-comparison
    category: function
    name: 用到对称轴的距离比较函数值
    english: Comparing values by distance from the axis
    aliases: [二次函数比大小, 离对称轴越远]
    statement: 抛物线开口向上时，离对称轴越远的点，纵坐标越大。
    latex: '|x_1-h|>|x_2-h|\Leftrightarrow y_1>y_2'
    conditions: 两点都在抛物线 $y=a(x-h)^2+k$ 上，且 $a>0$；$a<0$ 时右边改为 $y_1<y_2$。
    variables:
      h: 顶点的横坐标
      x_1, x_2: 两点的横坐标
      y_1, y_2: 两点的纵坐标
    check:
      let:
        a: real(0.1, 5)
        h: real(-5, 5)
        k: real(-9, 9)
        x1: real(-9, 9)
        x2: real(-9, 9)
        y1: a*(x1 - h)**2 + k
        y2: a*(x2 - h)**2 + k

  - id: quadratic-special-values
    category: function
    name: 二次函数的特殊函数值
    english: Special values of a quadratic function
    aliases: [a+b+c的符号, a-b+c, 4a+2b+c, 赋值法]
    statement: 判断这些含 $a$，$b$，$c$ 的式子的符号，只要看抛物线上对应的点在 $x$ 轴的上方还是下方。
    latex: \begin{aligned}y_1&=a+b+c\\y_2&=a-b+c\\y_3&=4a+2b+c\\y_4&=4a-2b+c\end{aligned}
    conditions: 函数是 $y=ax^2+bx+c$（$a\ne0$），$x$ 依次取 $1$，$-1$，$2$，$-2$。
    variables:
      y_1, y_2: $x=1$ 和 $x=-1$ 时的函数值
      y_3, y_4: $x=2$ 和 $x=-2$ 时的函数值
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        y1 y2 y3 y4: '[1, -1, 2, -2].map(t => a*t*t + b*t + c)'

  - id: parabola-intercept-count
    category: function
    name: 抛物线与 x 轴公共点的个数
    english: Number of x-intercepts of a parabola
    aliases: [交点个数, 判别式与交点]
    statement: 抛物线 $y=ax^2+bx+c$ 与 $x$ 轴公共点的个数，由判别式的符号决定。
    latex: \begin{gathered}b^2-4ac>0\Leftrightarrow n=2\\b^2-4ac=0\Leftrightarrow n=1\\b^2-4ac<0\Leftrightarrow n=0\end{gathered}
    conditions: $n$ 是抛物线 $y=ax^2+bx+c$（$a\ne0$）与 $x$ 轴公共点的个数。题目只说“函数”且二次项系数含字母时，还要讨论它等于 $0$ 的情形。
    variables:
      n: 抛物线与 $x$ 轴公共点的个数
      a, b, c: 二次项系数、一次项系数和常数项
    check:
      let:
        a: nonzero(-3, 3)
        h: int(-4, 4)
        k: pick(0, int(-2, 2), pick(-1, 1) * real(0.02, 0.08))
        b: -2*a*h
        c: a*h*h + k
        n: 'k === 0 ? 1 : roots(t => a*t*t + b*t + c, -20, 20).length'

  - id: parabola-intercept-distance
    category: function
    name: 抛物线与 x 轴两交点间的距离
    english: Distance between the x-intercepts
    aliases: [截x轴所得线段长, 交点距离公式]
    latex: '|x_1-x_2|=\frac{\sqrt{b^2-4ac}}{|a|}'
    conditions: 抛物线是 $y=ax^2+bx+c$，$a\ne0$，且 $b^2-4ac>0$。
    variables:
      x_1, x_2: 两个交点的横坐标
      a, b, c: 二次项系数、一次项系数和常数项
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        x1 x2: roots(t => a*t*t + b*t + c, -20, 20)
      where: b*b - 4*a*c > 1

  - id: quadratic-extreme-value-formula
    category: function
    name: 二次函数的最值公式
    english: Extreme value of a quadratic function
    aliases: [最大值公式, 最小值公式]
    statement: 当 $x=-\frac{b}{2a}$ 时，$y=ax^2+bx+c$ 取得最值：$a>0$ 时是最小值，$a<0$ 时是最大值。
    latex: y_0=\frac{4ac-b^2}{4a}
    conditions: $a\ne0$，且 $-\frac{b}{2a}$ 在自变量的取值范围内。
    variables:
      y_0: 函数的最小值或最大值
      a, b, c: 二次项系数、一次项系数和常数项
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        f: t => a*t*t + b*t + c
        y0: f(argmin(t => sign(a) * f(t), -20, 20))
