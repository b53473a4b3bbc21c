-- Rows in the schema of migration 0001.
insert into operators (name, portal_url, time_zone, currency, default_region, notice_wording)
values ('Old Quay', null, 'Europe/London', 'GBP', 'GB', 'Pay this charge.'),
       ('OLD QUAY', 'https://quay.example', 'Europe/Dublin', 'EUR', 'IE', 'Pay now.');

insert into users (operator_id, name, email, role)
select id, 'Priya Nair', id || '@operator.test', 'officer' from operators;

insert into violation_codes (operator_id, code, description, amount_minor, currency)
select id, '01', 'No valid permit', 7000, currency from operators;

insert into zones (operator_id, name, violation_code_ids, polygon)
select operator_id, 'Market Square', array[id],
       '{"type": "Polygon", "coordinates": [[[-2, 50], [-1, 50], [-1, 51], [-2, 50]]]}'
from violation_codes;

insert into permits (operator_id, plate, region, zone_ids, type, valid_from, valid_to)
select operator_id, 'CD34EFG', 'GB', array[id], 'Resident', '2026-01-01T00:00Z',
       '2026-12-31T23:59:59.999Z'
from zones;

insert into charges (
  operator_id, agent_id, reference, status, plate, region, make, colour, body_type,
  violation_code_id, violation_code, violation_description, amount_minor, currency,
  discount_percent, discount_days, zone_id, zone_name, lat, lng, issued_at, advisories, photo_ids)
select operator_id, users.id, '7K3M9Q2XBD', 'disputed', 'AB12CDE', 'GB', 'Ford', 'blue', 'car',
       violation_codes.id, code, description, amount_minor, currency,
       40, 14, zones.id, zones.name, 50.25, -1.25, '2026-06-01T09:30:15.123Z', '{}',
       array[gen_random_uuid()]
from users join zones using (operator_id) join violation_codes using (operator_id);

insert into charge_photos (id, operator_id, charge_id, remote_key, sha256, media_type, taken_at)
select photo_ids[1], operator_id, id, id || '/' || photo_ids[1], repeat('ab', 32), 'image/jpeg',
       issued_at
from charges;

insert into disputes (operator_id, charge_id)
select operator_id, id from charges;

insert into dispute_statements (operator_id, dispute_id, statement)
select operator_id, id, 'I had paid.' from disputes;
