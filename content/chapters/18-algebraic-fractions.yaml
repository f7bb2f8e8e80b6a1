id: algebraic-fractions
number: 18
grade: 8
term: 1
title: 分式
english: Algebraic fractions
sections:
  '18.1': 分式及其基本性质
  '18.2': 分式的乘法与除法
  '18.3': 分式的加法与减法
  '18.4': 整数指数幂
  '18.5': 分式方程
points:
  - id: algebraic-fraction-concept
    section: '18.1'
    title: 分式的概念与有意义的条件
    english: Algebraic fractions and where they are defined
    aliases: [从分数到分式, 分式有意义, 分式无意义, 分母不为0]
    definition: 如果 $A$，$B$ 是两个整式，并且 $B$ 中含有字母，那么 $\frac{A}{B}$ 叫作分式，$A$ 是分子，$B$ 是分母。当 $B\ne0$ 时分式有意义。
    keyPoints:
      - 分式表示两个整式相除，分数线兼有除号和括号的作用。
      - 区别整式与分式，只看分母中有没有字母。$\pi$ 是数，所以 $\frac{x}{\pi}$ 是整式。
      - 有没有意义只由分母决定；分母是几个因式的积时，每个因式都不能为 $0$。
      - 判断要针对原式，不能先化简：$\frac{x^2}{x}$ 是分式，$x=0$ 时没有意义。
    example: |-
      $x$ 满足什么条件时，分式 $\frac{x+1}{x^2-9}$ 有意义？
      分母 $x^2-9=(x+3)(x-3)$ 不能为 $0$。
      所以 $x\ne3$ 且 $x\ne-3$。
  - id: fraction-equal-to-zero
    section: '18.1'
    title: 分式的值为零的条件
    english: When a fraction equals zero
    aliases: [分式值为0, 分式的值为正, 分式的值为负]
    definition: 分式的值为 $0$，必须同时满足两个条件：分子等于 $0$，分母不等于 $0$。
    keyPoints:
      - 分式先要有意义，才谈得上它的值。
      - 先由分子为 $0$ 求出字母的值，再逐个代入分母，舍去使分母为 $0$ 的。
      - 分子、分母同号时分式的值为正，异号时为负。
      - 分子、分母同时为 $0$ 时，分式没有意义，而不是值为 $0$。
    example: |-
      $x$ 为何值时，分式 $\frac{x^2-1}{x+1}$ 的值为 $0$？
      由 $x^2-1=0$ 得 $x=\pm1$。
      $x=-1$ 使分母为 $0$，舍去，所以 $x=1$。
    formulas: [zero-fraction-condition]
  - id: basic-property-of-fractions
    section: '18.1'
    title: 分式的基本性质
    english: The basic property of fractions
    aliases: [分式的变号法则, 分式的符号, 分子分母同乘同除]
    definition: 分式的分子与分母同乘（或同除以）一个不等于 $0$ 的整式，分式的值不变。
    keyPoints:
      - 它是约分和通分的依据，也能用来把分子、分母中的系数化成整数。
      - 分子、分母和分式本身的三个符号，同时改变其中两个，分式的值不变。
      - 分子或分母是多项式时，它的每一项都要乘到。
      - 只能同乘、同除；分子、分母同加一个数或同时平方，值一般会改变。
    example: |-
      不改变分式的值，把 $\frac{0.2x+1}{0.5x-0.3}$ 的各项系数化成整数。
      分子、分母同乘 $10$，常数项也要乘。
      得 $\frac{2x+10}{5x-3}$。
    formulas: [fraction-scaling-rule, fraction-sign-rule]
  - id: reducing-algebraic-fractions
    section: '18.1'
    title: 约分与最简分式
    english: Reducing fractions to lowest terms
    aliases: [分式的约分, 分式化简]
    definition: 把分式的分子与分母的公因式约去，叫作分式的约分。分子与分母没有公因式的分式叫作最简分式。
    keyPoints:
      - 分子、分母是单项式时，约去系数的最大公因数和相同字母的最低次幂。
      - 分子、分母是多项式时，先分解因式再约分，结果是最简分式或整式。
      - 互为相反数的两个因式相约，得 $-1$。
      - 只能约去因式，不能约去加数：$\frac{x+2}{x+4}$ 已经是最简分式。
    example: |-
      约分：$\frac{x^2-4}{x^2-4x+4}$。
      原式 $=\frac{(x+2)(x-2)}{(x-2)^2}$
      $=\frac{x+2}{x-2}$。
    formulas: [fraction-scaling-rule]
  - id: common-denominator-of-fractions
    section: '18.1'
    title: 通分与最简公分母
    english: Common denominators
    aliases: [分式的通分, 公分母]
    definition: 把几个异分母的分式化成与原来分别相等的同分母分式，叫作通分。一般取各分母所有因式的最高次幂的积作公分母，它叫作最简公分母。
    keyPoints:
      - 分母是多项式时，先分解因式；整数系数取最小公倍数。
      - 找最简公分母是“出现的因式都要，指数取最大”，找公因式是“共有的才要，指数取最小”。
      - $x-1$ 与 $1-x$ 只差一个负号，调整符号后算作同一个因式。
      - 分母乘了什么，分子也要乘什么。
    example: |-
      通分：$\frac{1}{2x+2}$ 与 $\frac{x}{x^2-1}$。
      分母分别是 $2(x+1)$ 和 $(x+1)(x-1)$，最简公分母是 $2(x+1)(x-1)$。
      $\frac{1}{2x+2}=\frac{x-1}{2(x+1)(x-1)}$，
      $\frac{x}{x^2-1}=\frac{2x}{2(x+1)(x-1)}$。
    formulas: [fraction-scaling-rule]
  - id: multiplying-and-dividing-fractions
    section: '18.2'
    title: 分式的乘法与除法
    english: Multiplying and dividing fractions
    aliases: [分式的乘除]
    definition: 分式乘分式，分子的积作分子，分母的积作分母。分式除以分式，把除式的分子、分母颠倒位置后，与被除式相乘。
    keyPoints:
      - 先把除法化成乘法，再分解因式、约分，最后相乘。
      - 整式可以看作分母是 $1$ 的式子。
      - 除式既要有意义，又不能为 $0$，所以它的分母和分子都不能为 $0$。
      - 乘除混合时从左到右，只颠倒紧跟在除号后面的那个式子。
    example: |-
      计算 $\frac{a^2-1}{a^2}\div\frac{a+1}{a}$。
      原式 $=\frac{(a+1)(a-1)}{a^2}\cdot\frac{a}{a+1}$
      $=\frac{a-1}{a}$。
    formulas: [fraction-product-rule, fraction-quotient-rule]
  - id: raising-a-fraction-to-a-power
    section: '18.2'
    title: 分式的乘方
    english: Powers of fractions
    aliases: [商的乘方]
    definition: 分式乘方，要把分子、分母分别乘方。
    keyPoints:
      - 带负号的分式，偶次方后负号消去，奇次方后负号保留。
      - 与乘除混合时，先乘方，再乘除。
      - 分子、分母要整体乘方：系数也要乘方，多项式要加括号，不能逐项乘方。
    example: |-
      计算 $\left(-\frac{2a}{b^2}\right)^3\cdot\frac{b^4}{4a}$。
      原式 $=-\frac{8a^3}{b^6}\cdot\frac{b^4}{4a}$
      $=-\frac{2a^2}{b^2}$。
    formulas: [power-of-a-fraction]
  - id: adding-and-subtracting-fractions
    section: '18.3'
    title: 分式的加法与减法
    english: Adding and subtracting fractions
    aliases: [分式的加减, 同分母分式, 异分母分式]
    definition: 同分母分式相加减，分母不变，分子相加减。异分母分式相加减，先通分，化成同分母分式再加减。
    keyPoints:
      - 分母互为相反数时，把一个负号提到分式前面，就成了同分母。
      - 与整式相加减时，把整式看作分母为 $1$ 的式子一起通分。结果要约成最简。
      - 减去的分式的分子是多项式时，要先加括号再相减。
      - 分式加减是通分，分母要保留，不能像解方程那样把分母去掉。
    example: |-
      计算 $\frac{1}{x-2}-\frac{4}{x^2-4}$。
      原式 $=\frac{x+2-4}{(x+2)(x-2)}$
      $=\frac{x-2}{(x+2)(x-2)}=\frac{1}{x+2}$。
    formulas: [same-denominator-sum, different-denominator-sum]
  - id: simplifying-and-evaluating-fractions
    section: '18.3'
    title: 分式的混合运算与化简求值
    english: Simplifying and evaluating fractions
    aliases: [分式化简求值, 先化简再求值, 选一个合适的数代入]
    definition: 分式的混合运算与数的运算顺序相同：先乘方，再乘除，最后加减，有括号先算括号里面。求值时先化简，再代入。
    keyPoints:
      - 常见的做法是：括号内通分，除法变乘法，分解因式，约分。
      - 条件给的是一个式子的值时，化简后考虑整体代入。
      - 自选数值代入时，要使原式中所有的分母和除式都不为 $0$，不能只看化简后的式子。
    example: |-
      化简 $\left(1-\frac{1}{x}\right)\div\frac{x^2-1}{x}$，再从 $-1$，$0$，$1$，$2$ 中选一个合适的数代入求值。
      原式 $=\frac{x-1}{x}\cdot\frac{x}{(x+1)(x-1)}=\frac{1}{x+1}$。
      $x$ 不能取 $0$ 和 $\pm1$，只能取 $2$，这时原式的值是 $\frac{1}{3}$。
    examExample: |-
      （1）化简：$\left(x-1-\frac{8}{x+1}\right)\div\frac{x^2+6x+9}{2x+2}$；
      （2）从 $-3$，$-1$，$1$ 中选一个合适的数作为 $x$，求这个式子的值。
      解：（1）原式 $=\frac{x^2-1-8}{x+1}\div\frac{(x+3)^2}{2(x+1)}$
      $=\frac{(x+3)(x-3)}{x+1}\cdot\frac{2(x+1)}{(x+3)^2}$
      $=\frac{2(x-3)}{x+3}$。
      （2）$\because$ 分母和除式都不能为 $0$，
      $\therefore x\ne-1$ 且 $x\ne-3$，只能选 $1$。
      当 $x=1$ 时，$\frac{2(x-3)}{x+3}=\frac{-4}{4}=-1$。
    formulas: [different-denominator-sum, fraction-quotient-rule]
  - id: negative-integer-exponents
    section: '18.4'
    title: 负整数指数幂
    english: Negative integer exponents
    aliases: [整数指数幂, 负指数, 负次方, 负一次方, 底倒指反]
    definition: 当 $n$ 是正整数时，规定 $a^{-n}=\frac{1}{a^n}$（$a\ne0$），即 $a^{-n}$ 是 $a^n$ 的倒数。
    keyPoints:
      - $a^2\div a^5$ 约分得 $\frac{1}{a^3}$，按指数相减得 $a^{-3}$，这个规定使两者一致。
      - 底数不为 $0$ 时，幂的各条运算性质对全体整数指数都成立。
      - 底数是分数时，把底数换成倒数、指数换成相反数：$\left(\frac{2}{3}\right)^{-2}=\left(\frac{3}{2}\right)^2$。
      - 指数的负号表示取倒数，不决定结果的正负：$2^{-3}=\frac{1}{8}$。
    example: |-
      计算 $(a^{-1}b^2)^{-2}\cdot a^{-3}$，结果只用正整数指数表示。
      原式 $=a^2b^{-4}\cdot a^{-3}$
      $=a^{-1}b^{-4}=\frac{1}{ab^4}$。
    formulas: [negative-power, product-of-powers, power-of-a-power]
  - id: scientific-notation-for-small-numbers
    section: '18.4'
    title: 用科学记数法表示较小的数
    english: Scientific notation for small numbers
    aliases: [纳米, 微米]
    definition: 小于 $1$ 的正数可以写成 $a\times10^{-n}$ 的形式，其中 $1\le a<10$，$n$ 是正整数。
    keyPoints:
      - 小数点向右移动几位得到 $a$，$n$ 就是几。
      - $n$ 也等于第一个非零数字前面 $0$ 的个数，小数点前的那个 $0$ 也要数。
      - 常用换算：$1$ 微米是 $10^{-6}$ 米，$1$ 纳米是 $10^{-9}$ 米。
      - 指数为负表示这个数的绝对值小于 $1$，不表示它是负数。
    example: |-
      用科学记数法表示 $0.0000406$。
      小数点向右移动 $5$ 位得到 $4.06$。
      所以 $0.0000406=4.06\times10^{-5}$。
    formulas: [scientific-notation-small]
  - id: solving-fractional-equations
    section: '18.5'
    title: 分式方程及其解法
    english: Solving fractional equations
    aliases: [解分式方程, 去分母, 验根, 整式方程]
    definition: 分母中含有未知数的方程叫作分式方程。解分式方程的基本思路是两边同乘最简公分母，把它化为整式方程。
    keyPoints:
      - 步骤是：分解分母并找最简公分母，去分母，解整式方程，检验，写结论。
      - 检验时把解代入最简公分母：不为 $0$，就是原方程的解；为 $0$，就要舍去。
      - 去分母时，不含分母的项也要乘；分子是多项式的要加括号。
      - 所乘的式子可能等于 $0$，所以检验是必需的一步，不能省略。
    example: |-
      解方程 $\frac{x}{x-1}-1=\frac{2}{x+2}$。
      两边同乘 $(x-1)(x+2)$，得
      $x(x+2)-(x-1)(x+2)=2(x-1)$。
      整理得 $x+2=2x-2$，解得 $x=4$。
      检验：$x=4$ 时 $(x-1)(x+2)\ne0$，所以原方程的解是 $x=4$。
    examExample: |-
      解方程：
      （1）$\frac{x}{x-3}-2=\frac{5}{3-x}$；
      （2）$\frac{x}{x+3}-1=\frac{18}{x^2-9}$。
      解：（1）两边乘 $(x-3)$，得
      $x-2(x-3)=-5$。
      解得 $x=11$。
      检验：当 $x=11$ 时，$x-3\ne0$。
      $\therefore$ 原方程的解是 $x=11$。
      （2）两边乘 $(x+3)(x-3)$，得
      $x(x-3)-(x^2-9)=18$。
      整理，得 $-3x=9$，解得 $x=-3$。
      检验：当 $x=-3$ 时，$(x+3)(x-3)=0$，它不是原方程的解。
      $\therefore$ 原方程无解。
  - id: extraneous-roots-of-fractional-equations
    section: '18.5'
    title: 分式方程的增根与无解
    english: Extraneous roots and equations with no solution
    aliases: [增根, 分式方程无解, 含参数的分式方程, 分式方程增根]
    definition: 去分母所得整式方程的解，如果使最简公分母为 $0$，就不是原分式方程的解，通常称它为增根。
    keyPoints:
      - 增根满足整式方程，却使原方程没有意义。它来自两边同乘了一个值为 $0$ 的式子。
      - 已知有增根求参数：先令最简公分母为 $0$，再把所得的值代入整式方程。
      - 分式方程无解有两种情形：整式方程本身无解，或者它的解都是增根。
      - 由“解是正数”等条件求参数范围时，还要去掉使解成为增根的参数值。
    example: |-
      关于 $x$ 的方程 $\frac{ax}{x-1}=\frac{2}{x-1}+1$ 无解，求 $a$。
      去分母并整理，得 $(a-1)x=1$。
      $a=1$ 时，这个整式方程无解。
      它的解是增根 $x=1$ 时，$a-1=1$，得 $a=2$。
      所以 $a=1$ 或 $a=2$。
    examExample: |-
      已知关于 $x$ 的方程 $\frac{x+m}{x-3}+\frac{2m}{3-x}=4$。
      （1）若方程有增根，求 $m$；
      （2）若方程的解是正数，求 $m$ 的取值范围。
      解：两边乘 $(x-3)$，得 $x+m-2m=4(x-3)$。
      解得 $x=\frac{12-m}{3}$。
      （1）增根使分母为 $0$，只能是 $3$。
      由 $\frac{12-m}{3}=3$，解得 $m=3$。
      （2）由 $\frac{12-m}{3}>0$，解得 $m<12$。
      这个解不能是增根，由（1）知 $m\ne3$。
      $\therefore m<12$ 且 $m\ne3$。
  - id: fractional-equation-word-problems
    section: '18.5'
    title: 分式方程的应用
    english: Word problems with fractional equations
    aliases: [分式方程应用题, 工程问题, 行程问题, 双检验]
    definition: 当未知的速度、工作效率或单价等出现在除数的位置时，根据相等关系列出的就是分式方程。
    keyPoints:
      - 时间是路程除以速度，工作时间是工作量除以效率，数量是总价除以单价。
      - 工作总量没有给出时看作 $1$，单独做 $t$ 天完成，每天就完成 $\frac{1}{t}$。
      - 同一段路程用时间差列方程，是慢的所用时间减快的所用时间，单位要统一。
      - 要检验两件事：是不是原方程的解，是否符合实际意义。
    example: |-
      两地相距 $12\,\text{km}$，骑车的速度是步行的 $3$ 倍，走完全程骑车比步行少用 $2\,\text{h}$。求步行的速度。
      设步行的速度是 $x\,\text{km/h}$，则 $\frac{12}{x}-\frac{12}{3x}=2$。
      两边同乘 $3x$，得 $36-12=6x$，解得 $x=4$。
      经检验，$x=4$ 是原方程的解且符合题意。步行的速度是 $4\,\text{km/h}$。
    examExample: |-
      甲队每天铺设管道的长度是乙队的 $1.5$ 倍，各铺 $600$ m，甲队比乙队少用 $5$ 天。
      （1）两队每天各铺多少米？
      （2）两队共要铺 $2400$ m，甲队每天的费用是 $0.7$ 万元，乙队是 $0.4$ 万元。要使总费用不超过 $26$ 万元，甲队最多工作几天？
      解：（1）设乙队每天铺 $x$ m，则
      $\frac{600}{x}-\frac{600}{1.5x}=5$。
      解得 $x=40$。
      经检验，$x=40$ 是原方程的解，且符合题意。
      $1.5\times40=60$。
      答：甲队每天铺 $60$ m，乙队每天铺 $40$ m。
      （2）设甲队工作 $y$ 天，则
      $0.7y+0.4\times\frac{2400-60y}{40}\le26$。
      整理，得 $0.1y+24\le26$。
      解得 $y\le20$。
      答：甲队最多工作 $20$ 天。
