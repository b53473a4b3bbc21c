-- The rows that version 1.0 (migration 0002) stored for requestSample.v1.json.
insert into operators (id, name, time_zone, currency, default_region, notice_wording)
values ('10000000-0000-4000-8000-000000000001', 'Old Quay', 'Europe/London', 'GBP', 'GB', 'Pay this charge.');

insert into users (id, operator_id, name, email, role)
values ('10000000-0000-4000-8000-000000000002', '10000000-0000-4000-8000-000000000001', 'Priya Nair', 'priya@operator.test', 'officer'),
       ('10000000-0000-4000-8000-000000000003', '10000000-0000-4000-8000-000000000001', 'Sam Okafor', 'sam@operator.test', 'supervisor');

insert into violation_codes (id, operator_id, code, description, amount_minor, currency)
values ('10000000-0000-4000-8000-000000000005', '10000000-0000-4000-8000-000000000001', '05', 'Paid time expired', 7000, 'GBP');

insert into zones (id, operator_id, name, violation_code_ids, polygon)
select '10000000-0000-4000-8000-000000000004', operator_id, 'Market Square', array[id],
       '{"type": "Polygon", "coordinates": [[[-2, 50], [-1, 50], [-2, 51], [-2, 50]]]}'
from violation_codes;

insert into zone_assignments (operator_id, user_id, zone_id, assigned_at)
select operator_id, '10000000-0000-4000-8000-000000000002', id, '2026-01-01T00:00Z' from zones;

insert into charges (id, operator_id, lat, lng, payload_hash, agent_id, reference, status, plate,
  region, make, model, colour, body_type, violation_code_id, violation_code, violation_description,
  amount_minor, currency, discount_percent, discount_days, zone_id, zone_name, zone_source,
  accuracy_m, position_at, issued_at, received_at, notes, advisories, photo_ids)
values
  ('10000000-0000-4000-8000-000000000020', '10000000-0000-4000-8000-000000000001', 50.715, -1.987,
   'ubfWNf5Ic1pk6VVcuwsWHDaNfr8c6em8nSAQSBAZqjQ', '10000000-0000-4000-8000-000000000002',
   '0000000010', 'issued', 'AB12CDE', 'GB', 'Škoda', 'Fabia', 'blue', 'car',
   '10000000-0000-4000-8000-000000000005', '05', 'Paid time expired', 7000, 'GBP', 40, 14,
   '10000000-0000-4000-8000-000000000004', 'Market Square', 'gps', 6.5, '2026-06-01T09:29Z',
   '2026-06-01T09:30Z', '2026-06-01T17:00Z', 'Beside the "Pay here" sign', '{unverified}',
   '{10000000-0000-4000-8000-000000000021}'),
  ('10000000-0000-4000-8000-000000000008', '10000000-0000-4000-8000-000000000001', 50.715, -1.987,
   null, '10000000-0000-4000-8000-000000000002', '7K3M9Q2XBD', 'upheld', 'MN78PQR', 'GB', 'Ford',
   null, 'red', 'car', '10000000-0000-4000-8000-000000000005', '05', 'Paid time expired', 7000,
   'GBP', null, null, '10000000-0000-4000-8000-000000000004', 'Market Square', null, null, null,
   '2026-05-30T11:00Z', '2026-06-01T17:00Z', null, '{}', '{d404d130-7d34-4fe5-b5f0-29a09e4dc6bb}');

insert into charge_photos (id, operator_id, payload_hash, charge_id, remote_key, sha256, media_type,
  taken_at, received_at)
values
  ('10000000-0000-4000-8000-000000000021', '10000000-0000-4000-8000-000000000001',
   'QEmpGvEH6sU8fYYEpF0CKGvT4VR4K4cSWHVs_SYWpA4', '10000000-0000-4000-8000-000000000020',
   '10000000-0000-4000-8000-000000000001/10000000-0000-4000-8000-000000000020/10000000-0000-4000-8000-000000000021-a46a4f0e06110feac7da047599ed8c676e75f0e5223b6d2c23ae38c8ee82469b.png',
   'a46a4f0e06110feac7da047599ed8c676e75f0e5223b6d2c23ae38c8ee82469b', 'image/png',
   '2026-06-01T09:28Z', '2026-06-01T17:00Z');

insert into charge_prints (id, operator_id, payload_hash, charge_id, agent_id, printed_at)
values
  ('10000000-0000-4000-8000-000000000023', '10000000-0000-4000-8000-000000000001',
   'A9NXnJBsZys9MGhUm8qmgNWnt4oZCTt4_wgBL4UoWbw', '10000000-0000-4000-8000-000000000020',
   '10000000-0000-4000-8000-000000000002', '2026-06-01T09:31Z');

insert into reviews (id, operator_id, decision_id, decided_by, decided_at, note, payload_hash,
  charge_id, reason, detail, status, opened_at)
values
  ('10000000-0000-4000-8000-000000000024', '10000000-0000-4000-8000-000000000001',
   '10000000-0000-4000-8000-000000000028', '10000000-0000-4000-8000-000000000003',
   '2026-06-01T17:00Z', 'The bay is right.', 'DGmEoxrTB3KRqPenmLbSAeZtqzwGkujg2xuB125Emr0',
   '10000000-0000-4000-8000-000000000020', 'void_request', 'Wrong bay', 'confirmed',
   '2026-06-01T17:00Z');

insert into disputes (id, operator_id, decision_id, decided_by, decided_at, note, charge_id, status,
  submitted_at)
values
  ('10000000-0000-4000-8000-000000000009', '10000000-0000-4000-8000-000000000001',
   '10000000-0000-4000-8000-000000000029', '10000000-0000-4000-8000-000000000003',
   '2026-06-01T17:00Z', 'The signs are clear.', '10000000-0000-4000-8000-000000000008', 'upheld',
   '2026-06-01T17:00Z');

