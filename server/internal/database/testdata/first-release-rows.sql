INSERT INTO clubs VALUES (gen_random_uuid(), 'Ash', 0);
INSERT INTO grades VALUES (gen_random_uuid(), 'Over 60s', 2027, 20, 6);
INSERT INTO squads
SELECT gen_random_uuid(), clubs.id, grades.id, squad_name FROM clubs, grades, unnest(ARRAY['Ash', 'Birch']) AS squad_name;
INSERT INTO fixtures
SELECT gen_random_uuid(), home.grade_id, 1, '', home.id, away.id, now() + interval '7 days', 'Ash Park', '', NULL,
    'scheduled', NULL, NULL, '', '', false, 1, now()
FROM squads home, squads away WHERE home.name = 'Ash' AND away.name = 'Birch';
INSERT INTO users VALUES (gen_random_uuid(), 'joan@example.org', 'Joan', '', '', now(), NULL, now());
INSERT INTO squad_members (squad_id, user_id, is_convenor) SELECT home_squad_id, users.id, false FROM fixtures, users;
INSERT INTO availabilities (fixture_id, user_id, answer, selected, updated_at)
SELECT fixtures.id, users.id, 'maybe', false, now() FROM fixtures, users;
