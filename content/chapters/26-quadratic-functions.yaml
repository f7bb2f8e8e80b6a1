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
  专题: 方法与模型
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
    graph: { entries: 'S=x(10-x)(0<x<10)' }

  - id: basic-parabola
    section: '26.2'
    title: 二次函数 y=ax² 的图象和性质
    english: The parabola y = ax²
    aliases: [抛物线, 开口方向, 开口大小, 抛物线的顶点, 抛物线的对称轴, 二次函数图象]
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
    graph: { entries: 'y=ax^2;a=-1;A(2,-2)' }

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
    aliases: [顶点式, 配方式, 顶点坐标, y=a(x-h)2+k]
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
    examExample: |-
      二次函数的图象经过点 $(0,-1)$，当 $x=2$ 时函数取得最小值 $-3$。
      （1）求它的解析式；
      （2）当 $-2\le x\le3$ 时，求 $y$ 的取值范围；
      （3）求它的图象关于 $x$ 轴对称的抛物线的解析式。
      解：（1）顶点是 $(2,-3)$，设 $y=a(x-2)^2-3$。
      代入 $(0,-1)$，得 $4a-3=-1$，$a=\frac12$。
      $\therefore y=\frac12(x-2)^2-3$。
      （2）$\because$ 顶点的横坐标在范围内，$\therefore$ 最小值是 $-3$。
      $\because$ 开口向上，$-2$ 比 $3$ 离对称轴远，
      $\therefore$ 最大值是 $\frac12\times(-2-2)^2-3=5$。
      $\therefore-3\le y\le5$。
      （3）对称后顶点是 $(2,3)$，开口向下，大小不变，
      $\therefore$ 所求抛物线是 $y=-\frac12(x-2)^2+3$。
    formulas: [quadratic-function-vertex-form]
    graph: { preset: quadratic-vertex, params: { a: '-1/2', h: '-1', k: '3' } }
    examGraph: { entries: 'y=1/2(x-2)^2-3(-2≤x≤3);y=-1/2(x-2)^2+3;A(0,-1)' }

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
    examExample: |-
      已知抛物线 $y=x^2+2x-2$。
      （1）怎样平移它，能得到抛物线 $y=x^2-4x+3$？
      （2）把原抛物线向右平移 $m$ 个单位长度后经过点 $(2,1)$，且当 $x>1$ 时 $y$ 随 $x$ 的增大而增大，求 $m$ 的值。
      解：（1）$\because x^2+2x-2=(x+1)^2-3$，
      $x^2-4x+3=(x-2)^2-1$，
      $\therefore$ 顶点由 $(-1,-3)$ 移到 $(2,-1)$。
      $\therefore$ 向右平移 $3$ 个、再向上平移 $2$ 个单位长度。
      （2）平移后的抛物线是 $y=(x+1-m)^2-3$。
      代入 $(2,1)$，得 $(3-m)^2-3=1$，
      解得 $m=1$ 或 $m=5$。
      $\because$ 开口向上，$x>1$ 的部分都要在对称轴的右侧，
      $\therefore m-1\le1$，即 $m\le2$。
      $\therefore m=1$。
    formulas: [parabola-translation-rule]
    graph: { entries: 'y=2(x-1)^2+3;y=2(x+2)^2-1' }
    examGraph: { entries: 'y=(x+1-m)^2-3;m=0;y=x^2-4x+3;A(2,1)' }

  - id: quadratic-general-graph
    section: '26.2'
    title: 二次函数 y=ax²+bx+c 的图象和性质
    english: Graph of y = ax² + bx + c
    aliases: [二次函数的图象和性质, 二次函数图象, 一般式化顶点式, 对称轴公式, 顶点公式, 五点法, 二次函数图象与性质]
    definition: 二次函数 $y=ax^2+bx+c$（$a\ne0$）的图象是抛物线，对称轴是直线 $x=-\frac{b}{2a}$，顶点是 $\left(-\frac{b}{2a},\frac{4ac-b^2}{4a}\right)$。
    keyPoints:
      - 公式由配方得到：提出 $a$，在括号里加上再减去一次项系数一半的平方。$\begin{aligned}y&=a\left(x^2+\frac{b}{a}x\right)+c\\&=a\left[\left(x+\frac{b}{2a}\right)^2-\frac{b^2}{4a^2}\right]+c\\&=a\left(x+\frac{b}{2a}\right)^2+\frac{4ac-b^2}{4a}\end{aligned}$
      - 上式就是顶点式，$x=-\frac{b}{2a}$ 时平方项为 $0$，函数取得最值 $\frac{4ac-b^2}{4a}$。所以它的图象可由 $y=ax^2$ 平移得到。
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
    examExample: |-
      抛物线 $y=-\frac12x^2+bx+c$ 经过点 $(-2,0)$ 和 $(4,6)$。
      （1）求它的解析式和顶点坐标；
      （2）点 $P(m,n)$ 在抛物线上，且到 $y$ 轴的距离小于 $3$，求 $n$ 的取值范围。
      解：（1）由题意，$\begin{cases}-2-2b+c=0\\-8+4b+c=6\end{cases}$
      解得 $b=2$，$c=6$。
      $\therefore y=-\frac12x^2+2x+6=-\frac12(x-2)^2+8$，
      顶点是 $(2,8)$。
      （2）由题意，$-3<m<3$。
      $\because$ 顶点的横坐标在这个范围内，开口向下，
      $\therefore n$ 的最大值是 $8$。
      $-3$ 比 $3$ 离对称轴远，它对应的函数值是
      $-\frac12\times(-3-2)^2+8=-\frac92$，但取不到。
      $\therefore-\frac92<n\le8$。
    formulas: [quadratic-general-to-vertex, parabola-axis-formula, parabola-vertex-formula]
    graph: { preset: quadratic-general, params: { a: '1', b: '-2', c: '-3' } }
    examGraph: { entries: 'y=-1/2x^2+2x+6;x=-3;x=3;A(-2,0);B(4,6)' }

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
    examExample: |-
      点 $A(m,y_1)$，$B(m+2,y_2)$ 都在抛物线 $y=ax^2-4ax+3$（$a<0$）上。若 $y_1>y_2$，则 $m$ 的取值范围是（　　）
      A．$m<1$
      B．$m>1$
      C．$m\ge2$
      D．$0<m<2$
      解：对称轴是直线 $x=-\frac{-4a}{2a}=2$。
      $\because$ 开口向下，$y_1>y_2$，
      $\therefore$ 点 $A$ 比点 $B$ 离对称轴近。
      又点 $A$ 在点 $B$ 左侧，
      $\therefore$ 线段 $AB$ 的中点在对称轴右侧。
      $\therefore\frac{m+(m+2)}{2}>2$，解得 $m>1$，选 B。
    formulas: [parabola-axis-from-two-points, parabola-distance-comparison]
    graph: { entries: 'y=(x-1)^2+m;m=-4;x=-2;x=3' }
    examGraph: { entries: 'y=ax^2-4ax+3;a=-1;x=2.5;x=4.5' }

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
    examExample: |-
      如图，抛物线 $y=ax^2+bx+c$ 经过点 $(2,0)$，对称轴是直线 $x=-1$。有下列结论：
      ① $abc<0$；② $9a-3b+c>0$；③ $8a+c=0$；④ 对任意实数 $m$，都有 $am^2+bm\ge a-b$。
      其中正确的是（　　）
      A．①③
      B．②④
      C．①②③
      D．①③④
      解：$\because$ 开口向上，$\therefore a>0$。
      $\because-\frac{b}{2a}=-1$，$\therefore b=2a$，$b>0$。
      $\because$ 抛物线经过点 $(2,0)$，$\therefore4a+2b+c=0$。
      $\therefore8a+c=0$，结论③正确。
      $\therefore c=-8a$，$c<0$，$abc<0$，结论①正确。
      $9a-3b+c=9a-6a-8a=-5a$，是负数，结论②错误。
      $\because$ 函数在顶点处取得最小值 $a-b+c$，
      $\therefore am^2+bm+c\ge a-b+c$，结论④正确。
      选 D。
    examFigure:
      about: 开口向上的抛物线，对称轴是直线 x 等于 -1，与 x 轴正半轴交于 2
      draw: ['axes -5.5 4 -4.5 3', 'plot "0.4*(x+4)*(x-2)" -4.8 2.8 accent', 'segment (-1,-4.3) (-1,2.5) dashed thin', 'label (-1.7,0.45) "-1"', 'label (2.3,-0.5) "2"']
    formulas: [quadratic-special-values]
    graph: { preset: quadratic-general, params: { a: '-1', b: '2', c: '3' } }
    examGraph: { entries: 'y=ax^2+2ax-8a;a=0.5' }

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
    examExample: |-
      抛物线的对称轴是直线 $x=2$，它与 $x$ 轴交于 $A$，$B$ 两点（点 $A$ 在左侧），$AB=6$，且经过点 $(1,4)$。
      （1）求抛物线的解析式；
      （2）设顶点为 $D$，求 $\triangle ABD$ 的面积。
      解：（1）$\because$ 点 $A$，$B$ 关于对称轴对称，到它的距离都是 $3$，
      $\therefore A(-1,0)$，$B(5,0)$。
      设 $y=a(x+1)(x-5)$。
      代入 $(1,4)$，得 $-8a=4$，$a=-\frac12$。
      $\therefore y=-\frac12(x+1)(x-5)=-\frac12x^2+2x+\frac52$。
      （2）当 $x=2$ 时，$y=-\frac12\times3\times(-3)=\frac92$，
      $\therefore D\left(2,\frac92\right)$。
      $\therefore S_{\triangle ABD}=\frac12\times6\times\frac92=\frac{27}{2}$。
    examFigure:
      about: 开口向下的抛物线与 x 轴交于 A、B，顶点是 D
      points: { A: [-1, 0], B: [5, 0], D: [2, 4.5] }
      draw: ['axes -2.5 6.8 -1.8 5.6', 'plot "-(x+1)*(x-5)/2" -1.45 5.45 accent', segment A D B thin, dot A B D]
    formulas: [quadratic-function-general-form, quadratic-function-vertex-form, quadratic-function-intercept-form]
    graph: { entries: 'y=a(x-2)^2-1;A(0,3)' }
    examGraph: { entries: 'y=a(x+1)(x-5);a=-1/2;A(-1,0);B(5,0);C(1,4);D(2,9/2);△ABD' }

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
    examExample: |-
      已知抛物线 $y=x^2-(m+2)x+m-1$。
      （1）求证：无论 $m$ 取何值，它与 $x$ 轴总有两个公共点；
      （2）若这两个公共点之间的距离是 $3$，求 $m$ 的值。
      解：（1）令 $y=0$，得 $x^2-(m+2)x+m-1=0$。
      $\Delta=(m+2)^2-4(m-1)=m^2+8$。
      $\because m^2\ge0$，$\therefore\Delta>0$，方程有两个不相等的实数根。
      $\therefore$ 抛物线与 $x$ 轴总有两个公共点。
      （2）设两个公共点的横坐标是 $x_1$，$x_2$，
      则 $x_1+x_2=m+2$，$x_1x_2=m-1$。
      $\therefore(x_1-x_2)^2=(x_1+x_2)^2-4x_1x_2=m^2+8$。
      $\because|x_1-x_2|=3$，$\therefore m^2+8=9$。
      解得 $m=\pm1$。
    formulas: [parabola-intercept-count, parabola-intercept-distance, quadratic-function-intercept-form]
    graph: { preset: quadratic-general, params: { a: '1', b: '-1', c: '-2' } }
    examGraph: { entries: 'y=x^2-(m+2)x+m-1;m=1' }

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
    graph: { entries: 'y=x^2-2x-1;A(2.4,-0.04);B(2.5,0.25)' }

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
    examExample: |-
      如图，抛物线 $y_1=-x^2+bx+c$ 与直线 $y_2=x+1$ 交于点 $A(-1,0)$，$B(3,4)$，与 $x$ 轴的另一个交点是 $C$。
      （1）求 $b$，$c$ 的值和点 $C$ 的坐标；
      （2）分别写出 $y_1<y_2$ 和 $0<y_1<y_2$ 时 $x$ 的取值范围。
      解：（1）由题意，$\begin{cases}-1-b+c=0\\-9+3b+c=4\end{cases}$
      解得 $b=3$，$c=4$。
      由 $-x^2+3x+4=0$，得 $x=-1$ 或 $x=4$，
      $\therefore C(4,0)$。
      （2）抛物线在直线下方的部分，在点 $A$ 左侧和点 $B$ 右侧，
      $\therefore y_1<y_2$ 时，$x<-1$ 或 $x>3$。
      其中位于 $x$ 轴上方的只有点 $B$，$C$ 之间的一段，
      $\therefore0<y_1<y_2$ 时，$3<x<4$。
    examFigure:
      about: 开口向下的抛物线与上升的直线交于 A、B，与 x 轴交于 A、C
      points: { A: [-1, 0], B: [3, 4], C: [4, 0] }
      draw: ['axes -3.5 6.5 -2 7.2', 'plot "-x*x+3*x+4" -1.35 4.35 accent', 'plot "x+1" -2.6 5', dot A B C]
    graph: { preset: quadratic-general, params: { a: '1', b: '-2', c: '-3' } }
    examGraph: { entries: 'y=-x^2+3x+4;y=x+1;A(-1,0);B(3,4);C(4,0)' }

  - id: quadratic-extreme-values
    section: '26.4'
    title: 二次函数的最大值与最小值
    english: Maximum and minimum of a quadratic
    aliases: [二次函数最值, 最大面积, 围篱笆]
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
    examExample: |-
      如图，用 $30$ 米长的篱笆靠一面长 $12$ 米的墙围成矩形花圃，中间用一道垂直于墙的篱笆隔开。篱笆恰好用完，靠墙的一边不用篱笆且不能超过墙长。设垂直于墙的边长为 $x$ 米，花圃的总面积为 $S$ 平方米。
      （1）求 $S$ 关于 $x$ 的解析式和 $x$ 的取值范围；
      （2）总面积是 $63$ 平方米时，求 $x$；
      （3）求总面积的最大值。
      解：（1）$S=x(30-3x)=-3x^2+30x$。
      由 $0<30-3x\le12$，得 $6\le x<10$。
      （2）由 $-3x^2+30x=63$，得 $x_1=3$，$x_2=7$。
      $\because3$ 不在取值范围内，舍去，$\therefore x=7$。
      （3）$S=-3x^2+30x=-3(x-5)^2+75$。
      $\because$ 开口向下，$6\le x<10$ 这一段在对称轴右侧，
      $\therefore S$ 随 $x$ 的增大而减小。
      当 $x=6$ 时，$S$ 最大，$S=-3\times(6-5)^2+75=72$。
      答：总面积最大是 $72$ 平方米。
    examFigure:
      about: 靠墙的矩形花圃，中间有一道垂直于墙的篱笆，垂直于墙的边长为 x
      points: { _A: [0, 6.5], _B: [0, 0], _C: [10.5, 0], _D: [10.5, 6.5] }
      draw: ['polygon (-0.75,6.5) (11.25,6.5) (11.25,7) (-0.75,7) shaded thin', segment _A _B _C _D accent, 'segment (5.25,0) (5.25,6.5) accent', 'length _A _B "x"']
    formulas: [quadratic-extreme-value-formula]
    graph: { entries: 'S=x(6-2x)(0<x<3)' }
    examGraph: { entries: 'S=x(30-3x)(6≤x<10);S=63' }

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
    examExample: |-
      一种保温杯每个进价 $30$ 元，日销量 $y$（个）是售价 $x$（元）的一次函数：售价 $40$ 元时每天卖 $120$ 个，$50$ 元时每天卖 $100$ 个。规定售价不低于进价，且不高于 $60$ 元。
      （1）求 $y$ 关于 $x$ 的解析式；
      （2）售价定为多少时，日利润最大？最大是多少？
      （3）要使日利润不低于 $2000$ 元，求售价的范围。
      解：（1）设 $y=kx+b$，则 $\begin{cases}40k+b=120\\50k+b=100\end{cases}$
      解得 $k=-2$，$b=200$。
      $\therefore y=-2x+200$（$30\le x\le60$）。
      （2）设日利润为 $w$ 元，则
      $w=(x-30)(-2x+200)=-2(x-65)^2+2450$。
      $\because$ 开口向下，$30\le x\le60$ 这一段在对称轴左侧，
      $\therefore w$ 随 $x$ 的增大而增大。
      当 $x=60$ 时，$w=-2\times(60-65)^2+2450=2400$。
      答：售价定为 $60$ 元时日利润最大，是 $2400$ 元。
      （3）令 $-2(x-65)^2+2450=2000$，
      解得 $x_1=50$，$x_2=80$。
      由图象，日利润不低于 $2000$ 元时，$50\le x\le80$。
      又售价不高于 $60$ 元，$\therefore50\le x\le60$。
      答：售价应不低于 $50$ 元，且不高于 $60$ 元。
    formulas: [quadratic-extreme-value-formula]
    graph: { entries: 'y=(x-1)(5-x)(1≤x≤5)' }
    examGraph: { entries: 'w=(x-30)(200-2x)(30≤x≤60);w=2000' }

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
    examExample: |-
      如图，喷头 $A$ 在地面上点 $O$ 的正上方 $2$ 米处，喷出的水流是抛物线，在与点 $O$ 的水平距离为 $4$ 米处达到最高，高 $3.6$ 米。以点 $O$ 为原点、地面为 $x$ 轴建立坐标系。
      （1）求抛物线的解析式；
      （2）求落地点 $B$ 到点 $O$ 的距离；
      （3）把喷头竖直升高，水流的形状不变。要使落地点离点 $O$ 恰好 $11$ 米，应升高多少米？
      解：（1）设 $y=a(x-4)^2+3.6$。
      代入 $A(0,2)$，得 $16a+3.6=2$，$a=-0.1$。
      $\therefore y=-0.1(x-4)^2+3.6$。
      （2）令 $y=0$，得 $(x-4)^2=36$，
      解得 $x_1=10$，$x_2=-2$（不合题意，舍去）。
      答：落地点到点 $O$ 的距离是 $10$ 米。
      （3）设升高 $h$ 米，则 $y=-0.1(x-4)^2+3.6+h$。
      代入 $(11,0)$，得 $-0.1\times49+3.6+h=0$，
      解得 $h=1.3$。
      答：应升高 $1.3$ 米。
    examFigure:
      about: 水流从 y 轴上的点 A 喷出，最高点是 (4, 3.6)，落在 x 轴上的点 B
      points: { A: [0, 2], B: [10, 0] }
      draw: ['axes -1.5 11.8 -1 5.2', 'plot "-0.1*(x-4)*(x-4)+3.6" 0 10 accent', 'segment (0,3.6) (4,3.6) (4,0) dashed thin', dot A B, 'label (4,-0.6) "4"', 'label (-0.9,3.6) "3.6"']
    graph: { entries: 'y=-1/4x^2+4(-4≤x≤4);y=3' }
    examGraph: { entries: 'y=-0.1(x-4)^2+3.6(0≤x≤10);y=-0.1(x-4)^2+4.9(0≤x≤11);A(0,2);B(10,0)' }

  - id: method-extremes-on-a-range
    section: 专题
    title: 专题：区间最值（轴动与区间动）
    english: Extremes when the axis or the range moves
    aliases: [轴动区间定, 轴定区间动, 含参最值, 二次函数最值分类讨论]
    definition: 二次函数在一个范围内的最值，只可能在顶点或端点处取得。对称轴或范围含字母时，按对称轴在范围的左侧、内部、右侧分类讨论。
    figure:
      about: 三条开口向上的抛物线，对称轴分别在所取一段的左侧、内部和右侧，最低点依次是左端点、顶点和右端点
      draw:
        - plot "x*x" -1.5 1.7 thin
        - plot "x*x" 0.6 1.5 accent
        - segment (0,-0.5) (0,3) dashed thin
        - plot "(x-4)*(x-4)" 2.4 5.6 thin
        - plot "(x-4)*(x-4)" 3.2 5.3 accent
        - segment (4,-0.5) (4,3) dashed thin
        - plot "(x-8)*(x-8)" 6.3 9.5 thin
        - plot "(x-8)*(x-8)" 6.5 7.4 accent
        - segment (8,-0.5) (8,3) dashed thin
        - dot (0.6,0.36) (4,0) (7.4,0.36)
        - label (0,-1.1) "\text{轴在左}"
        - label (4,-1.1) "\text{轴在内}"
        - label (8,-1.1) "\text{轴在右}"
    keyPoints:
      - 怎样识别：给出自变量的范围和最值，解析式或范围的端点含字母。
      - 为什么可行：抛物线在对称轴的每一侧都只升或只降。开口向上时，图中三种位置的最小值依次在左端点、顶点、右端点处取得。
      - 开口向上时求最大值只需分两类：比较对称轴与范围的中点，最大值在离对称轴较远的端点处。开口向下时，最大与最小的讨论方法互换。
      - 轴动和区间动是同一个问题，要看的都是对称轴相对于范围的位置。
      - 易错：每一类求出的值都要放回这一类的前提中检验；二次项系数含字母时，还要先讨论开口方向。
    example: |-
      已知二次函数 $y=x^2-2mx+3$。
      （1）当 $-1\le x\le2$ 时，$y$ 的最小值是 $-2$，求 $m$ 的值；
      （2）若 $m=1$，当 $t\le x\le t+1$ 时，$y$ 的最小值是 $6$，求 $t$ 的值。
      解：（1）$y=(x-m)^2+3-m^2$，开口向上，对称轴是直线 $x=m$。
      ①当 $m<-1$ 时，最小值在左端点处，
      $1+2m+3=-2$，解得 $m=-3$，符合。
      ②当 $-1\le m\le2$ 时，最小值在顶点处，
      $3-m^2=-2$，解得 $m=\pm\sqrt5$，都不在此范围内，舍去。
      ③当 $m>2$ 时，最小值在右端点处，
      $4-4m+3=-2$，解得 $m=\frac94$，符合。
      综上，$m$ 的值是 $-3$ 或 $\frac94$。
      （2）$y=(x-1)^2+2$，对称轴是直线 $x=1$。
      ①当 $t>1$ 时，$(t-1)^2+2=6$，
      解得 $t=3$ 或 $t=-1$（舍去）。
      ②当 $0\le t\le1$ 时，最小值是 $2$，不合题意。
      ③当 $t<0$ 时，$(t+1-1)^2+2=6$，
      解得 $t=-2$ 或 $t=2$（舍去）。
      综上，$t$ 的值是 $3$ 或 $-2$。
    formulas: [quadratic-extreme-value-formula, parabola-distance-comparison]
    graph: { entries: 'y=x^2-2mx+3(-1≤x≤2);m=1;y=-2' }

  - id: method-parabolas-with-a-parameter
    section: 专题
    title: 专题：含参抛物线与定点
    english: Parabolas with a parameter, and fixed points
    aliases: [含参二次函数, 抛物线过定点, 抛物线与线段的公共点, 顶点轨迹]
    definition: 解析式含字母系数（参数）时，抛物线随参数变化。先找出不变的东西，如开口、对称轴或经过的定点，再研究变化的部分。
    figure:
      about: 参数不同的三条抛物线都经过同一个点 P
      points: { _P: [2, 2] }
      draw: ['axes -1.5 6 -1 5.6', 'plot "(x-1)*(x-1)+1" -0.9 2.9 dashed', 'plot "(x-2)*(x-2)+2" 0.4 3.6 accent', 'plot "(x-3.2)*(x-3.2)+0.56" 1.2 5.2', dot _P, 'label (2,1.25) "P"']
    keyPoints:
      - 怎样识别：解析式中有 $m$，$a$ 等字母，题目说“无论取何值”，或问抛物线与线段恰有几个公共点。
      - 为什么可行：把含参数的项合并，令与参数相乘的式子等于 $0$，函数值就与参数无关，由此得到定点，定点可能不止一个。
      - 二次项系数与一次项系数的比固定时，对称轴不变；顶点的坐标含参数时，消去参数就知道顶点在哪条线上移动。
      - 研究与线段的公共点，先求与线段所在直线的公共点，再看它们是否落在线段上。已知一个公共点是定点时，方程常能因式分解。
      - 易错：两个公共点重合也算“恰有一个”；经过端点的情形要单独检验，才能确定带不带等号。
    example: |-
      已知抛物线 $y=x^2-2mx+2m+1$ 和点 $M(-1,2)$，$N(4,2)$。
      （1）求证：抛物线总经过一个定点；
      （2）求顶点纵坐标的最大值；
      （3）若抛物线与线段 $MN$ 恰有一个公共点，求 $m$ 的取值范围。
      解：（1）$y=x^2+1-2m(x-1)$。
      当 $x=1$ 时，无论 $m$ 取何值，都有 $y=2$。
      $\therefore$ 抛物线总经过点 $(1,2)$。
      （2）$y=(x-m)^2-m^2+2m+1$，
      顶点的纵坐标是 $-m^2+2m+1=-(m-1)^2+2$。
      $\therefore$ 当 $m=1$ 时，它取得最大值 $2$。
      （3）令 $y=2$，得 $x^2-2mx+2m-1=0$，
      即 $(x-1)(x-2m+1)=0$，
      $\therefore x_1=1$，$x_2=2m-1$。
      $\because$ 点 $(1,2)$ 总在线段 $MN$ 上，
      $\therefore$ 另一个点与它重合，或在线段之外。
      ①若两点重合，则 $2m-1=1$，$m=1$。
      ②若在点 $M$ 左侧，则 $2m-1<-1$，$m<0$。
      ③若在点 $N$ 右侧，则 $2m-1>4$，$m>\frac52$。
      综上，$m<0$ 或 $m=1$ 或 $m>\frac52$。
    formulas: [parabola-vertex-formula]
    graph: { entries: 'y=x^2-2mx+2m+1;m=2;M(-1,2);N(4,2);MN' }

  - id: method-comparing-values-with-a-parameter
    section: 专题
    title: 专题：含参抛物线上函数值的比较
    english: Comparing values on a parabola with a parameter
    aliases: [代数综合, 二次函数代数推理, 恒成立, 作差法比较函数值]
    definition: 点的横坐标或对称轴含字母时，把函数值的大小关系化为点到对称轴的距离的大小关系，或者作差后因式分解，就得到关于字母的不等式。
    figure:
      about: 开口向上的抛物线上，点 N 比点 M 离对称轴远，位置也更高
      points: { M: [-1.5, 1.125], N: [2.6, 3.38] }
      draw: ['plot "x*x/2" -3 3 accent', 'segment (0,-0.7) (0,4.6) dashed thin', 'segment M (0,1.125) thin', 'segment N (0,3.38) thin', dot M N, 'label (0.8,4.4) "x=t"']
    keyPoints:
      - 怎样识别：题目不给图，说“对于某范围内的 $x_1$，$x_2$，都有 $y_1<y_2$”，要求字母的范围。
      - 为什么可行：对于 $y=a(x-t)^2+k$ 上的两点，作差得 $a(x_1-t)^2-a(x_2-t)^2=a(x_1-x_2)(x_1+x_2-2t)$，三个因式的符号决定了谁大。
      - 从图上看，开口向上时离对称轴远的点较高；两点横坐标的平均数等于 $t$ 时，两点一样高。
      - “都有”要求范围内每一个值都符合，所以看最不利的情形；“存在”只要求有一个值符合。
      - 易错：$a$ 的符号没给出时要分类；范围含不含端点，决定了答案带不带等号。
    example: |-
      点 $M(x_1,y_1)$，$N(x_2,y_2)$ 在抛物线 $y=x^2-2tx+1$ 上。
      （1）若 $x_1=-1$，$x_2=5$ 时 $y_1=y_2$，求 $t$；
      （2）若对于 $1\le x_1\le2$，$x_2=t+3$，都有 $y_1<y_2$，求 $t$ 的取值范围；
      （3）若存在 $0\le x_1\le1$，$3\le x_2\le4$，使 $y_1=y_2$，求 $t$ 的取值范围。
      解：抛物线开口向上，对称轴是直线 $x=t$。
      （1）$\because$ 两点关于对称轴对称，$\therefore t=\frac{-1+5}{2}=2$。
      （2）$\because$ 点 $N$ 到对称轴的距离是 $3$，$y_1<y_2$，
      $\therefore$ 点 $M$ 到对称轴的距离总小于 $3$，
      即 $t-3<x_1<t+3$ 对 $1\le x_1\le2$ 都成立。
      $\therefore\begin{cases}t-3<1\\t+3>2\end{cases}$
      解得 $-1<t<4$。
      （3）$y_1-y_2=(x_1-x_2)(x_1+x_2-2t)$。
      $\because x_1\ne x_2$，$y_1=y_2$，$\therefore x_1+x_2=2t$。
      $\because x_1+x_2$ 能取到从 $3$ 到 $5$ 的每一个值，
      $\therefore3\le2t\le5$，即 $\frac32\le t\le\frac52$。
    formulas: [parabola-distance-comparison, parabola-axis-from-two-points]
    graph: { entries: 'y=x^2-2tx+1;t=2;x=-1;x=5' }

  - id: method-vertical-height
    section: 专题
    title: 专题：铅垂高与最大面积
    english: Vertical height and the greatest area
    aliases: [铅垂法, 水平宽, 抛物线三角形面积最大, 线段最值]
    definition: 过三角形的一个顶点作 $y$ 轴的平行线，与对边所在的直线相交，所得线段的长叫作铅垂高，另两个顶点横坐标之差的绝对值叫作水平宽。三角形的面积等于两者乘积的一半。
    figure:
      about: 竖直的线段 PQ 把三角形 PBC 分成左右两个三角形，它们的高分别是 h1 和 h2
      points: { C: [0, 2], B: [6, 0.5], P: [2.4, 4.6], Q: [2.4, 1.4] }
      draw: [polygon P C B shaded, segment P Q accent, 'segment C (0,-0.6) dashed thin', 'segment B (6,-0.6) dashed thin', 'segment Q (2.4,-0.6) dashed thin', 'segment (0,-0.4) (6,-0.4) thin', 'label (1.2,-0.85) "h_1"', 'label (4.2,-0.85) "h_2"']
    keyPoints:
      - 怎样识别：三角形的三条边都是斜的，两个顶点固定，第三个在抛物线上运动，要求面积或它的最大值。
      - 为什么可行：图中 $PQ$ 是左右两个三角形公共的底，$S_{\triangle PBC}=\frac12PQ\cdot h_1+\frac12PQ\cdot h_2=\frac12PQ(h_1+h_2)$，括号里正是水平宽。
      - 设动点的横坐标为 $t$，用两个解析式表示 $P$，$Q$ 的纵坐标，上减下得到铅垂高，它是 $t$ 的二次函数。
      - 底边固定时，面积最大、铅垂高最大、动点到底边的距离最大，说的是同一个位置。
      - 易错：面积最大的点一般不是抛物线的顶点；动点可能在直线两侧时，铅垂高要加绝对值。解答时要写出分割的过程。
    example: |-
      如图，抛物线 $y=-\frac12x^2+x+4$ 与 $x$ 轴交于点 $A$，$B$（点 $A$ 在左侧），与 $y$ 轴交于点 $C$，点 $P$ 在直线 $BC$ 上方的抛物线上。
      （1）求直线 $BC$ 的解析式；
      （2）求 $\triangle PBC$ 面积的最大值和此时点 $P$ 的坐标；
      （3）求点 $P$ 到直线 $BC$ 的距离的最大值。
      解：（1）令 $y=0$，得 $x_1=-2$，$x_2=4$，$\therefore B(4,0)$。
      又 $C(0,4)$，设直线 $BC$ 为 $y=kx+4$，
      则 $4k+4=0$，$k=-1$，$\therefore y=-x+4$。
      （2）作 $PQ\parallel y$ 轴，交 $BC$ 于点 $Q$。
      设 $P\left(t,-\frac12t^2+t+4\right)$，$0<t<4$，则 $Q(t,-t+4)$。
      $\therefore PQ=-\frac12t^2+t+4-(-t+4)=-\frac12t^2+2t$。
      $\therefore S_{\triangle PBC}=\frac12PQ\cdot t+\frac12PQ\cdot(4-t)=2PQ$，
      即 $S_{\triangle PBC}=-t^2+4t=-(t-2)^2+4$。
      $\therefore$ 当 $t=2$ 时，面积取得最大值 $4$，此时 $P(2,4)$。
      （3）$BC=\sqrt{4^2+4^2}=4\sqrt2$，是定值，
      $\therefore$ 面积最大时距离最大。设最大距离为 $d$，
      则 $\frac12\times4\sqrt2d=4$，$d=\sqrt2$。
    exampleFigure:
      about: 开口向下的抛物线与坐标轴交于 A、B、C，点 P 在 BC 上方的抛物线上，竖直线段 PQ 交 BC 于 Q
      points: { A: [-2, 0], B: [4, 0], C: [0, 4], P: [2, 4], Q: [2, 2] }
      draw: [polygon P B C shaded, 'axes -3.2 5.5 -1.3 5.6', 'plot "-x*x/2+x+4" -2.3 4.3 accent', segment P Q dashed, dot A P]
    formulas: [quadratic-extreme-value-formula]
    graph: { entries: 'y=-1/2x^2+x+4;y=-x+4;A(-2,0);B(4,0);C(0,4);P(2,4);△PBC' }

  - id: method-isosceles-existence
    section: 专题
    title: 专题：等腰三角形的存在性
    english: Finding points that make an isosceles triangle
    aliases: [两圆一线, 等腰存在性, 存在性问题]
    definition: 已知两个定点，要在一条线上找第三个点组成等腰三角形，按哪个点是顶角的顶点分成三类，每一类由两腰相等列方程。
    figure:
      about: 分别以 A、B 为圆心、AB 为半径的两个圆，和 AB 的垂直平分线
      points: { A: [0, 0], B: [3, 0] }
      draw: [circle A B dashed, circle B A dashed, 'segment (1.5,-3.6) (1.5,3.6) accent', segment A B, dot A B]
    keyPoints:
      - 怎样识别：问“是否存在点 $P$，使三角形是等腰三角形”，却没有指明哪两条边是腰。
      - 为什么可行：以 $A$ 或 $B$ 为顶角的顶点时，点 $P$ 在以它为圆心、$AB$ 为半径的圆上；以 $P$ 为顶角的顶点时，点 $P$ 在 $AB$ 的垂直平分线上。画出这“两圆一线”就能数出点的个数。
      - 计算时用一个字母表示动点，由勾股定理写出三条边的平方（横坐标之差与纵坐标之差的平方和），再两两相等，不必开方。
      - 菱形的存在性也从这里入手：先找等腰三角形，再沿底边翻折得到第四个顶点。
      - 易错：解出的点若与两个定点在同一条直线上，就构不成三角形，必须舍去。
    example: |-
      如图，抛物线 $y=x^2+bx+c$ 与 $x$ 轴交于点 $A(1,0)$，$B(3,0)$，与 $y$ 轴交于点 $C$。
      （1）求抛物线的解析式；
      （2）对称轴上是否存在点 $P$，使 $\triangle PAC$ 是等腰三角形？若存在，求出所有点 $P$ 的坐标。
      解：（1）$y=(x-1)(x-3)=x^2-4x+3$。
      （2）存在。$C(0,3)$，对称轴是直线 $x=2$。
      设 $P(2,t)$，由勾股定理，
      $AC^2=1^2+3^2=10$，$PA^2=1+t^2$，
      $PC^2=4+(t-3)^2$。
      ①当 $PA=PC$ 时，$1+t^2=4+(t-3)^2$，解得 $t=2$。
      ②当 $PC=AC$ 时，$4+(t-3)^2=10$，解得 $t=3\pm\sqrt6$。
      ③当 $PA=AC$ 时，$1+t^2=10$，解得 $t=\pm3$。
      $\because$ 直线 $AC$ 是 $y=-3x+3$，点 $(2,-3)$ 在这条直线上，$\therefore$ 舍去。
      综上，点 $P$ 的坐标是 $(2,2)$，$(2,3+\sqrt6)$，$(2,3-\sqrt6)$ 或 $(2,3)$。
    exampleFigure:
      about: 开口向上的抛物线与 x 轴交于 A、B，与 y 轴交于 C，虚线是对称轴
      points: { A: [1, 0], B: [3, 0], C: [0, 3] }
      draw: ['axes -1.5 5.5 -2 5', 'plot "x*x-4*x+3" -0.3 4.3 accent', 'segment (2,-1.8) (2,4.7) dashed thin', segment A C, dot A B C]
    graph: { entries: 'y=x^2-4x+3;A(1,0);B(3,0);C(0,3);P(2,2);△PAC' }

  - id: method-right-triangle-existence
    section: 专题
    title: 专题：直角三角形的存在性
    english: Finding points that make a right triangle
    aliases: [两线一圆, 直角存在性, 存在性问题]
    definition: 已知两个定点，要在一条线上找第三个点组成直角三角形，按哪个点是直角顶点分成三类，每一类由勾股定理列方程。
    figure:
      about: 过 A、B 分别垂直于 AB 的两条直线，和以 AB 为直径的圆，圆上的点 P 与 A、B 组成直角三角形
      points: { A: [0, 0], B: [4, 0], P: 'polar([2, 0], 2, 65)' }
      draw: ['circle (2,0) 2 dashed', 'segment (0,-2.6) (0,2.6) accent', 'segment (4,-2.6) (4,2.6) accent', polygon A B P, right A P B]
    keyPoints:
      - 怎样识别：问“是否存在点 $P$，使三角形是直角三角形”，却没有指明哪个角是直角。
      - 为什么可行：直角在 $A$ 或 $B$ 处时，点 $P$ 在过它且垂直于 $AB$ 的直线上；直角在 $P$ 处时，斜边上的中线等于 $AB$ 的一半，点 $P$ 在以 $AB$ 为直径的圆上。
      - 计算时先写出三条边的平方，再让每条边轮流作斜边。由勾股定理的逆定理，所得的三角形一定是直角三角形。
      - 动点在抛物线上时，边的平方会出现四次式，可改用 $45^\circ$ 角或全等三角形求出垂线的解析式，再求交点。
      - 易错：直角在动点处时，可能有两解、一解或无解；“以 $AB$ 为直角边”只有两类；与定点重合的解要舍去。
    example: |-
      如图，抛物线 $y=-x^2+4x+5$ 与 $x$ 轴交于点 $A$，$B$（点 $A$ 在左侧），与 $y$ 轴交于点 $C$。
      （1）求点 $B$，$C$ 的坐标和对称轴；
      （2）点 $P$ 在对称轴上，且 $\triangle PBC$ 是直角三角形，求点 $P$ 的坐标。
      解：（1）令 $y=0$，得 $x_1=-1$，$x_2=5$，$\therefore B(5,0)$。
      令 $x=0$，得 $y=5$，$\therefore C(0,5)$。
      对称轴是直线 $x=2$。
      （2）设 $P(2,t)$，由勾股定理，
      $BC^2=5^2+5^2=50$，$PB^2=9+t^2$，
      $PC^2=4+(t-5)^2=t^2-10t+29$。
      ①当 $\angle PCB=90^\circ$ 时，$PC^2+BC^2=PB^2$，
      $t^2-10t+29+50=9+t^2$，解得 $t=7$。
      ②当 $\angle PBC=90^\circ$ 时，$PB^2+BC^2=PC^2$，
      $9+t^2+50=t^2-10t+29$，解得 $t=-3$。
      ③当 $\angle BPC=90^\circ$ 时，$PB^2+PC^2=BC^2$，
      $9+t^2+t^2-10t+29=50$，
      解得 $t=6$ 或 $t=-1$。
      综上，点 $P$ 的坐标是 $(2,7)$，$(2,-3)$，$(2,6)$ 或 $(2,-1)$。
    exampleFigure:
      about: 开口向下的抛物线与 x 轴交于 A、B，与 y 轴交于 C，虚线是对称轴
      points: { A: [-1, 0], B: [5, 0], C: [0, 5] }
      draw: ['axes -3.5 7.5 -2 10.3', 'plot "-x*x+4*x+5" -1.25 5.25 accent', 'segment (2,-1.8) (2,10) dashed thin', segment B C, dot A B C]
    graph: { entries: 'y=-x^2+4x+5;A(-1,0);B(5,0);C(0,5);P(2,7);△PBC' }

  - id: method-parallelogram-existence
    section: 专题
    title: 专题：平行四边形的存在性
    english: Finding points that make a parallelogram
    aliases: [平行四边形存在性, 对点法, 三定一动, 两定两动, 存在性问题]
    tag: extension
    definition: 在坐标系中，平行四边形两组相对顶点的横坐标之和相等，纵坐标之和也相等。按哪两个点相对分成三类，就能列方程求出未知的顶点。
    figure:
      about: 三个定点 A、B、C，能与它们组成平行四边形的点有 D1、D2、D3 三个
      points: { A: [1, 2], B: [0, 0], C: [3.5, 0], D1: 'shift(A, B, C)', D2: 'shift(A, C, B)', D3: 'shift(B, A, C)' }
      draw: [polygon A B C shaded, polygon D1 D2 D3 dashed, dot D1 D2 D3]
    keyPoints:
      - 怎样识别：问“以某四个点为顶点的四边形”能否是平行四边形，顶点的顺序没有给定。
      - 为什么可行：对角线互相平分的四边形是平行四边形，而线段中点的坐标是两个端点坐标的平均数，所以两条对角线的端点坐标之和相等。
      - 固定一个点，让另外三个点轮流与它相对，就不重不漏。图中三个定点对应三个位置。
      - 有两个动点时各设一个字母，先解只含一个字母的方程，再代入另一个。
      - 易错：不要只想到已知线段作边，漏掉它作对角线；四点共线的解要舍去。题目写成“四边形 $ABCD$”时，顺序已定，只有一类。
    example: |-
      如图，抛物线 $y=\frac12x^2+bx+c$ 经过点 $B(4,0)$，$C(0,-4)$。
      （1）求抛物线的解析式和对称轴；
      （2）点 $M$ 在对称轴上，点 $N$ 在抛物线上，以 $B$，$C$，$M$，$N$ 为顶点的四边形是平行四边形，求点 $N$ 的坐标。
      解：（1）由题意，$c=-4$，$8+4b+c=0$，$\therefore b=-1$。
      $\therefore y=\frac12x^2-x-4$，对称轴是直线 $x=1$。
      （2）点 $M$ 的横坐标是 $1$，设点 $N$ 的横坐标是 $n$。平行四边形的两条对角线的中点重合。
      ①当 $BC$ 是对角线时，$4+0=1+n$，$n=3$，
      纵坐标是 $\frac12n^2-n-4=-\frac52$。
      ②当 $BM$ 是对角线时，$4+1=0+n$，$n=5$，
      纵坐标是 $\frac12n^2-n-4=\frac72$。
      ③当 $BN$ 是对角线时，$4+n=0+1$，$n=-3$，
      纵坐标是 $\frac12n^2-n-4=\frac72$。
      由纵坐标之和相等，点 $M$ 的纵坐标依次是 $-\frac32$，$-\frac12$，$\frac{15}{2}$，点 $M$ 都不在直线 $BC$ 上。
      综上，点 $N$ 的坐标是 $\left(3,-\frac52\right)$，$\left(5,\frac72\right)$ 或 $\left(-3,\frac72\right)$。
    exampleFigure:
      about: 开口向上的抛物线经过 x 轴上的点 B 和 y 轴上的点 C，虚线是对称轴
      points: { B: [4, 0], C: [0, -4] }
      draw: ['axes -4 6.5 -5.5 4', 'plot "x*x/2-x-4" -2.9 4.9 accent', 'segment (1,-5.3) (1,3.6) dashed thin', segment B C, dot B C]
    graph: { entries: 'y=1/2x^2-x-4;B(4,0);C(0,-4);M(1,-1/2);N(5,7/2);△BCM;△BMN' }

  - id: method-new-definitions-with-functions
    section: 专题
    title: 专题：函数中的新定义
    english: New definitions about functions
    aliases: [新定义函数, 新定义点, 函数阅读理解题]
    definition: 题目临时规定一种点或函数，要求现学现用。先把定义写成坐标之间的等式，问题就化为熟悉的图象交点、方程的根或最值问题。
    figure:
      about: 横、纵坐标相等的点都在直线 y 等于 x 上，抛物线上这样的点就是它与这条直线的两个交点
      draw: ['axes -3 4.5 -2.8 4', 'plot "x*x-2" -2.3 2.35 accent', 'plot "x" -2.4 3.3 dashed', 'dot (-1,-1) (2,2)', 'label (3.8,2.6) "y=x"']
    keyPoints:
      - 怎样识别：题目以“我们规定”“称为”开头，给出课本上没有的名称。
      - 为什么可行：符合定义的点往往组成一条熟悉的线。例如横、纵坐标相等的点都在直线 $y=x$ 上，找抛物线上这样的点就是求图中的交点。
      - 第一问通常是具体的例子，用它核对自己的理解，后面几问沿用同一个转化。
      - “有几个这样的点”就是联立后的方程有几个不同的解：不限范围时看判别式，限定范围时画图看顶点和端点。
      - 易错：判别式大于 $0$ 不保证两个根都在指定范围内；定义中的附加条件，如“不与原点重合”，最后要逐一检验。
    example: |-
      我们规定：横、纵坐标之和等于 $4$ 的点叫作“和四点”。
      （1）求直线 $y=2x-5$ 上的“和四点”；
      （2）抛物线 $y=x^2-3x+c$ 上恰有一个“和四点”，求 $c$；
      （3）抛物线 $y=x^2-3x+c$ 在 $0\le x\le3$ 的部分上恰有两个“和四点”，求 $c$ 的取值范围。
      解：“和四点”就是直线 $y=-x+4$ 上的点。
      （1）由 $2x-5=-x+4$，得 $x=3$，
      $\therefore$ 所求的点是 $(3,1)$。
      （2）由 $x^2-3x+c=-x+4$，得 $x^2-2x+c-4=0$。
      $\because$ 方程有两个相等的实数根，
      $\therefore\Delta=4-4(c-4)=0$，解得 $c=5$。
      （3）方程可化为 $(x-1)^2=5-c$。
      $\because$ 它有两个不相等的实数根，$\therefore c<5$，
      两根是 $1-\sqrt{5-c}$ 和 $1+\sqrt{5-c}$。
      $\because$ 两根都在 $0$ 到 $3$ 的范围内，
      $\therefore\begin{cases}1-\sqrt{5-c}\ge0\\1+\sqrt{5-c}\le3\end{cases}$
      $\therefore\sqrt{5-c}\le1$，$c\ge4$。
      综上，$4\le c<5$。
    formulas: [parabola-intercept-count]
    graph: { entries: 'y=x^2-3x+c(0≤x≤3);c=4.5;y=-x+4;y=2x-5' }

  - id: method-parabola-long-question
    section: 专题
    title: 专题：二次函数综合题
    english: The long question on a parabola
    aliases: [二次函数压轴题, 抛物线压轴题, 抛物线与角度, 抛物线周长最小]
    definition: 抛物线与几何图形结合的解答题，通常先求解析式，再研究线段或面积，最后研究角或特殊图形。主线是把几何条件化为点的坐标所满足的方程。
    figure:
      about: 点 A、B 关于抛物线的对称轴对称，对称轴上的点 M 到 A、B 的距离相等，BC 与对称轴的交点使 MA 加 MC 最小
      points: { A: [-1, 0], B: [5, 0], C: [0, 2.5], M: [2, 1.5] }
      draw: ['axes -2.3 6.5 -1.3 5.4', 'plot "-(x+1)*(x-5)/2" -1.3 5.3 accent', 'segment (2,-1) (2,5.1) dashed thin', segment C B, segment A M dashed, ticks A M 1, ticks M B 1, dot M]
    keyPoints:
      - 怎样识别：一条抛物线配两三个小问，含有动点。先求出与坐标轴的交点和对称轴，再看图中有没有相等的线段或 $45^\circ$ 角。
      - 为什么可行：图象上的点只需一个字母就能表示，一个几何条件给出一个方程；也可以先确定动点所在的直线，再与抛物线联立。
      - 求线段之和最小，利用抛物线的对称性：图中 $MA=MB$，所以点 $M$ 在 $BC$ 上时 $MA+MC$ 最小。
      - 遇到角相等，用全等三角形、平行线或等腰三角形，先求出角的另一条边与坐标轴的交点。联立时已知一个交点，方程就能因式分解。
      - 易错：角的另一条边可以在已知边的两侧；某一问附加的条件不能带到下一问。解析式求出后先代点验算，它错了后面都会错。
    example: |-
      如图，抛物线 $y=ax^2+bx+4$ 与 $x$ 轴交于点 $A(-1,0)$，$B(4,0)$，与 $y$ 轴交于点 $C$。
      （1）求抛物线的解析式；
      （2）点 $M$ 在对称轴上，求 $\triangle MAC$ 周长的最小值；
      （3）点 $P$ 在抛物线上，且 $\angle PBA=\angle ACO$，求点 $P$ 的坐标。
      解：（1）由题意，$\begin{cases}a-b+4=0\\16a+4b+4=0\end{cases}$
      解得 $a=-1$，$b=3$，$\therefore y=-x^2+3x+4$。
      （2）$C(0,4)$，$AC=\sqrt{1^2+4^2}=\sqrt{17}$。
      $\because$ 点 $A$，$B$ 关于对称轴对称，$\therefore MA=MB$。
      $\therefore MA+MC=MB+MC\ge BC$，点 $M$ 在线段 $BC$ 上时取等号。
      $\because BC=\sqrt{4^2+4^2}=4\sqrt2$，
      $\therefore$ 周长的最小值是 $\sqrt{17}+4\sqrt2$。
      （3）设射线 $BP$ 交 $y$ 轴于点 $E$。
      在 $\triangle BOE$ 和 $\triangle COA$ 中，
      $\begin{cases}\angle EBO=\angle ACO\\BO=CO\\\angle BOE=\angle COA\end{cases}$
      $\therefore\triangle BOE\cong\triangle COA$（ASA），$OE=OA=1$。
      ①当 $E(0,1)$ 时，直线 $BE$ 是 $y=-\frac14(x-4)$。
      联立，得 $-(x+1)(x-4)=-\frac14(x-4)$。
      $\because x\ne4$，$\therefore x=-\frac34$，$y=\frac{19}{16}$。
      ②当 $E(0,-1)$ 时，直线 $BE$ 是 $y=\frac14(x-4)$。
      联立，得 $-(x+1)(x-4)=\frac14(x-4)$。
      $\because x\ne4$，$\therefore x=-\frac54$，$y=-\frac{21}{16}$。
      综上，点 $P$ 的坐标是 $\left(-\frac34,\frac{19}{16}\right)$ 或 $\left(-\frac54,-\frac{21}{16}\right)$。
    exampleFigure:
      about: 开口向下的抛物线与 x 轴交于 A、B，与 y 轴交于 C，虚线是对称轴
      points: { A: [-1, 0], B: [4, 0], C: [0, 4] }
      draw: ['axes -3 6 -2 7.2', 'plot "-x*x+3*x+4" -1.35 4.35 accent', 'segment (1.5,-1.8) (1.5,7) dashed thin', segment A C B, dot A B C]
    formulas: [quadratic-function-intercept-form]
    graph: { entries: 'y=-x^2+3x+4;y=-1/4x+1;y=1/4x-1;A(-1,0);B(4,0);C(0,4);M(3/2,5/2)' }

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
