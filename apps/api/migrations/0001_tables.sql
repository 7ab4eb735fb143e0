CREATE SEQUENCE "public"."catalog_counter" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"subject" text,
	"refresh_token" text,
	CONSTRAINT "identities_subject" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_attempts" (
	"nonce" text PRIMARY KEY NOT NULL,
	"state" text,
	"name" text,
	"refresh_token" text,
	"used" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "provider_attempts_state_unique" UNIQUE("state")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"avatar_path" text,
	"currency" text NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"show_collection" boolean DEFAULT false NOT NULL,
	"is_curator" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"counts" jsonb,
	"generation" text DEFAULT left(gen_random_uuid()::text, 8) NOT NULL,
	"day_offset" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"is_featured" boolean NOT NULL,
	"is_mainstream" boolean NOT NULL,
	"aliases" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_sets" (
	"id" text PRIMARY KEY DEFAULT nextval('catalog_counter')::text NOT NULL,
	"set_key" text NOT NULL,
	"brand_id" text NOT NULL,
	"set_number" text NOT NULL,
	"name" text NOT NULL,
	"year" integer,
	"pieces" integer,
	"theme" text,
	"release_date" date,
	"retire_date" date,
	"msrp" numeric,
	"msrp_currency" text,
	"est_value" numeric,
	"value_currency" text,
	"value_date" date,
	"ean" text,
	"source" text NOT NULL,
	"image_path" text,
	"photo_digest" text,
	"photo_features" "bytea",
	"settled_facts" text[] DEFAULT '{}' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT nextval('catalog_counter') NOT NULL,
	"words" "tsvector" NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"main_digits" text NOT NULL,
	"prominence" real NOT NULL,
	CONSTRAINT "catalog_sets_set_key_unique" UNIQUE("set_key")
);
--> statement-breakpoint
CREATE TABLE "word_beginnings" (
	"letters" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_snapshot" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"stats" jsonb NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"path" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"kind" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"catalog_set_id" text,
	"set_key" text NOT NULL,
	"payload" jsonb NOT NULL,
	"photo_path" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"reviewed_by" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"wish_item_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "alerts_user_id_wish_item_id_pk" PRIMARY KEY("user_id","wish_item_id")
);
--> statement-breakpoint
CREATE TABLE "badge_awards" (
	"user_id" uuid NOT NULL,
	"badge_code" text NOT NULL,
	"earned_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "badge_awards_user_id_badge_code_pk" PRIMARY KEY("user_id","badge_code")
);
--> statement-breakpoint
CREATE TABLE "early_deletions" (
	"user_id" uuid NOT NULL,
	"list" text NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "early_deletions_user_id_list_id_pk" PRIMARY KEY("user_id","list","id")
);
--> statement-breakpoint
CREATE TABLE "owned_sets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"live" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"added_at" timestamp(3) with time zone NOT NULL,
	"stamps" text NOT NULL,
	"set_key" text NOT NULL,
	"brand_id" text NOT NULL,
	"set_number" text NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"notes" text NOT NULL,
	"pieces" integer NOT NULL,
	"status" text NOT NULL,
	"quantity" integer NOT NULL,
	"price" numeric,
	"purchase_date" date,
	"location" text NOT NULL,
	"tags" text[] NOT NULL,
	"started_on" date,
	"built_on" date,
	"photo_path" text,
	CONSTRAINT "owned_sets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "wishes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"live" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"added_at" timestamp(3) with time zone NOT NULL,
	"stamps" text NOT NULL,
	"set_key" text NOT NULL,
	"brand_id" text NOT NULL,
	"set_number" text NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"notes" text NOT NULL,
	"target_price" numeric,
	"priority" integer NOT NULL,
	"retire_date" date,
	CONSTRAINT "wishes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_sets" ADD CONSTRAINT "catalog_sets_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_catalog_set_id_catalog_sets_id_fk" FOREIGN KEY ("catalog_set_id") REFERENCES "public"."catalog_sets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badge_awards" ADD CONSTRAINT "badge_awards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_deletions" ADD CONSTRAINT "early_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_sets" ADD CONSTRAINT "owned_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishes" ADD CONSTRAINT "wishes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feedback_user" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_user" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_public_name" ON "users" USING gin ("search_name" gin_trgm_ops) WHERE "users"."is_public";--> statement-breakpoint
CREATE INDEX "catalog_sets_words" ON "catalog_sets" USING gin ("words");--> statement-breakpoint
CREATE INDEX "catalog_sets_name" ON "catalog_sets" USING btree ("search_name");--> statement-breakpoint
CREATE INDEX "catalog_sets_digits" ON "catalog_sets" USING btree ("main_digits");--> statement-breakpoint
CREATE INDEX "catalog_sets_revision" ON "catalog_sets" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "catalog_sets_image" ON "catalog_sets" USING btree ("image_path") WHERE "catalog_sets"."image_path" is not null;--> statement-breakpoint
CREATE INDEX "media_user" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "submissions_user" ON "submissions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "submissions_status" ON "submissions" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "owned_sets_cursor" ON "owned_sets" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "owned_sets_key" ON "owned_sets" USING btree ("set_key");--> statement-breakpoint
CREATE INDEX "owned_sets_added" ON "owned_sets" USING btree ("user_id","added_at","id") WHERE "owned_sets"."live";--> statement-breakpoint
CREATE INDEX "owned_sets_photo" ON "owned_sets" USING btree ("photo_path") WHERE "owned_sets"."photo_path" is not null;--> statement-breakpoint
CREATE INDEX "wishes_cursor" ON "wishes" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "wishes_key" ON "wishes" USING btree ("set_key");