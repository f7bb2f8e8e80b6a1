id: quadratic-equations
number: 25
grade: 9
term: 1
title: 一元二次方程
english: Quadratic equations
sections:
  '25.1': 一元二次方程的概念
  '25.2': 降次——解一元二次方程
  '25.3': 实际问题与一元二次方程
points:
  - id: quadratic-equation-concept
    section: '25.1'
    title: 一元二次方程及其一般形式
    english: Quadratic equation and its general form
    aliases: [一元二次方程的定义, 一元2次方程, 二次项系数, 一次项系数, 常数项]
    definition: 只含有一个未知数，两边都是整式，并且整理后未知数的最高次数是 $2$ 的方程，叫作一元二次方程。它的一般形式是 $ax^2+bx+c=0$（$a\ne0$）。
    keyPoints:
      - $ax^2$ 是二次项，$a$ 是二次项系数；$bx$ 是一次项，$b$ 是一次项系数；$c$ 是常数项。
      - 确定系数前，先去括号、移项、合并同类项，使右边为 $0$。
      - 系数包括它前面的符号；缺少一次项或常数项时，$b$ 或 $c$ 就是 $0$。
      - 二次项系数含字母时，“是一元二次方程”就隐含着这个系数不为 $0$。
    example: |-
      把 $2x(x-1)=3x+4$ 化成一般形式，并写出各项系数。
      去括号，得 $2x^2-2x=3x+4$。
      移项、合并，得 $2x^2-5x-4=0$。
      $a=2$，$b=-5$，$c=-4$。
    formulas: [quadratic-equation-general-form]

  - id: root-of-quadratic-equation
    section: '25.1'
    title: 一元二次方程的根
    english: Root of a quadratic equation
    aliases: [一元二次方程的解, 已知一根求参数, 有根必代]
    definition: 使一元二次方程左右两边相等的未知数的值，叫作这个方程的解，也叫作它的根。
    keyPoints:
      - 已知一个根，把它代入方程，就得到关于其他字母的等式。
      - 根用字母 $m$ 表示时，常不必求出 $m$，而把 $am^2+bm=-c$ 整体代入。
      - 对于 $ax^2+bx+c=0$，$a+b+c=0$ 说明 $1$ 是根，$a-b+c=0$ 说明 $-1$ 是根，$c=0$ 说明 $0$ 是根。
      - 代入求出字母的值后，要检查二次项系数是否为 $0$。
    example: |-
      $m$ 是方程 $x^2-3x-1=0$ 的根，求 $2m^2-6m+5$ 的值。
      代入得 $m^2-3m=1$。
      原式 $=2(m^2-3m)+5=7$。

  - id: solving-by-square-roots
    section: '25.2'
    title: 直接开平方法
    english: Solving by taking square roots
    aliases: [开平方法, 直接开方, 降次]
    definition: 把方程化成 $(mx+n)^2=p$（$m\ne0$）的形式，再根据平方根的意义求解，这种方法叫作直接开平方法。
    keyPoints:
      - 解一元二次方程的基本思路是降次，即把它转化为两个一元一次方程。
      - $p>0$ 时有两个不相等的实数根；$p=0$ 时有两个相等的实数根；$p<0$ 时没有实数根。
      - 先把平方前面的系数化为 $1$，再把括号看成整体开平方。
      - 正数有两个平方根，开平方时不能漏掉“$\pm$”。
    example: |-
      解方程 $2(x-1)^2=18$。
      两边除以 $2$，得 $(x-1)^2=9$。
      开平方，得 $x-1=\pm3$。
      所以 $x_1=4$，$x_2=-2$。
    formulas: [square-root-method-formula]

  - id: solving-by-completing-square
    section: '25.2'
    title: 配方法
    english: Completing the square
    aliases: [配方, 配平方, 一次项系数一半的平方]
    definition: 把方程的一边配成完全平方的形式，另一边化为常数，再开平方求解，这种方法叫作配方法。
    keyPoints:
      - 先把二次项系数化为 $1$，并把常数项移到右边。
      - 两边都加上一次项系数一半的平方，左边就成为完全平方式。
      - 配方后右边是负数，方程就没有实数根。
      - 配方也能判断式子的符号：$x^2-2x+3=(x-1)^2+2$，它总是正数。
      - 左边加了多少，右边也要加多少。
    example: |-
      解方程 $x^2-6x+4=0$。
      移项，得 $x^2-6x=-4$。
      两边加 $9$，得 $(x-3)^2=5$。
      所以 $x_1=3+\sqrt5$，$x_2=3-\sqrt5$。
    formulas: [completing-the-square-identity]

  - id: discriminant
    section: '25.2'
    title: 根的判别式
    english: The discriminant
    aliases: [delta, Δ, 德尔塔, 得儿塔, b²-4ac, 根的情况, 德塔, 得塔, b方减4ac, b2-4ac]
    definition: 式子 $b^2-4ac$ 叫作一元二次方程 $ax^2+bx+c=0$ 的根的判别式，通常用希腊字母 $\Delta$ 表示。
    keyPoints:
      - 对一般形式配方，得 $\left(x+\frac{b}{2a}\right)^2=\frac{b^2-4ac}{4a^2}$，右边的符号由 $\Delta$ 决定。
      - $\Delta>0$ 时，有两个不相等的实数根；$\Delta=0$ 时，有两个相等的实数根；$\Delta<0$ 时，没有实数根。反过来也成立。
      - 一元二次方程“有实数根”或“有两个实数根”，都对应 $\Delta\ge0$。
      - 使用判别式的前提是 $a\ne0$。题目只说“方程”而二次项系数含字母时，要另外讨论 $a=0$；说“有两个实数根”，就已经隐含 $a\ne0$。
    example: |-
      方程 $x^2-4x+m=0$ 有两个不相等的实数根，求 $m$ 的取值范围。
      $\Delta=(-4)^2-4m=16-4m$。
      由 $16-4m>0$，得 $m<4$。
    formulas: [discriminant-formula]

  - id: solving-by-formula
    section: '25.2'
    title: 公式法
    english: Solving by the quadratic formula
    aliases: [求根公式法, 万能公式]
    definition: 当 $b^2-4ac\ge0$ 时，方程 $ax^2+bx+c=0$（$a\ne0$）的根是 $x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$。把系数直接代入这个求根公式来解方程，叫作公式法。
    keyPoints:
      - 求根公式是对一般形式配方的结果，有实数根的一元二次方程都能用它来解。
      - 先化成一般形式，写出 $a$，$b$，$c$，再算 $\Delta$；$\Delta<0$ 时直接回答没有实数根。
      - 系数有分数时先去分母，结果中的二次根式要化简。
      - $b$ 是负数时 $-b$ 是正数；整个分子都要除以 $2a$，约分时分子的两项都要约。
    example: |-
      解方程 $2x^2-3x-1=0$。
      $a=2$，$b=-3$，$c=-1$。
      $\Delta=(-3)^2-4\times2\times(-1)=17$。
      所以 $x_1=\frac{3+\sqrt{17}}{4}$，$x_2=\frac{3-\sqrt{17}}{4}$。
    formulas: [quadratic-formula, discriminant-formula]

  - id: solving-by-factoring
    section: '25.2'
    title: 因式分解法
    english: Solving by factoring
    aliases: [分解因式法解方程, 十字相乘解方程]
    definition: 把方程化为两个一次式的乘积等于 $0$ 的形式，再令每个一次式分别等于 $0$ 来求解，这种方法叫作因式分解法。
    keyPoints:
      - 依据是：两个因式的积为 $0$，那么至少有一个因式为 $0$。
      - 先移项使右边为 $0$，再用提公因式法或乘法公式分解左边。形如 $x^2+(p+q)x+pq$ 的式子可以分解成 $(x+p)(x+q)$（十字相乘法）。
      - 右边不是 $0$ 时不能拆开，由 $(x-1)(x+2)=10$ 得不出某个因式等于 $10$。
      - 两边有含未知数的公因式时要移项提取，直接约去可能丢根。
    example: |-
      解方程 $x(x-2)=3(x-2)$。
      移项，得 $x(x-2)-3(x-2)=0$。
      分解，得 $(x-2)(x-3)=0$。
      所以 $x_1=2$，$x_2=3$。
    formulas: [zero-product-property]

  - id: choosing-quadratic-method
    section: '25.2'
    title: 选择合适的方法解一元二次方程
    english: Choosing a method for a quadratic equation
    aliases: [一元二次方程的解法, 用适当的方法解方程, 换元法, 一元二次方程怎么解]
    definition: 直接开平方法、因式分解法、配方法和公式法都是通过降次来求根，可以根据方程的特点选用计算最少的一种。
    keyPoints:
      - 能化成“平方等于常数”的，直接开平方；移项后容易分解的，用因式分解法。
      - 二次项系数是 $1$、一次项系数是偶数时，配方较方便；其余情形用公式法。
      - 同一个式子反复出现时，把它看成整体或用一个字母代替，不要急着展开。
      - 整体代换后要留意它的范围，例如 $x^2+y^2$ 不能是负数。
    example: |-
      解方程 $(2x-1)^2=(x+4)^2$。
      移项后用平方差公式，得 $(3x+3)(x-5)=0$。
      所以 $x_1=-1$，$x_2=5$。

  - id: roots-and-coefficients
    section: '25.2'
    title: 一元二次方程的根与系数的关系
    english: Vieta's formulas
    aliases: [韦达定理, 伟达定理, 根与系数关系, 两根之和, 两根之积, 维达定理]
    definition: 如果方程 $ax^2+bx+c=0$（$a\ne0$）的两个实数根是 $x_1$，$x_2$，那么 $x_1+x_2=-\frac{b}{a}$，$x_1x_2=\frac{c}{a}$。
    keyPoints:
      - 把求根公式给出的两个根相加、相乘，就得到这两个关系。
      - 已知一个根，可以用两根之和或两根之积求出另一个根。
      - 求 $x_1^2+x_2^2$，$\frac{1}{x_1}+\frac{1}{x_2}$ 等式子的值，先把它们用两根的和与积表示。
      - 两根之和的公式带负号，两根之积的不带。
      - 用它求出字母的值后，必须检验 $\Delta\ge0$。
    example: |-
      $x_1$，$x_2$ 是 $x^2-3x-2=0$ 的两个根，求 $x_1^2+x_2^2$。
      $x_1+x_2=3$，$x_1x_2=-2$。
      $x_1^2+x_2^2=(x_1+x_2)^2-2x_1x_2$。
      代入得 $3^2-2\times(-2)=13$。
    formulas: [vieta-formulas, symmetric-expressions-of-roots]

  - id: spreading-problems
    section: '25.3'
    title: 传播问题
    english: Spreading problems
    aliases: [传染问题, 流感问题, 分支问题, 一元二次方程应用题]
    definition: 最初有 $a$ 个传播者，每一轮中每个传播者都传给 $x$ 个新对象，那么两轮后的总数是 $a(1+x)^2$。
    keyPoints:
      - 每轮结束时的总数等于原有的加上新增的，是这一轮开始时的 $(1+x)$ 倍。
      - 先弄清原来的传播者下一轮是否继续传播。若每个只传一轮（如树枝分杈），从 $1$ 个开始，两轮后的总数是 $1+x+x^2$。
      - 分清“共有多少”和“新增多少”，解出的负根要舍去。
    example: |-
      一人得知一条消息，每一轮中每个知情者都告诉同样多个不知情的人，两轮后共 $49$ 人知道。每轮每人告诉几人？
      设告诉 $x$ 人，则 $(1+x)^2=49$。
      解得 $x_1=6$，$x_2=-8$（舍去）。每轮每人告诉 $6$ 人。
    formulas: [average-growth-formula]

  - id: handshake-problems
    section: '25.3'
    title: 握手与循环赛问题
    english: Handshake and round-robin problems
    aliases: [单循环, 双循环, 互赠礼物, 比赛场数]
    definition: $n$ 个对象中每两个之间进行一次活动，总次数是 $\frac{n(n-1)}{2}$；每两个之间往返各一次，总次数是 $n(n-1)$。
    keyPoints:
      - 每个对象都与其余 $(n-1)$ 个发生联系，不包括它自己。
      - 握手、单循环比赛中，甲对乙与乙对甲是同一次，所以要除以 $2$。
      - 互赠贺卡、主客场比赛中，甲对乙与乙对甲是两次，不除以 $2$。
    example: |-
      几支球队进行单循环比赛，共赛 $28$ 场。有几支球队？
      设有 $x$ 支，则 $\frac{x(x-1)}{2}=28$。
      整理得 $x^2-x-56=0$，解得 $x_1=8$，$x_2=-7$（舍去）。
      有 $8$ 支球队。
    formulas: [round-robin-formula]

  - id: average-growth-rate
    section: '25.3'
    title: 平均增长率与下降率问题
    english: Average growth rate
    aliases: [增长率问题, 平均变化率, 连续两次降价, 降低率]
    definition: 一个量从 $a$ 起连续两次按相同的百分率 $x$ 增长，就变为 $a(1+x)^2$；连续两次按这个百分率下降，就变为 $a(1-x)^2$。
    keyPoints:
      - 第二次变化以第一次变化后的量为基数，所以是平方，不是 $1+2x$。
      - 这类方程用直接开平方法最简便，不必展开。
      - 给出的若是三期的总和，应列 $a+a(1+x)+a(1+x)^2$。
      - 增长率可以超过 $100\%$，价格的下降率却不能；要按实际意义取舍。
    example: |-
      一件商品连续两次降价，从 $100$ 元降到 $64$ 元，求平均每次降价的百分率。
      设为 $x$，则 $100(1-x)^2=64$，$1-x=\pm0.8$。
      $x_1=0.2$，$x_2=1.8$（舍去）。
      平均每次降价 $20\%$。
    formulas: [average-growth-formula]

  - id: area-problems-with-quadratics
    section: '25.3'
    title: 用一元二次方程解面积问题
    english: Area problems with quadratic equations
    aliases: [修路问题, 小路问题, 边框问题, 无盖盒子]
    definition: 用含未知数的式子表示图形的边长，再根据面积公式列出一元二次方程，可以求出未知的长度。
    keyPoints:
      - 场地中有与边平行的等宽小路时，把小路平移到边上，剩余部分就拼成一个矩形。
      - 四周镶上宽为 $x$ 的边框，长和宽各增加 $2x$；四角剪去边长为 $x$ 的正方形折成盒子，底面的长和宽各减少 $2x$。
      - 两个根都是正数也要检验：边长必须为正，靠墙的边不能比墙长。
    example: |-
      如图，在长 $20$ 米、宽 $12$ 米的矩形场地上修两条与边平行的等宽小路，剩余面积是 $180$ 平方米，求路宽。
      设路宽 $x$ 米，则 $(20-x)(12-x)=180$。
      解得 $x_1=2$，$x_2=30$（超过场地的宽，舍去）。
      路宽 $2$ 米。
    exampleFigure:
      about: 长 20、宽 12 的矩形中有一横一竖两条等宽的小路
      points: { _A: [0, 0], _B: [20, 0], _C: [20, 12], _D: [0, 12] }
      draw:
        - polygon (0,4) (12,4) (12,0) (14,0) (14,4) (20,4) (20,6) (14,6) (14,12) (12,12) (12,6) (0,6) shaded thin
        - polygon _A _B _C _D
        - length _A _B "20"
        - length _A _D "12"
        - label (13,13) "x"

  - id: sales-problems-with-quadratics
    section: '25.3'
    title: 用一元二次方程解销售问题
    english: Sales problems with quadratic equations
    aliases: [每每问题, 降价促销, 薄利多销]
    definition: 价格的变化同时影响每件利润和销量时，根据“每件利润乘销量等于总利润”可以列出一元二次方程。
    keyPoints:
      - 设涨价或降价 $x$ 元，通常比直接设售价更容易列式。
      - “每降 $m$ 元多卖 $n$ 件”，那么降 $x$ 元就多卖 $\frac{n}{m}x$ 件。
      - 两个根都合理时，留意“尽快减少库存”“让顾客得到实惠”等条件，据此取舍。
    example: |-
      一种杯子每个赚 $10$ 元，每天卖 $20$ 个；每降 $1$ 元多卖 $5$ 个。要每天赚 $240$ 元且尽量多卖，应降价多少？
      设降价 $x$ 元，则 $(10-x)(20+5x)=240$。
      整理得 $x^2-6x+8=0$，$x_1=2$，$x_2=4$。
      降得多卖得多，所以降价 $4$ 元。

