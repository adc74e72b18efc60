-- A demo database as release 0.1 wrote it, in SQL that SQLite and PostgreSQL both read. Never edit it.

CREATE TABLE migrations (name text primary key);
INSERT INTO "migrations" VALUES ('001_reference');
INSERT INTO "migrations" VALUES ('002_accounts');

CREATE TABLE "reference_state" ("id" integer primary key, "first_changed_at" bigint, "changed_at" bigint not null, "imported_rules" text);
INSERT INTO "reference_state" VALUES (1, 1799200800000, 1799200800003, '{"format":1,"checkedOn":"2027-01-06","zones":[{"id":"inside-ring5","name":{"zh":"五环内","en":"inside the 5th Ring"},"boundary":{"zh":"五环内","en":"the 5th Ring"},"where":[{"all":["ring5.inside"],"none":["ring5.ramp"]}]}],"rules":[{"id":"tail-local","kind":"ban","title":{"zh":"尾号限行","en":"Tail-number restriction"},"text":{"zh":"京牌车在本车尾号限行的工作日 07:00-20:00 不得驶入五环以内，五环主路可以通行。纯电动小客车不受限，混合动力车照常限行。","en":"On the workday when its tail number is restricted, a Beijing-plated vehicle may not drive inside the 5th Ring from 07:00 to 20:00. The ring itself is allowed. Battery-only passenger cars are exempt; hybrids are not."},"who":{"nonlocal":false,"except":{"truck":false,"energy":"electric"}},"zone":"inside-ring5","days":"tailDays","hours":[{"from":"07:00","to":"20:00"}]}],"calendar":{"rotation":[{"from":"2026-12-28","to":"2027-03-28","tails":[[4,9],[5,0],[1,6],[2,7],[3,8]]}],"holidayYears":[2027],"holidays":[{"from":"2027-02-05","to":"2027-02-13","name":{"zh":"春节","en":"Spring Festival"}}],"overrides":[{"from":"2027-01-11","to":"2027-01-12","kind":"oddEven","reason":{"zh":"示例","en":"An example"}}]}}');

CREATE TABLE "points" ("id" text primary key, "source" text not null, "body" text, "changed_at" bigint not null);
INSERT INTO "points" VALUES ('example-1', 'operator', '{"id":"example-1","source":"operator","kind":"restriction","title":"示例：高峰禁止左转","titleEn":"Example: no left turn at rush hour","rule":"示例数据。工作日高峰时段禁止左转。","ruleEn":"An example, not a real rule.","lat":39.92215,"lng":116.45552,"direction":180,"activeHours":"workdays 07:00-09:00,17:00-20:00","appliesTo":[],"validFrom":"2027-01-15","validTo":null,"ruleId":null}', 1799200800001);
INSERT INTO "points" VALUES ('example-2', 'operator', '{"id":"example-2","source":"operator","kind":"camera","title":"示例：进京证摄像头","titleEn":"Example: permit camera","rule":"示例数据。查验外地车的进京证。","ruleEn":"An example, not a real camera.","lat":39.98641,"lng":116.36025,"direction":null,"activeHours":null,"appliesTo":["nonlocal"],"validFrom":"2027-01-15","validTo":null,"ruleId":null}', 1799200800001);
INSERT INTO "points" VALUES ('example-3', 'operator', null, 1799200800002);
INSERT INTO "points" VALUES ('rules:special:2027-01-11', 'rules', '{"id":"rules:special:2027-01-11","source":"rules","title":"1月11日至1月12日：单号单日、双号双日行驶","titleEn":"11 Jan to 12 Jan: odd tails drive on odd dates, even tails on even dates","rule":"示例","ruleEn":"An example","lat":39.9075,"lng":116.3913,"activeHours":null,"appliesTo":[],"validFrom":"2027-01-08","validTo":"2027-01-12","ruleId":null,"direction":null,"kind":"notice"}', 1799200800003);
INSERT INTO "points" VALUES ('rules:holiday:2027-02-05', 'rules', '{"id":"rules:holiday:2027-02-05","source":"rules","title":"2月5日至2月13日：春节假期","titleEn":"5 Feb to 13 Feb: Spring Festival holiday","rule":"法定节假日不执行工作日限行。进京证和每天适用的限行规定仍然有效。","ruleEn":"Workday restrictions pause on public holidays. Entry permits and the rules for every day still apply.","lat":39.9075,"lng":116.3913,"activeHours":null,"appliesTo":[],"validFrom":"2027-02-02","validTo":"2027-02-13","ruleId":null,"direction":null,"kind":"notice"}', 1799200800003);
INSERT INTO "points" VALUES ('rules:rotation:2026-12-28', 'rules', '{"id":"rules:rotation:2026-12-28","source":"rules","title":"本轮尾号轮换执行至3月28日","titleEn":"This tail-number rotation runs to 28 Mar","rule":"12月28日至3月28日：工作日限行尾号为周一 4 和 9，周二 5 和 0，周三 1 和 6，周四 2 和 7，周五 3 和 8。字母尾号按 0 计。","ruleEn":"28 Dec to 28 Mar: the tails restricted on workdays are Mon 4 and 9, Tue 5 and 0, Wed 1 and 6, Thu 2 and 7, Fri 3 and 8. A letter counts as 0.","lat":39.9075,"lng":116.3913,"activeHours":null,"appliesTo":[],"validFrom":"2026-12-28","validTo":"2027-03-28","ruleId":null,"direction":null,"kind":"notice"}', 1799200800003);
INSERT INTO "points" VALUES ('rules:rotation:unpublished', 'rules', '{"id":"rules:rotation:unpublished","source":"rules","title":"新一轮限行尾号尚未公布","titleEn":"The next tail-number rotation is not published yet","rule":"现有的尾号轮换表到2027年3月28日为止。此后的限行尾号请查询北京交管部门的通告。","ruleEn":"The rotation on record ends on 28 Mar 2027. Check the traffic authority''s notices for the tails after that.","lat":39.9075,"lng":116.3913,"activeHours":null,"appliesTo":[],"validFrom":"2027-03-29","validTo":null,"ruleId":null,"direction":null,"kind":"notice"}', 1799200800003);

