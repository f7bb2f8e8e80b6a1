id: operations-on-rational-numbers
number: 2
grade: 7
term: 1
title: 有理数的运算
english: Operations on rational numbers
sections:
  '2.1': 有理数的加法与减法
  '2.2': 有理数的乘法与除法
  '2.3': 有理数的乘方
  专题: 方法与模型
points:
  - id: adding-rational-numbers
    section: '2.1'
    title: 有理数的加法
    english: Adding rational numbers
    aliases: [加法法则, 同号相加, 异号相加]
    definition: 同号两数相加，和的符号与加数相同，再把绝对值相加。绝对值不相等的异号两数相加，和的符号与绝对值较大的加数相同，再用较大的绝对值减去较小的绝对值。
    keyPoints:
      - 可以看成在数轴上连续移动：加正数向右，加负数向左。
      - 互为相反数的两个数相加得 $0$；一个数与 $0$ 相加，仍得这个数。
      - 计算分两步：先定和的符号，再算和的绝对值。
      - 和不一定比加数大：加上一个负数，结果反而变小。
    example: |-
      计算 $(-8)+(-5)$ 和 $(-8)+5$。
      同号，取负号：$(-8)+(-5)=-(8+5)=-13$。
      异号，$-8$ 的绝对值较大：$(-8)+5=-(8-5)=-3$。
    formulas: [opposites-sum-to-zero]
  - id: laws-of-addition
    section: '2.1'
    title: 加法运算律
    english: Laws of addition
    aliases: [加法交换律, 加法结合律, 凑整, 简便运算]
    definition: 两个数相加，交换加数的位置，和不变，这是加法交换律。三个数相加，先加前两个或先加后两个，和不变，这是加法结合律。
    keyPoints:
      - 有了这两条运算律，多个有理数相加可以任意调整顺序、任意分组。
      - 优先把互为相反数的、能凑成整数的、分母相同的数放在一起。
      - 也可以把正数与负数分别相加，最后只做一次异号相加。
      - 交换位置时，每个数要带着自己的符号一起移动。
    example: |-
      计算 $2.7+(-9)+(-2.7)+4$。
      原式 $=[2.7+(-2.7)]+[(-9)+4]$
      $=0+(-5)=-5$。
    formulas: [addition-commutative-associative]
  - id: subtracting-rational-numbers
    section: '2.1'
    title: 有理数的减法
    english: Subtracting rational numbers
    aliases: [减法法则, 温差, 数轴上两点间的距离, 减去一个负数]
    definition: 减去一个数，等于加上这个数的相反数，即 $a-b=a+(-b)$。
    keyPoints:
      - 转化时有“两变一不变”：减号变加号，减数变成它的相反数，被减数不变。
      - 大数减小数，差是正数；小数减大数，差是负数。温差、高度差都用高的减低的。
      - 数轴上表示 $a$，$b$ 的两点之间的距离是 $|a-b|$，也就是右边的数减左边的数。
      - 减法没有交换律；$0$ 减去一个数，得到的是这个数的相反数。
    example: |-
      某天最高气温是 $4$ ℃，最低气温是 $-7$ ℃，求温差。
      $4-(-7)=4+7=11$。
      这天的温差是 $11$ ℃。
    formulas: [subtraction-as-addition, distance-on-number-line]
  - id: mixed-addition-and-subtraction
    section: '2.1'
    title: 有理数的加减混合运算
    english: Mixed addition and subtraction
    aliases: [代数和, 省略加号的和, 有理数加减法]
    definition: 把算式中的减法都转化为加法，加减混合运算就统一成了求几个数的和；写的时候可以省略加号和括号。
    keyPoints:
      - $-6+2-5$ 既可以读作“负 $6$、正 $2$、负 $5$ 的和”，也可以读作“负 $6$ 加 $2$ 减 $5$”。
      - 统一成加法以后，才能用加法交换律和结合律。
      - 负的带分数拆开时，两部分都是负的：$-2\frac{1}{3}=-2-\frac{1}{3}$。
    example: |-
      计算 $(-12)-(-7)+(-3)-(+6)$。
      原式 $=-12+7-3-6$
      $=7-(12+3+6)=-14$。
    examExample: |-
      一辆巡逻车从岗亭出发，在东西方向的公路上行驶。向东记为正，各段行程（单位：km）依次是 $+9$，$-4$，$+6$，$-13$，$+5$，$-7$。
      （1）最后它在岗亭的什么方向？相距多远？
      （2）途中它离岗亭最远有多远？
      （3）每千米耗油 $0.1$ L，巡逻后直接返回岗亭，全程耗油多少？
      解：（1）$9-4+6-13+5-7=-4$。
      它在岗亭西边 $4$ km 处。
      （2）每段结束时的位置依次是 $9$，$5$，$11$，$-2$，$3$，$-4$。
      其中 $11$ 的绝对值最大，最远有 $11$ km。
      （3）耗油只与路程有关，要把绝对值相加。
      $9+4+6+13+5+7=44$（km）。
      返回还要行驶 $4$ km。
      $(44+4)\times0.1=4.8$（L）。
      答：全程耗油 $4.8$ L。
    formulas: [subtraction-as-addition, addition-commutative-associative]
  - id: multiplying-rational-numbers
    section: '2.2'
    title: 有理数的乘法
    english: Multiplying rational numbers
    aliases: [乘法法则, 负负得正, 同号得正异号得负, 奇负偶正, 有理数乘除法, 多个负数相乘]
    definition: 两数相乘，同号得正，异号得负，积的绝对值等于两个乘数的绝对值的积。任何数与 $0$ 相乘都得 $0$。
    keyPoints:
      - 先定符号，再把绝对值相乘；带分数要先化成假分数。
      - 几个不为 $0$ 的数相乘，负的乘数有奇数个时积为负，有偶数个时积为正。
      - 只要有一个乘数是 $0$，积就是 $0$。一个数乘 $-1$，得到它的相反数。
      - “负负得正”不能用于加法：$(-2)\times(-3)=6$，但 $(-2)+(-3)=-5$。
    example: |-
      计算 $(-4)\times\left(-\frac{3}{2}\right)\times(-5)$。
      有三个负的乘数，积为负。
      原式 $=-\left(4\times\frac{3}{2}\times5\right)=-30$。
  - id: reciprocal
    section: '2.2'
    title: 倒数
    english: Reciprocals
    aliases: [互为倒数]
    definition: 乘积是 $1$ 的两个数互为倒数。$a$（$a\ne0$）的倒数是 $\frac{1}{a}$。
    keyPoints:
      - 求分数的倒数，把分子、分母交换位置；小数和带分数先化成真分数或假分数。
      - $0$ 乘任何数都不得 $1$，所以 $0$ 没有倒数。
      - 倒数等于本身的数是 $1$ 和 $-1$。
      - 互为倒数的两个数同号、积为 $1$；互为相反数的两个数和为 $0$，不要混淆。
    example: |-
      求 $-1.5$ 的倒数。
      $-1.5=-\frac{3}{2}$，而 $\left(-\frac{3}{2}\right)\times\left(-\frac{2}{3}\right)=1$。
      所以 $-1.5$ 的倒数是 $-\frac{2}{3}$。
    formulas: [division-as-multiplication]
  - id: laws-of-multiplication
    section: '2.2'
    title: 乘法运算律
    english: Laws of multiplication
    aliases: [乘法交换律, 乘法结合律, 乘法分配律, 简便运算]
    definition: 有理数的乘法满足交换律 $ab=ba$、结合律 $(ab)c=a(bc)$ 和分配律 $a(b+c)=ab+ac$。
    keyPoints:
      - 用交换律和结合律，把互为倒数的、能约分的、能凑整的乘数先相乘。
      - 括号外的数是括号内各分母的公倍数时，用分配律可以免去通分。
      - 几个积有相同的乘数时，把分配律反过来用：$7\times13-7\times3=7\times10$。
      - 用分配律时每一项都要乘到，并且要连同符号一起乘。
    example: |-
      计算 $\left(\frac{1}{3}-\frac{3}{4}\right)\times(-12)$。
      原式 $=\frac{1}{3}\times(-12)+\left(-\frac{3}{4}\right)\times(-12)$
      $=-4+9=5$。
    formulas: [multiplication-commutative-associative, distributive-law]
  - id: dividing-rational-numbers
    section: '2.2'
    title: 有理数的除法
    english: Dividing rational numbers
    aliases: [除法法则, 乘除混合运算, 有理数乘除法]
    definition: 除以一个不等于 $0$ 的数，等于乘这个数的倒数。
    keyPoints:
      - 两数相除，同号得正，异号得负，商的绝对值等于绝对值的商。
      - $0$ 除以任何不等于 $0$ 的数都得 $0$；$0$ 不能作除数。
      - 分数可以看作分子除以分母，所以 $\frac{-3}{4}=\frac{3}{-4}=-\frac{3}{4}$。
      - 乘除混合时从左到右算，或者先全部化成乘法。除法没有交换律和结合律，除数是一个和时也不能拆开分别除。
    example: |-
      计算 $-6\div\frac{3}{4}\times\left(-\frac{1}{2}\right)$。
      原式 $=-6\times\frac{4}{3}\times\left(-\frac{1}{2}\right)$
      $=6\times\frac{4}{3}\times\frac{1}{2}=4$。
    formulas: [division-as-multiplication]
  - id: powers-of-rational-numbers
    section: '2.3'
    title: 乘方
    english: Powers
    aliases: [有理数的乘方, 幂, 底数, 指数, 次方, 平方, 立方, exponent]
    definition: 求 $n$ 个相同乘数的积的运算叫作乘方，结果叫作幂。$n$ 个 $a$ 相乘记作 $a^n$，其中 $a$ 叫作底数，$n$ 叫作指数。
    keyPoints:
      - $a^n$ 读作“$a$ 的 $n$ 次方”或“$a$ 的 $n$ 次幂”；二次方也叫平方，三次方也叫立方，指数 $1$ 通常不写。
      - 正数的任何次幂都是正数；负数的奇次幂是负数，偶次幂是正数；$0$ 的正整数次幂是 $0$。
      - 任何有理数的平方都是非负数。
      - 底数是负数或分数时必须加括号：$(-3)^2=9$，而 $-3^2=-9$。
      - 乘方不是底数乘指数：$2^3=2\times2\times2=8$。
    example: |-
      计算 $\left(-\frac{2}{3}\right)^3$ 和 $-2^4$。
      底数是 $-\frac{2}{3}$，指数是奇数，$\left(-\frac{2}{3}\right)^3=-\frac{8}{27}$。
      $-2^4$ 是 $2^4$ 的相反数，$-2^4=-16$。
    formulas: [sign-of-a-power]
  - id: order-of-operations
    section: '2.3'
    title: 有理数的混合运算
    english: Order of operations
    aliases: [运算顺序, 先乘除后加减, 四则运算]
    definition: 混合运算的顺序是：先乘方，再乘除，最后加减；同级运算从左到右进行；有括号的，按小括号、中括号、大括号的顺序先算括号里面。
    keyPoints:
      - 以括号外的加号、减号为界把算式分段，各段分别算完再相加减。
      - 绝对值符号也起括号的作用，要先算出里面的结果。
      - 每一步都先定符号；能用运算律时可以简算。
      - 乘和除是同级运算，不能因为后面两个数好约分就先算后面。
    example: |-
      计算 $-2^2+12\div(1-3)^2\times5$。
      原式 $=-4+12\div4\times5$
      $=-4+15=11$。
    examExample: |-
      计算：
      （1）$\left(\frac{5}{6}-\frac{3}{8}+\frac{1}{12}\right)\div\left(-\frac{1}{24}\right)$；
      （2）$-3^2+(-2)^3\div4\times|1-6|$。
      解：（1）原式 $=\left(\frac{5}{6}-\frac{3}{8}+\frac{1}{12}\right)\times(-24)$
      $=-20+9-2$
      $=-13$。
      （2）原式 $=-9+(-8)\div4\times5$
      $=-9+(-2)\times5$
      $=-9-10$
      $=-19$。
  - id: scientific-notation
    section: '2.3'
    title: 科学记数法
    english: Scientific notation
    aliases: [大数的表示]
    definition: 把一个大于 $10$ 的数写成 $a\times10^n$ 的形式（$a$ 大于或等于 $1$ 且小于 $10$，$n$ 是正整数），这种记数方法叫作科学记数法。
    keyPoints:
      - 小数点向左移动几位得到 $a$，$n$ 就是几；$n$ 比原数的整数位数少 $1$。
      - 小于 $-10$ 的数也能这样表示，只需保留负号：$-52000=-5.2\times10^4$。
      - 带“万”“亿”的数先换算：$1$ 万是 $10^4$，$1$ 亿是 $10^8$。
      - $a$ 的整数部分只能是一位非零数字，$36\times10^5$ 和 $0.36\times10^7$ 都不是科学记数法。
    example: |-
      用科学记数法表示 $308$ 万。
      $308$ 万就是 $3080000$，有 $7$ 位整数。
      所以 $3080000=3.08\times10^6$。
    examExample: |-
      一座光伏电站平均每天发电 $46$ 万千瓦时，它 $30$ 天的发电量用科学记数法表示是（　　）
      A．$1.38\times10^3$ 千瓦时
      B．$13.8\times10^6$ 千瓦时
      C．$1.38\times10^7$ 千瓦时
      D．$1.38\times10^8$ 千瓦时
      解：$46$ 万就是 $460000$。
      $460000\times30=13800000$
      $=1.38\times10^7$。
      A 漏掉了“万”；B 的数值虽对，但 $13.8>10$，不是科学记数法。
      故选 C。
    formulas: [scientific-notation-large]
  - id: approximate-numbers
    section: '2.3'
    title: 近似数
    english: Approximate numbers
    aliases: [精确度, 四舍五入, 准确数, 精确到, 近似值]
    definition: 与实际完全相符的数是准确数；接近准确数而与它有差别的数是近似数。近似数与准确数的接近程度用精确度表示。
    keyPoints:
      - 四舍五入到哪一位，就说精确到哪一位。精确到 $0.01$ 也叫精确到百分位。
      - 取近似数时只看要保留的数位的下一位，不能从末位起连续进位。
      - 带单位或用科学记数法表示的数，要看末位数字在原数中的数位：$2.4$ 万精确到千位。
      - 有的书还用有效数字表示精确度：从左边第一个不是 $0$ 的数字起，到末位为止的所有数字。$0.0250$ 有 $3$ 个有效数字。
      - 近似数末尾的 $0$ 不能去掉：$1.6$ 精确到十分位，$1.60$ 精确到百分位。
    example: |-
      用四舍五入法把 $5.896$ 精确到 $0.01$。
      千分位上是 $6$，向百分位进 $1$。
      所以 $5.896\approx5.90$，末尾的 $0$ 要保留。
  - id: absolute-value-case-analysis
    section: 专题
    title: 专题：绝对值中的分类讨论
    english: Working by cases with absolute values
    aliases: [分类讨论, 分类思想, 绝对值多解, a除以a的绝对值]
    definition: 一个数的正负不确定时，按它可能的符号分成几种情况，逐一求解，再把结果合起来，这种方法叫作分类讨论。
    figure:
      about: 数轴上到原点的距离是 5 的点有两个，分别表示负 5 和 5
      draw:
        - numberline -6 6
        - dot (-5,0) (5,0) accent
        - arrow (0,0.8) (-5,0.8) accent
        - arrow (0,0.8) (5,0.8) accent
        - segment (0,0) (0,1.2) dashed thin
        - label (-2.5,1.5) "a<0"
        - label (2.5,1.5) "a>0"
    keyPoints:
      - 识别：题目只给出绝对值或距离，没有给出符号或方向；或者式子里有 $\frac{a}{|a|}$。
      - 道理：绝对值只说明离原点多远，不说明在哪一侧。如图，绝对值是 $5$ 的数左右各有一个。
      - 步骤：按同一个标准列出所有情况，用其余的条件筛选，分别计算，最后写“综上”。
      - 常见条件：$ab<0$ 表示两数异号；$|a-b|=b-a$ 表示 $a$ 不大于 $b$；$\frac{a}{|a|}$ 在 $a$ 为正时是 $1$，为负时是 $-1$。
      - 易错：两个字母各有两个值，一共是四种搭配，不能只算“都正”和“都负”；不合条件的要舍去。
    example: |-
      已知 $|a|=5$，$|b|=2$。
      （1）若 $ab<0$，求 $a+b$ 的值；
      （2）若 $|a-b|=b-a$，求 $a+b$ 的值；
      （3）求 $\frac{a}{|a|}+\frac{b}{|b|}+\frac{ab}{|ab|}$ 所有可能的值。
      解：由已知，$a=\pm5$，$b=\pm2$。
      （1）$\because ab<0$，$\therefore a$，$b$ 异号。
      当 $a=5$，$b=-2$ 时，$a+b=3$；
      当 $a=-5$，$b=2$ 时，$a+b=-3$。
      综上，所求的值是 $3$ 或 $-3$。
      （2）由条件知 $a$ 不大于 $b$，$a$ 只能是 $-5$。
      当 $a=-5$，$b=2$ 时，$a+b=-3$；
      当 $a=-5$，$b=-2$ 时，$a+b=-7$。
      综上，所求的值是 $-3$ 或 $-7$。
      （3）两数都为正时，得 $1+1+1=3$；
      两数都为负时，得 $-1-1+1=-1$；
      一正一负时，得 $1-1-1=-1$。
      综上，所求的值是 $3$ 或 $-1$。
    formulas: [absolute-value-by-cases]
  - id: sum-of-distances-on-number-line
    section: 专题
    title: 专题：绝对值与距离之和
    english: Absolute values as a sum of distances
    aliases: [绝对值的最值, 绝对值之和的最小值, 奇点偶段, 数形结合]
    tag: extension
    definition: $|x-a|$ 是数轴上表示 $x$ 与 $a$ 的两点间的距离。几个这样的绝对值相加，就是一个动点到几个定点的距离之和，画出数轴就能看出它何时最小。
    figure:
      about: 数轴上 A 表示负 2，B 表示 4，点 P 在两点之间，到两点的距离合起来正好是 AB
      draw:
        - numberline -4 6
        - dot (-2,0) (1.4,0) (4,0) accent
        - segment (-2,0) (4,0) accent
        - label (-2,0.7) "A"
        - label (1.4,0.7) "P"
        - label (4,0.7) "B"
    keyPoints:
      - 识别：几个形如 $|x-a|$ 的式子相加，求最小值，或已知和求 $x$。
      - 道理：如图，点 $P$ 在 $A$，$B$ 之间（含两端）时，两段距离合起来正好是 $A$，$B$ 间的距离；移到外面，每多走 $1$，和就增加 $2$。
      - 定点更多时，把最外面的两个配成一对，逐对向里。定点有奇数个，动点取正中间那个点；有偶数个，取正中间两点之间的任意位置。
      - 易错：$|x+2|$ 就是 $|x-(-2)|$，对应的定点是 $-2$，不是 $2$。
    example: |-
      $x$ 是有理数，借助数轴回答：
      （1）$|x+2|+|x-4|$ 的最小值是多少？
      （2）$x$ 取何值时，$|x+2|+|x-4|=10$？
      （3）$|x+2|+|x-1|+|x-4|$ 的最小值是多少？
      解：设点 $A$，$B$，$P$ 分别表示 $-2$，$4$，$x$。
      （1）式子表示 $P$ 到 $A$，$B$ 的距离之和。
      $P$ 在 $A$，$B$ 之间时和最小，是 $4-(-2)=6$。
      （2）$\because10>6$，$\therefore P$ 在 $A$，$B$ 的外侧。
      它离较近的一点 $(10-6)\div2=2$ 个单位长度。
      $\therefore x=-4$ 或 $x=6$。
      （3）首尾两项的和最小是 $6$，中间一项最小是 $0$。
      $x$ 取 $1$ 时两者同时最小，
      $\therefore$ 最小值是 $6+0=6$。
    formulas: [distance-on-number-line]
