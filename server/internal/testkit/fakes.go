package testkit

import (
	"context"
	"slices"
	"strings"
	"sync"
	"time"

	"walkingfootballsquad.org/server/internal/mail"
)

// FakeClock is a clock that only a test moves.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current fake time.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// Recorder is a list that several goroutines can append to.
type Recorder[Item any] struct {
	mutex sync.Mutex
	items []Item
}

// Add appends item.
func (r *Recorder[Item]) Add(item Item) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
}

// List returns a copy of the items.
func (r *Recorder[Item]) List() []Item {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.items)
}

// FakeMailer records messages, or fails with Err when that is set.
type FakeMailer struct {
	Recorder[mail.Message]
	Err error
}

// Send implements mail.Sender.
func (m *FakeMailer) Send(_ context.Context, message mail.Message) error {
	if m.Err == nil {
		m.Add(message)
	}
	return m.Err
}

// LogRecorder is an io.Writer that keeps a server's log.
type LogRecorder struct {
	lines Recorder[string]
}

func (l *LogRecorder) Write(line []byte) (int, error) {
	l.lines.Add(string(line))
	return len(line), nil
}

func (l *LogRecorder) String() string {
	return strings.Join(l.lines.List(), "")
}
