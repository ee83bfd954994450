CREATE TABLE "holiday_waivers" (
	"person_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "holiday_waivers_person_id_date_pk" PRIMARY KEY("person_id","date")
);
--> statement-breakpoint
ALTER TABLE "holiday_waivers" ADD CONSTRAINT "holiday_waivers_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;