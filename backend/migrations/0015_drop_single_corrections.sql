ALTER TABLE "justifications" DROP COLUMN "added_at";--> statement-breakpoint
ALTER TABLE "justifications" DROP COLUMN "disregarded_punch_id";