package apitest

var tripSamples = []Sample{}