formulas:
  - id: quadratic-equation-general-form
    category: algebra
    name: 一元二次方程的一般形式
    english: General form of a quadratic equation
    aliases: [一元二次方程标准形式]
    latex: ax^2+bx+c=0
    conditions: $a$，$b$，$c$ 是常数，且 $a\ne0$。
    variables:
      a: 二次项系数
      b: 一次项系数
      c: 常数项

  - id: square-root-method-formula
    category: algebra
    name: 直接开平方求根
    english: Roots by taking square roots
    aliases: [开平方法]
    latex: (x+n)^2=p\Rightarrow x=-n\pm\sqrt{p}
    conditions: $p\ge0$。$p<0$ 时方程没有实数根。
    variables:
      n, p: 常数
    check:
      let:
        n: real(-9, 9)
        p: real(0.2, 50)
        x: pick(...roots(t => (t + n)**2 - p, -20, 20))

  - id: completing-the-square-identity
    category: algebra
    name: 配方公式
    english: Completing the square
    aliases: [加一次项系数一半的平方]
    statement: 二次项系数是 $1$ 时，加上一次项系数一半的平方，就配成完全平方式。
    latex: x^2+px+\left(\frac{p}{2}\right)^2=\left(x+\frac{p}{2}\right)^2
    conditions: 二次项系数已化为 $1$；解方程时两边要同时加。
    variables:
      p: 一次项系数，可正可负
    check:
      let: { x: 'real(-9, 9)', p: 'real(-9, 9)' }

  - id: discriminant-formula
    category: algebra
    name: 根的判别式
    english: Discriminant
    aliases: [delta, Δ, 德尔塔, b²-4ac]
    statement: $\Delta>0$ 时方程有两个不相等的实数根，$\Delta=0$ 时有两个相等的实数根，$\Delta<0$ 时没有实数根；反过来也成立。
    latex: \Delta=b^2-4ac
    conditions: 方程已化为 $ax^2+bx+c=0$，且 $a\ne0$。
    variables:
      \Delta: 判别式，读作“德尔塔”
      a, b, c: 二次项系数、一次项系数和常数项
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        f: t => a*t*t + b*t + c
        turn: f(argmin(t => sign(a) * f(t), -20, 20))
      means:
        \Delta: -4 * a * turn

  - id: quadratic-formula
    category: algebra
    name: 求根公式
    english: Quadratic formula
    aliases: [万能公式, 一元二次方程求根公式, 公式法]
    statement: 判别式不是负数时，一元二次方程的两个实数根可以由它的系数直接算出。
    latex: x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}
    conditions: 方程已化为 $ax^2+bx+c=0$，其中 $a\ne0$，且 $b^2-4ac\ge0$。
    variables:
      a: 二次项系数
      b: 一次项系数
      c: 常数项
      x: 方程的根
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        x: pick(...roots(t => a*t*t + b*t + c, -20, 20))
      where: b*b - 4*a*c > 1

  - id: zero-product-property
    category: algebra
    name: 积为零的条件
    english: Zero product property
    aliases: [因式分解法的依据, ab=0]
    statement: 如果两个因式的积为 $0$，那么其中至少有一个为 $0$；反过来也成立。
    latex: ab=0\Leftrightarrow a=0\text{ 或 }b=0
    conditions: 等号的一边必须是 $0$；积等于其他数时没有这样的结论。
    variables:
      a, b: 实数，或表示实数的式子
    check:
      let: { a: 'int(-2, 2)', b: 'int(-2, 2)' }

  - id: vieta-formulas
    category: algebra
    name: 根与系数的关系
    english: Vieta's formulas
    aliases: [韦达定理, 两根之和, 两根之积]
    statement: 两根之和等于一次项系数与二次项系数之比的相反数，两根之积等于常数项与二次项系数之比。
    latex: x_1+x_2=-\frac{b}{a},\quad x_1x_2=\frac{c}{a}
    conditions: 方程已化为 $ax^2+bx+c=0$，其中 $a\ne0$，且 $b^2-4ac\ge0$。
    variables:
      x_1, x_2: 方程的两个实数根，可以相等
      a, b, c: 二次项系数、一次项系数和常数项
    check:
      let:
        a: nonzero(-5, 5)
        b: real(-9, 9)
        c: real(-9, 9)
        x1 x2: roots(t => a*t*t + b*t + c, -20, 20)
      where: b*b - 4*a*c > 1

  - id: symmetric-expressions-of-roots
    category: algebra
    name: 用两根的和与积表示的常用式子
    english: Symmetric expressions in the roots
    aliases: [韦达定理变形, 两根平方和, 两根倒数和, 两根之差]
    latex: \begin{gathered}x_1^2+x_2^2=(x_1+x_2)^2-2x_1x_2\\(x_1-x_2)^2=(x_1+x_2)^2-4x_1x_2\\\frac{1}{x_1}+\frac{1}{x_2}=\frac{x_1+x_2}{x_1x_2}\end{gathered}
    conditions: 方程有实数根；第三个式子还要求 $x_1x_2\ne0$。
    variables:
      x_1, x_2: 一元二次方程的两个实数根
    check:
      let: { x1: 'real(-9, 9)', x2: 'real(-9, 9)' }

  - id: round-robin-formula
    category: algebra
    name: 单循环比赛的场数
    english: Number of round-robin games
    aliases: [握手公式, 握手次数]
    latex: N=\frac{n(n-1)}{2}
    conditions: $n$ 是不小于 $2$ 的整数，每两队之间恰好赛一场。双循环比赛不除以 $2$。
    variables:
      n: 队数或人数
      N: 比赛的总场数或握手的总次数
    check:
      let:
        n: int(2, 20)
        N: pairs(range(1, n), range(1, n)).filter(p => p[0] < p[1]).length

  - id: average-growth-formula
    category: algebra
    name: 平均增长率公式
    english: Compound growth
    aliases: [增长率公式, 下降率公式, 传播公式]
    latex: b=a(1+x)^n
    conditions: $a>0$，每次的增长率相同，$n$ 是正整数。下降时把 $1+x$ 改为 $1-x$，且 $0<x<1$。
    variables:
      a: 起始的量
      x: 平均增长率
      n: 增长的次数
      b: 增长 $n$ 次后的量
    check:
      let:
        a: real(1, 100)
        x: real(0.01, 2)
        n: int(1, 5)
        b: range(1, n).reduce(total => total + total*x, a)