formulas:
  - id: opposites-sum-to-zero
    category: algebra
    name: 互为相反数的两数之和
    english: Opposites add up to zero
    aliases: [相反数的性质]
    statement: 互为相反数的两个数的和是 $0$；反过来，和是 $0$ 的两个数互为相反数。
    latex: a+b=0\Leftrightarrow a=-b
    conditions: 对任意两个数都成立，包括两个数都是 $0$ 的情形。
    variables: { 'a,b': 两个加数 }
    check:
      let: { a: 'int(-9, 9)', b: 'pick(0 - a, int(-9, 9))' }
  - id: addition-commutative-associative
    category: algebra
    name: 加法交换律与结合律
    english: Commutative and associative laws of addition
    aliases: [加法运算律, 加法结合律]
    statement: 几个数相加，交换加数的位置或改变相加的先后顺序，和不变。
    latex: \begin{gathered}a+b=b+a\\(a+b)+c=a+(b+c)\end{gathered}
    conditions: 对任意数都成立；有减法时先转化为加法。
    variables: { 'a,b,c': 加数，包括各自的符号 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
  - id: subtraction-as-addition
    category: algebra
    name: 有理数减法法则
    english: Subtraction as addition
    aliases: [减法变加法]
    statement: 减去一个数，等于加上这个数的相反数。
    latex: a-b=a+(-b)
    conditions: $a$，$b$ 可以是正数、负数或 $0$。
    variables: { a: 被减数, b: 减数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: distance-on-number-line
    category: algebra
    name: 数轴上两点间的距离
    english: Distance on the number line
    aliases: [数轴距离公式]
    statement: 数轴上两点间的距离，等于它们所表示的数的差的绝对值。
    latex: d=|a-b|
    conditions: 两点在同一条数轴上，谁左谁右都可以。
    variables: { d: 两点间的距离, 'a,b': 两点所表示的数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', d: 'dist([a, 0], [b, 0])' }
  - id: multiplication-commutative-associative
    category: algebra
    name: 乘法交换律与结合律
    english: Commutative and associative laws of multiplication
    aliases: [乘法运算律, 乘法结合律]
    statement: 几个数相乘，交换乘数的位置或改变相乘的先后顺序，积不变。
    latex: \begin{gathered}ab=ba\\(ab)c=a(bc)\end{gathered}
    conditions: 对任意数都成立；有除法时先转化为乘法。
    variables: { 'a,b,c': 乘数，包括各自的符号 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
  - id: distributive-law
    category: algebra
    name: 分配律
    english: Distributive law
    aliases: [乘法分配律]
    statement: 一个数乘两个数的和，等于用它分别乘这两个数，再把积相加。
    latex: a(b+c)=ab+ac
    conditions: 对任意数都成立；不能套用到 $a\div(b+c)$。
    variables: { a: 括号外的乘数, 'b,c': 括号内的加数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
  - id: division-as-multiplication
    category: algebra
    name: 有理数除法法则
    english: Division as multiplication
    aliases: [除法变乘法, 乘倒数]
    statement: 除以一个不等于 $0$ 的数，等于乘这个数的倒数。
    latex: a\div b=a\cdot\frac{1}{b}
    conditions: $b\ne0$。
    variables: { a: 被除数, b: 除数 }
    check:
      let: { a: 'real(-9, 9)', b: 'nonzero(-9, 9)' }
  - id: sign-of-a-power
    category: algebra
    name: 乘方的符号规律
    english: The sign of a power
    aliases: [奇负偶正, 负数的乘方]
    statement: 互为相反数的两个数，偶次幂相等，奇次幂仍互为相反数。
    latex: \begin{gathered}(-a)^{2n}=a^{2n}\\(-a)^{2n-1}=-a^{2n-1}\end{gathered}
    conditions: $n$ 是正整数，这时 $2n$ 是偶数，$2n-1$ 是奇数。
    variables: { a: 任意一个数, n: 正整数 }
    check:
      let: { a: 'real(-3, 3)', n: 'int(1, 4)' }
  - id: scientific-notation-large
    category: algebra
    name: 科学记数法（较大的数）
    english: Scientific notation for large numbers
    latex: N=a\times10^n,\quad1\le|a|<10
    conditions: $|N|\ge10$，$n$ 是正整数。
    variables: { N: 要表示的数, a: 整数部分只有一位非零数字的数, n: 原数的整数位数减 $1$ }
    check:
      let:
        N: pick(-1, 1) * int(10, 999) * pick(1, 10, 1000, 100000)
        n: (abs(N) + '').length - 1
        a: range(1, n).reduce(v => v / 10, N)
