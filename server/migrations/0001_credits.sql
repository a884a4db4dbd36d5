CREATE TABLE "ledger" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"wallet_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"reference" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"wallet_id" uuid,
	"product" text,
	"credits" integer DEFAULT 0 NOT NULL,
	"sandbox" boolean DEFAULT false NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL,
	"refund_decided_at" timestamp with time zone,
	CONSTRAINT "purchases_store_transaction_id_pk" PRIMARY KEY("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "wallet_installs" (
	"install_id" uuid PRIMARY KEY NOT NULL,
	"wallet_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchaser" text,
	"balance" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "wallets_purchaser_unique" UNIQUE("purchaser")
);
--> statement-breakpoint
CREATE TABLE "polishes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"wallet_id" uuid NOT NULL,
	"key" text,
	"draft_digest" text NOT NULL,
	"run_id" uuid,
	"running_until" timestamp with time zone,
	"result_count" integer DEFAULT 0 NOT NULL,
	"result" text,
	"kept_until" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_installs" ADD CONSTRAINT "wallet_installs_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_installs" ADD CONSTRAINT "wallet_installs_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polishes" ADD CONSTRAINT "polishes_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once" ON "ledger" USING btree ("reason","reference");--> statement-breakpoint
CREATE INDEX "ledger_by_wallet" ON "ledger" USING btree ("wallet_id");--> statement-breakpoint
CREATE INDEX "purchases_by_wallet" ON "purchases" USING btree ("wallet_id","product");--> statement-breakpoint
CREATE INDEX "wallet_installs_by_wallet" ON "wallet_installs" USING btree ("wallet_id");--> statement-breakpoint
CREATE UNIQUE INDEX "polishes_by_key" ON "polishes" USING btree ("wallet_id","key");--> statement-breakpoint
CREATE INDEX "polishes_running" ON "polishes" USING btree ("wallet_id") WHERE "polishes"."running_until" is not null;--> statement-breakpoint
CREATE INDEX "polishes_kept" ON "polishes" USING btree ("kept_until") WHERE "polishes"."kept_until" is not null;