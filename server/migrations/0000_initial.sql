CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"attempts_reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid,
	"client_id" text NOT NULL,
	"type" text NOT NULL,
	"body" text NOT NULL,
	"details" jsonb,
	"reply_to_seq" integer,
	"deletion_seq" integer,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"user_id" uuid NOT NULL,
	"process_id" uuid NOT NULL,
	"is_online" boolean NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "presences_user_id_process_id_pk" PRIMARY KEY("user_id","process_id")
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"read_seq" integer NOT NULL,
	"is_muted" boolean NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"direct_key" text,
	"creator_id" uuid,
	"client_id" text,
	"is_accepted" boolean DEFAULT true NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"photo_key" text,
	"member_count" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_deletion_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_direct_key_unique" UNIQUE("direct_key")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"geoname_id" integer,
	"client_id" text,
	"name_en" text NOT NULL,
	"name_az" text NOT NULL,
	"name_ru" text NOT NULL,
	"search_text" text NOT NULL,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "groups_geoname_id_unique" UNIQUE("geoname_id"),
	CONSTRAINT "groups_client_id_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"applicant_id" uuid NOT NULL,
	"client_id" text,
	"job_title" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_quota_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"poster_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"poster_id" uuid NOT NULL,
	"client_id" text,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	"city_id" uuid NOT NULL,
	"price" numeric(15, 2),
	"currency" text NOT NULL,
	"price_period" text,
	"business_name" text,
	"employment_type" text,
	"is_remote" boolean,
	"rooms" integer,
	"deposit" numeric(15, 2),
	"available_from" text,
	"allows_registration" boolean,
	"condition" text,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"scam_signs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"review_status" text NOT NULL,
	"reject_reason" text,
	"held_revision" integer,
	"queued_at" timestamp (3) with time zone,
	"closed_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "saved_listings" (
	"listing_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_listings_listing_id_user_id_pk" PRIMARY KEY("listing_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"parent_type" text,
	"parent_id" uuid,
	"status" text NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"failure_code" text,
	"upload_bytes" bigint NOT NULL,
	"stored_bytes" bigint NOT NULL,
	"file_sizes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"kind" text,
	"width" integer,
	"height" integer,
	"placeholder" text,
	"duration_sec" double precision,
	"has_audio" boolean DEFAULT false NOT NULL,
	"waveform" smallint[]
);
--> statement-breakpoint
CREATE TABLE "report_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid,
	"state" text DEFAULT 'open' NOT NULL,
	"report_count" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"client_id" text,
	"category" text NOT NULL,
	"reason" text NOT NULL,
	"snapshot_text" text NOT NULL,
	"snapshot_media_keys" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" text,
	"provider" text NOT NULL,
	"source_currency" text NOT NULL,
	"fee_fixed" numeric NOT NULL,
	"fee_percent" numeric NOT NULL,
	"fx_margin_percent" numeric NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "provider_quotes_client_id_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "rates" (
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"azn_value" numeric NOT NULL,
	"origin" text NOT NULL,
	"source_name" text,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rates_currency_date_pk" PRIMARY KEY("currency","date")
);
--> statement-breakpoint
CREATE TABLE "inbox_entries" (
	"notification_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inbox_entries_notification_id_user_id_pk" PRIMARY KEY("notification_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"target_id" uuid,
	"path" text NOT NULL,
	"texts" jsonb NOT NULL,
	"deduplication_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_deduplication_key_unique" UNIQUE("deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"user_id" uuid NOT NULL,
	"city_id" uuid,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"avatar_key" text,
	"bio" text DEFAULT '' NOT NULL,
	"home_city_id" uuid,
	"country_code" text,
	"role" text DEFAULT 'member' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"cv_url" text,
	"cv_key" text,
	"is_cv_public" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'az' NOT NULL,
	"shows_presence" boolean DEFAULT true NOT NULL,
	"shows_city" boolean DEFAULT true NOT NULL,
	"muted_categories" text[] DEFAULT '{}' NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"banned" boolean DEFAULT false NOT NULL,
	"ban_reason" text,
	"is_onboarded" boolean GENERATED ALWAYS AS (display_name <> '' and home_city_id is not null and country_code is not null) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" text,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "post_tags" (
	"post_id" uuid NOT NULL,
	"tag_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_tags_post_id_tag_key_pk" PRIMARY KEY("post_id","tag_key")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" text,
	"status" text NOT NULL,
	"failure_code" text,
	"kind" text,
	"media_keys" text[] NOT NULL,
	"media" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"duration_sec" integer,
	"has_audio" boolean DEFAULT false NOT NULL,
	"caption" text DEFAULT '' NOT NULL,
	"sound_id" uuid,
	"sound_start_sec" double precision DEFAULT 0 NOT NULL,
	"allows_original_sound" boolean DEFAULT true NOT NULL,
	"group_id" uuid,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"engager_count" integer DEFAULT 0 NOT NULL,
	"trend_score" double precision GENERATED ALWAYS AS (ln(1 + engager_count) / ln(2) + date_part('epoch', created_at at time zone 'UTC') / (12 * 3600)) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_posts" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_posts_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"key" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"post_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trending_snapshots" (
	"digest" text PRIMARY KEY NOT NULL,
	"post_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_sounds" (
	"user_id" uuid NOT NULL,
	"sound_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_sounds_sound_id_user_id_pk" PRIMARY KEY("sound_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sound_uses" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"sound_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"is_public" boolean NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"title" text NOT NULL,
	"artist" text,
	"search_text" text DEFAULT '' NOT NULL,
	"source_post_id" uuid,
	"audio_key" text NOT NULL,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"waveform" smallint[] DEFAULT '{}' NOT NULL,
	"use_count" integer DEFAULT 0 NOT NULL,
	"trend_score" double precision DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"failure_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sounds_source_post_id_unique" UNIQUE("source_post_id"),
	CONSTRAINT "sounds_audio_key_unique" UNIQUE("audio_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_applicant_id_users_id_fk" FOREIGN KEY ("applicant_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_quota_entries" ADD CONSTRAINT "listing_quota_entries_poster_id_users_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_poster_id_users_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_city_id_groups_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_listings" ADD CONSTRAINT "saved_listings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_listings" ADD CONSTRAINT "saved_listings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_report_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."report_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_city_id_groups_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_home_city_id_groups_id_fk" FOREIGN KEY ("home_city_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_tags" ADD CONSTRAINT "post_tags_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_sound_id_sounds_id_fk" FOREIGN KEY ("sound_id") REFERENCES "public"."sounds"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_posts" ADD CONSTRAINT "saved_posts_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_posts" ADD CONSTRAINT "saved_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_sounds" ADD CONSTRAINT "saved_sounds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_sounds" ADD CONSTRAINT "saved_sounds_sound_id_sounds_id_fk" FOREIGN KEY ("sound_id") REFERENCES "public"."sounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sound_uses" ADD CONSTRAINT "sound_uses_sound_id_sounds_id_fk" FOREIGN KEY ("sound_id") REFERENCES "public"."sounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sound_uses" ADD CONSTRAINT "sound_uses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sounds" ADD CONSTRAINT "sounds_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_seq_index" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_thread_id_client_id_index" ON "messages" USING btree ("sender_id","thread_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_thread_id_deletion_seq_index" ON "messages" USING btree ("thread_id","deletion_seq") WHERE deletion_seq is not null;--> statement-breakpoint
CREATE INDEX "presences_process_id_index" ON "presences" USING btree ("process_id") WHERE is_online;--> statement-breakpoint
CREATE INDEX "thread_members_user_id_index" ON "thread_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_creator_id_client_id_index" ON "threads" USING btree ("creator_id","client_id");--> statement-breakpoint
CREATE INDEX "threads_photo_key_index" ON "threads" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "memberships_user_id_group_id_index" ON "memberships" USING btree ("user_id","group_id");--> statement-breakpoint
CREATE INDEX "memberships_group_id_joined_at_user_id_index" ON "memberships" USING btree ("group_id","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "memberships_admins_index" ON "memberships" USING btree ("group_id","joined_at","user_id") WHERE role = 'admin';--> statement-breakpoint
CREATE UNIQUE INDEX "applications_listing_id_applicant_id_index" ON "applications" USING btree ("listing_id","applicant_id");--> statement-breakpoint
CREATE INDEX "applications_listing_id_created_at_id_index" ON "applications" USING btree ("listing_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_applicant_id_created_at_id_index" ON "applications" USING btree ("applicant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listing_quota_entries_poster_id_created_at_index" ON "listing_quota_entries" USING btree ("poster_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_poster_id_client_id_index" ON "listings" USING btree ("poster_id","client_id");--> statement-breakpoint
CREATE INDEX "listings_poster_id_created_at_id_index" ON "listings" USING btree ("poster_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_browse_index" ON "listings" USING btree ("published_at","id") WHERE review_status = 'live' and closed_reason is null;--> statement-breakpoint
CREATE INDEX "listings_kind_index" ON "listings" USING btree ("kind","published_at","id") WHERE review_status = 'live' and closed_reason is null;--> statement-breakpoint
CREATE INDEX "listings_city_index" ON "listings" USING btree ("city_id","kind","published_at","id") WHERE review_status = 'live' and closed_reason is null;--> statement-breakpoint
CREATE INDEX "listings_search_index" ON "listings" USING gin ("search_text" gin_trgm_ops) WHERE review_status = 'live' and closed_reason is null;--> statement-breakpoint
CREATE INDEX "listings_queue_index" ON "listings" USING btree ("queued_at","id") WHERE queued_at is not null and closed_reason is null;--> statement-breakpoint
CREATE INDEX "listings_expiry_index" ON "listings" USING btree ("expires_at") WHERE closed_reason is null;--> statement-breakpoint
CREATE INDEX "saved_listings_user_id_saved_at_listing_id_index" ON "saved_listings" USING btree ("user_id","saved_at","listing_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_parent_id_index" ON "media" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "media_unsettled_index" ON "media" USING btree ("status_changed_at") WHERE status <> 'ready' or parent_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "report_cases_open_target_index" ON "report_cases" USING btree ("target_type","target_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "report_cases_queue_index" ON "report_cases" USING btree ("created_at","id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "report_cases_owner_id_index" ON "report_cases" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_case_id_index" ON "reports" USING btree ("reporter_id","case_id");--> statement-breakpoint
CREATE INDEX "reports_case_id_created_at_id_index" ON "reports" USING btree ("case_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "provider_quotes_name_index" ON "provider_quotes" USING btree (lower(provider),"source_currency");--> statement-breakpoint
CREATE INDEX "inbox_entries_user_id_created_at_notification_id_index" ON "inbox_entries" USING btree ("user_id","created_at","notification_id");--> statement-breakpoint
CREATE INDEX "inbox_entries_unread_index" ON "inbox_entries" USING btree ("user_id") WHERE not is_read;--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_target_id_index" ON "notifications" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_city_id_index" ON "push_tokens" USING btree ("city_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "blocks_blocker_id_created_at_blocked_id_index" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_created_at_follower_id_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_follower_id_created_at_followee_id_index" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "users_home_city_id_created_at_id_index" ON "users" USING btree ("home_city_id","created_at","id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_banned_index" ON "users" USING btree ("created_at","id") WHERE banned;--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "comments_client_id_index" ON "comments" USING btree ("author_id","post_id","client_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "post_likes_user_id_created_at_post_id_index" ON "post_likes" USING btree ("user_id","created_at","post_id");--> statement-breakpoint
CREATE INDEX "post_tags_tag_key_created_at_post_id_index" ON "post_tags" USING btree ("tag_key","created_at","post_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_client_id_index" ON "posts" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "posts_newest_index" ON "posts" USING btree ("created_at","id","author_id") WHERE status = 'live' and group_id is null;--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","created_at","id","group_id") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "posts_group_index" ON "posts" USING btree ("group_id","created_at","id","author_id") WHERE status = 'live' and group_id is not null;--> statement-breakpoint
CREATE INDEX "posts_sound_index" ON "posts" USING btree ("sound_id","created_at","id") WHERE sound_id is not null;--> statement-breakpoint
CREATE INDEX "posts_trending_index" ON "posts" USING btree ("trend_score","id") WHERE status = 'live' and group_id is null;--> statement-breakpoint
CREATE INDEX "posts_failed_index" ON "posts" USING btree ("created_at") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "saved_posts_user_id_created_at_post_id_index" ON "saved_posts" USING btree ("user_id","created_at","post_id");--> statement-breakpoint
CREATE INDEX "tags_post_count_key_index" ON "tags" USING btree ("post_count","key");--> statement-breakpoint
CREATE INDEX "tags_search_index" ON "tags" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "saved_sounds_user_id_saved_at_sound_id_index" ON "saved_sounds" USING btree ("user_id","saved_at","sound_id");--> statement-breakpoint
CREATE INDEX "sound_uses_sound_id_used_at_index" ON "sound_uses" USING btree ("sound_id","used_at");--> statement-breakpoint
CREATE INDEX "sound_uses_author_id_index" ON "sound_uses" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "sounds_owner_id_created_at_id_index" ON "sounds" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sounds_trending_index" ON "sounds" USING btree ("trend_score","created_at","id") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "sounds_search_index" ON "sounds" USING gin ("search_text" gin_trgm_ops);