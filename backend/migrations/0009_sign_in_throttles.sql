CREATE TABLE "installation" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret_check" text NOT NULL
);--> statement-breakpoint
CREATE TABLE "known_networks" (
	"email" text NOT NULL,
	"network" text NOT NULL,
	"signed_in_at" timestamp with time zone NOT NULL,
	CONSTRAINT "known_networks_email_network_pk" PRIMARY KEY("email","network")
);--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"email" text NOT NULL,
	"network" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);--> statement-breakpoint
CREATE INDEX "sign_in_failures_by_email" ON "sign_in_failures" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_failures_by_network" ON "sign_in_failures" USING btree ("network","at");--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "network" text NOT NULL DEFAULT '';--> statement-breakpoint
ALTER TABLE "sign_in_codes" ALTER COLUMN "network" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_network_pk" PRIMARY KEY("email","network");--> statement-breakpoint
DELETE FROM "sign_in_codes" WHERE "tries_left" <= 0;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "tries_left";--> statement-breakpoint
-- Photos and PDFs hardly compress, and an uncompressed value can be read in pieces.
ALTER TABLE "uploads" ALTER COLUMN "content" SET STORAGE EXTERNAL;
