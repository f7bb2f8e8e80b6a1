id: real-numbers
number: 8
grade: 7
term: 2
title: 实数
english: Real numbers
sections:
  '8.1': 平方根
  '8.2': 立方根
  '8.3': 实数及其简单运算
points:
  - id: square-root
    section: '8.1'
    title: 平方根
    english: Square roots
    aliases: [根号, 开平方, 开方, 二次方根, 被开方数, 开根号]
    definition: 如果 $x^2=a$，那么 $x$ 叫作 $a$ 的平方根，也叫二次方根。求一个数的平方根的运算叫作开平方。
    keyPoints:
      - 开平方与平方互为逆运算，求平方根就是想“谁的平方等于它”。
      - 正数有两个平方根，它们互为相反数；$0$ 的平方根是 $0$；负数没有平方根。
      - 正数 $a$ 的平方根记作 $\pm\sqrt{a}$，读作“正、负根号 $a$”，$a$ 叫作被开方数。
      - 求正数的平方根不要漏掉负的那个；带分数要先化成假分数。
    example: |-
      求 $2\frac{1}{4}$ 的平方根。
      $2\frac{1}{4}=\frac{9}{4}$，而 $\frac{3}{2}$ 和 $-\frac{3}{2}$ 的平方都是 $\frac{9}{4}$。
      所以它的平方根是 $\pm\frac{3}{2}$。
    formulas: [square-roots-of-a-number]
  - id: principal-square-root
    section: '8.1'
    title: 算术平方根
    english: The principal square root
    aliases: [根号, sqrt, √, 平方根和算术平方根的区别]
    definition: 正数 $a$ 的正的平方根叫作 $a$ 的算术平方根，记作 $\sqrt{a}$。规定 $0$ 的算术平方根是 $0$。
    keyPoints:
      - 面积为 $a$ 的正方形，边长就是 $\sqrt{a}$。
      - $\sqrt{a}$ 有两个“非负”：被开方数 $a$ 不是负数，结果 $\sqrt{a}$ 也不是负数。
      - 算术平方根等于本身的数是 $0$ 和 $1$。
      - 分清三种写法：$\sqrt{25}=5$ 是算术平方根，$-\sqrt{25}=-5$ 是负的平方根，$\pm\sqrt{25}$ 才是两个平方根。
    example: |-
      求 $\sqrt{81}$ 的算术平方根。
      先算出 $\sqrt{81}=9$，问题就是求 $9$ 的算术平方根。
      $\sqrt{9}=3$，所以答案是 $3$。
    formulas: [square-roots-of-a-number]
  - id: estimating-square-roots
    section: '8.1'
    title: 算术平方根的估算
    english: Estimating square roots
    aliases: [无理数的估算, 夹逼法, 整数部分, 小数部分, 根号2等于多少, 根号二]
    definition: 被开方数越大，算术平方根也越大。找到把被开方数夹在中间的两个平方数，就能确定算术平方根的范围。
    keyPoints:
      - 先夹在相邻两个整数之间，再试一位小数、两位小数，范围就越来越小。
      - 常用近似值：$\sqrt{2}\approx1.414$，$\sqrt{3}\approx1.732$，$\sqrt{5}\approx2.236$。
      - 一个正数的小数部分等于它减去它的整数部分，要用式子准确表示，不能用近似值代替。
      - 被开方数的小数点每移动两位，算术平方根的小数点向同一方向移动一位：$\sqrt{200}\approx14.14$，但 $\sqrt{20}$ 不能这样由 $\sqrt{2}$ 得到。
    example: |-
      求 $\sqrt{19}$ 的整数部分和小数部分。
      因为 $16<19<25$，所以 $4<\sqrt{19}<5$。
      整数部分是 $4$，小数部分是 $\sqrt{19}-4$。
    examExample: |-
      （1）$\sqrt{29}$ 在哪两个相邻的整数之间？
      （2）设 $7-\sqrt{29}$ 的整数部分是 $a$，小数部分是 $b$，求 $a$，$b$；
      （3）比较 $\frac{\sqrt{29}-1}{4}$ 与 $1$ 的大小。
      解：（1）$\because25<29<36$，
      $\therefore5<\sqrt{29}<6$，它在 $5$ 与 $6$ 之间。
      （2）从 $7$ 中减去一个 $5$ 与 $6$ 之间的数，得
      $1<7-\sqrt{29}<2$。
      $\therefore a=1$，
      $b=7-\sqrt{29}-1=6-\sqrt{29}$。
      （3）$\because\sqrt{29}>5$，$\therefore\sqrt{29}-1>4$。
      $\therefore\frac{\sqrt{29}-1}{4}>1$。
    formulas: [comparing-square-roots]
  - id: sum-of-non-negative-numbers
    section: '8.1'
    title: 非负数的性质
    english: Sums of non-negative numbers
    aliases: [非负性, 双重非负性, 0+0型, 非负数的和为0]
    definition: 绝对值、平方和算术平方根都是非负数。几个非负数的和为 $0$ 时，其中每一个都是 $0$。
    keyPoints:
      - 非负数之间不能互相抵消：只要有一个大于 $0$，和就大于 $0$。
      - 利用这一点，一个等式可以同时确定几个字母的值。
      - “两个非负数互为相反数”就是说它们的和为 $0$，所以两个都是 $0$。
      - 先确认每一项都非负、各项是相加并且和是 $0$，缺一条都不能用。
    example: |-
      已知 $\sqrt{a-3}+(b+2)^2=0$，求 $ab$。
      两项都非负，所以 $a-3=0$，$b+2=0$。
      解得 $a=3$，$b=-2$，所以 $ab=-6$。
    formulas: [non-negative-terms-summing-to-zero]
  - id: cube-root
    section: '8.2'
    title: 立方根
    english: Cube roots
    aliases: [三次方根, 开立方, 根指数, 三次根号]
    definition: 如果 $x^3=a$，那么 $x$ 叫作 $a$ 的立方根，也叫三次方根，记作 $\sqrt[3]{a}$，其中 $3$ 是根指数。求一个数的立方根的运算叫作开立方。
    keyPoints:
      - 每个数都有且只有一个立方根：正数的立方根是正数，负数的立方根是负数，$0$ 的立方根是 $0$。
      - 负号可以移到三次根号外面：$\sqrt[3]{-a}=-\sqrt[3]{a}$。
      - 立方根等于本身的数是 $-1$，$0$，$1$。
      - 被开方数的小数点每移动三位，立方根的小数点向同一方向移动一位。
      - 根指数 $3$ 不能省略；立方根前面也不加“$\pm$”。
    example: |-
      求 $-\frac{27}{64}$ 的立方根。
      因为 $\left(-\frac{3}{4}\right)^3=-\frac{27}{64}$，
      所以 $\sqrt[3]{-\frac{27}{64}}=-\frac{3}{4}$。
    examExample: |-
      正数 $m$ 的两个平方根是 $3a+1$ 和 $a-9$，$b-3$ 的立方根是 $-2$。
      （1）求 $a$，$b$，$m$；
      （2）求 $m+3b+a$ 的平方根。
      解：（1）$\because$ 正数的两个平方根互为相反数，
      $\therefore(3a+1)+(a-9)=0$，解得 $a=2$。
      $\therefore m=(3a+1)^2=7^2=49$。
      $\because b-3$ 的立方根是 $-2$，
      $\therefore b-3=(-2)^3$，解得 $b=-5$。
      （2）$m+3b+a=49-15+2=36$。
      $\therefore$ 它的平方根是 $\pm6$。
    formulas: [cube-root-properties]
  - id: irrational-numbers
    section: '8.3'
    title: 无理数
    english: Irrational numbers
    aliases: [无限不循环小数, 正无理数, 负无理数, 圆周率, π]
    definition: 无限不循环小数叫作无理数。无理数不能写成两个整数的比。
    keyPoints:
      - 有理数写成小数，不是有限小数就是无限循环小数；其余的小数都是无理数。
      - 常见的无理数有开方开不尽得到的数，如 $\sqrt{2}$，$\sqrt[3]{5}$，还有 $\pi$，$\frac{\pi}{2}$ 等。
      - 有规律不等于循环：$0.1010010001\cdots$（相邻两个 $1$ 之间依次多一个 $0$）是无理数。
      - 带根号的数不一定是无理数，除不尽的分数也不是无理数。要先化简再判断。
    example: |-
      在 $\sqrt{9}$，$\frac{22}{7}$，$\sqrt{7}$，$\pi-1$ 中找出无理数。
      $\sqrt{9}=3$ 是整数，$\frac{22}{7}$ 是分数，都是有理数。
      无理数是 $\sqrt{7}$ 和 $\pi-1$。
  - id: real-numbers-and-the-number-line
    section: '8.3'
    title: 实数与数轴
    english: Real numbers and the number line
    aliases: [实数的概念, 实数的分类, 一一对应, 实数的大小比较]
    definition: 有理数和无理数统称为实数。实数与数轴上的点一一对应：每个实数都能用一个点表示，每个点都表示一个实数。
    figure:
      about: 以原点为圆心、单位正方形的对角线为半径画弧，与正半轴交于表示根号 2 的点
      points: { _O: [0, 0], _P: [1, 1], _A: '[sqrt(2), 0]' }
      draw:
        - numberline -1 2
        - segment _O (0,1) _P (1,0)
        - segment _O _P accent
        - arc _O _A _P dashed accent
        - dot _A accent
        - label (1.42,-0.22) "\sqrt{2}"
    keyPoints:
      - 实数按符号分为正实数、$0$ 和负实数。
      - 两个边长为 $1$ 的正方形沿对角线剪开，能拼成面积为 $2$ 的正方形，所以对角线长 $\sqrt{2}$。如图，以原点为圆心、对角线长为半径画弧，与正半轴的交点就是表示 $\sqrt{2}$ 的点。
      - 数轴上右边的点表示的实数总比左边的大。两个正数比大小，也可以比较它们的平方。
      - 有理数不能填满数轴，不能说“有理数与数轴上的点一一对应”。
    example: |-
      比较 $-\sqrt{10}$ 与 $-3$ 的大小。
      因为 $10>9$，所以 $\sqrt{10}>3$。
      两个负数，绝对值大的反而小，所以 $-\sqrt{10}<-3$。
    formulas: [comparing-square-roots]
  - id: operations-on-real-numbers
    section: '8.3'
    title: 实数的性质与简单运算
    english: Properties of and operations on real numbers
    aliases: [实数的运算, 实数的相反数, 实数的绝对值]
    definition: 相反数、绝对值的意义，以及有理数的运算法则和运算律，在实数范围内仍然适用。
    keyPoints:
      - 实数可以加、减、乘、除（除数不为 $0$）和乘方；非负实数可以开平方，任何实数都可以开立方。
      - 先算乘方和开方，再乘除，最后加减。用分配律可得 $2\sqrt{3}+5\sqrt{3}=7\sqrt{3}$。
      - 要求近似值时，中间过程比结果多保留一位小数，最后再四舍五入。
      - 去绝对值符号前先估算里面的正负：$|1-\sqrt{2}|=\sqrt{2}-1$。
    example: |-
      计算 $|\sqrt{3}-2|+\sqrt[3]{-8}+2\sqrt{3}$。
      因为 $\sqrt{3}<2$，所以 $|\sqrt{3}-2|=2-\sqrt{3}$。
      原式 $=2-\sqrt{3}-2+2\sqrt{3}=\sqrt{3}$。
    examExample: |-
      如图，数轴上点 $A$ 表示 $-\sqrt{2}$，把它向右移动 $3$ 个单位长度到点 $B$，点 $B$ 表示的数是 $m$。
      （1）求 $m$；
      （2）求 $|m-2|+|m-1|+\sqrt[3]{-27}$ 的值。
      解：（1）$m=-\sqrt{2}+3=3-\sqrt{2}$。
      （2）$\because1<\sqrt{2}<2$，$\therefore1<m<2$。
      $\therefore|m-2|=2-m=\sqrt{2}-1$，
      $|m-1|=m-1=2-\sqrt{2}$。
      原式 $=\sqrt{2}-1+2-\sqrt{2}-3$
      $=-2$。
    examFigure:
      about: 数轴上点 A 表示负根号 2，点 B 在它右边 3 个单位长度处
      points: { _A: '[-sqrt(2), 0]', _B: '[3 - sqrt(2), 0]' }
      draw:
        - numberline -2 3
        - dot _A _B accent
        - label (-1.41,0.4) "A"
        - label (1.59,0.4) "B"
    formulas: [absolute-value-by-cases]
