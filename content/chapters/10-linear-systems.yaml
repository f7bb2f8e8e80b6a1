id: linear-systems
number: 10
grade: 7
term: 2
title: 二元一次方程组
english: Systems of linear equations
sections:
  '10.1': 二元一次方程组的概念
  '10.2': 消元——解二元一次方程组
  '10.3': 实际问题与二元一次方程组
  '10.4': 三元一次方程组的解法（选学）
  专题: 方法与模型
points:
  - id: linear-equation-in-two-unknowns
    section: '10.1'
    title: 二元一次方程及其解
    english: Linear equation in two unknowns
    aliases: [2元1次方程, 二元一次方程的解, 正整数解, 不定方程]
    definition: 含有两个未知数，含未知数的式子都是整式，并且含未知数的项的次数都是 $1$ 的方程，叫作二元一次方程。使它两边的值相等的两个未知数的值，叫作它的一个解。
    keyPoints:
      - 一个解是一对数。给定一个未知数的值就能求出另一个，所以二元一次方程有无数个解。
      - 把方程变形为用一个未知数表示另一个的形式，便于求解。
      - 求正整数解时，从系数较大的未知数开始逐个试，次数较少。
      - 看的是“项”的次数：$xy=6$ 中 $xy$ 是二次项，它不是二元一次方程。
    example: |-
      求 $3x+y=8$ 的正整数解。
      变形为 $y=8-3x$。
      $x=1$ 时 $y=5$；$x=2$ 时 $y=2$。
      $x$ 再大，$y$ 就是负数，所以只有这两个正整数解。

  - id: linear-system-concept
    section: '10.1'
    title: 二元一次方程组及其解
    english: A linear system and its solution
    aliases: [方程组, 联立方程, 公共解, 二元一次方程组的解]
    definition: 由两个整式方程组成，一共含有两个未知数，并且含未知数的项的次数都是 $1$ 的方程组，叫作二元一次方程组。两个方程的公共解叫作这个方程组的解。
    keyPoints:
      - 大括号表示两个方程要同时成立，同一个字母在两个方程中表示同一个量。
      - 不要求每个方程都含两个未知数，$x=2$ 与 $x+y=5$ 也组成二元一次方程组。
      - 已知方程组的解，把它代入每个方程，可以求出其中的字母系数。
      - 检验时两个方程都要代，只满足其中一个的不是方程组的解。
    example: |-
      $x=3$，$y=2$ 是 $\begin{cases}x+y=5\\2x-y=1\end{cases}$ 的解吗？
      $3+2=5$，满足第一个方程。
      $2\times3-2=4$，不满足第二个方程，所以不是。

  - id: substitution-method
    section: '10.2'
    title: 代入消元法
    english: Solving by substitution
    aliases: [代入法, 消元思想]
    definition: 把一个方程中的一个未知数用含另一个未知数的式子表示，再代入另一个方程，消去一个未知数后求解，这种方法叫作代入消元法，简称代入法。
    keyPoints:
      - 把未知数的个数由多化少、逐一解决，这就是消元思想。
      - 优先选系数是 $1$ 或 $-1$ 的未知数来变形，可以避免分数。
      - 求出一个未知数后，代回变形得到的式子求另一个。
      - 代入多项式要加括号，而且必须代入另一个方程；代回原来那个只会得到恒成立的等式。
    example: |-
      解方程组 $\begin{cases}x-y=1\\2x+3y=12\end{cases}$
      由第一个方程，得 $x=y+1$。
      代入第二个方程，得 $2(y+1)+3y=12$，$y=2$。
      所以方程组的解是 $\begin{cases}x=3\\y=2\end{cases}$

  - id: elimination-method
    section: '10.2'
    title: 加减消元法
    english: Solving by elimination
    aliases: [加减法, 同减异加, 解二元一次方程组, 二元一次方程组怎么解]
    definition: 两个方程中同一个未知数的系数互为相反数或相等时，把两个方程的两边分别相加或相减，消去这个未知数后求解，这种方法叫作加减消元法，简称加减法。
    keyPoints:
      - 系数互为相反数就相加，系数相等就相减。
      - 系数的绝对值不相等时，先在方程两边乘适当的数，使同一个未知数的系数相等或互为相反数，通常凑成最小公倍数。
      - 方程含分母或括号时，先整理成 $ax+by=c$ 的形式，把同类项对齐。
      - 乘一个数时右边也要乘；两式相减时，减去的那个方程的每一项都要变号。
    example: |-
      解方程组 $\begin{cases}3x+2y=8\\2x-y=3\end{cases}$
      第二个方程两边乘 $2$，得 $4x-2y=6$。
      与第一个方程相加，得 $7x=14$，$x=2$。
      代入得 $y=1$，所以解是 $\begin{cases}x=2\\y=1\end{cases}$
    examExample: |-
      （1）解方程组 $\begin{cases}\frac{x+1}{3}-\frac{y}{2}=1\\3x+4y=23\end{cases}$
      （2）利用（1）的结果，解方程组
      $\begin{cases}2(a+b)-3(a-b)=4\\3(a+b)+4(a-b)=23\end{cases}$
      解：（1）第一个方程去分母、整理，得 $2x-3y=4$。
      两边乘 $4$，得 $8x-12y=16$。
      第二个方程两边乘 $3$，得 $9x+12y=69$。
      两式相加，得 $17x=85$，$x=5$。
      代入第二个方程，得 $15+4y=23$，$y=2$。
      $\therefore$ 方程组的解是 $\begin{cases}x=5\\y=2\end{cases}$
      （2）把 $a+b$，$a-b$ 分别看作 $x$，$y$，就是（1）中整理后的方程组。
      $\therefore a+b=5$，$a-b=2$。
      两式相加、相减，得 $\begin{cases}a=3.5\\b=1.5\end{cases}$
    formulas: [adding-equations, sum-and-difference-formula]

  - id: systems-as-a-whole
    section: '10.2'
    title: 整体思想与含字母系数的方程组
    english: Treating expressions as a whole in a system
    aliases: [整体代入, 整体加减, 同解方程组, 含参方程组, 看错系数]
    definition: 只需求 $x+y$，$x-y$ 这类式子的值时，可以把两个方程直接相加或相减，整体得到所需的式子，不必分别求出 $x$ 和 $y$。
    keyPoints:
      - 两个方程中 $x$，$y$ 的系数恰好互换时，相加得到 $x+y$ 的倍数，相减得到 $x-y$ 的倍数。
      - 方程组含其他字母时，把这个字母当作已知数来消元，再利用附加的条件。
      - 两个方程组的解相同，可以先挑出不含字母系数的两个方程，联立求解。
      - 看错一个方程的系数所得的解，仍满足没有看错的那个方程，只能代入那一个。
    example: |-
      方程组 $\begin{cases}2x+y=m\\x+2y=5\end{cases}$ 的解满足 $x+y=4$，求 $m$。
      两式相加，得 $3(x+y)=m+5$。
      所以 $m+5=12$，$m=7$。
    examExample: |-
      已知 $\begin{cases}x=2\\y=-1\end{cases}$ 是方程组 $\begin{cases}ax+by=7\\bx+ay=-2\end{cases}$ 的解，则 $(a+b)(a-b)$ 的值是（　　）
      A．$5$
      B．$9$
      C．$15$
      D．$45$
      解：把解代入方程组，得 $\begin{cases}2a-b=7\\2b-a=-2\end{cases}$
      两式相加，得 $a+b=5$。
      两式相减，得 $3a-3b=9$，即 $a-b=3$。
      $\therefore(a+b)(a-b)=5\times3=15$。
      故选 C。
    formulas: [adding-equations]

  - id: modelling-with-systems
    section: '10.3'
    title: 列二元一次方程组解决实际问题
    english: Modelling with linear systems
    aliases: [方程组应用题, 鸡兔同笼, 古代数学问题]
    definition: 问题中有两个未知量时，设两个未知数，找出两个相等关系列成方程组，解出后检验并作答。
    keyPoints:
      - 两个相等关系常来自两种不同的总量（如件数和钱数），或两次不同的购买、运输。
      - 数量较多时，列表整理每一类的单价、数量和总价。
      - 两个方程必须来自不同的条件，把同一个条件换个说法不能确定答案。
      - 每个方程两边应是同一类量，解还要符合实际意义。
    example: |-
      笼中有鸡和兔，共 $20$ 个头、$56$ 只脚。鸡、兔各有几只？
      设鸡 $x$ 只、兔 $y$ 只，则 $\begin{cases}x+y=20\\2x+4y=56\end{cases}$
      解得 $x=12$，$y=8$。鸡有 $12$ 只，兔有 $8$ 只。
    examExample: |-
      都装满时，$2$ 辆大货车和 $3$ 辆小货车一次运货 $17$ 吨，$3$ 辆大货车和 $1$ 辆小货车一次运货 $15$ 吨。
      （1）每辆大、小货车一次各运多少吨？
      （2）有 $34$ 吨货要一次运完，两种车都用，且每辆都装满，有哪几种派车方案？
      解：（1）设每辆大货车运 $x$ 吨，小货车运 $y$ 吨，则
      $\begin{cases}2x+3y=17\\3x+y=15\end{cases}$
      解得 $\begin{cases}x=4\\y=3\end{cases}$
      答：每辆大货车运 $4$ 吨，小货车运 $3$ 吨。
      （2）设派大货车 $a$ 辆，小货车 $b$ 辆，则
      $4a+3b=34$，即 $b=\frac{34-4a}{3}$。
      $\because a$，$b$ 都是正整数，
      $\therefore a$ 只能取 $1$，$4$，$7$，相应的 $b$ 是 $10$，$6$，$2$。
      答：有三种方案：$1$ 辆大车和 $10$ 辆小车，$4$ 辆大车和 $6$ 辆小车，$7$ 辆大车和 $2$ 辆小车。

  - id: current-and-wind-problems
    section: '10.3'
    title: 顺流与逆流问题
    english: Travelling with and against a current
    aliases: [流水行船, 顺水逆水, 顺风逆风, 航行问题]
    definition: 船顺流航行的速度等于静水速度加水流速度，逆流航行的速度等于静水速度减水流速度。
    keyPoints:
      - 设静水速度和水流速度为两个未知数，顺流、逆流各列一个方程。
      - 飞机顺风、逆风飞行的关系相同；随水漂流的木筏，速度就是水流速度。
      - 顺流速度与逆流速度相差的是水流速度的 $2$ 倍。
    example: |-
      两码头相距 $60$ 千米，船顺流要 $3$ 小时，逆流要 $5$ 小时，求静水速度和水速。
      设它们分别是每小时 $x$ 千米、$y$ 千米，则 $\begin{cases}3(x+y)=60\\5(x-y)=60\end{cases}$
      解得 $x=16$，$y=4$。静水速度是每小时 $16$ 千米，水速是每小时 $4$ 千米。
    formulas: [current-speed-formula, sum-and-difference-formula]

  - id: digit-problems
    section: '10.3'
    title: 数字问题
    english: Digit problems
    aliases: [两位数问题, 数位对调]
    definition: 十位数字是 $a$、个位数字是 $b$ 的两位数等于 $10a+b$。解数字问题时，通常设各数位上的数字为未知数。
    keyPoints:
      - 一个条件往往说数字之间的关系，另一个说整个数之间的关系，要分清楚。
      - 对调两个数字后得到 $10b+a$，它与原数的差是 $9$ 的倍数。
      - 每个数字都是 $0$ 到 $9$ 的整数，最高位不能是 $0$。
      - 这个两位数不能写成 $ab$，$ab$ 表示两个数字的乘积。
    example: |-
      一个两位数的数字之和是 $9$，对调两个数字后比原数大 $27$，求原数。
      设十位数字是 $x$，个位数字是 $y$，则 $x+y=9$，$10y+x=10x+y+27$。
      解得 $x=3$，$y=6$，原数是 $36$。

  - id: three-variable-systems
    section: '10.4'
    title: 三元一次方程组
    english: Linear systems in three unknowns
    aliases: [3元1次方程组, 三元一次方程组的解法, 三个未知数]
    tag: optional
    definition: 由三个整式方程组成，一共含有三个未知数，并且含未知数的项的次数都是 $1$ 的方程组，叫作三元一次方程组。
    keyPoints:
      - 思路仍是消元：用代入法或加减法把三元化为二元，再化为一元。
      - 某个方程缺少一个未知数时，就从另外两个方程中消去这个未知数。
      - 两次消元必须消去同一个未知数，并且三个方程都要用到。
    example: |-
      解方程组 $\begin{cases}x+y+z=6\\x-y=-1\\2x+y-z=1\end{cases}$
      第一、三个方程相加，得 $3x+2y=7$。
      与 $x-y=-1$ 联立，解得 $x=1$，$y=2$。
      代入第一个方程，得 $z=3$。

  - id: equations-with-a-parameter
    section: 专题
    title: 专题：含参数的方程（组）
    english: Equations and systems with a parameter
    aliases: [含参, 含参方程, 含参方程组, 消参, 同解问题]
    definition: 方程（组）中除未知数以外的字母叫作参数。先把参数当作已知数解出未知数，再把结果代入附加的条件，就得到只含参数的方程。
    figure:
      about: k 取 0、1、2 时，例题中方程组的解对应三个点，它们在同一条直线上
      draw:
        - axes -3 5 -0.5 6
        - segment (-2.6,2.2) (4.6,5.8) dashed thin
        - dot (-1,3) (1,4) (3,5) accent
        - label (-1.5,3.6) "k=0"
        - label (1.6,3.4) "k=1"
        - label (3.6,4.4) "k=2"
    keyPoints:
      - 识别：题目说“关于 $x$，$y$ 的方程组”，式中另有字母，并给出解满足的条件，如互为相反数、是整数、与另一个方程同解。
      - 道理：参数每取一个值，方程组就有一个相应的解，附加条件的作用是从中挑出一个。图中把例题在 $k$ 取 $0$，$1$，$2$ 时的解画成了点。
      - 能整体加减出条件中的式子，就不必分别求解；问“无论参数取何值”，就把参数消去。
      - 求整数解时，把解写成分子是整数的分数，让分母取遍分子的正、负因数。
      - 易错：未知数的系数含参数时，不能直接去除。$ax=b$ 中，若 $a$ 是 $0$，则 $b$ 不是 $0$ 时无解，$b$ 是 $0$ 时有无数个解。
    example: |-
      已知关于 $x$，$y$ 的方程组
      $\begin{cases}2x+y=5k+1\\x-y=k-4\end{cases}$
      （1）用含 $k$ 的式子表示 $x$，$y$；
      （2）若它的解满足 $x+y=8$，求 $k$；
      （3）说明无论 $k$ 取何值，$x-2y$ 的值都不变。
      解：（1）两式相加，得 $3x=6k-3$。
      $\therefore x=2k-1$。
      代入第二个方程，得 $y=k+3$。
      （2）由条件，$(2k-1)+(k+3)=8$。
      解得 $k=2$。
      （3）$x-2y=(2k-1)-2(k+3)=-7$。
      结果不含 $k$，$\therefore$ 它的值总是 $-7$。
    formulas: [adding-equations, linear-equation-solution]

