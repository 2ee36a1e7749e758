// Package revisioncache holds values that are valid for one revision of their source data.
package revisioncache

import "sync"

// Cache keeps one value per key. A caller reads the revision from PostgreSQL on every request, and
// before the data, so that a value is never older than its revision. The zero Cache is empty.
type Cache[Key comparable, Value any] struct {
	entries sync.Map
}

type entry[Value any] struct {
	revision int64
	value    Value
}

// Load returns the value that was stored for key at revision.
func (c *Cache[Key, Value]) Load(key Key, revision int64) (value Value, isCached bool) {
	stored, _ := c.entries.Load(key)
	if cached, isStored := stored.(entry[Value]); isStored && cached.revision == revision {
		return cached.value, true
	}
	return value, false
}

// Store replaces the value of key.
func (c *Cache[Key, Value]) Store(key Key, revision int64, value Value) {
	c.entries.Store(key, entry[Value]{revision: revision, value: value})
}