formulas:
  - id: zero-fraction-condition
    category: algebra
    name: 分式的值为零
    english: Condition for a fraction to be zero
    aliases: [分式值为0]
    statement: 在分母不为 $0$ 的前提下，分式的值为 $0$ 就是分子为 $0$。
    latex: \frac{A}{B}=0\Leftrightarrow A=0
    conditions: $B\ne0$；求出字母的值后必须代入分母检验。
    variables: { A: 分子, B: 分母 }
    check:
      let: { A: 'pick(0, int(-9, 9))', B: 'nonzero(-9, 9)' }
  - id: fraction-scaling-rule
    category: algebra
    name: 分式的基本性质
    english: Basic property of fractions
    aliases: [约分, 通分]
    statement: 分子与分母同乘（或同除以）一个不等于 $0$ 的整式，分式的值不变。
    latex: \frac{A}{B}=\frac{A\cdot C}{B\cdot C}=\frac{A\div C}{B\div C}
    conditions: $A$，$B$，$C$ 是整式，$B\ne0$，$C\ne0$。
    variables: { A: 分子, B: 分母, C: 同乘或同除以的整式 }
    check:
      let: { A: 'real(-9, 9)', B: 'nonzero(-9, 9)', C: 'nonzero(-9, 9)' }
  - id: fraction-sign-rule
    category: algebra
    name: 分式的变号法则
    english: Signs of a fraction
    aliases: [分式的符号法则]
    statement: 分子、分母和分式本身的符号，同时改变其中两个，分式的值不变。
    latex: \frac{a}{b}=\frac{-a}{-b}=-\frac{-a}{b}=-\frac{a}{-b}
    conditions: $b\ne0$；分子或分母是多项式时，变号是指每一项都变号。
    variables: { a: 分子, b: 分母 }
    check:
      let: { a: 'real(-9, 9)', b: 'nonzero(-9, 9)' }
  - id: fraction-product-rule
    category: algebra
    name: 分式的乘法法则
    english: Product of fractions
    aliases: [分式相乘]
    statement: 分子的积作积的分子，分母的积作积的分母。
    latex: \frac{a}{b}\cdot\frac{c}{d}=\frac{ac}{bd}
    conditions: $b\ne0$，$d\ne0$。
    variables: { 'a,c': 两个分式的分子, 'b,d': 两个分式的分母 }
    check:
      let: { a: 'real(-9, 9)', b: 'nonzero(-9, 9)', c: 'real(-9, 9)', d: 'nonzero(-9, 9)' }
  - id: fraction-quotient-rule
    category: algebra
    name: 分式的除法法则
    english: Quotient of fractions
    aliases: [分式相除]
    statement: 把除式的分子、分母颠倒位置后，与被除式相乘。
    latex: \frac{a}{b}\div\frac{c}{d}=\frac{a}{b}\cdot\frac{d}{c}=\frac{ad}{bc}
    conditions: $b$，$c$，$d$ 都不为 $0$。
    variables: { 'a,b': 被除式的分子和分母, 'c,d': 除式的分子和分母 }
    check:
      let: { a: 'real(-9, 9)', b: 'nonzero(-9, 9)', c: 'nonzero(-9, 9)', d: 'nonzero(-9, 9)' }
  - id: power-of-a-fraction
    category: algebra
    name: 分式的乘方法则
    english: Power of a fraction
    aliases: [商的乘方]
    statement: 分式乘方，把分子、分母分别乘方。
    latex: \left(\frac{a}{b}\right)^n=\frac{a^n}{b^n}
    conditions: $b\ne0$，$n$ 是正整数；$a$ 也不为 $0$ 时，$n$ 可以是任意整数。
    variables: { a: 分子, b: 分母, n: 指数 }
    check:
      let: { a: 'nonzero(-5, 5)', b: 'nonzero(-5, 5)', n: 'int(-3, 5)' }
  - id: same-denominator-sum
    category: algebra
    name: 同分母分式的加减法则
    english: Sum of fractions with the same denominator
    aliases: [分式加减]
    statement: 同分母分式相加减，分母不变，把分子相加减。
    latex: \frac{a}{c}\pm\frac{b}{c}=\frac{a\pm b}{c}
    conditions: $c\ne0$；两边的“$\pm$”同取加号或同取减号。
    variables: { 'a,b': 两个分式的分子, c: 相同的分母 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'nonzero(-9, 9)' }
  - id: different-denominator-sum
    category: algebra
    name: 异分母分式的加减法则
    english: Sum of fractions with different denominators
    aliases: [分式加减, 通分]
    statement: 异分母分式相加减，先通分，再按同分母分式加减。
    latex: \frac{a}{b}\pm\frac{c}{d}=\frac{ad\pm bc}{bd}
    conditions: $b\ne0$，$d\ne0$；两边的“$\pm$”同取加号或同取减号。分母有公因式时，用最简公分母更简便。
    variables: { 'a,c': 两个分式的分子, 'b,d': 两个分式的分母 }
    check:
      let: { a: 'real(-9, 9)', b: 'nonzero(-9, 9)', c: 'real(-9, 9)', d: 'nonzero(-9, 9)' }
  - id: negative-power
    category: algebra
    name: 负整数指数幂公式
    english: Negative power
    aliases: [负指数, 负次方]
    statement: 不等于 $0$ 的数的 $-n$ 次幂，等于它的 $n$ 次幂的倒数。
    latex: a^{-n}=\frac{1}{a^n}
    conditions: $a\ne0$，$n$ 是正整数。
    variables: { a: 底数, n: 正整数 }
    check:
      let: { a: 'real(-4, 4)', n: 'int(1, 5)' }
      where: abs(a) > 0.2
  - id: scientific-notation-small
    category: algebra
    name: 科学记数法（较小的数）
    english: Scientific notation for small numbers
    latex: N=a\times10^{-n},\quad1\le|a|<10
    conditions: $0<|N|<1$，$n$ 是正整数。
    variables: { N: 要表示的数, a: 整数部分只有一位非零数字的数, n: 原数第一个非零数字前 $0$ 的个数，包括小数点前的 $0$ }
    check:
      let:
        N: pick(-1, 1) * real(0.1, 0.99) / pick(1, 10, 100, 1000)
        n: range(0, 9).filter(k => abs(N) * 10 ** k < 1).length
        a: range(1, n).reduce(v => v * 10, N)
