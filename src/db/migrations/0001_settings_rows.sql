INSERT INTO `company` (`id`, `updatedAt`) VALUES (1, 0);
INSERT INTO `preferences` (`id`, `updatedAt`) VALUES (1, 0);
INSERT INTO `entitlement` (`id`, `updatedAt`) VALUES (1, 0);
