# Bounds and steps of a parameter with `takesPi` are in radians: π and π/12.
- id: linear
  family: linear
  expressionTemplate: y=kx+b
  pointId: linear-function-graph
  defaultViewport: &twelve { xMin: -6, xMax: 6, yMin: -6, yMax: 6 }
  params:
    - { key: k, label: k, min: -5, max: 5, step: 0.1, default: 1 }
    - { key: b, label: b, min: -10, max: 10, step: 0.1, default: 0 }
- id: direct
  family: direct
  expressionTemplate: y=kx
  pointId: direct-proportion-graph
  defaultViewport: *twelve
  params:
    - { key: k, label: k, min: -5, max: 5, step: 0.1, default: 1, nonZero: true }
- id: quadratic-general
  family: quadratic-general
  expressionTemplate: y=ax^2+bx+c
  pointId: quadratic-general-graph
  defaultViewport: *twelve
  params:
    - { key: a, label: a, min: -5, max: 5, step: 0.1, default: 1, nonZero: true }
    - { key: b, label: b, min: -10, max: 10, step: 0.1, default: -2 }
    - { key: c, label: c, min: -10, max: 10, step: 0.1, default: -3 }
- id: quadratic-vertex
  family: quadratic-vertex
  expressionTemplate: y=a(x-h)^2+k
  pointId: vertex-form
  defaultViewport: *twelve
  params:
    - { key: a, label: a, min: -5, max: 5, step: 0.1, default: 1, nonZero: true, bounded: true }
    - { key: h, label: h, min: -10, max: 10, step: 0.1, default: 1 }
    - { key: k, label: k, min: -10, max: 10, step: 0.1, default: -2 }
- id: inverse
  family: inverse
  expressionTemplate: y=\frac{k}{x}
  pointId: inverse-proportion-graph
  defaultViewport: *twelve
  params:
    - { key: k, label: k, min: -10, max: 10, step: 0.1, default: 2, nonZero: true }
- id: sine
  family: sine
  expressionTemplate: y=A\sin(\omega x+\varphi)+k
  pointId: sine-of-acute-angle
  tag: extension
  defaultViewport: &fourteen { xMin: -7, xMax: 7, yMin: -7, yMax: 7 }
  params: &wave
    - { key: A, label: A, min: -3, max: 3, step: 0.1, default: 1, bounded: true }
    - { key: omega, label: ω, min: 0.1, max: 4, step: 0.1, default: 1, bounded: true }
    - { key: phi, label: φ, min: -3.141592653589793, max: 3.141592653589793, step: 0.2617993877991494, default: 0, takesPi: true }
    - { key: k, label: k, min: -5, max: 5, step: 0.1, default: 0 }
- id: cosine
  family: cosine
  expressionTemplate: y=A\cos(\omega x+\varphi)+k
  pointId: cosine-of-acute-angle
  tag: extension
  defaultViewport: *fourteen
  params: *wave
- id: tangent
  family: tangent
  expressionTemplate: y=A\tan(\omega x+\varphi)+k
  pointId: tangent-of-acute-angle
  tag: extension
  defaultViewport: *fourteen
  params: *wave
