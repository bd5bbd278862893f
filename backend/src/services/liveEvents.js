// Builders of the events that `publishEvents` sends to the live hub of every instance. An event with
// `recipientId` reaches only that user's sockets.

export function buildProductTopic(productId) {
  return `product:${productId}`;
}

function buildReportEvent(report, message) {
  return {
    message: { ...message, topic: buildProductTopic(report.productId) },
    recipientId: report.isPrivate ? report.userId : undefined,
  };
}

export function buildPriceCreatedEvent(report, price) {
  return buildReportEvent(report, { type: "price.created", price: { ...price, localId: null } });
}

export function buildPriceRemovedEvent(report) {
  return buildReportEvent(report, { type: "price.removed", priceId: report.id });
}

export function buildProductChangedEvent(productId) {
  return { message: { type: "product.changed", topic: buildProductTopic(productId) } };
}

export function buildStoreChangedEvent(storeId) {
  return { message: { type: "store.changed", topic: "stores", storeId } };
}

export function buildAccountChangedEvent(userId, resource) {
  return { message: { type: "account.changed", topic: "account", resource }, recipientId: userId };
}

export function buildSessionEndedEvent(tokenHash) {
  return { endedTokenHash: tokenHash.toString("hex") };
}
