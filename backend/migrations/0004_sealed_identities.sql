CREATE TABLE "face_erasures" (
	"person_id" uuid NOT NULL,
	"erased_at" timestamp (3) with time zone NOT NULL,
	"enrolled_again_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "punch_intakes" (
	"person_id" uuid PRIMARY KEY NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sealed_identities" (
	"person_id" uuid NOT NULL,
	"establishment_id" uuid NOT NULL,
	"from_nsr" integer NOT NULL,
	"person_name" text NOT NULL,
	"pis" text,
	"cpf" text,
	"employer_name" text NOT NULL,
	"cnpj" text NOT NULL,
	"address" text NOT NULL,
	"recorder_number" text NOT NULL,
	CONSTRAINT "sealed_identities_person_id_establishment_id_from_nsr_pk" PRIMARY KEY("person_id","establishment_id","from_nsr")
);
--> statement-breakpoint
DROP INDEX "punches_by_nsr";--> statement-breakpoint
ALTER TABLE "nsr_counters" DROP CONSTRAINT "nsr_counters_pkey";--> statement-breakpoint
ALTER TABLE "nsr_counters" ADD COLUMN "establishment_id" uuid;--> statement-breakpoint
UPDATE nsr_counters SET establishment_id = company_id;--> statement-breakpoint
ALTER TABLE "nsr_counters" ADD PRIMARY KEY ("establishment_id");--> statement-breakpoint
ALTER TABLE "punches" ADD COLUMN "establishment_id" uuid;--> statement-breakpoint
ALTER TABLE "punches" ADD COLUMN "device_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "rejected_punches" ADD COLUMN "judged" jsonb;--> statement-breakpoint
ALTER TABLE "rejected_punches" ADD COLUMN "dismissed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "former_versions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "face_erasures" ADD CONSTRAINT "face_erasures_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sealed_identities" ADD CONSTRAINT "sealed_identities_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "face_erasures_by_person" ON "face_erasures" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "sealed_identities_by_establishment" ON "sealed_identities" USING btree ("establishment_id");--> statement-breakpoint
ALTER TABLE "nsr_counters" ADD CONSTRAINT "nsr_counters_establishment_id_establishments_id_fk" FOREIGN KEY ("establishment_id") REFERENCES "public"."establishments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "late_punches_by_arrival" ON "punches" USING btree ("company_id","synced_at") WHERE flags @> '{late_sync}';--> statement-breakpoint
CREATE INDEX "face_misses_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{face_misses}';--> statement-breakpoint
CREATE INDEX "face_abrupt_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{face_abrupt}';--> statement-breakpoint
CREATE INDEX "badge_only_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{badge_only}';--> statement-breakpoint
CREATE INDEX "site_not_allowed_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{site_not_allowed}';--> statement-breakpoint
CREATE INDEX "late_sync_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{late_sync}';--> statement-breakpoint
CREATE INDEX "accepted_by_hr_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{accepted_by_hr}';--> statement-breakpoint
CREATE UNIQUE INDEX "punches_by_nsr" ON "punches" USING btree ("company_id","establishment_id","nsr") WHERE method <> 'import';--> statement-breakpoint
-- Until now each company had one chain, which goes on as that of its own establishment.
ALTER TABLE punches DISABLE TRIGGER punches_are_append_only;--> statement-breakpoint
UPDATE punches SET establishment_id = company_id WHERE method <> 'import';--> statement-breakpoint
ALTER TABLE punches ENABLE TRIGGER punches_are_append_only;--> statement-breakpoint
-- Of a punch's names and numbers, only the sealed one was kept: the CPF or, with none, the PIS.
-- One that was edited since is told apart by the CPF's check digits. The rest are frozen as they are today.
INSERT INTO sealed_identities (person_id, establishment_id, from_nsr, person_name, pis, cpf, employer_name, cnpj, address, recorder_number)
SELECT person_id, companies.id, nsr, people.name,
  CASE WHEN is_cpf THEN people.pis ELSE worker_id END, CASE WHEN is_cpf THEN worker_id END,
  legal_name, cnpj, '', current_setting('batente.recorder_number', true)
FROM (
  SELECT person_id, nsr, substr(sealed_text, 36, 11) AS worker_id,
    lag(substr(sealed_text, 36, 11)) OVER (PARTITION BY person_id ORDER BY nsr) AS previous_id
  FROM punches WHERE method <> 'import' AND nsr IS NOT NULL
) AS sealed
JOIN sealed_worker_ids USING (person_id, worker_id)
JOIN people ON people.id = person_id
JOIN companies ON companies.id = people.company_id
CROSS JOIN LATERAL (
  SELECT CASE worker_id WHEN people.cpf THEN true WHEN people.pis THEN false
    ELSE (sum(digit * place) % 11 % 10)::text = substr(worker_id, 10, 1)
      AND ((sum(digit * (place - 1)) + 9 * substr(worker_id, 10, 1)::int) % 11 % 10)::text = substr(worker_id, 11, 1)
  END AS is_cpf
  FROM generate_series(1, 9) AS place, CAST(substr(worker_id, place, 1) AS int) AS digit
) AS kind
WHERE worker_id IS DISTINCT FROM previous_id;--> statement-breakpoint
DROP TABLE "sealed_worker_ids" CASCADE;--> statement-breakpoint
CREATE TRIGGER sealed_identities_are_append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON sealed_identities
FOR EACH STATEMENT EXECUTE FUNCTION refuse_punch_change();--> statement-breakpoint
-- When these templates were erased is not known, so the punches that devices already hold still sync.
INSERT INTO face_erasures (person_id, erased_at)
SELECT id, now() FROM people WHERE ever_enrolled AND face_enrolled_at IS NULL;--> statement-breakpoint
-- HR can accept these too, with the little that was kept of them.
UPDATE rejected_punches SET judged = jsonb_build_object(
  'id', id, 'at', floor(extract(epoch FROM at) * 1000), 'deviceAt', null, 'method', method, 'offline', true,
  'lat', null, 'lng', null, 'accuracyM', null, 'site', null, 'outsideSite', false, 'livenessPassed', false,
  'matchScore', null, 'deviceId', '', 'flags', '["offline", "no_location"]'::jsonb)
WHERE error IN ('person_inactive', 'cannot_clock_in', 'face_not_enrolled', 'face_blocked') AND method <> 'import';
