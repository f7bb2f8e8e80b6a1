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
  专题: 方法与模型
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
    aliases: [delta, Δ, 德尔塔, b²-4ac, 根的情况, 德塔, b方减4ac, b2-4ac]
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
    examExample: |-
      已知关于 $x$ 的方程 $x^2-(m+4)x+3m+3=0$。
      （1）求证：无论 $m$ 取何值，方程总有两个实数根；
      （2）等腰三角形的一边长是 $7$，另两边的长是这个方程的两个根，求它的周长。
      解：（1）$\Delta=(m+4)^2-4(3m+3)$
      $=m^2-4m+4$
      $=(m-2)^2$。
      $\because(m-2)^2\ge0$，
      $\therefore$ 方程总有两个实数根。
      （2）由求根公式，$x=\frac{(m+4)\pm(m-2)}{2}$，
      两个根是 $3$ 和 $m+1$。
      若 $7$ 是底边长，则两腰都是 $3$，而 $3+3<7$，不能组成三角形。
      若 $7$ 是腰长，则 $m+1=7$，三边长是 $7$，$7$，$3$，能组成三角形。
      $\therefore$ 周长是 $7+7+3=17$。
    formulas: [discriminant-formula]

  - id: solving-by-formula
    section: '25.2'
    title: 公式法
    english: Solving by the quadratic formula
    aliases: [求根公式法, 万能公式]
    definition: 当 $b^2-4ac\ge0$ 时，方程 $ax^2+bx+c=0$（$a\ne0$）的根是 $x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$。把系数直接代入这个求根公式来解方程，叫作公式法。
    keyPoints:
      - |-
        推导：两边除以 $a$ 并移项，得 $x^2+\frac{b}{a}x=-\frac{c}{a}$。
        配方，得 $\left(x+\frac{b}{2a}\right)^2=\frac{b^2-4ac}{4a^2}$。
        右边不是负数时开平方，得 $x+\frac{b}{2a}=\pm\frac{\sqrt{b^2-4ac}}{2a}$（分母本是 $|2a|$，前面有正负号，绝对值符号可以去掉）。
        再移项就是求根公式，有实数根的一元二次方程都能用它来解。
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
    examExample: |-
      用适当的方法解方程：
      （1）$x^2-8x+3=0$；
      （2）$3x(x-2)=4-2x$；
      （3）$3x^2-1=5x$。
      解：（1）配方，得 $(x-4)^2=13$。
      $\therefore x_1=4+\sqrt{13}$，$x_2=4-\sqrt{13}$。
      （2）移项，得 $3x(x-2)+2(x-2)=0$。
      分解因式，得 $(x-2)(3x+2)=0$。
      $\therefore x_1=2$，$x_2=-\frac{2}{3}$。
      （3）化为一般形式，得 $3x^2-5x-1=0$。
      $\Delta=(-5)^2-4\times3\times(-1)=37$。
      $\therefore x_1=\frac{5+\sqrt{37}}{6}$，$x_2=\frac{5-\sqrt{37}}{6}$。

  - id: roots-and-coefficients
    section: '25.2'
    title: 一元二次方程的根与系数的关系
    english: Vieta's formulas
    aliases: [韦达定理, 根与系数关系, 两根之和, 两根之积]
    definition: 如果方程 $ax^2+bx+c=0$（$a\ne0$）的两个实数根是 $x_1$，$x_2$，那么 $x_1+x_2=-\frac{b}{a}$，$x_1x_2=\frac{c}{a}$。
    keyPoints:
      - |-
        证明：由求根公式，两个根是 $\frac{-b+\sqrt{\Delta}}{2a}$ 和 $\frac{-b-\sqrt{\Delta}}{2a}$。
        $\therefore x_1+x_2=\frac{-2b}{2a}=-\frac{b}{a}$，
        $x_1x_2=\frac{b^2-(b^2-4ac)}{4a^2}=\frac{c}{a}$。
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
    examExample: |-
      某图书馆三月接待读者 $2500$ 人次，五月接待 $3600$ 人次。
      （1）求这两个月接待量的月平均增长率；
      （2）图书馆每月最多能接待 $4200$ 人次。照这个增长率，六月能否接待全部读者？
      解：（1）设月平均增长率为 $x$，则
      $2500(1+x)^2=3600$。
      $\therefore(1+x)^2=1.44$。
      解得 $x_1=0.2$，$x_2=-2.2$（不合题意，舍去）。
      答：月平均增长率是 $20\%$。
      （2）$3600\times(1+20\%)=4320$（人次）。
      $\because4320>4200$，
      $\therefore$ 六月不能接待全部读者。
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
    examExample: |-
      如图，靠一面长 $18$ m 的墙，用 $33$ m 篱笆围一块矩形菜地（篱笆全部用完），与墙平行的一边留一个 $1$ m 宽的出口。
      （1）菜地的面积是 $140$ 平方米时，与墙垂直的一边长多少？
      （2）面积能达到 $150$ 平方米吗？
      解：设与墙垂直的一边长 $x$ m，则与墙平行的一边长 $(34-2x)$ m。
      （1）由题意，$x(34-2x)=140$。
      整理，得 $x^2-17x+70=0$。
      解得 $x_1=7$，$x_2=10$。
      $34-2\times7=20>18$，超过墙长，舍去；
      $34-2\times10=14<18$，符合题意。
      答：与墙垂直的一边长 $10$ m。
      （2）若能，则 $x(34-2x)=150$，
      即 $x^2-17x+75=0$。
      $\because\Delta=17^2-4\times75=-11<0$，
      $\therefore$ 方程没有实数根，面积不能达到 $150$ 平方米。
    examFigure:
      about: 靠墙的矩形菜地，三面是篱笆，与墙平行的一边留有出口
      draw:
        - polygon (-2,10) (16,10) (16,10.7) (-2,10.7) shaded
        - segment (0,10) (0,0) (9,0) accent
        - segment (10,0) (14,0) (14,10) accent
        - label (7,11.8) "\text{墙}"
        - label (9.5,-1.2) "\text{出口}"
        - label (-0.9,5) "x"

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
    examExample: |-
      一种文具盒每个进价 $30$ 元，售价 $50$ 元时每天卖出 $40$ 个；售价每降低 $2$ 元，每天多卖 $8$ 个。
      （1）要每天盈利 $864$ 元，并尽快减少库存，售价应定为多少？
      （2）每天的盈利能达到 $1000$ 元吗？
      解：设每个降价 $x$ 元，则每个盈利 $(20-x)$ 元，每天卖出 $(40+4x)$ 个。
      （1）由题意，$(20-x)(40+4x)=864$。
      整理，得 $x^2-10x+16=0$。
      解得 $x_1=2$，$x_2=8$。
      要尽快减少库存，应降价 $8$ 元，$50-8=42$（元）。
      答：售价应定为 $42$ 元。
      （2）若能，则 $(20-x)(40+4x)=1000$，
      即 $x^2-10x+50=0$。
      $\because\Delta=10^2-4\times50=-100<0$，
      $\therefore$ 方程没有实数根，盈利不能达到 $1000$ 元。

  - id: uses-of-completing-the-square
    section: 专题
    title: 专题：配方法的应用
    english: Uses of completing the square
    aliases: [配方求最值, 配方比较大小, 代数式恒为正]
    definition: 把二次式写成“平方加常数”的形式，利用平方不小于 $0$，可以求最值、判断符号，还能由一个等式求出几个字母。
    figure:
      about: 边长为 x 的正方形和两个宽为 3 的长方形，补上面积为 9 的一角，成为边长为 x 加 3 的正方形
      draw:
        - polygon (0,0) (8,0) (8,5) (5,5) (5,8) (0,8) shaded
        - segment (5,0) (5,5) (0,5) thin
        - segment (8,5) (8,8) (5,8) dashed accent
        - label (2.5,2.5) "x^2"
        - label (6.5,2.5) "3x"
        - label (2.5,6.5) "3x"
        - label (6.5,6.5) "9"
        - label (2.5,-0.6) "x"
        - label (6.5,-0.6) "3"
    keyPoints:
      - 识别：求二次式的最大（小）值，证明它“总是正数”，或一个等式里有几个字母的平方。
      - 道理：如图，$x^2+6x$ 补上 $9$ 才是正方形，所以 $x^2+6x=(x+3)^2-9$。字母只留在平方里，式子的大小就看得清了。
      - 平方前的系数为正，式子有最小值；为负，有最大值。最值都在平方等于 $0$ 时取得。
      - 比较两个式子，先作差再配方；有两个字母，就把常数拆开，分别配成平方。
      - 易错：给式子配方不同于解方程，二次项系数只能提出，不能除掉；括号里加上的数，减去时要乘括号外的系数。
    example: |-
      （1）求 $2x^2-12x+23$ 的最小值；
      （2）比较 $3x^2-x+2$ 与 $2x^2+3x-3$ 的大小；
      （3）已知 $a^2+b^2-4a+6b+13=0$，求 $a$，$b$。
      解：（1）$2x^2-12x+23$
      $=2(x^2-6x+9)-18+23$
      $=2(x-3)^2+5$。
      $\because2(x-3)^2\ge0$，
      $\therefore x$ 取 $3$ 时，式子有最小值 $5$。
      （2）$(3x^2-x+2)-(2x^2+3x-3)$
      $=x^2-4x+5$
      $=(x-2)^2+1$。
      差总是正数，$\therefore3x^2-x+2>2x^2+3x-3$。
      （3）配方，得 $(a-2)^2+(b+3)^2=0$。
      两个非负数的和为 $0$，它们都是 $0$。
      $\therefore a=2$，$b=-3$。
    formulas: [completing-the-square-identity, non-negative-terms-summing-to-zero]

  - id: using-roots-and-coefficients
    section: 专题
    title: 专题：根与系数关系的应用
    english: Using the sum and product of the roots
    aliases: [韦达定理的应用, 含参一元二次方程, 对称式求值, 设而不求]
    definition: 不解方程，把关于两根的条件改写成两根的和与积，再换成系数，就能求值或求出参数；求得的参数必须使判别式不小于 $0$。
    figure:
      about: 数轴上的两个根，它们的中点表示两根之和的一半，它们的距离是两根之差的绝对值
      draw:
        - numberline -4 4 plain
        - dot (-2.8,0) (2.8,0) accent
        - dot (0,0)
        - segment (-2.8,0) (-2.8,0.6) (2.8,0.6) (2.8,0) dashed thin
        - label (0,1.05) "|x_1-x_2|"
        - label (-2.8,-0.5) "x_1"
        - label (2.8,-0.5) "x_2"
        - label (0,-0.8) "\frac{x_1+x_2}{2}"
    keyPoints:
      - 识别：题目给出“两根为 $x_1$，$x_2$”，方程含参数或根不好算，条件中两根的地位相同。
      - 道理：和与积确定了，两根就确定了。如图，和决定两根的中点；再加上积，由 $(x_1-x_2)^2=(x_1+x_2)^2-4x_1x_2$ 就得到两根的距离。
      - 平方和用完全平方公式变形，倒数和先通分，$(x_1+1)(x_2+1)$ 这样的积先展开。
      - 两根地位不同的式子，先把根代入原方程，用所得的等式降次，再凑出和与积。
      - 易错：即使方程没有实数根，$-\frac{b}{a}$ 和 $\frac{c}{a}$ 也照样算得出来，所以一定要用判别式检验。
    example: |-
      关于 $x$ 的方程 $x^2-2(k-1)x+k^2-5=0$ 有两个实数根 $x_1$，$x_2$。
      （1）求 $k$ 的取值范围；
      （2）若 $x_1^2+x_2^2=24$，求 $k$；
      （3）在（2）的条件下，求 $x_1^2+3x_1-x_2$ 的值。
      解：（1）$\Delta=4(k-1)^2-4(k^2-5)=24-8k$。
      由 $24-8k\ge0$，得 $k\le3$。
      （2）$x_1+x_2=2(k-1)$，$x_1x_2=k^2-5$。
      $\because x_1^2+x_2^2=(x_1+x_2)^2-2x_1x_2$，
      $\therefore4(k-1)^2-2(k^2-5)=24$。
      整理，得 $k^2-4k-5=0$。
      解得 $k_1=5$，$k_2=-1$。
      $\because k\le3$，$\therefore k=-1$。
      （3）这时方程是 $x^2+4x-4=0$。
      $\therefore x_1^2=4-4x_1$，$x_1+x_2=-4$。
      $\therefore x_1^2+3x_1-x_2=4-(x_1+x_2)$
      $=4-(-4)=8$。
    formulas: [vieta-formulas, symmetric-expressions-of-roots, discriminant-formula]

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