insert into dispute_statements (operator_id, dispute_id, statement)
select operator_id, id, 'I had paid.' from disputes;

insert into queue_items (id, operator_id, plate, zone_id, reason, flagged_at, status, resolution_id,
  resolved_by, resolved_at, outcome, charge_id)
values
  ('10000000-0000-4000-8000-000000000006', '10000000-0000-4000-8000-000000000001', 'AB12CDE',
   '10000000-0000-4000-8000-000000000004', 'Overstay', '2026-06-01T09:00Z', 'resolved',
   '10000000-0000-4000-8000-000000000022', '10000000-0000-4000-8000-000000000002',
   '2026-06-01T09:30Z', 'charged', '10000000-0000-4000-8000-000000000020'),
  ('10000000-0000-4000-8000-000000000007', '10000000-0000-4000-8000-000000000001', 'CD34EFG',
   '10000000-0000-4000-8000-000000000004', 'Overstay', '2026-06-01T09:00Z', 'resolved',
   '10000000-0000-4000-8000-000000000025', '10000000-0000-4000-8000-000000000002',
   '2026-06-01T10:00Z', 'gone', null);

insert into observations (id, operator_id, lat, lng, payload_hash, agent_id, plate, region, zone_id,
  violation_code_id, started_at, ended_at)
values
  ('10000000-0000-4000-8000-000000000013', '10000000-0000-4000-8000-000000000001', 50.715, -1.987,
   '6c8t9NTSZgNtkcHM3rTSdwqqHv05a9mqeXCSBMcePwU', '10000000-0000-4000-8000-000000000002', 'GH56JKL',
   'GB', '10000000-0000-4000-8000-000000000004', '10000000-0000-4000-8000-000000000005',
   '2026-06-01T08:10Z', '2026-06-01T08:20Z');

insert into sweep_pins (id, operator_id, lat, lng, payload_hash, agent_id, zone_id, created_at)
values
  ('10000000-0000-4000-8000-000000000012', '10000000-0000-4000-8000-000000000001', 50.715, -1.987,
   'd0WRKmWy1A43S-KmYE48cVAlKW1TTqx0dObIsRvmf3k', '10000000-0000-4000-8000-000000000002',
   '10000000-0000-4000-8000-000000000004', '2026-06-01T08:05Z');

insert into agent_locations (operator_id, agent_id, at, lat, lng, accuracy_m)
values
  ('10000000-0000-4000-8000-000000000001', '10000000-0000-4000-8000-000000000002',
   '2026-06-01T08:01Z', 50.715, -1.987, 6);

insert into activity_events (id, operator_id, payload_hash, agent_id, type, ref_id, at, received_at)
values
  ('10000000-0000-4000-8000-000000000011', '10000000-0000-4000-8000-000000000001',
   'U-YS6GV10GI9M1uXeHxd0wQnXb1hZaoatHjLgt13sOo', '10000000-0000-4000-8000-000000000002',
   'shift_start', null, '2026-06-01T08:00Z', '2026-06-01T17:00Z'),
  ('efff028e-7851-4b72-8811-7ddb25ed8a2c', '10000000-0000-4000-8000-000000000001', null,
   '10000000-0000-4000-8000-000000000002', 'pin', '10000000-0000-4000-8000-000000000012',
   '2026-06-01T08:05Z', '2026-06-01T17:00Z'),
  ('fe4068c9-a12f-42ee-83b7-247b10dc9435', '10000000-0000-4000-8000-000000000001', null,
   '10000000-0000-4000-8000-000000000002', 'charge', '10000000-0000-4000-8000-000000000020',
   '2026-06-01T09:30Z', '2026-06-01T17:00Z'),
  ('10000000-0000-4000-8000-000000000022', '10000000-0000-4000-8000-000000000001',
   'Ji_tn-LFpk_ugrVOXvyVKXOZ38Qy8UqgCUF8oTrY9BQ', '10000000-0000-4000-8000-000000000002', 'resolve',
   '10000000-0000-4000-8000-000000000006', '2026-06-01T09:30Z', '2026-06-01T17:00Z'),
  ('f09a756d-5895-4a94-ae4c-0a3d8e9aa2df', '10000000-0000-4000-8000-000000000001', null,
   '10000000-0000-4000-8000-000000000002', 'print', '10000000-0000-4000-8000-000000000023',
   '2026-06-01T09:31Z', '2026-06-01T17:00Z'),
  ('10000000-0000-4000-8000-000000000025', '10000000-0000-4000-8000-000000000001',
   'IFVZiZLvV1TH90XSsxFPwb_hV_ICCvDJ7-5sTAqB-DA', '10000000-0000-4000-8000-000000000002', 'resolve',
   '10000000-0000-4000-8000-000000000007', '2026-06-01T10:00Z', '2026-06-01T17:00Z'),
  ('10000000-0000-4000-8000-000000000027', '10000000-0000-4000-8000-000000000001',
   'pzIRbQEDeQLkXujgxqbxw-AuzjtGB3icgI79Q-B36iY', '10000000-0000-4000-8000-000000000002',
   'shift_end', null, '2026-06-01T16:00Z', '2026-06-01T17:00Z');

insert into diagnostic_reports (id, operator_id, payload_hash, platform, app_version, error_name,
  stack_frames)
values
  ('10000000-0000-4000-8000-000000000026', '10000000-0000-4000-8000-000000000001',
   'iqexIk3l4at0TJRVCG8qAFZMeOcuma5Jicu66579tNg', 'android', '1.0.0', 'TypeError',
   '{"at render (index.bundle:1:200)"}');
