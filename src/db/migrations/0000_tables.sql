CREATE TABLE `checks` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`area` text DEFAULT '' NOT NULL,
	`label` text NOT NULL,
	`result` text DEFAULT 'unchecked' NOT NULL,
	`reading` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`photoId` text,
	`order` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `checksByJob` ON `checks` (`jobId`,`order`);--> statement-breakpoint
CREATE INDEX `checksByPhoto` ON `checks` (`photoId`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`addressee` text DEFAULT '' NOT NULL,
	`defaultLayout` text DEFAULT 'report' NOT NULL,
	`defaultTemplateId` text NOT NULL,
	`coverEnabled` integer DEFAULT false NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `company` (
	`id` integer PRIMARY KEY NOT NULL,
	`tradeName` text DEFAULT '' NOT NULL,
	`businessName` text DEFAULT '' NOT NULL,
	`sealPath` text,
	`companyInfo` text DEFAULT '' NOT NULL,
	`logoPath` text,
	`coverEnabled` integer DEFAULT false NOT NULL,
	`issueSummaryEnabled` integer DEFAULT false NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deletions` (
	`tableName` text NOT NULL,
	`rowId` text NOT NULL,
	`filePath` text,
	`deletedAt` integer NOT NULL,
	PRIMARY KEY(`tableName`, `rowId`)
);
--> statement-breakpoint
CREATE INDEX `deletionsByFile` ON `deletions` (`filePath`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`proUnlocked` integer DEFAULT false NOT NULL,
	`aiCredits` integer DEFAULT 0 NOT NULL,
	`installId` text,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issues` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`description` text NOT NULL,
	`priority` text NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`photoId` text,
	`createdAt` integer NOT NULL,
	`resolvedAt` integer,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `issuesByJob` ON `issues` (`jobId`,`status`);--> statement-breakpoint
CREATE INDEX `issuesByStatus` ON `issues` (`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `issuesByPhoto` ON `issues` (`photoId`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text,
	`templateId` text NOT NULL,
	`templateName` text,
	`sections` text NOT NULL,
	`clientId` text,
	`propertyName` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`addressee` text DEFAULT '' NOT NULL,
	`lat` real,
	`lng` real,
	`createdAt` integer NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`sentAt` integer,
	`draftText` text DEFAULT '' NOT NULL,
	`finalText` text,
	`layout` text DEFAULT 'report' NOT NULL,
	`coverEnabled` integer,
	`customerAbsent` integer DEFAULT false NOT NULL,
	`previousJobId` text,
	`searchText` text DEFAULT '' NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobsByDate` ON `jobs` (`createdAt`,`id`,`status`,`searchText`);--> statement-breakpoint
CREATE INDEX `jobsByPreviousVisit` ON `jobs` (`previousJobId`);--> statement-breakpoint
CREATE TABLE `pendingWork` (
	`kind` text NOT NULL,
	`key` text NOT NULL,
	`payload` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`kind`, `key`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`section` text NOT NULL,
	`filePath` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`byteSize` integer NOT NULL,
	`rotation` integer DEFAULT 0 NOT NULL,
	`caption` text DEFAULT '' NOT NULL,
	`area` text DEFAULT '' NOT NULL,
	`takenAt` integer,
	`lat` real,
	`lng` real,
	`order` integer NOT NULL,
	`beforePhotoId` text,
	`marks` text NOT NULL,
	`excluded` integer DEFAULT false NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photosByJob` ON `photos` (`jobId`,`order`);--> statement-breakpoint
CREATE TABLE `phrases` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`saved` integer DEFAULT false NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text,
	`calendar` text DEFAULT 'western' NOT NULL,
	`pdfSize` text DEFAULT 'standard' NOT NULL,
	`firstRunDone` integer DEFAULT false NOT NULL,
	`lastTemplateId` text,
	`lastBackupAt` integer,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shareLinks` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`url` text NOT NULL,
	`token` text NOT NULL,
	`revokeKey` text NOT NULL,
	`digest` text NOT NULL,
	`photoMasks` text NOT NULL,
	`createdAt` integer NOT NULL,
	`expiresAt` integer NOT NULL,
	`revoked` integer DEFAULT false NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shareLinksByJob` ON `shareLinks` (`jobId`);--> statement-breakpoint
CREATE TABLE `signatures` (
	`jobId` text PRIMARY KEY NOT NULL,
	`signerName` text NOT NULL,
	`imagePath` text NOT NULL,
	`signedAt` integer NOT NULL,
	`digest` text NOT NULL,
	`textDigest` text NOT NULL,
	`textUpdatedAt` integer,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sections` text NOT NULL,
	`checks` text NOT NULL,
	`updatedAt` integer NOT NULL
);
