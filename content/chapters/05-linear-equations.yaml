id: linear-equations
number: 5
grade: 7
term: 1
title: 一元一次方程
english: Linear equations in one unknown
sections:
  '5.1': 方程
  '5.2': 解一元一次方程
  '5.3': 实际问题与一元一次方程
  专题: 方法与模型
points:
  - id: equation-and-solution
    section: '5.1'
    title: 方程与方程的解
    english: Equations and their solutions
    aliases: [从算式到方程, 解方程, 未知数, 方程的根, 检验]
    definition: 含有未知数的等式叫作方程。使方程左右两边的值相等的未知数的值，叫作方程的解；求方程的解的过程，叫作解方程。
    keyPoints:
      - 算式里只能用已知数，方程里未知数也能参加运算，所以可以顺着题意把相等关系写出来。
      - 检验一个数是不是解，把它分别代入左边和右边，看两边的值是否相等。只含一个未知数的方程，它的解也叫作根。
      - 已知方程的解，把它代回方程，可以求出方程中其他字母的值。
      - $2x+1$ 不是等式，$3+2=5$ 不含未知数，它们都不是方程。
    example: |-
      $x=3$ 是方程 $4x-5=2x+1$ 的解吗？
      左边是 $4\times3-5=7$，右边是 $2\times3+1=7$。
      两边相等，所以 $x=3$ 是这个方程的解。

  - id: linear-equation-concept
    section: '5.1'
    title: 一元一次方程
    english: Linear equation in one unknown
    aliases: [一元一次方程的定义, 1元1次方程, 元和次]
    definition: 只含有一个未知数，含未知数的式子都是整式，并且未知数的次数都是 $1$ 的方程，叫作一元一次方程。
    keyPoints:
      - “元”指未知数，“次”指未知数的次数。
      - 整理成 $ax+b=0$（$a\ne0$）的形式后可以看出，它恰好有一个解。像 $x+1=x+2$ 这样整理后未知数消失的方程，不算一元一次方程。
      - 分母里可以有数，不能有未知数：$\frac{x}{2}=3$ 是一元一次方程，$\frac{2}{x}=3$ 不是。
      - 系数含字母时，除了次数是 $1$，还要保证未知数的系数不是 $0$。
    example: |-
      $(m-1)x^{|m|}+2=0$ 是关于 $x$ 的一元一次方程，求 $m$。
      由 $|m|=1$，得 $m=1$ 或 $m=-1$。
      $m=1$ 时 $x$ 的系数是 $0$，不合要求，所以 $m=-1$。
    formulas: [linear-equation-solution]

  - id: properties-of-equality
    section: '5.1'
    title: 等式的性质
    english: Properties of equality
    aliases: [等式的基本性质, 天平原理, 等量代换]
    definition: 等式两边加（或减）同一个数（或式子），结果仍相等；等式两边乘同一个数，或除以同一个不为 $0$ 的数，结果仍相等。
    keyPoints:
      - 等式像平衡的天平，对两边做同样的事，才能保持平衡。
      - 等式两边可以交换；相等关系可以传递：由 $a=b$，$b=c$，得 $a=c$。
      - 解方程就是利用这些性质，把方程逐步化成 $x=m$ 的形式。
      - 两边除以一个字母之前，要确定它不是 $0$：由 $ac=bc$ 不一定能得到 $a=b$。
    example: |-
      用等式的性质解方程 $3x+5=-4$。
      两边减 $5$，得 $3x=-9$。
      两边除以 $3$，得 $x=-3$。
    formulas: [equality-addition-property, equality-multiplication-property]

  - id: solving-by-combining-terms
    section: '5.2'
    title: 合并同类项与系数化为 1
    english: Combining terms and isolating the unknown
    aliases: [系数化为一, 系数化1, 合并同类项解方程]
    definition: 把含未知数的项合并，使方程成为 $ax=b$（$a\ne0$）的形式，再把两边都除以 $a$，得到 $x=\frac{b}{a}$。后一步叫作系数化为 $1$。
    keyPoints:
      - 合并同类项的依据是分配律，系数化为 $1$ 的依据是等式的性质。
      - $x$ 的系数是 $1$，$-x$ 的系数是 $-1$，合并时不要漏掉。
      - 系数是分数时，两边乘它的倒数更方便。
      - 作除数的是未知数的系数：由 $4x=2$ 得 $x=\frac{1}{2}$，不是 $x=2$。
    example: |-
      解方程 $2x-6x+x=7+5$。
      合并同类项，得 $-3x=12$。
      系数化为 $1$，得 $x=-4$。
    formulas: [linear-equation-solution]

  - id: transposing-terms
    section: '5.2'
    title: 移项
    english: Moving terms across the equals sign
    aliases: [移项变号, 移项法则, 过桥变号, 移项要变号]
    definition: 把等式一边的某一项改变符号后移到另一边，叫作移项。
    keyPoints:
      - 移项其实是在等式两边同时减去这一项，所以它到另一边后符号相反。
      - 通常把含未知数的项移到左边，把常数项移到右边。
      - 只有越过等号的项才变号；在同一边交换位置的项不变号。
    example: |-
      解方程 $5x-3=2x+9$。
      移项，得 $5x-2x=9+3$。
      合并同类项，得 $3x=12$。
      系数化为 $1$，得 $x=4$。
    formulas: [equality-addition-property]

  - id: solving-equations-with-brackets
    section: '5.2'
    title: 去括号解一元一次方程
    english: Solving equations with brackets
    aliases: [带括号的方程, 解方程去括号]
    definition: 方程中含有括号时，先用分配律去掉括号，再移项、合并同类项、把系数化为 $1$。
    keyPoints:
      - 把括号外的因数连同它的符号，与括号里的每一项相乘。
      - 有多层括号时一般由内向外去；同一个括号多次出现时，可以先把它当作整体合并。
      - 括号外是负数时，括号里的每一项都要变号，最容易漏的是最后一项。
    example: |-
      解方程 $4x-2(x-3)=10$。
      去括号，得 $4x-2x+6=10$。
      移项、合并同类项，得 $2x=4$。
      所以 $x=2$。

  - id: clearing-denominators
    section: '5.2'
    title: 去分母解一元一次方程
    english: Clearing denominators
    aliases: [解一元一次方程的步骤, 带分数线的方程, 去分母, 一元一次方程怎么解]
    definition: 方程两边都乘各分母的最小公倍数，把分数系数化为整数，这一步叫作去分母。
    keyPoints:
      - 解一元一次方程的一般步骤是：去分母、去括号、移项、合并同类项、系数化为 $1$。
      - 两边的每一项都要乘，不含分母的项也不例外。
      - 分数线兼有括号的作用，分子是多项式时，去分母后要加上括号。
      - 分母是小数时，可先把这个分数的分子、分母同乘 $10$ 或 $100$；这不改变它的值，其他项不用乘。
    example: |-
      解方程 $\frac{x+1}{2}-\frac{x-2}{3}=2$。
      两边乘 $6$，得 $3(x+1)-2(x-2)=12$。
      去括号，得 $3x+3-2x+4=12$。
      移项、合并同类项，得 $x=5$。
    examExample: |-
      （1）解方程 $\frac{2x-1}{3}-\frac{x-3}{4}=5$。
      （2）小华解关于 $x$ 的方程 $\frac{x+a}{2}-1=\frac{2x-1}{3}$，两边乘 $6$ 时左边的 $-1$ 漏乘了，求得 $x=7$。求 $a$ 和方程正确的解。
      解：（1）去分母，得 $4(2x-1)-3(x-3)=60$。
      去括号，得 $8x-4-3x+9=60$。
      移项、合并同类项，得 $5x=55$。
      系数化为 $1$，得 $x=11$。
      （2）小华实际解的是 $3(x+a)-1=2(2x-1)$。
      把他求得的解代入，得 $3(7+a)-1=26$。
      解得 $a=2$。
      原方程就是 $\frac{x+2}{2}-1=\frac{2x-1}{3}$。
      去分母，得 $3(x+2)-6=2(2x-1)$。
      解得 $x=2$。
    formulas: [equality-multiplication-property]

  - id: modelling-with-linear-equations
    section: '5.3'
    title: 列一元一次方程解决实际问题
    english: Modelling with linear equations
    aliases: [列方程解应用题, 等量关系, 审设列解验答, 盈不足, 和差倍分]
    definition: 用字母表示未知的量，根据问题中的相等关系列出方程，解方程并检验，就能得到实际问题的答案。
    keyPoints:
      - 一般过程是：审题，设未知数，列方程，解方程，检验，作答。
      - 常用的相等关系有两类：总量等于各部分的和；同一个量的两种表示相等。
      - 直接设所求的量不好列式时，可以先设与它有关的另一个量。
      - 方程两边的单位要一致，求出的解还要符合实际，如人数是正整数。
    example: |-
      把一批本子分给同学，每人 $4$ 本多 $12$ 本，每人 $5$ 本少 $18$ 本。有多少名同学？
      设有 $x$ 名，本子的总数不变，所以 $4x+12=5x-18$。
      解得 $x=30$，有 $30$ 名同学。

  - id: matching-parts-problems
    section: '5.3'
    title: 配套问题
    english: Matching-parts problems
    aliases: [产品配套, 螺钉螺母, 人员分配]
    definition: 几种部件按固定的数量比组成一套，恰好配套时，各种部件能配成的套数相等，据此可以列方程。
    keyPoints:
      - 先用未知数表示每种部件的总数，再看每套各需要几个。
      - 每套需要甲 $m$ 个、乙 $n$ 个，那么甲的总数除以 $m$，等于乙的总数除以 $n$。
      - 倍数容易乘反：$1$ 个桌面配 $4$ 条桌腿，应是桌腿数等于桌面数的 $4$ 倍。
    example: |-
      $14$ 名工人每人每天可做 $3$ 个桌面或 $16$ 条桌腿，$1$ 个桌面配 $4$ 条桌腿。安排几人做桌面恰好配套？
      设 $x$ 人做桌面，则 $16(14-x)=4\times3x$。
      解得 $x=8$，安排 $8$ 人做桌面。
    examExample: |-
      眼镜厂有 $44$ 名工人，每人每天能做 $50$ 个镜架或 $120$ 片镜片，$1$ 个镜架配 $2$ 片镜片。
      （1）怎样分工，才能使每天做的镜架和镜片恰好配套？
      （2）按这样分工，完成 $6000$ 副眼镜的订单要几天？
      解：（1）设 $x$ 人做镜架，则 $(44-x)$ 人做镜片。
      镜片数是镜架数的 $2$ 倍，得
      $120(44-x)=2\times50x$。
      整理，得 $220x=5280$。
      解得 $x=24$，则 $44-x=20$。
      答：安排 $24$ 人做镜架，$20$ 人做镜片。
      （2）每天配成 $50\times24=1200$（副）。
      $6000\div1200=5$（天）。
      答：要 $5$ 天。

  - id: work-rate-problems
    section: '5.3'
    title: 工程问题
    english: Work problems
    aliases: [工作效率, 合作问题, 单位1, 注水问题]
    definition: 工作量等于工作效率乘工作时间。没有给出具体的工作总量时，通常把它看作 $1$。
    keyPoints:
      - 单独做 $n$ 天完成，每天就完成总量的 $\frac{1}{n}$。
      - 按人或按阶段算出各部分工作量，全部完成时它们的和等于 $1$。
      - 合作时相加的是效率，不是各自单独完成所用的时间。
    example: |-
      一项工作，甲单独做要 $10$ 天，乙单独做要 $15$ 天。甲先做 $5$ 天，余下的两人合做，还要几天？
      设还要 $x$ 天，则 $\frac{5}{10}+\left(\frac{1}{10}+\frac{1}{15}\right)x=1$。
      解得 $x=3$，还要 $3$ 天。
    formulas: [working-together-formula]

  - id: travel-problems
    section: '5.3'
    title: 行程问题
    english: Distance, speed and time problems
    aliases: [相遇问题, 追及问题, 环形跑道, 火车过桥]
    definition: 匀速运动中，路程等于速度乘时间。行程问题的方程通常来自几段路程之间的和差关系。
    keyPoints:
      - 相向而行到相遇，两人的路程之和等于原来的距离。
      - 同向而行到追上，两人的路程之差等于原来的距离；在环形跑道上同时同地同向出发，第一次追上时快者多跑一圈。
      - 火车完全通过一座桥，所走的路程是桥长加车长。
      - 画线段图有助于找关系；出发有先后时，两人所用的时间不同，分钟与小时也要统一。
    example: |-
      弟弟以每分钟 $60$ 米的速度先走 $5$ 分钟，哥哥从同一地点以每分钟 $90$ 米的速度去追，几分钟追上？
      设 $x$ 分钟追上，则 $90x=60(x+5)$。
      解得 $x=10$，$10$ 分钟追上。
    examExample: |-
      两地相距 $360$ km。货车以 $60$ km/h 的速度从一地开往另一地；$1$ h 后，轿车以 $90$ km/h 的速度从另一地出发，沿同一条路相向而行。
      （1）轿车出发几小时后两车相遇？
      （2）轿车出发几小时后两车相距 $75$ km？
      解：（1）设轿车出发 $x$ h 后相遇，则
      $60(x+1)+90x=360$。
      解得 $x=2$。
      答：轿车出发 $2$ h 后两车相遇。
      （2）设轿车出发 $t$ h 后相距 $75$ km。
      相遇前，$60(t+1)+90t=360-75$，
      解得 $t=1.5$。
      相遇后，$60(t+1)+90t=360+75$，
      解得 $t=2.5$。
      这两个时刻两车都还在途中，符合题意。
      答：轿车出发 $1.5$ h 或 $2.5$ h 后两车相距 $75$ km。
    formulas: [meeting-formula, catching-up-formula]

  - id: profit-and-discount-problems
    section: '5.3'
    title: 销售中的盈亏
    english: Profit, loss and discount
    aliases: [利润问题, 打折问题, 利润率, 进价, 标价, 售价]
    definition: 利润等于售价减去进价，利润率是利润占进价的百分比。售价高于进价是盈利，低于进价是亏损。
    keyPoints:
      - 进价是买进的成本，标价是标出的价格，售价是实际卖出的价格。
      - 打 $n$ 折就是按标价的 $\frac{n}{10}$ 出售。
      - 常用两种方式表示售价来列方程：一种用标价和折扣，一种用进价和利润率。
      - 折扣以标价为基数，利润率以进价为基数，不能混用。
    example: |-
      一件外套标价 $300$ 元，打八折出售仍能获利 $20\%$，求进价。
      设进价为 $x$ 元，则 $(1+20\%)x=300\times0.8$。
      解得 $x=200$，进价是 $200$ 元。
    examExample: |-
      商店用 $4600$ 元购进台灯和书包共 $100$ 件，台灯每件进价 $40$ 元，书包每件进价 $55$ 元。
      （1）两种商品各购进多少件？
      （2）台灯每件卖 $50$ 元，书包按标价 $80$ 元打折出售，全部卖完共获利 $960$ 元。书包打了几折？
      解：（1）设购进台灯 $x$ 件，则
      $40x+55(100-x)=4600$。
      解得 $x=60$，则 $100-x=40$。
      答：购进台灯 $60$ 件，书包 $40$ 件。
      （2）台灯获利 $(50-40)\times60=600$（元）。
      设书包打 $y$ 折，则
      $600+40\left(80\times\frac{y}{10}-55\right)=960$。
      整理，得 $8y-55=9$。
      解得 $y=8$。
      答：书包打了八折。
    formulas: [profit-rate-formula, discount-price-formula]

  - id: league-points-problems
    section: '5.3'
    title: 比赛积分问题
    english: League table problems
    aliases: [球赛积分表, 答题得分]
    definition: 总积分等于胜、平、负各类场次所得积分的和，总场数等于各类场数的和。
    keyPoints:
      - 规则没有直接给出时，先看积分表中有没有全胜或全负的一行，由它求出一场的得分。
      - 用一个未知数表示各类场数，再按总积分列方程；答错扣分要作减法。
      - 场数必须是不超过总场数的非负整数。解出分数，说明所问的情形不可能出现。
    example: |-
      胜一场得 $3$ 分，负一场得 $1$ 分，没有平局。赛 $10$ 场能恰好得 $21$ 分吗？
      设胜 $x$ 场，则 $3x+(10-x)=21$。
      解得 $x=5.5$，不是整数，所以不能。

  - id: comparing-plans-with-equations
    section: '5.3'
    title: 方案比较与分段计费
    english: Comparing plans and tiered charges
    aliases: [电话计费问题, 哪种更划算, 阶梯水费, 方案选择]
    definition: 用同一个未知数表示不同方案的费用，列方程求出费用相等时的用量，再以它为界比较各方案。
    keyPoints:
      - 总费用常由固定费用和随用量变化的费用两部分组成。
      - 求出分界值后，在它两侧各取一个数试算，就知道哪一侧哪种方案省钱。
      - 分段计费时，先判断用量落在哪一段，再按那一段的规则列方程。
      - 求出的解必须在所假设的那一段内，否则要换一段重新列式。
    example: |-
      游泳每次 $30$ 元；花 $120$ 元办卡后每次 $18$ 元。游多少次时办卡合算？
      设游 $x$ 次时费用相同，则 $30x=120+18x$，$x=10$。
      此后每多游一次，办卡就省 $12$ 元，所以超过 $10$ 次时办卡合算。
    examExample: |-
      某地按月收水费：不超过 $15$ 吨的部分每吨 $3$ 元，超过 $15$ 吨的部分每吨 $5$ 元。
      （1）小周家四月交水费 $70$ 元，用水多少吨？
      （2）他家五、六两月共用水 $32$ 吨，共交水费 $112$ 元，六月用得比五月多。两个月各用水多少吨？
      解：（1）$\because15\times3=45<70$，
      $\therefore$ 四月用水超过 $15$ 吨。设用水 $x$ 吨，则
      $45+5(x-15)=70$。
      解得 $x=20$。
      答：四月用水 $20$ 吨。
      （2）六月用得多，一定超过 $15$ 吨。
      若五月也超过 $15$ 吨，水费共 $30\times3+2\times5=100$（元），不合题意。
      $\therefore$ 五月不超过 $15$ 吨。设五月用水 $y$ 吨，则
      $3y+45+5(32-y-15)=112$。
      解得 $y=9$，则 $32-y=23$，符合题意。
      答：五月用水 $9$ 吨，六月用水 $23$ 吨。

  - id: moving-points-on-number-line
    section: 专题
    title: 专题：数轴上的动点
    english: Moving points on the number line
    aliases: [数轴动点, 动点问题, 数轴上的相遇与追及]
    definition: 用含时间 $t$ 的式子写出动点表示的数，再用两数之差的绝对值表示距离，数轴上的运动问题就化成了方程。
    figure: &moving-points-on-number-line
      about: 数轴上 A 表示负 14，B 表示 6，点 P 从 A 向右运动，点 Q 从 B 向左运动
      draw:
        - numberline -16 8 plain
        - dot (-14,0) (0,0) (6,0)
        - arrow (-14,3) (-9.5,3) accent
        - arrow (6,3) (3,3) accent
        - label (-14,1.3) "A"
        - label (0,1.3) "O"
        - label (6,1.3) "B"
        - label (-12,4.3) "P"
        - label (4.6,4.3) "Q"
        - label (-14,-1.3) "-14"
        - label (0,-1.3) "0"
        - label (6,-1.3) "6"
    keyPoints:
      - 识别：数轴上的点按给定的速度运动，问何时相遇、何时相距多远，或某个量是否不变。
      - 先写位置：从表示 $a$ 的点出发，速度为 $v$，$t$ 秒后向右到达 $a+vt$，向左到达 $a-vt$。
      - 道理：一个式子就记下了动点每个时刻的位置，绝对值又同时包含了“在左”和“在右”，所以不必为每种情形另画一幅图。
      - 相遇就是两点表示的数相等；相距 $d$ 就是两数之差等于 $d$ 或 $-d$。点中途折返或变速时，按时间分段写位置。
      - 易错：把走过的路程 $vt$ 当成点表示的数；只算相遇前，漏掉相遇后。求出的 $t$ 要在运动的时间范围内。
    exampleFigure: *moving-points-on-number-line
    example: |-
      如图，数轴上点 $A$，$B$ 分别表示 $-14$，$6$。点 $P$ 从 $A$ 出发，每秒向右移动 $3$ 个单位长度；同时点 $Q$ 从 $B$ 出发，每秒向左移动 $2$ 个单位长度。设运动了 $t$ 秒。
      （1）$t$ 为何值时两点相遇？相遇点表示什么数？
      （2）$t$ 为何值时两点相距 $5$ 个单位长度？
      （3）$t$ 为何值时两点到原点的距离相等？
      解：$P$ 表示 $-14+3t$，$Q$ 表示 $6-2t$。
      （1）由 $-14+3t=6-2t$，解得 $t=4$。
      相遇点表示 $6-2\times4=-2$。
      （2）$(-14+3t)-(6-2t)=5t-20$。
      相遇前，$5t-20=-5$，解得 $t=3$；
      相遇后，$5t-20=5$，解得 $t=5$。
      综上，$t$ 的值是 $3$ 或 $5$。
      （3）两点表示的数相等或互为相反数。
      相等时，由（1）知 $t$ 是 $4$；
      互为相反数时，$(-14+3t)+(6-2t)=0$，解得 $t=8$。
      综上，$t$ 的值是 $4$ 或 $8$。
    formulas: [distance-on-number-line]

  - id: newly-defined-operations
    section: 专题
    title: 专题：新定义运算
    english: Newly defined operations
    aliases: [新定义, 定义新运算, 阅读理解题]
    definition: 题目临时规定一种运算或一个名称，要求现学现用。把规定逐字翻译成学过的算式或方程，就是解这类题的方法。
    figure:
      about: 数轴在 2 处分成两段，x 小于 2 时用一条规则，x 不小于 2 时用另一条规则
      draw:
        - numberline -2 6
        - segment (2,0) (2,0.6) (-2.2,0.6)
        - segment (2,0) (2,0.9) (6.2,0.9) accent
        - dot (2,0) accent
        - label (-0.2,1.1) "F(x,2)=x+6"
        - label (4.2,1.4) "F(x,2)=2x-2"
    keyPoints:
      - 识别：题中有“规定”“定义”“我们称”，后面跟着没学过的符号或名称。
      - 道理：新符号只是一串旧运算的简写。定义里的字母是空位，把数或整个式子按位置填进去，它就消失了。
      - 第一问通常是代入具体的数，用它检验自己是否读懂；后面的问再列方程或说理。
      - 定义分几种情况时，先看用哪一条；含未知数而定不下来，就分段，每段各解一次。图中是例题里 $F(x,2)$ 的两段。
      - 易错：新运算不一定满足交换律、结合律，两个位置不能对调；每段求出的解，必须落在这一段内。
    example: |-
      规定一种运算 $F(a,b)$：当 $a$ 不小于 $b$ 时，结果是 $2a-b$；当 $a$ 小于 $b$ 时，结果是 $a+3b$。
      （1）求 $F(3,-1)$ 和 $F(-1,3)$；
      （2）若 $F(x,2)$ 的值是 $10$，求 $x$；
      （3）若 $F(x,2)$ 的值是 $4$，求 $x$。
      解：（1）$\because3>-1$，
      $\therefore F(3,-1)$ 是 $2\times3-(-1)=7$，
      $F(-1,3)$ 是 $-1+3\times3=8$。
      （2）$x$ 不小于 $2$ 时，$2x-2=10$，解得 $x=6$，符合；
      $x$ 小于 $2$ 时，$x+6=10$，解得 $x=4$，不在这一段内，舍去。
      $\therefore x$ 的值是 $6$。
      （3）$x$ 不小于 $2$ 时，$2x-2=4$，解得 $x=3$，符合；
      $x$ 小于 $2$ 时，$x+6=4$，解得 $x=-2$，符合。
      $\therefore x$ 的值是 $3$ 或 $-2$。