formulas:
  - id: square-roots-of-a-number
    category: algebra
    name: 平方根的表示
    english: The square roots of a number
    aliases: [开平方, 正负根号]
    statement: 正数有两个互为相反数的平方根，其中正的是算术平方根；$0$ 的平方根是 $0$。
    latex: x^2=a\Rightarrow x=\pm\sqrt{a}
    conditions: $a\ge0$；负数没有平方根。
    variables: { a: 被开方数, x: $a$ 的平方根 }
    check:
      let: { x: 'real(-12, 12)', a: x * x }
  - id: comparing-square-roots
    category: algebra
    name: 算术平方根的大小比较
    english: Comparing square roots
    aliases: [根号比大小, 平方法]
    statement: 被开方数越大，算术平方根越大；反过来也成立。
    latex: a>b\Leftrightarrow\sqrt{a}>\sqrt{b}
    conditions: $a\ge0$，$b\ge0$。
    variables: { 'a,b': 两个被开方数 }
    check:
      let: { a: 'pick(real(0, 1), real(0, 50))', b: 'pick(0, real(0, 1), real(0, 50))' }
  - id: non-negative-terms-summing-to-zero
    category: algebra
    name: 非负数的和为零
    english: Non-negative terms that add up to zero
    aliases: [非负性, 0+0型]
    statement: 几个非负数的和为 $0$，那么每个非负数都是 $0$。
    latex: '|a|+b^2+\sqrt{c}=0\Leftrightarrow a=b=c=0'
    conditions: $a$，$b$ 是实数，$c\ge0$；只有其中两项时同样成立。
    variables: { a: 绝对值符号内的式子, b: 被平方的式子, c: 被开方数 }
    check:
      let: { a: 'pick(0, 0, int(-2, 2))', b: 'pick(0, 0, int(-2, 2))', c: 'pick(0, 0, 1, 4)' }
  - id: cube-root-properties
    category: algebra
    name: 立方根的性质
    english: Properties of cube roots
    aliases: [开立方, 三次根号]
    statement: 立方与开立方互为逆运算；互为相反数的两个数，立方根也互为相反数。
    latex: \begin{gathered}(\sqrt[3]{a})^3=\sqrt[3]{a^3}=a\\\sqrt[3]{-a}=-\sqrt[3]{a}\end{gathered}
    conditions: $a$ 是任意实数，可以是负数。
    variables: { a: 任意实数 }
    check:
      let: { a: 'real(-30, 30)' }
