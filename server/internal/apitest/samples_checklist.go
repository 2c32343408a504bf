package apitest

var checklistSamples = []Sample{}
