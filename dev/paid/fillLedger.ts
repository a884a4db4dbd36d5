import { sql } from 'drizzle-orm';
import type { Db } from '../../server/db/connect';

/** Posting this receipt joins the wallet that holds a fifth of all that `fillLedger` adds. */
export const BUSIEST_WALLET_RECEIPT = {
  store: 'apple',
  productId: 'credits_200',
  receipt: 'dev:filled-0:join',
} as const;

/** Gives an empty database `rows` ledger entries, a purchase for every nine polishes, and the rows behind them. */
export async function fillLedger(db: Db, rows: number) {
  await db.execute(
    sql.raw(`
      create temporary table filling on commit drop as
        select n, n % 10 = 0 as bought, owner, md5('wallet' || owner)::uuid as wallet_id
        from generate_series(0, ${rows} - 1) n,
          lateral (select case when n < ${rows} / 5 then 0 else n / 20 end as owner) owners;
      insert into wallets (id, purchaser, balance)
        select wallet_id, 'dev:apple:filled-' || owner, sum(case when bought then 50 else -1 end)
        from filling group by wallet_id, owner;
      insert into installs (id, token_hash, created_at) select id, md5(id::text), now() from wallets;
      insert into wallet_installs (install_id, wallet_id) select id, id from wallets;
      insert into purchases (store, transaction_id, wallet_id, product, credits)
        select 'apple', n, wallet_id, 'credits_50', 50 from filling where bought;
      insert into polishes (wallet_id, key, draft_digest, result_count)
        select wallet_id, n, md5(n::text), 1 from filling where not bought;
      insert into ledger (wallet_id, amount, reason, reference)
        select wallet_id, case when bought then 50 else -1 end, case when bought then 'purchase' else 'polish' end, n
        from filling;
      analyze installs, wallets, wallet_installs, purchases, polishes, ledger;
    `),
  );
}
