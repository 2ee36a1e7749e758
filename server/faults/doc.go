// Package faults tests the production binary against outages that a TCP proxy causes.
package faults
