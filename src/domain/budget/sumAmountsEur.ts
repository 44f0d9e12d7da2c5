export function sumAmountsEur(items: { amountEur: number }[]): number {
  return items.reduce((sumEur, item) => sumEur + item.amountEur, 0);
}
