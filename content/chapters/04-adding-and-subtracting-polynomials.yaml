id: adding-and-subtracting-polynomials
number: 4
grade: 7
term: 1
title: 整式的加减
english: Adding and subtracting polynomials
sections:
  '4.1': 整式
  '4.2': 整式的加法与减法
  专题: 方法与模型
points:
  - id: monomial
    section: '4.1'
    title: 单项式
    english: Monomials
    aliases: [单项式的系数, 单项式的次数]
    definition: 由数或字母的积组成的代数式叫作单项式，单独的一个数或一个字母也是单项式。其中的数字因数叫作系数，所有字母的指数的和叫作次数。
    keyPoints:
      - 系数包括前面的符号。$a$ 的系数是 $1$，$-ab$ 的系数是 $-1$，$\frac{x}{3}$ 的系数是 $\frac{1}{3}$。
      - 没有写指数的字母，指数是 $1$；单独一个非零的数，次数规定为 $0$。
      - 数字的指数不计入次数：$2^3xy$ 是二次单项式。
      - $\pi$ 是一个确定的数，不算字母：$\pi r^2$ 的系数是 $\pi$，次数是 $2$。
    example: |-
      写出 $-\frac{3x^2y}{5}$ 的系数和次数。
      它可以写成 $-\frac{3}{5}\cdot x^2y$，系数是 $-\frac{3}{5}$。
      $x$，$y$ 的指数分别是 $2$，$1$，次数是 $2+1=3$。
  - id: polynomial
    section: '4.1'
    title: 多项式
    english: Polynomials
    aliases: [多项式的项, 多项式的次数, 常数项, 几次几项式, 降幂排列, 升幂排列]
    definition: 几个单项式的和叫作多项式。其中每个单项式叫作多项式的项，不含字母的项叫作常数项；次数最高的项的次数叫作多项式的次数。
    keyPoints:
      - 每一项都包括它前面的符号：$x^2-3x-1$ 的项是 $x^2$，$-3x$，$-1$。
      - 次数是几、项数是几，就叫几次几项式。
      - 按某个字母的指数从大到小排列叫降幂排列，从小到大排列叫升幂排列；移动时每项带着符号。
      - 多项式的次数只看次数最高的那一项，不是把各项的次数相加。
    example: |-
      $2a^2b^2-a^3+4b-7$ 是几次几项式？常数项是多少？
      前三项的次数依次是 $4$，$3$，$1$，最高是 $4$。
      它是四次四项式，常数项是 $-7$。
  - id: integral-expression
    section: '4.1'
    title: 整式
    english: Integral expressions
    aliases: [整式的概念, 整式的判断]
    definition: 单项式与多项式统称为整式。
    keyPoints:
      - 整式中的字母只参与加、减、乘和乘方运算，不作除数。
      - 整式都是代数式，代数式不一定是整式。
      - 分母是数的式子仍是整式：$\frac{a+b}{2}$ 就是 $\frac{1}{2}a+\frac{1}{2}b$，是多项式。
      - 分母中含有字母的式子不是整式，如 $\frac{2}{x}$；而 $\frac{x}{\pi}$ 是整式。
    example: |-
      在 $-5$，$\frac{x-1}{3}$，$\frac{3}{a}$，$m^2n$ 中，哪些是整式？
      $-5$ 和 $m^2n$ 是单项式，$\frac{x-1}{3}$ 是多项式，这三个都是整式。
      $\frac{3}{a}$ 的分母含有字母，不是整式。
  - id: like-terms
    section: '4.2'
    title: 同类项
    english: Like terms
    aliases: [两相同两无关]
    definition: 所含字母相同，并且相同字母的指数也分别相同的项，叫作同类项。几个常数项也是同类项。
    keyPoints:
      - 判断时只看两点：字母是否相同，相同字母的指数是否相同。
      - 与系数无关，与字母的顺序无关：$3ab^2$ 与 $-b^2a$ 是同类项。
      - 已知两个单项式是同类项，就可以由对应的指数相等求出未知的指数。
      - 次数相同不一定是同类项：$x^2y$ 与 $xy^2$ 都是三次，却不是同类项。
    example: |-
      已知 $2x^my^3$ 与 $-5x^2y^n$ 是同类项，求 $m^n$。
      $x$ 的指数相同，得 $m=2$；$y$ 的指数相同，得 $n=3$。
      所以 $m^n=2^3=8$。
    examExample: |-
      单项式 $3x^{m+1}y^2$ 与 $-5x^4y^n$ 的和仍是单项式，则 $(-n)^m$ 的值是（　　）
      A．$-8$
      B．$8$
      C．$-6$
      D．$9$
      解：$\because$ 两个单项式的和仍是单项式，
      $\therefore$ 它们是同类项，相同字母的指数相同。
      $\therefore m+1=4$，$n=2$。
      $\therefore m=3$。
      $\therefore(-n)^m=(-2)^3=-8$。
      故选 A。
  - id: combining-like-terms
    section: '4.2'
    title: 合并同类项
    english: Combining like terms
    aliases: [同类项合并]
    definition: 把多项式中的同类项合成一项，叫作合并同类项。合并时把系数相加，字母连同它的指数不变。
    keyPoints:
      - 依据是把分配律反过来用：$3x+5x=(3+5)x$。
      - 先给同类项作上相同的记号，带着符号移到一起，再合并；没有同类项的项照写。
      - 系数互为相反数的两个同类项，合并后是 $0$。
      - 不是同类项不能合并，$2a+3b$ 已是最简结果；合并也不改变指数，$x^2+x^2=2x^2$。
    example: |-
      合并同类项：$4x^2-3x+1-x^2+5x$。
      原式 $=(4-1)x^2+(-3+5)x+1$
      $=3x^2+2x+1$。
    formulas: [like-terms-rule]
  - id: removing-brackets
    section: '4.2'
    title: 去括号
    english: Removing brackets
    aliases: [去括号法则, 拆括号, 负变正不变, 去括号变号]
    definition: 去括号就是用括号外的数乘括号内的每一项，再把所得的积相加。
    keyPoints:
      - 括号前只有“$+$”或“$-$”时，分别看作乘 $1$ 或乘 $-1$。
      - 括号外的乘数是正数，各项不变号；是负数，各项都变号。
      - 有多层括号时，一般从里向外逐层去掉，边去边合并。
      - 括号内的每一项都要乘到、都要考虑符号，最后一项最容易漏。
    example: |-
      化简 $5a-2(a-3b+1)$。
      用 $-2$ 乘括号内每一项，原式 $=5a-2a+6b-2$
      $=3a+6b-2$。
    formulas: [bracket-removal-rule, distributive-law]
  - id: polynomial-addition-and-subtraction
    section: '4.2'
    title: 整式的加减与化简求值
    english: Adding, subtracting and evaluating polynomials
    aliases: [整式的加法与减法, 先化简再求值, 与x的取值无关]
    definition: 几个整式相加减，有括号就先去括号，再合并同类项。
    keyPoints:
      - 结果中不能再有同类项，通常按某个字母降幂排列。
      - 求值时先化简，再代入，计算量小，也不容易出错。
      - “式子的值与 $x$ 的取值无关”是指合并后，含 $x$ 的各项系数都是 $0$。
      - 减去一个多项式，列式时必须先给它加上括号。
    example: |-
      求 $3x^2-x$ 减去 $2x^2-4x+1$ 的差，并求 $x=-2$ 时差的值。
      $(3x^2-x)-(2x^2-4x+1)$
      $=3x^2-x-2x^2+4x-1$
      $=x^2+3x-1$。
      当 $x=-2$ 时，差为 $4-6-1=-3$。
    examExample: |-
      已知 $A=2x^2+3xy-2y$，$B=x^2-xy+x$。
      （1）化简 $A-2B$；
      （2）当 $x=-1$，$y=2$ 时，求 $A-2B$ 的值；
      （3）若 $A-2B$ 的值与 $x$ 的取值无关，求 $y$。
      解：（1）$A-2B$
      $=(2x^2+3xy-2y)-2(x^2-xy+x)$
      $=2x^2+3xy-2y-2x^2+2xy-2x$
      $=5xy-2x-2y$。
      （2）当 $x=-1$，$y=2$ 时，
      $5xy-2x-2y=-10+2-4=-12$。
      （3）$5xy-2x-2y=(5y-2)x-2y$。
      $\because$ 它的值与 $x$ 的取值无关，
      $\therefore5y-2=0$，
      $\therefore y=\frac{2}{5}$。
    formulas: [like-terms-rule, bracket-removal-rule]
  - id: exploring-patterns
    section: 专题
    title: 专题：规律探究
    english: Exploring patterns
    aliases: [找规律, 图形规律, 数式规律, 周期规律, 从特殊到一般]
    definition: 从前几个数或图形中找出数量与序号的关系，写成含 $n$ 的式子，验证后再用它求任意一个，这是从特殊到一般的方法。
    figure: &exploring-patterns
      about: 三个图案，中间一排分别有 1、2、3 块深色砖，四周围着一圈白砖
      draw:
        - polygon (1,1) (2,1) (2,2) (1,2) shaded
        - polygon (5,1) (7,1) (7,2) (5,2) shaded
        - polygon (10,1) (13,1) (13,2) (10,2) shaded
        - polygon (0,0) (3,0) (3,3) (0,3)
        - polygon (4,0) (8,0) (8,3) (4,3)
        - polygon (9,0) (14,0) (14,3) (9,3)
        - polygon (0,1) (3,1) (3,2) (0,2) thin
        - polygon (4,1) (8,1) (8,2) (4,2) thin
        - polygon (9,1) (14,1) (14,2) (9,2) thin
        - polygon (1,0) (2,0) (2,3) (1,3) thin
        - polygon (5,0) (7,0) (7,3) (5,3) thin
        - segment (6,0) (6,3) thin
        - polygon (10,0) (13,0) (13,3) (10,3) thin
        - polygon (11,0) (12,0) (12,3) (11,3) thin
        - label (1.5,-0.8) "n=1"
        - label (6,-0.8) "n=2"
        - label (11.5,-0.8) "n=3"
    keyPoints:
      - 识别：给出前几个数、等式或图形，问第 $n$ 个，或一个序号很大的。
      - 道理：图形每次按同样的方式增加，所以能拆成不变的部分和随 $n$ 变化的部分。如图，白砖左右两列共 $6$ 块不变，上下各有 $n$ 块。
      - 数列先看相邻两项：差不变，式子形如 $dn+b$；商不变，用乘方；差均匀增加，试试 $n^2$ 或 $n(n+1)$。符号、分子、分母分开找。
      - 循环出现的，用序号除以一个循环的长度，看余数：余几就是循环中的第几个，余 $0$ 是最后一个。
      - 易错：只凭两项就下结论，或把序号错开一位。写出式子后，用 $n$ 取 $1$，$2$，$3$ 逐个核对。
    exampleFigure: *exploring-patterns
    example: |-
      如图，用深色和白色两种正方形地砖按规律铺图案，第 $n$ 个图案中间有 $n$ 块深色砖。
      （1）第 $n$ 个图案有多少块白砖？
      （2）有没有一个图案恰好用 $99$ 块白砖？
      （3）深色砖每块 $5$ 元，白砖每块 $3$ 元。用含 $n$ 的式子表示第 $n$ 个图案的费用，并求第 $20$ 个图案的费用。
      解：（1）第 $n$ 个图案有 $3$ 行，每行 $(n+2)$ 块。
      白砖有 $3(n+2)-n=2n+6$（块）。
      （2）没有。$2n+6=2(n+3)$，总是偶数，而 $99$ 是奇数。
      （3）$5n+3(2n+6)=11n+18$（元）。
      当 $n=20$ 时，$11n+18=238$。
      答：第 $n$ 个图案要 $(11n+18)$ 元，第 $20$ 个要 $238$ 元。
formulas:
  - id: like-terms-rule
    category: algebra
    name: 合并同类项法则
    english: Rule for combining like terms
    aliases: [系数相加]
    statement: 合并同类项时，系数相加，字母连同它的指数不变。
    latex: ax^n+bx^n=(a+b)x^n
    conditions: 两项必须是同类项；含有多个字母时方法相同。
    variables: { 'a,b': 两项的系数，包括符号, x: 两项共有的字母, n: 字母的指数，是正整数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', x: 'real(-3, 3)', n: 'int(1, 5)' }
  - id: bracket-removal-rule
    category: algebra
    name: 去括号法则
    english: Rule for removing brackets
    aliases: [拆括号, 负变正不变]
    statement: 括号前是正号，去括号后各项不变号；括号前是负号，去括号后各项都变号。
    latex: \begin{gathered}a+(b-c)=a+b-c\\a-(b-c)=a-b+c\end{gathered}
    conditions: 括号前还有数字因数时，要用它乘括号内的每一项。
    variables: { a: 括号外的项, 'b,c': 括号内的数或式子 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