CREATE TABLE "users" ("uid" text not null primary key, "email" text not null unique, "password_hash" text not null, "nickname" text not null, "created_at" bigint not null, "deletion_requested_at" bigint);
INSERT INTO "users" VALUES ('350cb768-056c-4d78-996f-66a08774f24f', 'owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$mSUF8wtnmZOMDRN+8RCFNg$JBFKsMx50h39sBjMec8LdydGMYEJeG8Xng8BMqYBXNk', '车友5762', 1799200800000, null);
INSERT INTO "users" VALUES ('e5ea3231-a60b-4f3e-997d-8fb1524597cd', 'leaving@example.com', '$argon2id$v=19$m=19456,t=2,p=1$9OcY8KfyzzXAnOtXiOpjmg$1bV2xWGe3zcaAPzS5K8MtY1C3FsWJ9S6MrjhCNUAECc', '车友2307', 1799200800000, 1799200800000);

CREATE TABLE "sessions" ("token_hash" text not null primary key, "uid" text not null references "users" ("uid") on delete cascade, "expires_at" bigint not null);
INSERT INTO "sessions" VALUES ('62449f04e7dce4d1cb8fadcb8dc92c8332942386c7cd6d98a62ab9f64448ce47', '350cb768-056c-4d78-996f-66a08774f24f', 1806976800000);
INSERT INTO "sessions" VALUES ('e39b0f1ab86f5ed8184c51cb1f6cdfa7074c60429bed60cc3ec4d6b0dbc2941e', 'e5ea3231-a60b-4f3e-997d-8fb1524597cd', 1806976800000);
CREATE INDEX "sessions_by_user" on "sessions" ("uid");

CREATE TABLE "reset_codes" ("code_hash" text not null primary key, "uid" text not null references "users" ("uid") on delete cascade, "expires_at" bigint not null);

CREATE TABLE "quotas" ("key_hash" text not null primary key, "used" integer not null, "expires_at" bigint not null);
INSERT INTO "quotas" VALUES ('206e1ac77465e9b3ffa064a04085082668565e684ebe78daac952ee6b5862c45', 2, 1799204400000);
INSERT INTO "quotas" VALUES ('5af8285fdd2c88369ac9ecd5b01658aa887204e916180ab16cac18db6f2e7c6f', 1, 1799204400000);
INSERT INTO "quotas" VALUES ('1580767c0e7ddcc0248512ea16ebc5d91d3bd90f8f802e7177cc1e6235202b5d', 1, 1799204400000);
INSERT INTO "quotas" VALUES ('763814b6affd991e32fd784af68438650eec0762f46f43d77ba8a5b28eb20d85', 1, 1799204400000);

