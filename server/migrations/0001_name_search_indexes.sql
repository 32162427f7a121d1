DROP INDEX "users_search_text_id_index";--> statement-breakpoint
DROP INDEX "listings_search_index";--> statement-breakpoint
DROP INDEX "users_search_index";--> statement-breakpoint
DROP INDEX "tags_search_index";--> statement-breakpoint
DROP INDEX "sounds_search_index";--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE "memberships" SET "search_text" = "users"."search_text" FROM "users" WHERE "users"."id" = "user_id";--> statement-breakpoint
CREATE INDEX "memberships_full_name_index" ON "memberships" USING btree ("group_id",(left(search_text, 64) collate "C"),"user_id");--> statement-breakpoint
CREATE INDEX "memberships_last_name_index" ON "memberships" USING btree ("group_id",(left(split_part(search_text, ' ', -1), 64) collate "C"),"user_id");--> statement-breakpoint
CREATE INDEX "memberships_search_index" ON "memberships" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "users_full_name_index" ON "users" USING btree ((left(search_text, 64) collate "C"),"id");--> statement-breakpoint
CREATE INDEX "users_last_name_index" ON "users" USING btree ((left(split_part(search_text, ' ', -1), 64) collate "C"),"id");--> statement-breakpoint
CREATE INDEX "users_moderators_index" ON "users" USING btree ("id") WHERE role = 'moderator';--> statement-breakpoint
CREATE INDEX "listings_search_index" ON "listings" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64) WHERE review_status = 'live' and closed_reason is null;--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "tags_search_index" ON "tags" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "sounds_search_index" ON "sounds" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);