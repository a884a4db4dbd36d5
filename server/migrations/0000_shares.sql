CREATE TABLE "address_points" (
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"projected" "point" NOT NULL,
	CONSTRAINT "address_points_lat_lng_address_pk" PRIMARY KEY("lat","lng","address")
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_files" (
	"share_id" uuid NOT NULL,
	"name" text NOT NULL,
	"size" integer NOT NULL,
	"digest" text NOT NULL,
	"storage_key" text,
	"width" integer,
	"height" integer,
	CONSTRAINT "share_files_share_id_name_pk" PRIMARY KEY("share_id","name")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"install_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"revoke_key_hash" text NOT NULL,
	"report" json,
	"files_awaited" integer NOT NULL,
	"stored_bytes" bigint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"sweep_at" timestamp with time zone NOT NULL,
	CONSTRAINT "shares_by_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "storage_use" (
	"id" integer PRIMARY KEY NOT NULL,
	"stored_bytes" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "share_files" ADD CONSTRAINT "share_files_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "address_points_by_place" ON "address_points" USING gist ("projected");--> statement-breakpoint
CREATE INDEX "shares_by_sweep" ON "shares" USING btree ("sweep_at");