formulas:
  - id: adding-equations
    category: algebra
    name: 两个等式相加减
    english: Adding and subtracting equations
    aliases: [加减消元的依据, 等量加等量]
    statement: 把两个等式的左边与左边、右边与右边分别相加或相减，结果仍相等。
    latex: \begin{cases}a=b\\c=d\end{cases}\Rightarrow\begin{cases}a+c=b+d\\a-c=b-d\end{cases}
    conditions: 两个等式同时成立；相减时两边的顺序要一致。
    variables:
      a, b: 第一个等式的两边
      c, d: 第二个等式的两边
    check:
      let: { a: 'real(-9, 9)', b: a, c: 'real(-9, 9)', d: c }

  - id: sum-and-difference-formula
    category: algebra
    name: 由和与差求两个数
    english: Two numbers from their sum and difference
    aliases: [和差公式, 和差问题]
    statement: 把 $x+y=s$ 与 $x-y=d$ 分别相加、相减，就能求出这两个数。
    latex: x=\frac{s+d}{2},\quad y=\frac{s-d}{2}
    conditions: $x+y=s$，且 $x-y=d$。
    variables:
      s: 两个数的和
      d: $x$ 减 $y$ 的差
    check:
      let: { x: 'real(-9, 9)', y: 'real(-9, 9)', s: x + y, d: x - y }

  - id: current-speed-formula
    category: algebra
    name: 顺流速度与逆流速度
    english: Speed with and against a current
    aliases: [流水行船公式, 顺水速度, 逆水速度]
    latex: v_1=v+u,\quad v_2=v-u
    conditions: 静水速度和水流速度都不变，且 $v>u$。
    variables:
      v_1: 顺流速度
      v_2: 逆流速度
      v: 船在静水中的速度
      u: 水流速度
    check:
      let:
        u: real(0.5, 5)
        v: u + real(1, 20)
        v1: dist([0, 0], polar(polar([0, 0], v, 0), u, 0))
        v2: dist([0, 0], polar(polar([0, 0], v, 180), u, 0))
