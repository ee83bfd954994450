ALTER TABLE "establishments" DROP CONSTRAINT "cnpj_taken";--> statement-breakpoint
ALTER TABLE "people" DROP CONSTRAINT "email_taken";--> statement-breakpoint
ALTER TABLE "people" DROP CONSTRAINT "pis_taken";--> statement-breakpoint
ALTER TABLE "people" DROP CONSTRAINT "cpf_taken";--> statement-breakpoint
ALTER TABLE "people" DROP CONSTRAINT "employee_number_taken";--> statement-breakpoint
CREATE UNIQUE INDEX "cnpj_taken" ON "establishments" USING btree ("company_id","cnpj") WHERE cnpj is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "email_taken" ON "people" USING btree ("email","company_id") WHERE email is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "pis_taken" ON "people" USING btree ("company_id","pis") WHERE pis is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cpf_taken" ON "people" USING btree ("company_id","cpf") WHERE cpf is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "employee_number_taken" ON "people" USING btree ("company_id","employee_number") WHERE employee_number is not null;