# Demo data: every person and facility in this directory is invented.
- description: Mother of two, with every type of document
  enrolment:
    citizenId: c-maria
    profileId: p-1
    displayName: Maria Petrova
    birthDate: 1989-03-06
    email: maria@example.org
    language: en
    childCitizenIds: [c-nikola, c-elena]
    clinicalSummary:
      allergies:
        - { name: Penicillin, detail: Hives and facial swelling, status: active }
      conditions:
        - { name: Hypothyroidism, code: E03.9, status: active }
        - { name: Migraine without aura, code: G43.0, status: active }
        - { name: Iron deficiency anaemia, code: D50.9, status: active }
        - { name: Gallstones, detail: Gallbladder removed, code: K80.2, status: resolved }
      medications:
        - { name: Levothyroxine 75 mcg, detail: 1 tablet before breakfast, status: active }
        - { name: Ferrous sulfate 80 mg, detail: 1 tablet at lunchtime, status: active }
        - { name: Erenumab 70 mg, detail: 1 injection every 4 weeks, status: active }
        - { name: Sumatriptan 50 mg, detail: 1 tablet when a migraine starts, status: active }

- enrolment:
    citizenId: c-nikola
    profileId: p-2
    displayName: Nikola Petrov
    birthDate: !date -7y-3m
    clinicalSummary:
      allergies:
        - { name: Grass pollen, detail: Sneezing and wheeze, status: active }
        - { name: House dust mite, status: active }
      conditions:
        - { name: Allergic asthma, code: J45.0, status: active }
        - { name: Hay fever, code: J30.1, status: active }
      medications:
        - { name: Fluticasone 50 mcg inhaler, detail: 1 puff twice a day, status: active }
        - { name: Salbutamol 100 mcg inhaler, detail: 2 puffs when needed, status: active }

- enrolment:
    citizenId: c-elena
    profileId: p-3
    displayName: Elena Petrova
    birthDate: !date -3y-5m

- description: Aged 74, with twelve medicines and a record in Bulgarian
  enrolment:
    citizenId: c-stoyan
    profileId: p-4
    displayName: Стоян Георгиев
    birthDate: !date -74y-5m
    email: stoyan@example.org
    language: bg
    clinicalSummary:
      allergies:
        - { name: Метамизол (аналгин), detail: Обрив и сърбеж, status: active }
      conditions:
        - { name: Сърдечна недостатъчност, code: I50.0, status: active }
        - { name: Постоянно предсърдно мъждене, code: I48.2, status: active }
        - {
            name: Исхемична болест на сърцето,
            detail: Инфаркт и стент,
            code: I25.1,
            status: active,
          }
        - { name: Артериална хипертония, code: I10, status: active }
        - { name: Захарен диабет тип 2, code: E11.9, status: active }
        - { name: Хронично бъбречно заболяване, detail: Стадий 3а, code: N18.3, status: active }
        - { name: Подагра, code: M10.0, status: active }
        - { name: Увеличена простата, code: N40, status: active }
      medications:
        - { name: Апиксабан 5 mg, detail: Сутрин и вечер, status: active }
        - { name: Сакубитрил/валсартан 49/51 mg, detail: Сутрин и вечер, status: active }
        - { name: Бизопролол 5 mg, detail: Сутрин, status: active }
        - { name: Еплеренон 25 mg, detail: На обяд, status: active }
        - { name: Тораземид 10 mg, detail: Сутрин, status: active }
        - { name: Дапаглифлозин 10 mg, detail: Сутрин, status: active }
        - { name: Метформин 500 mg, detail: Сутрин и вечер с храна, status: active }
        - { name: Аторвастатин 40 mg, detail: Вечер, status: active }
        - { name: Езетимиб 10 mg, detail: Вечер, status: active }
        - { name: Алопуринол 100 mg, detail: След обяд, status: active }
        - { name: Тамсулозин 0.4 mg, detail: След вечеря, status: active }
        - { name: Пантопразол 20 mg, detail: Преди закуска, status: active }

- description: An empty record
  enrolment:
    citizenId: c-empty
    profileId: p-5
    displayName: Ivan Dimitrov
    birthDate: !date -19y-2m
    email: empty@example.org
    language: en

- description: 5,000 generated documents
  enrolment:
    citizenId: c-large
    profileId: p-6
    displayName: Radka Koleva
    birthDate: !date -68y-8m
    email: large@example.org
    language: en