CREATE TABLE "vehicles" ("owner_id" text not null references "users" ("uid") on delete cascade, "id" text not null, "plate" text not null, "plate_type" text not null, "energy" text not null, "nonlocal" integer not null, "truck" integer not null, "created_at" bigint not null, constraint "vehicles_key" primary key ("owner_id", "id"), constraint "vehicles_plate_once" unique ("owner_id", "plate"));
INSERT INTO "vehicles" VALUES ('350cb768-056c-4d78-996f-66a08774f24f', '33fe36ad-74eb-4779-b237-6f85f485a925', '冀A12345', 'smallBlue', 'fuel', 1, 0, 1799200800000);
INSERT INTO "vehicles" VALUES ('350cb768-056c-4d78-996f-66a08774f24f', '34364223-ddbb-4fb8-a419-0db56aaf1c78', '京A54321', 'smallBlue', 'fuel', 0, 0, 1799200800000);

CREATE TABLE "handoffs" ("uid" text not null primary key references "users" ("uid") on delete cascade, "state_hash" text not null, "return_url" text not null, "expires_at" bigint not null);

CREATE TABLE "official_links" ("uid" text not null primary key references "users" ("uid") on delete cascade, "access_token" text not null, "expires_at" bigint not null);
INSERT INTO "official_links" VALUES ('350cb768-056c-4d78-996f-66a08774f24f', 'M8l0cVNWMQDSD508cuAZ7NG3kuajs4MJuYiB5aSK-o4', 1801792800000);

CREATE TABLE "applications" ("id" text not null primary key, "uid" text not null references "users" ("uid") on delete cascade, "request_id" text not null, "duplicate_key" text, "vehicle_id" text not null, "plate" text not null, "permit_type" text not null, "requested_start" text not null, "days" integer not null, "simulated" integer not null, "status" text not null, "note" text, "official_ref" text, "valid_from" text, "valid_to" text, "history" text not null, "created_at" bigint not null, "last_checked_at" bigint not null, "next_check_at" bigint, "give_up_at" bigint not null, "unannounced" integer not null, "reminder_enabled" integer not null, "reminder_lead_days" integer not null, constraint "applications_request_once" unique ("uid", "request_id"), constraint "applications_asked_once" unique ("uid", "duplicate_key"));
INSERT INTO "applications" VALUES ('b1b3d8df-e911-49e1-abe7-6195490421d3', '350cb768-056c-4d78-996f-66a08774f24f', '1737a387-42ff-4033-a8db-3c6e79be0037', '冀A12345 withinSixRing 2027-01-06 7', '33fe36ad-74eb-4779-b237-6f85f485a925', '冀A12345', 'withinSixRing', '2027-01-06', 7, 1, 'approved', null, 'SIMULATED-BA5F67F87300', '2027-01-06', '2027-01-12', '[{"status":"submitted","at":"2027-01-06T02:00:00.000Z"},{"status":"reviewing","at":"2027-01-06T02:00:00.000Z"},{"status":"approved","at":"2027-01-06T02:00:00.000Z"}]', 1799200800000, 1799200800000, null, 1799805600000, 1, 1, 2);
CREATE INDEX "applications_by_next_check" on "applications" ("next_check_at");

CREATE TABLE "comments" ("id" text not null primary key, "point_id" text not null, "uid" text not null references "users" ("uid") on delete cascade, "text" text not null, "created_at" bigint not null);
INSERT INTO "comments" VALUES ('da55e0a2-67a4-43f8-b191-6dcbbe52437b', 'example-1', '350cb768-056c-4d78-996f-66a08774f24f', '路口有标志 👍 It''s signed', 1799200800000);
CREATE INDEX "comments_by_point" on "comments" ("point_id", "created_at", "id");
CREATE INDEX "comments_by_user" on "comments" ("uid", "point_id", "created_at", "id");

CREATE TABLE "feedback" ("id" text not null primary key, "uid" text not null references "users" ("uid") on delete cascade, "category" text not null, "text" text not null, "point_id" text, "created_at" bigint not null);
INSERT INTO "feedback" VALUES ('e59061ff-8a02-4924-ac18-bd7ca7aec3c7', '350cb768-056c-4d78-996f-66a08774f24f', 'data', '这个摄像头已经拆除了，请更新。', 'example-2', 1799200800000);
CREATE INDEX "feedback_by_user" on "feedback" ("uid");

CREATE TABLE "stand_in_grants" ("token_hash" text not null primary key, "expires_at" bigint not null);
INSERT INTO "stand_in_grants" VALUES ('ffc1a0420418e801385c05582bdbe166d1a76acf74ee68a7953dfa07cc2fa56e', 1801792800000);

CREATE TABLE "stand_in_filings" ("ref" text not null primary key, "application_id" text not null unique references "applications" ("id") on delete cascade, "status" text not null, "valid_from" text not null, "valid_to" text not null);
INSERT INTO "stand_in_filings" VALUES ('SIMULATED-BA5F67F87300', 'b1b3d8df-e911-49e1-abe7-6195490421d3', 'approved', '2027-01-06', '2027-01-12');
