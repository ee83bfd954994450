CREATE TABLE "idempotent_writes" (
	"id" text PRIMARY KEY NOT NULL,
	"input_digest" text NOT NULL,
	"encrypted_answer" text,
	"started_at" timestamp with time zone NOT NULL
);
