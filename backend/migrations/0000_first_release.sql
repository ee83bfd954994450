CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"legal_name" text NOT NULL,
	"cnpj" text NOT NULL,
	"timezone" text NOT NULL,
	"allow_no_location" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_notices" (
	"person_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "day_notices_date_person_id_kind_pk" PRIMARY KEY("date","person_id","kind")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"every_site" boolean DEFAULT true NOT NULL,
	CONSTRAINT "holiday_exists" UNIQUE("company_id","date","name")
);
--> statement-breakpoint
CREATE TABLE "imported_day_totals" (
	"person_id" uuid NOT NULL,
	"date" date NOT NULL,
	"first_entry" text,
	"worked_min" integer NOT NULL,
	"missing_min" integer NOT NULL,
	"acjef_columns" text NOT NULL,
	CONSTRAINT "imported_day_totals_person_id_date_pk" PRIMARY KEY("person_id","date")
);
--> statement-breakpoint
CREATE TABLE "justifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"author_id" uuid,
	"date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text NOT NULL,
	"text" text NOT NULL,
	"attachments" uuid[] DEFAULT '{}' NOT NULL,
	"added_at" timestamp with time zone,
	"disregarded_punch_id" uuid,
	"state" text DEFAULT 'pending' NOT NULL,
	"reviewer_id" uuid,
	"comment" text DEFAULT '' NOT NULL,
	"imported" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"decided_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "checklist_assignments" (
	"checklist_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	CONSTRAINT "checklist_assignments_checklist_id_person_id_pk" PRIMARY KEY("checklist_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"checklist_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"doc_type" text NOT NULL,
	"search_text" text NOT NULL,
	"required" boolean NOT NULL,
	"validity_days" integer,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"company_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_files" (
	"upload_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "document_files_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"state" text DEFAULT 'submitted' NOT NULL,
	"ocr_fields" jsonb NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"expires_on" date,
	"comment" text,
	"reviewer_id" uuid,
	"reviewed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "document_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "document_requests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"has_files" boolean DEFAULT false NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"upload_id" uuid,
	"valid_through" date,
	"comment" text,
	"reminded_of" date,
	CONSTRAINT "document_requests_once" UNIQUE("person_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "face_attempts" (
	"person_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "face_attempts_person_id_id_pk" PRIMARY KEY("person_id","id")
);
--> statement-breakpoint
CREATE TABLE "face_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "face_templates" (
	"person_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_vector" text NOT NULL,
	"engine" text,
	"consented_at" timestamp with time zone NOT NULL,
	"enrolled_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_pieces" (
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "import_pieces_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"piece_count" integer NOT NULL,
	"moving_in" boolean NOT NULL,
	"state" text NOT NULL,
	"failure" text,
	"totals" jsonb NOT NULL,
	"lists" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"pis" text,
	"cpf" text,
	"schedule_id" uuid,
	"site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"former_sites" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hired_on" date,
	"active" boolean DEFAULT true NOT NULL,
	"inactive_periods" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notify_email" boolean DEFAULT true NOT NULL,
	"language" text DEFAULT 'pt' NOT NULL,
	"session_epoch" integer DEFAULT 0 NOT NULL,
	"face_enrolled_at" timestamp with time zone,
	"ever_enrolled" boolean DEFAULT false NOT NULL,
	"self_enrollment_allowed" boolean DEFAULT false NOT NULL,
	"face_mismatches" integer DEFAULT 0 NOT NULL,
	"face_blocked_until" timestamp with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g')) || ' ' || coalesce(email, '') || ' ' || coalesce(pis, '') || ' ' || coalesce(cpf, '')) STORED NOT NULL,
	CONSTRAINT "email_taken" UNIQUE("email","company_id"),
	CONSTRAINT "pis_taken" UNIQUE("company_id","pis"),
	CONSTRAINT "cpf_taken" UNIQUE("company_id","cpf")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_digest" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries_left" integer NOT NULL,
	"requests" integer NOT NULL,
	"throttle_ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"person_id" uuid PRIMARY KEY NOT NULL,
	"applied" boolean NOT NULL,
	"position" text,
	"started_at" timestamp with time zone,
	"notice_accepted_at" timestamp with time zone,
	"social_name" text,
	"phone" text,
	"cpf" text,
	"city" text,
	"state_code" text,
	"education_level" text,
	"education" text,
	"first_job" boolean DEFAULT false NOT NULL,
	"experience" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"skills" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"languages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"traits" jsonb,
	"questionnaire_version" integer,
	"completed_at" timestamp with time zone,
	"search_text" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nsr_counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"last_nsr" integer DEFAULT 0 NOT NULL,
	"last_seal" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "punches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"nsr" integer,
	"at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"method" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"site" jsonb,
	"outside_site" boolean DEFAULT false NOT NULL,
	"liveness_passed" boolean DEFAULT false NOT NULL,
	"match_score" double precision,
	"offline" boolean DEFAULT false NOT NULL,
	"synced_at" timestamp with time zone,
	"device_id" text NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"sealed_text" text,
	"seal" text,
	"recorder" text
);
--> statement-breakpoint
CREATE TABLE "rejected_punches" (
	"person_id" uuid NOT NULL,
	"id" text NOT NULL,
	"company_id" uuid NOT NULL,
	"error" text NOT NULL,
	"at" timestamp with time zone,
	"method" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rejected_punches_person_id_id_pk" PRIMARY KEY("person_id","id")
);
--> statement-breakpoint
CREATE TABLE "sealed_worker_ids" (
	"person_id" uuid NOT NULL,
	"worker_id" text NOT NULL,
	CONSTRAINT "sealed_worker_ids_person_id_worker_id_pk" PRIMARY KEY("person_id","worker_id")
);
--> statement-breakpoint
CREATE TABLE "companions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "pairing_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"code_digest" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pairing_offers_by_code" UNIQUE("code_digest")
);
--> statement-breakpoint
CREATE TABLE "spent_qr_codes" (
	"expires_at" timestamp (3) with time zone NOT NULL,
	"companion_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"punch_id" uuid NOT NULL,
	CONSTRAINT "spent_qr_codes_expires_at_companion_id_person_id_pk" PRIMARY KEY("expires_at","companion_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "schedule_assignments" (
	"person_id" uuid NOT NULL,
	"effective_on" date NOT NULL,
	"schedule_id" uuid,
	CONSTRAINT "schedule_assignments_person_id_effective_on_pk" PRIMARY KEY("person_id","effective_on")
);
--> statement-breakpoint
CREATE TABLE "schedule_versions" (
	"schedule_id" uuid NOT NULL,
	"effective_on" date NOT NULL,
	"hours" jsonb NOT NULL,
	CONSTRAINT "schedule_versions_schedule_id_effective_on_pk" PRIMARY KEY("schedule_id","effective_on")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mime_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"claimed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "day_notices" ADD CONSTRAINT "day_notices_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_day_totals" ADD CONSTRAINT "imported_day_totals_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "justifications" ADD CONSTRAINT "justifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "justifications" ADD CONSTRAINT "justifications_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "justifications" ADD CONSTRAINT "justifications_author_id_people_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "justifications" ADD CONSTRAINT "justifications_reviewer_id_people_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_assignments" ADD CONSTRAINT "checklist_assignments_checklist_id_checklists_id_fk" FOREIGN KEY ("checklist_id") REFERENCES "public"."checklists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_assignments" ADD CONSTRAINT "checklist_assignments_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_checklist_id_checklists_id_fk" FOREIGN KEY ("checklist_id") REFERENCES "public"."checklists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklists" ADD CONSTRAINT "checklists_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_request_id_document_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."document_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_item_id_checklist_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."checklist_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_attempts" ADD CONSTRAINT "face_attempts_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_blocks" ADD CONSTRAINT "face_blocks_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_templates" ADD CONSTRAINT "face_templates_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_templates" ADD CONSTRAINT "face_templates_enrolled_by_people_id_fk" FOREIGN KEY ("enrolled_by") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_sender_id_people_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_notes" ADD CONSTRAINT "profile_notes_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_notes" ADD CONSTRAINT "profile_notes_author_id_people_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nsr_counters" ADD CONSTRAINT "nsr_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches" ADD CONSTRAINT "punches_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rejected_punches" ADD CONSTRAINT "rejected_punches_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rejected_punches" ADD CONSTRAINT "rejected_punches_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sealed_worker_ids" ADD CONSTRAINT "sealed_worker_ids_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_offers" ADD CONSTRAINT "pairing_offers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_offers" ADD CONSTRAINT "pairing_offers_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_assignments" ADD CONSTRAINT "schedule_assignments_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_assignments" ADD CONSTRAINT "schedule_assignments_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_versions" ADD CONSTRAINT "schedule_versions_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "justifications_by_person" ON "justifications" USING btree ("person_id","end_date");--> statement-breakpoint
CREATE INDEX "justifications_by_state" ON "justifications" USING btree ("company_id","state","created_at");--> statement-breakpoint
CREATE INDEX "checklist_items_by_checklist" ON "checklist_items" USING btree ("checklist_id");--> statement-breakpoint
CREATE INDEX "checklists_by_company" ON "checklists" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "document_files_by_request" ON "document_files" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "document_requests_by_state" ON "document_requests" USING btree ("company_id","state","valid_through");--> statement-breakpoint
CREATE INDEX "face_blocks_by_person" ON "face_blocks" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "imports_by_time" ON "imports" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "people_by_name" ON "people" USING btree ("company_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "people_by_role_and_date" ON "people" USING btree ("company_id","role","created_at","id");--> statement-breakpoint
CREATE INDEX "profile_notes_by_person" ON "profile_notes" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "profiles_by_position" ON "profiles" USING btree ("position");--> statement-breakpoint
CREATE UNIQUE INDEX "punches_by_nsr" ON "punches" USING btree ("company_id","nsr") WHERE method <> 'import';--> statement-breakpoint
CREATE UNIQUE INDEX "imported_punches_by_nsr" ON "punches" USING btree ("recorder","nsr","company_id") WHERE recorder is not null;--> statement-breakpoint
CREATE INDEX "punches_by_person" ON "punches" USING btree ("person_id","at","method","device_id");--> statement-breakpoint
CREATE INDEX "punches_by_time" ON "punches" USING btree ("company_id","at");--> statement-breakpoint
CREATE INDEX "flagged_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags <> '{}';--> statement-breakpoint
CREATE INDEX "offline_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{offline}';--> statement-breakpoint
CREATE INDEX "outside_site_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{outside_site}';--> statement-breakpoint
CREATE INDEX "no_location_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{no_location}';--> statement-breakpoint
CREATE INDEX "imprecise_location_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{imprecise_location}';--> statement-breakpoint
CREATE INDEX "mock_location_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{mock_location}';--> statement-breakpoint
CREATE INDEX "clock_suspect_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{clock_suspect}';--> statement-breakpoint
CREATE INDEX "face_blocked_punches_by_time" ON "punches" USING btree ("company_id","at") WHERE flags @> '{face_blocked}';--> statement-breakpoint
CREATE INDEX "rejected_punches_by_time" ON "rejected_punches" USING btree ("company_id","received_at");--> statement-breakpoint
CREATE INDEX "companions_by_company" ON "companions" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "schedules_by_company" ON "schedules" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "sites_by_company" ON "sites" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "uploads_by_person" ON "uploads" USING btree ("person_id","created_at");--> statement-breakpoint
CREATE INDEX "uploads_unclaimed" ON "uploads" USING btree ("created_at") WHERE not "uploads"."claimed";