formulas:
  - id: equality-addition-property
    category: algebra
    name: 等式的性质 1
    english: Addition property of equality
    aliases: [等式两边同加同减, 移项的依据]
    statement: 等式两边加（或减）同一个数（或式子），结果仍相等。
    latex: a=b\Rightarrow\begin{cases}a+c=b+c\\a-c=b-c\end{cases}
    conditions: 两边加或减的必须是同一个数或式子。
    variables:
      a, b: 等式的左边和右边
      c: 任意的数或式子
    check:
      let: { a: 'real(-9, 9)', b: a, c: 'real(-9, 9)' }

  - id: equality-multiplication-property
    category: algebra
    name: 等式的性质 2
    english: Multiplication property of equality
    aliases: [等式两边同乘同除, 去分母的依据]
    statement: 等式两边乘同一个数，或除以同一个不为 $0$ 的数，结果仍相等。
    latex: a=b\Rightarrow ac=bc,\quad\frac{a}{c}=\frac{b}{c}
    conditions: 作除数时 $c\ne0$。解方程时两边也不要乘 $0$，否则只能得到 $0=0$。
    variables:
      a, b: 等式的左边和右边
      c: 两边同乘或同除以的数
    check:
      let: { a: 'real(-9, 9)', b: a, c: 'nonzero(-9, 9)' }

  - id: linear-equation-solution
    category: algebra
    name: 一元一次方程的解
    english: Solution of a linear equation
    aliases: [ax+b=0, 一元一次方程的一般形式]
    latex: ax+b=0\Rightarrow x=-\frac{b}{a}
    conditions: $a\ne0$。若 $a=0$，它不是一元一次方程：$b\ne0$ 时无解，$b=0$ 时任何数都是解。
    variables:
      a: 未知数的系数
      b: 常数项
    check:
      let:
        a: nonzero(-9, 9)
        b: real(-9, 9)
        x: roots(t => a*t + b, -20, 20)[0]

  - id: working-together-formula
    category: algebra
    name: 合作完成工作的关系式
    english: Working together
    aliases: [工程问题公式, 效率和]
    statement: 两人的效率之和乘合作的时间，等于工作总量 $1$。
    latex: \left(\frac{1}{a}+\frac{1}{b}\right)t=1
    conditions: $a>0$，$b>0$；两人从头到尾一起做，各自的效率不变。
    variables:
      a, b: 两人单独完成各需的时间
      t: 合作完成所需的时间
    check:
      let:
        total: real(10, 500)
        first: real(1, 9)
        second: real(1, 9)
        a: total / first
        b: total / second
        t: roots(time => first*time + second*time - total, 0, 300)[0]

  - id: meeting-formula
    category: algebra
    name: 相遇问题的关系式
    english: Meeting head-on
    aliases: [相遇公式, 速度和]
    statement: 速度之和乘相遇所用的时间，等于出发时的距离。
    latex: (v_1+v_2)t=s
    conditions: 两者同时出发，沿同一条路线匀速相向而行，单位统一。
    variables:
      v_1, v_2: 两者的速度
      t: 从出发到相遇的时间
      s: 出发时两者之间的路程
    check:
      let:
        v1: real(1, 9)
        v2: real(1, 9)
        s: real(1, 99)
        t: meet([0, 0], [1, v1], [0, s], [1, s - v2])[0]

  - id: catching-up-formula
    category: algebra
    name: 追及问题的关系式
    english: Catching up
    aliases: [追及公式, 速度差]
    statement: 速度之差乘追上所用的时间，等于开始追时的距离。
    latex: (v_1-v_2)t=s
    conditions: 两者沿同一条路线匀速同向而行，快者在后，$v_1>v_2$。
    variables:
      v_1, v_2: 快者和慢者的速度
      t: 从开始追到追上的时间
      s: 开始追时两者之间的路程
    check:
      let:
        v2: real(1, 9)
        v1: v2 + real(0.5, 9)
        s: real(1, 99)
        t: meet([0, 0], [1, v1], [0, s], [1, s + v2])[0]

  - id: profit-rate-formula
    category: algebra
    name: 利润率公式
    english: Profit rate
    aliases: [利润公式, 售价进价]
    statement: 利润率等于利润除以进价，通常写成百分数。
    latex: r=\frac{s-c}{c},\quad s=c(1+r)
    conditions: $c>0$；亏损时 $r$ 是负数。
    variables:
      r: 利润率
      s: 售价
      c: 进价（成本）
    check:
      let: { c: 'real(1, 500)', r: 'real(-0.9, 2)', profit: c*r, s: c + profit }

  - id: discount-price-formula
    category: algebra
    name: 打折后的售价
    english: Discounted price
    aliases: [折扣公式, 打几折]
    latex: s=p\times\frac{n}{10}
    conditions: $0<n<10$；八五折就是 $n=8.5$。
    variables:
      s: 售价
      p: 标价
      n: 折数
    check:
      let: { p: 'real(1, 500)', percentOff: 'int(1, 99)', n: (100 - percentOff) / 10, s: p - p*percentOff/100 }
