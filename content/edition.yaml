version: '2.0'
edition: 人教版（2022 年版课程标准，2024 年秋起出版）
grades:
  - { id: 7, name: 七年级 }
  - { id: 8, name: 八年级 }
  - { id: 9, name: 九年级 }
